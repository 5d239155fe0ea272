import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedValue } from '../useDebouncedValue';
import type { CommentRow } from './useComments';

/** Longer than the list takes to report a row as viewable, so that a visible row shows no prompt. */
const UNSEEN_DELAY_MS = 600;

/** Scrolls to the member's own new comment, and tracks whether a live one is still off screen. */
export function useThreadScroll(rows: CommentRow[]) {
  const listRef = useRef<FlashListRef<CommentRow>>(null);
  const [submittedCommentId, setSubmittedCommentId] = useState<string>();
  const [unseenCommentId, setUnseenCommentId] = useState<string>();
  const lastCommentId = rows.at(-1)?.comment.id;
  const isLastCommentUnseen =
    lastCommentId === unseenCommentId && lastCommentId !== submittedCommentId;
  const hasUnseenComment =
    useDebouncedValue(isLastCommentUnseen, UNSEEN_DELAY_MS) &&
    isLastCommentUnseen &&
    rows.length > 0;

  const scrollToEnd = useCallback(() => {
    setUnseenCommentId(undefined);
    listRef.current?.scrollToEnd({ animated: true });
  }, []);

  useEffect(() => {
    if (submittedCommentId) {
      scrollToEnd();
    }
  }, [submittedCommentId, scrollToEnd]);

  const markRowsSeen = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<CommentRow>[] }) => {
      setUnseenCommentId(id => (viewableItems.some(({ key }) => key === id) ? undefined : id));
    },
    [],
  );

  return {
    listRef,
    hasUnseenComment,
    scrollToEnd,
    markRowsSeen,
    setSubmittedCommentId,
    setUnseenCommentId,
  };
}
