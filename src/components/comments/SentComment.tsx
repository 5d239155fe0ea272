import { memo } from 'react';
import type { Comment } from '../../api';
import { Byline } from '../community/Byline';
import { HiddenLabel } from '../community/HiddenLabel';
import { AppText } from '../ui';
import { CommentBubble } from './CommentBubble';

interface SentCommentProps {
  comment: Comment;
  onOpenActions: (comment: Comment) => void;
}

export const SentComment = memo(function SentCommentContent({
  comment,
  onOpenActions,
}: SentCommentProps) {
  const isHidden = comment.status === 'hidden';
  return (
    <CommentBubble author={comment.author} onOpenActions={() => onOpenActions(comment)}>
      <Byline author={comment.author} createdAt={comment.createdAt} isCompact />
      <AppText color={isHidden ? 'textMuted' : 'textBody'}>{comment.text}</AppText>
      {isHidden && <HiddenLabel />}
    </CommentBubble>
  );
});
