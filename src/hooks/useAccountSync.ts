import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getProfile } from '../api';
import { useSessionStore } from '../store/sessionStore';
import { hasPendingOperations, synchronizeDevice } from '../store/syncActions';
import { useSyncStore } from '../store/syncStore';

const RETRY_INTERVAL_MS = 15_000;
const REFRESH_INTERVAL_MS = 5 * 60_000;

// The stores hold the results, so both query functions return null.
async function runSync(): Promise<null> {
  await synchronizeDevice();
  return null;
}

async function refreshProfile(): Promise<null> {
  const profileAtRequest = useSessionStore.getState().profile;
  const profile = await getProfile();
  // A name change or purchase that completed in the meantime is newer than this response.
  if (useSessionStore.getState().profile === profileAtRequest) {
    useSessionStore.getState().setProfile(profile);
  }
  return null;
}

/** Syncs on sign-in, launch, resume and reconnection, after each change, and periodically. */
export function useAccountSync(): void {
  const userId = useSessionStore(state => state.profile?.id);
  const queryOptions = { enabled: userId !== undefined, staleTime: 0, gcTime: 0 };

  useQuery({
    ...queryOptions,
    queryKey: ['account', userId, 'profile'],
    queryFn: refreshProfile,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const { refetch } = useQuery({
    ...queryOptions,
    queryKey: ['account', userId, 'sync'],
    queryFn: runSync,
    refetchInterval: ({ state }) =>
      state.status === 'error' ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
  });

  useEffect(
    () =>
      useSyncStore.subscribe(() => {
        if (userId !== undefined && hasPendingOperations()) {
          // A sync that is already running sends the new operations before it ends.
          refetch({ cancelRefetch: false });
        }
      }),
    [userId, refetch],
  );
}
