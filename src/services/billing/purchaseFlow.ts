import { describeError, verifyPurchase } from '../../api';
import { useSessionStore } from '../../store/sessionStore';
import type { BillingService, Purchase } from './BillingService';

export type PurchaseOutcome =
  | { status: 'active' | 'pending' | 'cancelled' | 'notFound' }
  /** The server refused the receipt. `message` is text for the user. */
  | { status: 'refused'; message: string }
  /** The store has charged the user, and verifying `purchase` again can succeed. */
  | { status: 'unverified'; purchase: Purchase };

const OUTCOME_PRECEDENCE = ['active', 'unverified', 'pending', 'refused'];

async function finishPurchase(billing: BillingService, purchase: Purchase): Promise<void> {
  try {
    await billing.finishPurchase(purchase);
  } catch {
    // The store lists the purchase as unfinished again, and verification is idempotent.
  }
}

async function redeemPurchase(
  billing: BillingService,
  purchase: Purchase,
): Promise<PurchaseOutcome> {
  const userId = useSessionStore.getState().profile?.id;
  try {
    const { adFreeUntil } = await verifyPurchase({
      store: billing.store,
      receipt: purchase.receipt,
    });
    const { profile, setProfile } = useSessionStore.getState();
    if (profile && profile.id === userId) {
      setProfile({ ...profile, adFree: true, adFreeUntil });
    }
    await finishPurchase(billing, purchase);
    return { status: 'active' };
  } catch (error) {
    const { code, message } = describeError(error);
    switch (code) {
      case 'receipt_invalid':
      case 'subscription_inactive':
        await finishPurchase(billing, purchase);
        return { status: 'refused', message };
      case 'receipt_other_account':
        // The purchase stays unfinished, so it is redeemed when its owner signs in.
        return { status: 'refused', message };
      case 'purchase_pending':
        return { status: 'pending' };
      default:
        return { status: 'unverified', purchase };
    }
  }
}

/** Sends each receipt to the server for the signed-in user, and returns the most favourable outcome. */
export async function redeemPurchases(
  billing: BillingService,
  purchases: Purchase[],
): Promise<PurchaseOutcome> {
  const outcomes: PurchaseOutcome[] = [];
  for (const purchase of purchases) {
    outcomes.push(await redeemPurchase(billing, purchase));
  }
  outcomes.sort(
    (a, b) => OUTCOME_PRECEDENCE.indexOf(a.status) - OUTCOME_PRECEDENCE.indexOf(b.status),
  );
  return outcomes[0] ?? { status: 'notFound' };
}

/** Rejects when the store fails. */
export async function buySubscription(
  billing: BillingService,
  productId: string,
  userId: string,
): Promise<PurchaseOutcome> {
  const result = await billing.buyPlan(productId, userId);
  return result.status === 'purchased' ? redeemPurchases(billing, result.purchases) : result;
}

/** Rejects when the store fails. */
export async function restoreSubscription(billing: BillingService): Promise<PurchaseOutcome> {
  return redeemPurchases(billing, await billing.restorePurchases());
}

export async function redeemUnfinishedPurchases(billing: BillingService): Promise<void> {
  await redeemPurchases(billing, await billing.listUnfinishedPurchases());
}
