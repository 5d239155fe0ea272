import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createTag, listTags, removeTag, type TagInput, type TagList, type Topic } from '../../api';
import { showToast } from '../../store/toastStore';
import { recordContribution, recordSuspension, showMutationError } from './mutationEffects';
import { communityKeys } from './queryKeys';

export function useTags(clusterId: string) {
  return useQuery({
    queryKey: communityKeys.tags(clusterId),
    queryFn: ({ signal }) => listTags(clusterId, { signal }),
    select: list => list.items,
  });
}

export function useCreateTag(clusterId: string) {
  const queryClient = useQueryClient();
  const queryKey = communityKeys.tags(clusterId);
  return useMutation({
    mutationFn: (input: TagInput) => createTag(clusterId, input),
    onSuccess: async ({ items, awardedBadges }) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<TagList>(queryKey, { items });
      recordContribution(queryClient, awardedBadges);
    },
    onError: recordSuspension,
  });
}

export function useRemoveTag(clusterId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (topic: Topic) => removeTag(clusterId, topic.id),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: communityKeys.tags(clusterId) });
      showToast('Tag removed');
    },
    onError: showMutationError,
  });
}
