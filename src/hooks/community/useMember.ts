import { useSessionStore } from '../../store/sessionStore';
import { useIsOnline } from '../useIsOnline';

/** Returns the signed-in member's id. */
export function useMemberId(): string | undefined {
  return useSessionStore(state => state.profile?.id);
}

export function useIsModerator(): boolean {
  return useSessionStore(state => state.profile?.role === 'moderator');
}

export function useIsSuspended(): boolean {
  return useSessionStore(state => state.profile?.isSuspended ?? false);
}

/** Whether posting, commenting, voting and tagging are enabled. Signed out, they lead to Sign-in. */
export function useCanContribute(): boolean {
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  return isOnline && !isSuspended;
}
