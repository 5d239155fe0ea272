import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Comment, CommentPage, Post, PostPage } from '../../api';
import { selectSavedPost, useSavedItemsStore } from '../../store/savedItemsStore';
import type { CommentTarget } from '../../utils/community/content';
import { flattenPages, mapPageItems } from '../../utils/community/pages';
import { communityKeys } from './queryKeys';

/** Resolves when the requests in flight under `queryKey` have settled. Starts none. */
function waitForRequests(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/** Refetches with a request that starts after this call; one in flight may hold older data. */
export async function refetchAfterRequests(queryClient: QueryClient, queryKey: QueryKey) {
  await waitForRequests(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey });
}

/** `update` must be idempotent: it runs again on any response that was in flight. */
async function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
) {
  const applyUpdate = () =>
    queryClient.setQueriesData<Data>({ queryKey }, data => data && update(data));

  applyUpdate();
  if (queryClient.isFetching({ queryKey }) > 0) {
    await waitForRequests(queryClient, queryKey);
    applyUpdate();
  }
}

function updatePostLists(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updatePosts: (posts: Post[], pageIndex: number) => Post[],
) {
  updateQueries<InfiniteData<PostPage>>(queryClient, queryKey, data =>
    mapPageItems(data, updatePosts),
  );
}

function omitItem<Item extends { id: string }>(items: Item[], itemId: string): Item[] {
  return items.filter(({ id }) => id !== itemId);
}

/** Returns a page updater that moves `item` to the start of the first page. */
function createPrepender<Item extends { id: string }>(item: Item) {
  return (items: Item[], pageIndex: number) =>
    pageIndex === 0 ? [item, ...omitItem(items, item.id)] : omitItem(items, item.id);
}

/** Returns the copy of a post that a list or Read Later holds. */
export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  const listedPost = queryClient
    .getQueriesData<InfiniteData<PostPage>>({ queryKey: communityKeys.postLists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(post => post.id === postId);
  return listedPost ?? selectSavedPost(useSavedItemsStore.getState(), postId);
}

export function addCachedPost(queryClient: QueryClient, post: Post) {
  updatePostLists(queryClient, communityKeys.postList('newest'), createPrepender(post));
  updatePostLists(queryClient, communityKeys.postList('own'), createPrepender(post));
}

type UpdatePost = (post: Post) => Post;

export function updateListedPost(queryClient: QueryClient, postId: string, update: UpdatePost) {
  updatePostLists(queryClient, communityKeys.postLists, posts =>
    posts.map(post => (post.id === postId ? update(post) : post)),
  );
}

export function updateCachedPost(queryClient: QueryClient, postId: string, update: UpdatePost) {
  updateQueries(queryClient, communityKeys.post(postId), update);
  updateListedPost(queryClient, postId, update);
}

/** Removes a post from the lists and from this device's Read Later; sync returns a restored one. */
export function removeCachedPost(queryClient: QueryClient, postId: string) {
  updatePostLists(queryClient, communityKeys.postLists, posts => omitItem(posts, postId));
  const { items, replaceItems } = useSavedItemsStore.getState();
  replaceItems(items.filter(item => item.itemType !== 'post' || item.itemId !== postId));
}

export function addCachedComment(queryClient: QueryClient, comment: Comment) {
  updateQueries<InfiniteData<CommentPage>>(queryClient, communityKeys.comments(comment), data =>
    mapPageItems(data, createPrepender(comment)),
  );
}

export function removeCachedComment(
  queryClient: QueryClient,
  target: CommentTarget,
  commentId: string,
) {
  updateQueries<InfiniteData<CommentPage>>(queryClient, communityKeys.comments(target), data =>
    mapPageItems(data, comments => omitItem(comments, commentId)),
  );
}

export function findCachedComment(
  queryClient: QueryClient,
  target: CommentTarget,
  commentId: string,
): Comment | undefined {
  const data = queryClient.getQueryData<InfiniteData<CommentPage>>(communityKeys.comments(target));
  return data && flattenPages(data).find(({ id }) => id === commentId);
}

export function setCachedCommentCount(
  queryClient: QueryClient,
  target: CommentTarget,
  commentCount: number,
) {
  updateQueries<InfiniteData<CommentPage>>(queryClient, communityKeys.comments(target), data => ({
    ...data,
    pages: data.pages.map(page => ({ ...page, commentCount })),
  }));
  if (target.targetType === 'post') {
    updateCachedPost(queryClient, target.targetId, post => ({ ...post, commentCount }));
  }
}
