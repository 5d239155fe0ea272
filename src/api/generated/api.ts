/**
 * Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  AcknowledgeNotificationHeaders,
  Cluster,
  ClusterId,
  ClusterPage,
  CodeCredentials,
  CommentInput,
  CommentPage,
  CreatedComment,
  CreatedPost,
  CreatedTag,
  DeviceInput,
  Entitlement,
  FeedbackInput,
  GetFeedParams,
  ListClustersParams,
  ListCommentsParams,
  ListModerationItemsParams,
  ListNotificationsHeaders,
  ListOwnPostsParams,
  ListPostsParams,
  ListTopicsParams,
  MemberActivity,
  MemberList,
  ModerationActionInput,
  ModerationItemPage,
  NotificationList,
  Operator,
  PasswordCredentials,
  Post,
  PostInput,
  PostPage,
  Profile,
  ProfileInput,
  PurchaseInput,
  RegisterDeviceHeaders,
  ReportInput,
  Session,
  SignInCodeRequest,
  SourceList,
  SyncInput,
  SyncState,
  TagInput,
  TagList,
  Topic,
  TopicId,
  TopicPage,
  UnregisterDeviceHeaders,
  VoteInput,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Returns the operator's contact address.
 */
export const getOperator = (options?: SecondParameter<typeof sendRequest<Operator>>) => {
  return sendRequest<Operator>({ url: `/v1/operator`, method: 'GET' }, options);
};

/**
 * @summary Stores a message for the team. At most 10 per IP address in 24 hours.
 */
export const createFeedback = (
  feedbackInput: FeedbackInput,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/v1/feedback`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: feedbackInput,
    },
    options,
  );
};

/**
 * @summary Lists the clusters of the last 7 days by descending importance.
 */
export const getFeed = (
  params?: GetFeedParams,
  options?: SecondParameter<typeof sendRequest<ClusterPage>>,
) => {
  return sendRequest<ClusterPage>({ url: `/v1/feed`, method: 'GET', params }, options);
};

/**
 * @summary Lists the clusters of the last 90 days, newest first.
 */
export const listClusters = (
  params?: ListClustersParams,
  options?: SecondParameter<typeof sendRequest<ClusterPage>>,
) => {
  return sendRequest<ClusterPage>({ url: `/v1/clusters`, method: 'GET', params }, options);
};

/**
 * @summary Returns one cluster with all of its articles.
 */
export const getCluster = (
  clusterId: ClusterId,
  options?: SecondParameter<typeof sendRequest<Cluster>>,
) => {
  return sendRequest<Cluster>({ url: `/v1/clusters/${clusterId}`, method: 'GET' }, options);
};

/**
 * @summary Lists clubs, leagues and players. Exact matches of `q` come first, then the most popular.
 */
export const listTopics = (
  params?: ListTopicsParams,
  options?: SecondParameter<typeof sendRequest<TopicPage>>,
) => {
  return sendRequest<TopicPage>({ url: `/v1/topics`, method: 'GET', params }, options);
};

/**
 * @summary Returns one topic.
 */
export const getTopic = (
  topicId: TopicId,
  options?: SecondParameter<typeof sendRequest<Topic>>,
) => {
  return sendRequest<Topic>({ url: `/v1/topics/${topicId}`, method: 'GET' }, options);
};

/**
 * @summary Lists the enabled sources by name.
 */
export const listSources = (options?: SecondParameter<typeof sendRequest<SourceList>>) => {
  return sendRequest<SourceList>({ url: `/v1/sources`, method: 'GET' }, options);
};

/**
 * The code replaces the address's previous one, lasts 10 minutes and allows 5 attempts.
 * @summary E-mails a one-time code and a link. The response is the same with or without an account.
 */
export const requestSignInCode = (
  signInCodeRequest: SignInCodeRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/v1/auth/request-code`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: signInCodeRequest,
    },
    options,
  );
};

/**
 * `newPassword` sets the account's password and ends its other sessions. A wrong, expired or used code answers 400 `code_invalid`.
 * @summary Consumes the code and starts a session, creating the account if there is none.
 */
export const verifySignInCode = (
  codeCredentials: CodeCredentials,
  options?: SecondParameter<typeof sendRequest<Session>>,
) => {
  return sendRequest<Session>(
    {
      url: `/v1/auth/verify-code`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: codeCredentials,
    },
    options,
  );
};

