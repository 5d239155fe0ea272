import type { Store } from '../../api';
import type { StoreProduct, StorePurchase } from '../../specs/NativeBilling';

export type BillingPeriod = 'year' | 'month';

/** The subscription products of both stores, in display order. */
export const PRODUCTS: ReadonlyArray<{ productId: string; period: BillingPeriod }> = [
  { productId: 'swoop_ad_free_yearly', period: 'year' },
  { productId: 'swoop_ad_free_monthly', period: 'month' },
];

export interface Plan extends StoreProduct {
  period: BillingPeriod;
}

export type Purchase = StorePurchase;

export type PurchaseResult =
  { status: 'purchased'; purchases: Purchase[] } | { status: 'pending' | 'cancelled' };

export interface BillingService {
  store: Store;
  listPlans(): Promise<Plan[]>;
  /**
   * The store embeds `userId` in the receipt, which binds the purchase to that account.
   * A store account that already subscribes gets its existing purchases and is not charged.
   */
  buyPlan(productId: string, userId: string): Promise<PurchaseResult>;
  /** Can show the store's sign-in prompt, so it must follow a user action. */
  restorePurchases(): Promise<Purchase[]>;
  /** Lists the paid purchases that the server has not verified yet. */
  listUnfinishedPurchases(): Promise<Purchase[]>;
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Calls `listener` when a purchase completes outside `buyPlan`. Returns the unsubscribe function. */
  subscribeToPurchaseUpdates(listener: () => void): () => void;
}
