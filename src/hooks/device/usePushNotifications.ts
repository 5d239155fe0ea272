import { useEffect } from 'react';
import { navigationRef } from '../../navigation/navigationRef';
import { syncPush } from '../../services/push/syncPush';
import { useServices } from '../../services/ServicesContext';
import { usePreferencesStore } from '../../store/preferencesStore';
import { usePushStore } from '../../store/pushStore';
import { useSessionStore } from '../../store/sessionStore';
import { useContentFilters } from '../useContentFilters';
import { useForegroundTask } from './useForegroundTask';

const POLL_INTERVAL_MS = 60_000;

/** Keeps the device's registration current, polls for notifications and opens the tapped cluster. */
export function usePushNotifications(): void {
  const { push } = useServices();
  const isPushEnabled = usePushStore(state => state.isPushEnabled);
  const pushThreshold = usePreferencesStore(state => state.pushThreshold);
  const userId = useSessionStore(state => state.profile?.id);
  const { blockedTopicIds, blockedSourceIds } = useContentFilters();

  useForegroundTask({
    key: [
      'pushSync',
      isPushEnabled,
      pushThreshold,
      userId,
      [...blockedTopicIds],
      [...blockedSourceIds],
    ],
    task: () => syncPush(push),
    intervalMs: POLL_INTERVAL_MS,
  });

  useEffect(
    () =>
      push.subscribeToOpens(clusterId => navigationRef.navigate('ClusterDetail', { clusterId })),
    [push],
  );
}
