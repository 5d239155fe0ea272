import type {
  Comment,
  Member,
  MemberActivity,
  ModerationItem,
  ModerationQueue,
  Post,
  Tag,
} from '../../src/api';
import { getTimeMinutesAgo } from './builders';
import {
  buildBadge,
  buildComment,
  buildMember,
  buildModerationItem,
  buildPoll,
  buildPollOptions,
  buildPost,
  getPostTarget,
} from './communityBuilders';
import { sampleTopics } from './sampleCatalog';

export interface CommunityState {
  /** Newest first. */
  posts: Post[];
  /** Newest first. */
  comments: Comment[];
  tagsByClusterId: Record<string, Tag[] | undefined>;
  activity: MemberActivity;
  blockedMembers: Member[];
  moderationQueues: Record<ModerationQueue, ModerationItem[]>;
}

export function createSampleCommunity(): CommunityState {
  const poll = buildPoll({
    author: buildMember('leao1906'),
    options: buildPollOptions({ Bargain: 693, 'About right': 398, Overpriced: 193 }),
    topics: [sampleTopics.arsenal],
    commentCount: 1,
  });
  const story = buildPost({
    body: 'Left-footed, quick on the turn and wins two in three aerial duels.',
    topics: [sampleTopics.chelsea, sampleTopics.napoli],
    createdAt: getTimeMinutesAgo(70),
  });
  const reportedComment = buildModerationItem({
    context: { ...getPostTarget(poll), title: poll.title },
  });

  return {
    posts: [poll, story],
    comments: [buildComment(getPostTarget(poll))],
    tagsByClusterId: {},
    activity: {
      postCount: 7,
      commentCount: 38,
      tagCount: 22,
      badges: [
        buildBadge({ progress: 1, awardedAt: getTimeMinutesAgo(600) }),
        buildBadge({
          name: 'Commenter',
          description: 'Write 50 comments',
          rule: 'comments',
          threshold: 50,
          progress: 38,
        }),
        buildBadge({
          name: 'Poll maker',
          description: 'Publish 10 polls',
          rule: 'polls',
          threshold: 10,
          progress: 4,
        }),
        buildBadge({
          name: 'Tagger',
          description: 'Add 100 tags',
          rule: 'tags',
          threshold: 100,
          progress: 22,
        }),
      ],
    },
    blockedMembers: [],
    moderationQueues: { reported: [reportedComment], recent: [], hidden: [] },
  };
}
