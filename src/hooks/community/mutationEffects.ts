import type { QueryClient } from '@tanstack/react-query';
import { describeError, type Badge } from '../../api';
import { celebrateBadges } from '../../store/celebrationStore';
import { useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { communityKeys } from './queryKeys';

/** Refreshes the member's counts after a post, comment or tag, and celebrates what it earned. */
export function recordContribution(queryClient: QueryClient, awardedBadges: Badge[]): void {
  queryClient.invalidateQueries({ queryKey: communityKeys.activity });
  celebrateBadges(awardedBadges);
}

/** Updates the stored profile when `error` shows that the member has been suspended since. */
export function recordSuspension(error: unknown): void {
  const { profile, setProfile } = useSessionStore.getState();
  if (profile && describeError(error).code === 'suspended') {
    setProfile({ ...profile, isSuspended: true });
  }
}

/** Returns the most specific message of a request that has at most one field to correct. */
export function getErrorMessage(error: unknown): string {
  const { fields, message } = describeError(error);
  return Object.values(fields)[0] ?? message;
}

export function showMutationError(error: unknown): void {
  recordSuspension(error);
  showToast(getErrorMessage(error));
}
