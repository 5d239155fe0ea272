import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Comment, MemberList, RealtimeEvent } from '../../api';
import { joinRoom } from '../../services/joinRoom';
import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../store/sessionStore';
import { getRoom, type CommentTarget } from '../../utils/community/content';
import { useIsOnline } from '../useIsOnline';
import {
  addCachedComment,
  findCachedComment,
  refetchAfterRequests,
  removeCachedComment,
  setCachedCommentCount,
  updateCachedPost,
} from './cache';
import { communityKeys } from './queryKeys';
import { useBlockedMembers } from './useBlockedMembers';

function refetchTarget(queryClient: QueryClient, target: CommentTarget) {
  refetchAfterRequests(queryClient, communityKeys.comments(target));
  if (target.targetType === 'post') {
    refetchAfterRequests(queryClient, communityKeys.post(target.targetId));
  }
}

/** The socket is anonymous, so the server cannot apply the member's blocks to it. */
function isAuthorBlocked(queryClient: QueryClient, { author }: Comment): boolean {
  const blockedMembers = queryClient.getQueryData<MemberList>(communityKeys.blockedMembers);
  return blockedMembers?.items.some(member => member.id === author?.id) ?? false;
}

/** A removed comment may only be hidden, in which case its author and moderators still see it. */
function applyCommentRemoval(queryClient: QueryClient, target: CommentTarget, commentId: string) {
  const { profile } = useSessionStore.getState();
  const authorId = findCachedComment(queryClient, target, commentId)?.author?.id;
  if (profile && (profile.role === 'moderator' || profile.id === authorId)) {
    refetchAfterRequests(queryClient, communityKeys.comments(target));
  } else {
    removeCachedComment(queryClient, target, commentId);
  }
}

function applyEvent(queryClient: QueryClient, target: CommentTarget, event: RealtimeEvent) {
  const { type, comment, commentId, commentCount, options } = event;
  if (type === 'room:joined' || type === 'post:removed') {
    refetchTarget(queryClient, target);
  } else if (type === 'comment:new' && comment && !isAuthorBlocked(queryClient, comment)) {
    addCachedComment(queryClient, comment);
  } else if (type === 'comment:removed' && commentId) {
    applyCommentRemoval(queryClient, target, commentId);
  } else if (type === 'vote:update' && options) {
    updateCachedPost(queryClient, target.targetId, poll => ({ ...poll, options }));
  }
  if (commentCount !== undefined) {
    setCachedCommentCount(queryClient, target, commentCount);
  }
}

/**
 * Applies the target's realtime events while its screen is visible. Returns true while connected.
 * A change of `onNewComment` reconnects, so it must be a stable function.
 */
export function useLiveUpdates(
  { targetType, targetId }: CommentTarget,
  onNewComment: (commentId: string) => void,
): boolean {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldConnect = isOnline && isScreenFocused && isAppActive;
  const [isLive, setIsLive] = useState(false);
  // Loads the list that isAuthorBlocked reads.
  useBlockedMembers();

  useEffect(() => {
    if (!shouldConnect) {
      return;
    }
    const target = { targetType, targetId };
    const leaveRoom = joinRoom(services, getRoom(target), {
      onEvent: event => {
        if (event.type === 'room:joined') {
          setIsLive(true);
        } else if (event.comment) {
          onNewComment(event.comment.id);
        }
        applyEvent(queryClient, target, event);
      },
      onDisconnect: () => setIsLive(false),
    });
    return () => {
      leaveRoom();
      setIsLive(false);
    };
  }, [services, queryClient, targetType, targetId, shouldConnect, onNewComment]);

  return isLive;
}
