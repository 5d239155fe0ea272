import {
  useInfiniteQuery,
  useIsMutating,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import {
  createComment,
  deleteComment,
  listComments,
  type Comment,
  type CommentPage,
} from '../../api';
import { useDraftsStore, type UnsentComment } from '../../store/draftsStore';
import { showToast, showUndoToast } from '../../store/toastStore';
import { getRoom, type CommentTarget } from '../../utils/community/content';
import { CURSOR_PAGING, flattenPages } from '../../api/pages';
import { addCachedComment, removeCachedComment, setCachedCommentCount } from './cache';
import {
  getErrorMessage,
  recordContribution,
  recordSuspension,
  showMutationError,
} from './mutationEffects';
import { communityKeys } from './queryKeys';

const SEND_COMMENT_MUTATION_KEY = ['sendComment'];

const { addUnsentComment, markCommentFailed, removeUnsentComment } = useDraftsStore.getState();

export type CommentRow =
  { type: 'sent'; comment: Comment } | { type: 'unsent'; comment: UnsentComment };

/** Pages arrive newest first and live comments in any order; a thread reads oldest first. */
function selectThread(data: InfiniteData<CommentPage>) {
  const comments = flattenPages(data)
    .reverse()
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return { comments, commentCount: data.pages[0].commentCount };
}

export function useComments(target: CommentTarget) {
  return useInfiniteQuery({
    queryKey: communityKeys.comments(target),
    queryFn: ({ pageParam: cursor, signal }) => listComments({ ...target, cursor }, { signal }),
    ...CURSOR_PAGING,
    select: selectThread,
    staleTime: 0,
  });
}

/** Returns `comments`, followed by the member's unsent comments on `target`. */
export function useCommentRows(target: CommentTarget, comments: Comment[] | undefined) {
  const room = getRoom(target);
  const unsentComments = useDraftsStore(state => state.unsentComments);
  const sentIds = useMemo(() => new Set(comments?.map(({ id }) => id)), [comments]);

  // A comment whose response was lost still arrives through the socket or a refetch.
  useEffect(() => {
    unsentComments.filter(({ id }) => sentIds.has(id)).forEach(({ id }) => removeUnsentComment(id));
  }, [unsentComments, sentIds]);

  return useMemo<CommentRow[]>(
    () => [
      ...(comments ?? []).map(comment => ({ type: 'sent' as const, comment })),
      ...unsentComments
        .filter(comment => getRoom(comment) === room && !sentIds.has(comment.id))
        .map(comment => ({ type: 'unsent' as const, comment })),
    ],
    [comments, unsentComments, sentIds, room],
  );
}

export function useSendComment() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: SEND_COMMENT_MUTATION_KEY,
    mutationFn: ({ id, targetType, targetId, text }: UnsentComment) =>
      createComment({ id, targetType, targetId, text }),
    onSuccess: ({ comment, commentCount, awardedBadges }) => {
      addCachedComment(queryClient, comment);
      setCachedCommentCount(queryClient, comment, commentCount);
      removeUnsentComment(comment.id);
      recordContribution(queryClient, awardedBadges);
    },
    onError: (error, { id }) => {
      markCommentFailed(id, getErrorMessage(error));
      recordSuspension(error);
    },
  });
}

export function useIsSendingComment(commentId: string): boolean {
  const requestCount = useIsMutating({
    mutationKey: SEND_COMMENT_MUTATION_KEY,
    predicate: mutation => (mutation.state.variables as UnsentComment).id === commentId,
  });
  return requestCount > 0;
}

export function discardUnsentComment(comment: UnsentComment): void {
  removeUnsentComment(comment.id);
  showUndoToast('Comment discarded', () => addUnsentComment(comment));
}

export function useDeleteComment() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (comment: Comment) => deleteComment(comment.id),
    onSuccess: (_response, comment) => {
      removeCachedComment(queryClient, comment, comment.id);
      queryClient.invalidateQueries({ queryKey: communityKeys.all });
      showToast('Comment deleted');
    },
    onError: showMutationError,
  });
}
