import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSessionStore } from '../../store/sessionStore';
import { refetchAfterRequests } from './cache';
import { communityKeys } from './queryKeys';

/** Keeps one account's votes, hidden content and blocks from the next. Mount it once. */
export function useCommunityCacheReset(): void {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      useSessionStore.subscribe(({ profile }, { profile: previousProfile }) => {
        if (previousProfile && previousProfile.id !== profile?.id) {
          queryClient.resetQueries({ queryKey: communityKeys.all });
        } else if (
          profile?.role !== previousProfile?.role ||
          profile?.displayName !== previousProfile?.displayName
        ) {
          // After a sign-in or a profile change, the data stays on screen while it is refetched.
          refetchAfterRequests(queryClient, communityKeys.all);
        }
      }),
    [queryClient],
  );
}
