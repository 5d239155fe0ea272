import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Reads TanStack Query's connectivity state, so that banners and queries always agree. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