/**
 * @summary Starts a session. An unknown address and a wrong password both answer 400 `credentials_invalid`.
 */
export const signInWithPassword = (
  passwordCredentials: PasswordCredentials,
  options?: SecondParameter<typeof sendRequest<Session>>,
) => {
  return sendRequest<Session>(
    {
      url: `/v1/auth/sign-in`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: passwordCredentials,
    },
    options,
  );
};

/**
 * @summary Ends the token's session.
 */
export const signOut = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/v1/auth/sign-out`, method: 'POST' }, options);
};

/**
 * @summary Returns the caller's profile.
 */
export const getProfile = (options?: SecondParameter<typeof sendRequest<Profile>>) => {
  return sendRequest<Profile>({ url: `/v1/me`, method: 'GET' }, options);
};

/**
 * @summary Sets the display name. The first call must accept the community rules.
 */
export const updateProfile = (
  profileInput: ProfileInput,
  options?: SecondParameter<typeof sendRequest<Profile>>,
) => {
  return sendRequest<Profile>(
    {
      url: `/v1/me`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: profileInput,
    },
    options,
  );
};

/**
 * @summary Deletes the profile, sessions, preferences, votes and saved items. Posts and comments lose their author.
 */
export const deleteAccount = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/v1/me`, method: 'DELETE' }, options);
};

/**
 * Per item, the operation with the latest `changedAt` wins, and deletions are remembered, so operations can be repeated or arrive in any order. Operations on unknown items are ignored.
 * @summary Applies a device's operations and returns the account's preferences and saved items.
 */
export const syncAccount = (
  syncInput: SyncInput,
  options?: SecondParameter<typeof sendRequest<SyncState>>,
) => {
  return sendRequest<SyncState>(
    {
      url: `/v1/me/sync`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: syncInput,
    },
    options,
  );
};

/**
 * @summary Lists posts and polls, without those of members whom the caller has blocked.
 */
export const listPosts = (
  params?: ListPostsParams,
  options?: SecondParameter<typeof sendRequest<PostPage>>,
) => {
  return sendRequest<PostPage>({ url: `/v1/posts`, method: 'GET', params }, options);
};

/**
 * @summary Publishes a story or a poll. At most 10 in 24 hours. Repeating an id returns the stored post.
 */
export const createPost = (
  postInput: PostInput,
  options?: SecondParameter<typeof sendRequest<CreatedPost>>,
) => {
  return sendRequest<CreatedPost>(
    {
      url: `/v1/posts`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: postInput,
    },
    options,
  );
};

/**
 * @summary Returns one post. A hidden post is 404, except for its author and moderators.
 */
export const getPost = (postId: string, options?: SecondParameter<typeof sendRequest<Post>>) => {
  return sendRequest<Post>({ url: `/v1/posts/${postId}`, method: 'GET' }, options);
};

/**
 * @summary Deletes the caller's post, with its comments and votes.
 */
export const deletePost = (postId: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/v1/posts/${postId}`, method: 'DELETE' }, options);
};

/**
 * @summary Casts the caller's final vote. Repeating it succeeds; another option is 409 `already_voted`.
 */
export const createVote = (
  postId: string,
  voteInput: VoteInput,
  options?: SecondParameter<typeof sendRequest<Post>>,
) => {
  return sendRequest<Post>(
    {
      url: `/v1/posts/${postId}/votes`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: voteInput,
    },
    options,
  );
};

/**
 * @summary Lists the comments of a cluster or post, newest first, without those of members whom the caller has blocked.
 */
export const listComments = (
  params: ListCommentsParams,
  options?: SecondParameter<typeof sendRequest<CommentPage>>,
) => {
  return sendRequest<CommentPage>({ url: `/v1/comments`, method: 'GET', params }, options);
};

/**
 * @summary Adds a comment. At most 60 in 24 hours. Repeating an id returns the stored comment.
 */
export const createComment = (
  commentInput: CommentInput,
  options?: SecondParameter<typeof sendRequest<CreatedComment>>,
) => {
  return sendRequest<CreatedComment>(
    {
      url: `/v1/comments`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: commentInput,
    },
    options,
  );
};

/**
 * @summary Deletes the caller's comment.
 */
export const deleteComment = (
  commentId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/v1/comments/${commentId}`, method: 'DELETE' }, options);
};

/**
 * @summary Lists up to 50 topics that members tagged a cluster with, the caller's first, then the most tagged.
 */
