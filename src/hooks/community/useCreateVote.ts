import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createVote, isClientError } from '../../api';
import { useSavedItemsStore } from '../../store/savedItemsStore';
import { addVote, removeVote } from '../../utils/community/poll';
import { updateCachedPost } from './cache';
import { showMutationError } from './mutationEffects';
import { communityKeys } from './queryKeys';

interface Vote {
  postId: string;
  optionId: string;
}

/** Shows the results at once, and takes the vote back if the request fails. */
export function useCreateVote() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ postId, optionId }: Vote) => createVote(postId, { optionId }),
    onMutate: ({ postId, optionId }) =>
      updateCachedPost(queryClient, postId, poll => addVote(poll, optionId)),
    onSuccess: poll => {
      queryClient.setQueryData(communityKeys.post(poll.id), poll);
      updateCachedPost(queryClient, poll.id, () => poll);
      useSavedItemsStore.getState().refreshPost(poll);
    },
    onError: (error, { postId, optionId }) => {
      updateCachedPost(queryClient, postId, poll => removeVote(poll, optionId));
      showMutationError(error);
      // A refusal can mean that the member voted on another device, or that the poll is gone.
      if (isClientError(error)) {
        queryClient.invalidateQueries({ queryKey: communityKeys.all });
      }
    },
  });
}
