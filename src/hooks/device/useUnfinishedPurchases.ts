import { useEffect } from 'react';
import { redeemUnfinishedPurchases } from '../../services/billing/purchaseFlow';
import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../store/sessionStore';
import { useForegroundTask } from './useForegroundTask';

/** Verifies renewals, approved pending purchases, and purchases whose verification was interrupted. */
export function useUnfinishedPurchases(): void {
  const { billing } = useServices();
  const userId = useSessionStore(state => state.profile?.id);
  const isSignedIn = userId !== undefined;

  const runTask = useForegroundTask({
    key: ['unfinishedPurchases', userId],
    task: () => redeemUnfinishedPurchases(billing),
    enabled: isSignedIn,
  });

  useEffect(
    () => (isSignedIn ? billing.subscribeToPurchaseUpdates(() => runTask()) : undefined),
    [billing, isSignedIn, runTask],
  );
}
