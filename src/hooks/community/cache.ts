import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Comment, CommentPage, Post } from '../../api';
import { selectSavedPost, useSavedItemsStore } from '../../store/savedItemsStore';
import type { CommentTarget, Content } from '../../utils/community/content';
import { flattenPages, type Page } from '../../api/pages';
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

function updateItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
) {
  updateQueries<InfiniteData<Page<Item>>>(queryClient, queryKey, data => ({
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
  }));
}

function removeItem(queryClient: QueryClient, queryKey: QueryKey, itemId: string) {
  updateItems<Content>(queryClient, queryKey, items => items.filter(({ id }) => id !== itemId));
}

function prependItem(queryClient: QueryClient, queryKey: QueryKey, item: Content) {
  updateItems<Content>(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
  // A list that failed to load has no page to hold the item.
  queryClient.refetchQueries({ queryKey, predicate: query => query.state.data === undefined });
}

function findItem<Item extends Content>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
) {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === itemId);
}

/** Returns the copy of a post that a list or Read Later holds. */
export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return (
    findItem<Post>(queryClient, communityKeys.postLists, postId) ??
    selectSavedPost(useSavedItemsStore.getState(), postId)
  );
}

export function addCachedPost(queryClient: QueryClient, post: Post) {
  prependItem(queryClient, communityKeys.postList('newest'), post);
  prependItem(queryClient, communityKeys.postList('own'), post);
}

type UpdatePost = (post: Post) => Post;

export function updateListedPost(queryClient: QueryClient, postId: string, update: UpdatePost) {
  updateItems<Post>(queryClient, communityKeys.postLists, posts =>
    posts.map(post => (post.id === postId ? update(post) : post)),
  );
}

export function updateCachedPost(queryClient: QueryClient, postId: string, update: UpdatePost) {
  updateQueries(queryClient, communityKeys.post(postId), update);
  updateListedPost(queryClient, postId, update);
}

/** Removes a post from the lists and from this device's Read Later; sync returns a restored one. */
export function removeCachedPost(queryClient: QueryClient, postId: string) {
  removeItem(queryClient, communityKeys.postLists, postId);
  const { items, replaceItems } = useSavedItemsStore.getState();
  replaceItems(items.filter(item => item.itemType !== 'post' || item.itemId !== postId));
}

export function findCachedComment(
  queryClient: QueryClient,
  target: CommentTarget,
  commentId: string,
) {
  return findItem<Comment>(queryClient, communityKeys.comments(target), commentId);
}

export function addCachedComment(queryClient: QueryClient, comment: Comment) {
  prependItem(queryClient, communityKeys.comments(comment), comment);
}

export function removeCachedComment(
  queryClient: QueryClient,
  target: CommentTarget,
  commentId: string,
) {
  removeItem(queryClient, communityKeys.comments(target), commentId);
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
