import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** An unknown state counts as online, so that requests are attempted. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

/** Reports connectivity and foreground changes to TanStack Query. Resolves once connectivity is known. */
export async function trackDeviceStatus(): Promise<void> {
  // The default reachability probe contacts a third-party host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(isOnline(state))),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status => {
      setFocused(status === 'active');
      if (status === 'active') {
        // NetInfo misses the changes that happen while the app is suspended.
        NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  });
  onlineManager.setOnline(isOnline(await NetInfo.fetch()));
}
