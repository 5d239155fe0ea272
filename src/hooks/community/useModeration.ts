import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  createModerationAction,
  createReport,
  listModerationItems,
  type ModerationActionInput,
  type ModerationActionType,
  type ModerationItemPage,
  type ModerationQueue,
  type ReportInput,
} from '../../api';
import { showToast } from '../../store/toastStore';
import { CURSOR_PAGING } from '../../api/pages';
import { showMutationError } from './mutationEffects';
import { communityKeys } from './queryKeys';

const ACTION_MESSAGES: Record<ModerationActionType, string> = {
  hide: 'Hidden from the community',
  restore: 'Visible again',
  dismiss: 'Reports dismissed',
  suspend: 'Member suspended',
  unsuspend: 'Suspension lifted',
};

function selectQueue({ pages }: InfiniteData<ModerationItemPage>) {
  return { items: pages.flatMap(page => page.items), reportedCount: pages[0].reportedCount };
}

export function useModerationQueue(queue: ModerationQueue) {
  return useInfiniteQuery({
    queryKey: communityKeys.moderationQueue(queue),
    queryFn: ({ pageParam: cursor, signal }) => listModerationItems({ queue, cursor }, { signal }),
    ...CURSOR_PAGING,
    select: selectQueue,
    staleTime: 0,
  });
}

/** Stays pending until the open screens show the result. */
export function useCreateModerationAction() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: ModerationActionInput) => createModerationAction(input),
    onSuccess: (_response, { action }) => {
      showToast(ACTION_MESSAGES[action]);
      return queryClient.invalidateQueries({ queryKey: communityKeys.all });
    },
    onError: showMutationError,
  });
}

export function useCreateReport() {
  return useMutation({
    mutationFn: (input: ReportInput) => createReport(input),
    onSuccess: () => showToast('Thanks. A moderator will take a look.'),
    onError: showMutationError,
  });
}
