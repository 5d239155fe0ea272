import { RadialGlow } from '../../components/artwork';
import { ActiveSubscription } from '../../components/subscription/ActiveSubscription';
import { SubscriptionOffer } from '../../components/subscription/SubscriptionOffer';
import { Screen, ScreenHeader } from '../../components/ui';
import { selectIsAdFree, useSessionStore } from '../../store/sessionStore';

export function SubscriptionScreen() {
  const isAdFree = useSessionStore(selectIsAdFree);
  const adFreeUntil = useSessionStore(state => state.profile?.adFreeUntil);
  return (
    <Screen backdrop={<RadialGlow />}>
      <ScreenHeader leading="close" />
      {isAdFree && adFreeUntil ? (
        <ActiveSubscription adFreeUntil={adFreeUntil} />
      ) : (
        <SubscriptionOffer />
      )}
    </Screen>
  );
}
