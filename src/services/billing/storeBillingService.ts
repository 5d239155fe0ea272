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
    // Google Play would sell the second plan in addition to the first.
    const activePurchases = await NativeBilling.getActivePurchases();
    if (activePurchases.length > 0) {
      return { status: 'purchased', purchases: activePurchases };
    }
    const { status, purchase } = await NativeBilling.purchaseProduct(productId, userId);
    return status === 'purchased' ? { status, purchases: purchase ? [purchase] : [] } : { status };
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
