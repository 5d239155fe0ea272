import uuid from 'react-native-uuid';
import type { Badge, Comment, Member, ModerationItem, PollOption, Post } from '../../src/api';
import type { CommentTarget } from '../../src/utils/community/content';
import { getTimeMinutesAgo } from './builders';

export function buildMember(displayName: string): Member {
  return { id: uuid.v4(), displayName };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: uuid.v4(),
    type: 'story',
    author: buildMember('xg_tom'),
    title: 'Why Ferrante is the signing Chelsea actually need',
    topics: [],
    options: [],
    commentCount: 0,
    status: 'visible',
    createdAt: getTimeMinutesAgo(18),
    ...overrides,
  };
}

/** `voteCounts` maps each option's text to its votes. */
export function buildPollOptions(voteCounts: Record<string, number>): PollOption[] {
  return Object.entries(voteCounts).map(([text, voteCount]) => ({
    id: uuid.v4(),
    text,
    voteCount,
  }));
}

export function buildPoll(overrides: Partial<Post> = {}): Post {
  return buildPost({
    type: 'poll',
    title: 'Is £58m a fair price for Varela?',
    options: buildPollOptions({ Bargain: 2, Overpriced: 1 }),
    ...overrides,
  });
}

export function getPostTarget(post: Post): CommentTarget {
  return { targetType: 'post', targetId: post.id };
}

export function buildComment(target: CommentTarget, overrides: Partial<Comment> = {}): Comment {
  return {
    id: uuid.v4(),
    ...target,
    author: buildMember('away_end'),
    text: 'Different league though. Give it a season.',
    status: 'visible',
    createdAt: getTimeMinutesAgo(8),
    ...overrides,
  };
}

export function buildBadge(overrides: Partial<Badge> = {}): Badge {
  return {
    id: uuid.v4(),
    name: 'First post',
    description: 'Publish a post',
    rule: 'posts',
    threshold: 1,
    progress: 0,
    ...overrides,
  };
}

export function buildModerationItem(overrides: Partial<ModerationItem> = {}): ModerationItem {
  return {
    targetType: 'comment',
    targetId: uuid.v4(),
    author: buildMember('itk_insider'),
    isAuthorSuspended: false,
    text: 'Guaranteed transfer tips, join my channel now for the real news',
    status: 'visible',
    createdAt: getTimeMinutesAgo(14),
    reportCount: 4,
    topReportReason: 'spam',
    ...overrides,
  };
}