export const listTags = (
  clusterId: ClusterId,
  options?: SecondParameter<typeof sendRequest<TagList>>,
) => {
  return sendRequest<TagList>({ url: `/v1/clusters/${clusterId}/tags`, method: 'GET' }, options);
};

/**
 * @summary Tags a cluster. At most 100 in 24 hours. The same topic again is 409 `already_tagged`.
 */
export const createTag = (
  clusterId: ClusterId,
  tagInput: TagInput,
  options?: SecondParameter<typeof sendRequest<CreatedTag>>,
) => {
  return sendRequest<CreatedTag>(
    {
      url: `/v1/clusters/${clusterId}/tags`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: tagInput,
    },
    options,
  );
};

/**
 * @summary Returns the caller's counts and every badge with its progress.
 */
export const getMemberActivity = (
  options?: SecondParameter<typeof sendRequest<MemberActivity>>,
) => {
  return sendRequest<MemberActivity>({ url: `/v1/me/activity`, method: 'GET' }, options);
};

/**
 * @summary Lists the caller's posts, hidden ones included, newest first.
 */
export const listOwnPosts = (
  params?: ListOwnPostsParams,
  options?: SecondParameter<typeof sendRequest<PostPage>>,
) => {
  return sendRequest<PostPage>({ url: `/v1/me/posts`, method: 'GET', params }, options);
};

/**
 * @summary Lists the members whom the caller has blocked, latest first.
 */
export const listBlockedMembers = (options?: SecondParameter<typeof sendRequest<MemberList>>) => {
  return sendRequest<MemberList>({ url: `/v1/me/blocked-members`, method: 'GET' }, options);
};

/**
 * @summary Blocks a member. At most 1,000 blocks.
 */
export const blockMember = (
  memberId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/v1/me/blocked-members/${memberId}`, method: 'PUT' }, options);
};

/**
 * @summary Unblocks a member.
 */
export const unblockMember = (
  memberId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/v1/me/blocked-members/${memberId}`, method: 'DELETE' },
    options,
  );
};

/**
 * @summary Reports a post, comment or member. A repeated report counts once. At most 50 in 24 hours.
 */
export const createReport = (
  reportInput: ReportInput,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/v1/reports`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: reportInput,
    },
    options,
  );
};

/**
 * @summary Lists one moderation queue, latest first. Moderators only.
 */
export const listModerationItems = (
  params: ListModerationItemsParams,
  options?: SecondParameter<typeof sendRequest<ModerationItemPage>>,
) => {
  return sendRequest<ModerationItemPage>(
    { url: `/v1/moderation/items`, method: 'GET', params },
    options,
  );
};

/**
 * @summary Applies and records an action, and closes the target's open reports. Moderators only.
 */
export const createModerationAction = (
  moderationActionInput: ModerationActionInput,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/v1/moderation/actions`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: moderationActionInput,
    },
    options,
  );
};

/**
 * @summary Removes every member's tag of this topic from a cluster, for good, and records it. Moderators only.
 */
export const removeTag = (
  clusterId: ClusterId,
  topicId: TopicId,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/v1/moderation/clusters/${clusterId}/tags/${topicId}`, method: 'DELETE' },
    options,
  );
};

/**
 * A bearer token links the device to that session, and a request without one unlinks it. The end of the session also unlinks it.
 * @summary Registers the device for notifications and replaces its blocks.
 */
export const registerDevice = (
  deviceInput: DeviceInput,
  headers: RegisterDeviceHeaders,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/v1/device`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json', ...headers },
      data: deviceInput,
    },
    options,
  );
};

/**
 * @summary Stops notifications to the device.
 */
export const unregisterDevice = (
  headers: UnregisterDeviceHeaders,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/v1/device`, method: 'DELETE', headers }, options);
};

/**
 * Answers 404 when the device is not registered.
 * @summary Lists the device's unacknowledged notifications of the last 6 hours, most important first.
 */
export const listNotifications = (
  headers: ListNotificationsHeaders,
  options?: SecondParameter<typeof sendRequest<NotificationList>>,
) => {
  return sendRequest<NotificationList>(
    { url: `/v1/device/notifications`, method: 'GET', headers },
    options,
  );
};

/**
 * @summary Marks the device's notification for a cluster as delivered.
 */
export const acknowledgeNotification = (
  clusterId: ClusterId,
  headers: AcknowledgeNotificationHeaders,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/v1/device/notifications/${clusterId}`, method: 'DELETE', headers },
    options,
  );
};

