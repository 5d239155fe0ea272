import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedValue } from '../useDebouncedValue';
import type { CommentRow } from './useComments';

/** Longer than the list takes to report a row as viewable, so that a visible row shows no prompt. */
const UNSEEN_DELAY_MS = 600;

/** Scrolls to the member's own new comment, and tracks whether a live one is still off screen. */
export function useThreadScroll(rows: CommentRow[]) {
  const listRef = useRef<FlashListRef<CommentRow>>(null);
  const viewableIdsRef = useRef(new Set<string>());
  const [submittedCommentId, setSubmittedCommentId] = useState<string | null>(null);
  const [unseenCommentId, setUnseenCommentId] = useState<string | null>(null);
  const lastRow = rows.at(-1);
  const isLastRowOwn = lastRow?.comment.id === submittedCommentId;
  const isLastRowUnseen = lastRow?.comment.id === unseenCommentId && !isLastRowOwn;
  const hasUnseenComment = useDebouncedValue(isLastRowUnseen, UNSEEN_DELAY_MS) && isLastRowUnseen;

  const scrollToEnd = useCallback(() => {
    setUnseenCommentId(null);
    listRef.current?.scrollToEnd({ animated: true });
  }, []);

  useEffect(() => {
    if (submittedCommentId) {
      scrollToEnd();
    }
  }, [submittedCommentId, scrollToEnd]);

  const markRowsSeen = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<CommentRow>[] }) => {
      const viewableIds = new Set(viewableItems.map(({ key }) => key));
      viewableIdsRef.current = viewableIds;
      setUnseenCommentId(id => (id && viewableIds.has(id) ? null : id));
    },
    [],
  );

  // A retried comment is already viewable as an unsent row, so the list reports no change for it.
  const recordLiveComment = useCallback((commentId: string) => {
    if (!viewableIdsRef.current.has(commentId)) {
      setUnseenCommentId(commentId);
    }
  }, []);

  /** A failed comment grows by its error and buttons, which would end up below the viewport. */
  function revealFailedComment() {
    if (isLastRowOwn && lastRow.type === 'unsent' && lastRow.comment.errorMessage) {
      setSubmittedCommentId(null);
      scrollToEnd();
    }
  }

  return {
    listProps: {
      ref: listRef,
      onViewableItemsChanged: markRowsSeen,
      onContentSizeChange: revealFailedComment,
    },
    hasUnseenComment,
    scrollToEnd,
    setSubmittedCommentId,
    recordLiveComment,
  };
}
