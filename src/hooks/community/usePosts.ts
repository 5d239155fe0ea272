import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  deletePost,
  describeError,
  getPost,
  listOwnPosts,
  listPosts,
  type Post,
  type PostSort,
} from '../../api';
import { useSavedItemsStore } from '../../store/savedItemsStore';
import { showToast } from '../../store/toastStore';
import { CURSOR_PAGING, flattenPages } from '../../api/pages';
import { findCachedPost, removeCachedPost, updateListedPost } from './cache';
import { showMutationError } from './mutationEffects';
import { communityKeys } from './queryKeys';

export function usePostList(list: PostSort | 'own') {
  return useInfiniteQuery({
    queryKey: communityKeys.postList(list),
    queryFn: ({ pageParam: cursor, signal }) =>
      list === 'own'
        ? listOwnPosts({ cursor }, { signal })
        : listPosts({ sort: list, cursor }, { signal }),
    ...CURSOR_PAGING,
    select: flattenPages<Post>,
    staleTime: 0,
  });
}

/** Resolves to null for a deleted or hidden post (404), and for a link with a malformed id (400). */
export async function fetchAvailablePost(
  postId: string,
  signal?: AbortSignal,
): Promise<Post | null> {
  try {
    return await getPost(postId, { signal });
  } catch (error) {
    const { status } = describeError(error);
    if (status === 404 || status === 400) {
      return null;
    }
    throw error;
  }
}

/** Until the server answers, `post` is the copy that a list or Read Later holds. */
export function usePost(postId: string) {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: communityKeys.post(postId),
    queryFn: ({ signal }) => fetchAvailablePost(postId, signal),
    staleTime: 0,
    // A result kept after the screen closes would overwrite a newer listed copy when it reopens.
    gcTime: 0,
  });

  useEffect(() => {
    if (data === null) {
      removeCachedPost(queryClient, postId);
    } else if (data) {
      updateListedPost(queryClient, postId, () => data);
      useSavedItemsStore.getState().refreshPost(data);
    }
  }, [queryClient, postId, data]);

  const post = data === undefined ? findCachedPost(queryClient, postId) : data;
  return { post, isUnavailable: data === null, error, refetch };
}

export function useDeletePost(onDeleted?: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (post: Post) => deletePost(post.id),
    onSuccess: (_response, post) => {
      removeCachedPost(queryClient, post.id);
      queryClient.invalidateQueries({ queryKey: communityKeys.activity });
      showToast('Post deleted');
      onDeleted?.();
    },
    onError: showMutationError,
  });
}
