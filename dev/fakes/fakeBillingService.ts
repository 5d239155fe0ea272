import uuid from 'react-native-uuid';
import {
  PRODUCTS,
  type BillingService,
  type Plan,
  type Purchase,
  type PurchaseResult,
} from '../../src/services/billing/BillingService';

const PRICES = { year: 14.99, month: 1.99 };

/** A store that charges nothing and issues the receipts that the dev server's verifier accepts. */
export class FakeBillingService implements BillingService {
  readonly store = 'app_store';
  /** While false, listing plans, buying and restoring reject. */
  isAvailable = true;
  /** The status that `buyPlan` returns. */
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  readonly purchases: Purchase[] = [];
  private readonly finishedTransactionIds = new Set<string>();
  private readonly updateListeners = new Set<() => void>();

  async listPlans(): Promise<Plan[]> {
    this.assertAvailable();
    return PRODUCTS.map(product => {
      const price = PRICES[product.period];
      return { ...product, price, currencyCode: 'GBP', formattedPrice: `£${price}` };
    });
  }

  async buyPlan(productId: string, userId: string): Promise<PurchaseResult> {
    this.assertAvailable();
    const status = this.purchaseStatus;
    return status === 'purchased'
      ? { status, purchases: [this.addPurchase(productId, userId)] }
      : { status };
  }

  async restorePurchases(): Promise<Purchase[]> {
    this.assertAvailable();
    return [...this.purchases];
  }

  async listUnfinishedPurchases(): Promise<Purchase[]> {
    return this.purchases.filter(
      ({ transactionId }) => !this.finishedTransactionIds.has(transactionId),
    );
  }

  async finishPurchase({ transactionId }: Purchase): Promise<void> {
    this.finishedTransactionIds.add(transactionId);
  }

  subscribeToPurchaseUpdates(listener: () => void): () => void {
    this.updateListeners.add(listener);
    return () => this.updateListeners.delete(listener);
  }

  /** Records a paid, unfinished purchase. */
  addPurchase(productId: string, userId: string): Purchase {
    const transactionId = uuid.v4();
    const purchase = { transactionId, receipt: `fake:${productId}:${userId}:${transactionId}` };
    this.purchases.push(purchase);
    return purchase;
  }

  emitPurchaseUpdate(): void {
    this.updateListeners.forEach(listener => listener());
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('FakeBillingService.isAvailable is false');
    }
  }
}
