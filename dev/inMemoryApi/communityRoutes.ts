import uuid from 'react-native-uuid';
import type {
  CommentInput,
  CommentPage,
  CreatedComment,
  CreatedPost,
  CreatedTag,
  Member,
  MemberActivity,
  MemberList,
  ModerationActionInput,
  ModerationItemPage,
  ModerationQueue,
  Post,
  PostInput,
  PostPage,
  TagInput,
  TagList,
  Topic,
  VoteInput,
} from '../../src/api';
import { addVote } from '../../src/utils/community/poll';
import type { AccountState } from './accountRoutes';
import { getTimeMinutesAgo } from './builders';
import { buildComment, buildPost } from './communityBuilders';
import type { NewsState } from './newsRoutes';
import { paginateItems } from './pagination';
import { requireFound, type Router } from './router';
import { createSampleCommunity, type CommunityState } from './sampleCommunity';

interface RouteContext {
  state: CommunityState;
  requireMember: (token?: string) => Member;
  requireTopic: (topicId?: string) => Topic;
}

function registerPostRoutes(router: Router, { state, requireMember, requireTopic }: RouteContext) {
  const requirePost = (postId: string) => requireFound(state.posts.find(({ id }) => id === postId));

  router.get<PostPage>('/v1/posts', ({ query }) => paginateItems(state.posts, query));

  router.get<PostPage>('/v1/me/posts', ({ query, token }) => {
    const { id } = requireMember(token);
    return paginateItems(
      state.posts.filter(post => post.author?.id === id),
      query,
    );
  });

  router.get<Post>('/v1/posts/:postId', ({ params }) => requirePost(params.postId));

  router.post<CreatedPost, PostInput>('/v1/posts', ({ body, token }) => {
    const { options = [], topicIds = [], ...fields } = body;
    const post = buildPost({
      ...fields,
      author: requireMember(token),
      options: options.map(text => ({ id: uuid.v4(), text, voteCount: 0 })),
      topics: topicIds.map(requireTopic),
      createdAt: getTimeMinutesAgo(0),
    });
    state.posts.unshift(post);
    return { post, awardedBadges: [] };
  });

  router.delete('/v1/posts/:postId', ({ params }) => {
    state.posts = state.posts.filter(({ id }) => id !== params.postId);
  });

  router.post<Post, VoteInput>('/v1/posts/:postId/votes', ({ params, body }) => {
    const poll = requirePost(params.postId);
    return Object.assign(poll, addVote(poll, body.optionId));
  });
}

function registerCommentRoutes(router: Router, { state, requireMember }: RouteContext) {
  const listComments = (targetId?: string) =>
    state.comments.filter(comment => comment.targetId === targetId);

  router.get<CommentPage>('/v1/comments', ({ query }) => {
    const comments = listComments(query.targetId);
    return { ...paginateItems(comments, query), commentCount: comments.length };
  });

  router.post<CreatedComment, CommentInput>('/v1/comments', ({ body, token }) => {
    const comment = buildComment(body, {
      ...body,
      author: requireMember(token),
      createdAt: getTimeMinutesAgo(0),
    });
    state.comments.unshift(comment);
    return { comment, commentCount: listComments(body.targetId).length, awardedBadges: [] };
  });

  router.delete('/v1/comments/:commentId', ({ params }) => {
    state.comments = state.comments.filter(({ id }) => id !== params.commentId);
  });
}

function registerTagRoutes(router: Router, { state, requireTopic }: RouteContext) {
  const listTags = (clusterId: string) => state.tagsByClusterId[clusterId] ?? [];
  const omitTag = (clusterId: string, topicId: string) =>
    listTags(clusterId).filter(({ topic }) => topic.id !== topicId);

  router.get<TagList>('/v1/clusters/:clusterId/tags', ({ params }) => ({
    items: listTags(params.clusterId),
  }));

  router.post<CreatedTag, TagInput>('/v1/clusters/:clusterId/tags', ({ params, body }) => {
    const topic: Topic = body.text
      ? { id: uuid.v4(), name: body.text, kind: 'general' }
      : requireTopic(body.topicId);
    const items = [{ topic, memberCount: 1, isOwn: true }, ...omitTag(params.clusterId, topic.id)];
    state.tagsByClusterId[params.clusterId] = items;
    return { items, awardedBadges: [] };
  });

  router.delete('/v1/moderation/clusters/:clusterId/tags/:topicId', ({ params }) => {
    state.tagsByClusterId[params.clusterId] = omitTag(params.clusterId, params.topicId);
  });
}

function registerMemberRoutes(router: Router, { state }: RouteContext) {
  router.get<MemberActivity>('/v1/me/activity', () => state.activity);

  router.get<MemberList>('/v1/me/blocked-members', () => ({ items: state.blockedMembers }));

  router.put('/v1/me/blocked-members/:memberId', ({ params }) => {
    const authors = [...state.posts, ...state.comments].map(({ author }) => author);
    state.blockedMembers.unshift(
      requireFound(authors.find(author => author?.id === params.memberId)),
    );
  });

  router.delete('/v1/me/blocked-members/:memberId', ({ params }) => {
    state.blockedMembers = state.blockedMembers.filter(({ id }) => id !== params.memberId);
  });
}

function registerModerationRoutes(router: Router, { state }: RouteContext) {
  router.post('/v1/reports', () => {});

  router.get<ModerationItemPage>('/v1/moderation/items', ({ query }) => ({
    ...paginateItems(state.moderationQueues[query.queue as ModerationQueue], query),
    reportedCount: state.moderationQueues.reported.length,
  }));

  router.post<void, ModerationActionInput>('/v1/moderation/actions', ({ body }) => {
    const queues = state.moderationQueues;
    queues.reported = queues.reported.filter(({ targetId }) => targetId !== body.targetId);
  });
}

export function registerCommunityRoutes(
  router: Router,
  { news, account }: { news: NewsState; account: AccountState },
): CommunityState {
  const context: RouteContext = {
    state: createSampleCommunity(),
    requireMember: token => {
      const { id, displayName = '' } = account.requireProfile(token);
      return { id, displayName };
    },
    requireTopic: topicId => requireFound(news.topics.find(({ id }) => id === topicId)),
  };
  registerPostRoutes(router, context);
  registerCommentRoutes(router, context);
  registerTagRoutes(router, context);
  registerMemberRoutes(router, context);
  registerModerationRoutes(router, context);
  return context.state;
}
