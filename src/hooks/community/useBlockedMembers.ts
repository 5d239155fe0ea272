import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { blockMember, listBlockedMembers, unblockMember, type Member } from '../../api';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';
import { showUndoToast } from '../../store/toastStore';
import { refetchAfterRequests } from './cache';
import { showMutationError } from './mutationEffects';
import { communityKeys } from './queryKeys';

interface MemberBlockChange {
  member: Member;
  isBlocked: boolean;
}

/** `data` is undefined while signed out. */
export function useBlockedMembers() {
  return useQuery({
    queryKey: communityKeys.blockedMembers,
    queryFn: ({ signal }) => listBlockedMembers({ signal }),
    select: list => list.items,
    enabled: useSessionStore(selectIsSignedIn),
  });
}

export function useSetMemberBlocked(onBlocked?: () => void): (change: MemberBlockChange) => void {
  const queryClient = useQueryClient();
  const { mutate: setMemberBlocked } = useMutation({
    mutationFn: ({ member, isBlocked }: MemberBlockChange) =>
      isBlocked ? blockMember(member.id) : unblockMember(member.id),
    onSuccess: (_response, { member, isBlocked }): void => {
      refetchAfterRequests(queryClient, communityKeys.all);
      showUndoToast(`${isBlocked ? 'Blocked' : 'Unblocked'} ${member.displayName}`, () =>
        setMemberBlocked({ member, isBlocked: !isBlocked }),
      );
      if (isBlocked) {
        onBlocked?.();
      }
    },
    onError: showMutationError,
  });
  return setMemberBlocked;
}