/**
 * `receipt_invalid`, `subscription_inactive` and `receipt_other_account` are final. `purchase_pending` and `store_unavailable` can succeed on a retry.
 * @summary Verifies a store receipt, after a purchase or a restore, and sets `adFreeUntil`.
 */
export const verifyPurchase = (
  purchaseInput: PurchaseInput,
  options?: SecondParameter<typeof sendRequest<Entitlement>>,
) => {
  return sendRequest<Entitlement>(
    {
      url: `/v1/me/purchases`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: purchaseInput,
    },
    options,
  );
};

export type GetOperatorResult = NonNullable<Awaited<ReturnType<typeof getOperator>>>;
export type CreateFeedbackResult = NonNullable<Awaited<ReturnType<typeof createFeedback>>>;
export type GetFeedResult = NonNullable<Awaited<ReturnType<typeof getFeed>>>;
export type ListClustersResult = NonNullable<Awaited<ReturnType<typeof listClusters>>>;
export type GetClusterResult = NonNullable<Awaited<ReturnType<typeof getCluster>>>;
export type ListTopicsResult = NonNullable<Awaited<ReturnType<typeof listTopics>>>;
export type GetTopicResult = NonNullable<Awaited<ReturnType<typeof getTopic>>>;
export type ListSourcesResult = NonNullable<Awaited<ReturnType<typeof listSources>>>;
export type RequestSignInCodeResult = NonNullable<Awaited<ReturnType<typeof requestSignInCode>>>;
export type VerifySignInCodeResult = NonNullable<Awaited<ReturnType<typeof verifySignInCode>>>;
export type SignInWithPasswordResult = NonNullable<Awaited<ReturnType<typeof signInWithPassword>>>;
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>;
export type GetProfileResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>;
export type UpdateProfileResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>;
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>;
export type SyncAccountResult = NonNullable<Awaited<ReturnType<typeof syncAccount>>>;
export type ListPostsResult = NonNullable<Awaited<ReturnType<typeof listPosts>>>;
export type CreatePostResult = NonNullable<Awaited<ReturnType<typeof createPost>>>;
export type GetPostResult = NonNullable<Awaited<ReturnType<typeof getPost>>>;
export type DeletePostResult = NonNullable<Awaited<ReturnType<typeof deletePost>>>;
export type CreateVoteResult = NonNullable<Awaited<ReturnType<typeof createVote>>>;
export type ListCommentsResult = NonNullable<Awaited<ReturnType<typeof listComments>>>;
export type CreateCommentResult = NonNullable<Awaited<ReturnType<typeof createComment>>>;
export type DeleteCommentResult = NonNullable<Awaited<ReturnType<typeof deleteComment>>>;
export type ListTagsResult = NonNullable<Awaited<ReturnType<typeof listTags>>>;
export type CreateTagResult = NonNullable<Awaited<ReturnType<typeof createTag>>>;
export type GetMemberActivityResult = NonNullable<Awaited<ReturnType<typeof getMemberActivity>>>;
export type ListOwnPostsResult = NonNullable<Awaited<ReturnType<typeof listOwnPosts>>>;
export type ListBlockedMembersResult = NonNullable<Awaited<ReturnType<typeof listBlockedMembers>>>;
export type BlockMemberResult = NonNullable<Awaited<ReturnType<typeof blockMember>>>;
export type UnblockMemberResult = NonNullable<Awaited<ReturnType<typeof unblockMember>>>;
export type CreateReportResult = NonNullable<Awaited<ReturnType<typeof createReport>>>;
export type ListModerationItemsResult = NonNullable<
  Awaited<ReturnType<typeof listModerationItems>>
>;
export type CreateModerationActionResult = NonNullable<
  Awaited<ReturnType<typeof createModerationAction>>
>;
export type RemoveTagResult = NonNullable<Awaited<ReturnType<typeof removeTag>>>;
export type RegisterDeviceResult = NonNullable<Awaited<ReturnType<typeof registerDevice>>>;
export type UnregisterDeviceResult = NonNullable<Awaited<ReturnType<typeof unregisterDevice>>>;
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>;
export type AcknowledgeNotificationResult = NonNullable<
  Awaited<ReturnType<typeof acknowledgeNotification>>
>;
export type VerifyPurchaseResult = NonNullable<Awaited<ReturnType<typeof verifyPurchase>>>;
