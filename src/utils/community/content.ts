import type { Comment, Member, Post, RealtimeRoom, ReportReason } from '../../api';

/** Something that a member wrote. */
export type Content = Post | Comment;

/** The cluster or post that a comment belongs to. */
export type CommentTarget = Pick<Comment, 'targetType' | 'targetId'>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  hate: 'Hate speech',
  misinformation: 'Misleading',
  other: 'Something else',
};

export function isPost(content: Content): content is Post {
  return 'title' in content;
}

export function getContentType(content: Content): 'post' | 'comment' {
  return isPost(content) ? 'post' : 'comment';
}

export function getAuthorName(author: Member | undefined): string {
  return author?.displayName ?? 'deleted user';
}

/** Identifies a target in the realtime protocol, in query keys and in stored drafts. */
export function getRoom({ targetType, targetId }: CommentTarget): RealtimeRoom {
  return `${targetType}:${targetId}`;
}
