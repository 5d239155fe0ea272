import type { ModerationQueue, PostSort } from '../../api';
import { getRoom, type CommentTarget } from '../../utils/community/content';

/** Everything under `all` depends on who is signed in; see `useCommunityCacheReset`. */
export const communityKeys = {
  all: ['community'],
  postLists: ['community', 'postList'],
  postList: (list: PostSort | 'own') => ['community', 'postList', list],
  post: (postId: string) => ['community', 'post', postId],
  comments: (target: CommentTarget) => ['community', 'comments', getRoom(target)],
  tags: (clusterId: string) => ['community', 'tags', clusterId],
  activity: ['community', 'activity'],
  blockedMembers: ['community', 'blockedMembers'],
  moderationQueue: (queue: ModerationQueue) => ['community', 'moderationQueue', queue],
};
