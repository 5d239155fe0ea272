import { Platform } from 'react-native';
import NativeBilling from '../../specs/NativeBilling';
import { PRODUCTS, type BillingService } from './BillingService';

export const storeBillingService: BillingService = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',

  async listPlans() {
    const products = await NativeBilling.getProducts(PRODUCTS.map(({ productId }) => productId));
    return PRODUCTS.flatMap(({ productId, period }) => {
      const product = products.find(candidate => candidate.productId === productId);
      return product ? [{ ...product, period }] : [];
    });
  },

  async buyPlan(productId, userId) {
    const { status, purchase } = await NativeBilling.purchaseProduct(productId, userId);
    if (status === 'pending' || status === 'cancelled') {
      return { status };
    }
    // Status `alreadyOwned` carries no purchase, so the existing subscription is verified instead.
    const purchases = purchase ? [purchase] : await NativeBilling.getActivePurchases();
    return { status: 'purchased', purchases };
  },

  async restorePurchases() {
    await NativeBilling.syncPurchases();
    return NativeBilling.getActivePurchases();
  },

  listUnfinishedPurchases: () => NativeBilling.getUnfinishedPurchases(),

  finishPurchase: ({ transactionId }) => NativeBilling.finishPurchase(transactionId),

  subscribeToPurchaseUpdates(listener) {
    const subscription = NativeBilling.onPurchaseUpdate(listener);
    return () => subscription.remove();
  },
};
