import { useMutation } from '@tanstack/react-query';
import type { BillingService, Purchase } from '../../services/billing/BillingService';
import {
  buySubscription,
  redeemPurchases,
  restoreSubscription,
  type PurchaseOutcome,
} from '../../services/billing/purchaseFlow';
import { useServices } from '../../services/ServicesContext';
import { selectIsAdFree, useSessionStore } from '../../store/sessionStore';
import { useRequireSignIn } from '../useRequireSignIn';

export type CheckoutAction =
  { type: 'buy'; productId: string } | { type: 'restore' } | { type: 'verify'; purchase: Purchase };

const SIGN_IN_REASONS: Record<CheckoutAction['type'], string> = {
  buy: 'go ad-free',
  restore: 'restore your purchase',
  verify: 'confirm your purchase',
};

function runAction(
  billing: BillingService,
  action: CheckoutAction,
  userId: string,
): Promise<PurchaseOutcome> {
  switch (action.type) {
    case 'buy':
      return buySubscription(billing, action.productId, userId);
    case 'restore':
      return restoreSubscription(billing);
    case 'verify':
      return redeemPurchases(billing, [action.purchase]);
  }
}

/** Runs the Subscription screen's actions, each after sign-in, and holds the last result. */
export function useCheckout() {
  const { billing } = useServices();
  const requireSignIn = useRequireSignIn();
  const mutation = useMutation({
    mutationFn: ({ action, userId }: { action: CheckoutAction; userId: string }) =>
      runAction(billing, action, userId),
  });

  function startAction(action: CheckoutAction) {
    requireSignIn(SIGN_IN_REASONS[action.type], () => {
      const session = useSessionStore.getState();
      // The account that has just signed in can already have a subscription.
      if (session.profile && !selectIsAdFree(session)) {
        mutation.mutate({ action, userId: session.profile.id });
      }
    });
  }

  return {
    startAction,
    pendingAction: mutation.isPending ? mutation.variables.action : undefined,
    outcome: mutation.data,
    hasStoreError: mutation.isError,
  };
}
