import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { createPost, deletePost, type Post } from '../../api';
import { useDraftsStore, type StoredPostDraft } from '../../store/draftsStore';
import { showToast } from '../../store/toastStore';
import { toPostInput } from '../../utils/community/postDraft';
import { addCachedPost, removeCachedPost } from './cache';
import { recordContribution, recordSuspension } from './mutationEffects';
import { fetchAvailablePost } from './usePosts';

const PUBLISH_DRAFT_MUTATION_KEY = ['publishDraft'];

/** An earlier version of the draft was published by a request whose response never arrived. */
export class DraftConflictError extends Error {
  constructor(readonly earlierPost: Post) {
    super(`post ${earlierPost.id} is an earlier version of the draft`);
  }
}

export type ConflictResolution = 'replace' | 'keepBoth';

interface PublishRequest {
  draft: StoredPostDraft;
  /** When absent, a conflict fails the mutation with `DraftConflictError`. */
  resolution?: ConflictResolution;
}

async function fetchEarlierPost({ id, submittedId }: StoredPostDraft): Promise<Post | null> {
  return submittedId && submittedId !== id ? fetchAvailablePost(submittedId) : null;
}

export function usePublishDraft() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PUBLISH_DRAFT_MUTATION_KEY,
    mutationFn: async ({ draft, resolution }: PublishRequest) => {
      const earlierPost = await fetchEarlierPost(draft);
      if (earlierPost && !resolution) {
        addCachedPost(queryClient, earlierPost);
        throw new DraftConflictError(earlierPost);
      }
      if (earlierPost && resolution === 'replace') {
        await deletePost(earlierPost.id);
        removeCachedPost(queryClient, earlierPost.id);
      }
      useDraftsStore.getState().markPostDraftSubmitted(draft.id);
      return createPost(toPostInput(draft.id, draft.values));
    },
    onSuccess: ({ post, awardedBadges }) => {
      const { postDraft, clearPostDraft } = useDraftsStore.getState();
      if (postDraft?.id === post.id) {
        clearPostDraft();
      }
      addCachedPost(queryClient, post);
      recordContribution(queryClient, awardedBadges);
      showToast('Posted');
    },
    onError: recordSuspension,
  });
}

/** Returns a value that changes whenever the member publishes a post. */
export function useLastPublicationTime(): number | undefined {
  return useMutationState({
    filters: { mutationKey: PUBLISH_DRAFT_MUTATION_KEY, status: 'success' },
    select: mutation => mutation.state.submittedAt,
  }).at(-1);
}
