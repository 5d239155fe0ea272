import { useInfiniteQuery } from '@tanstack/react-query';
import { listTopics, type Topic, type TopicKind } from '../api';
import { CURSOR_PAGING, flattenPages } from '../api/pages';

const PAGE_SIZE = 60;
const STALE_TIME_MS = 10 * 60_000;

interface TopicListParams {
  kind?: TopicKind;
  q?: string;
}

export function useTopicList({ kind, q }: TopicListParams) {
  const searchText = q?.trim() || undefined;
  return useInfiniteQuery({
    queryKey: ['topics', { kind, searchText }] as const,
    queryFn: ({ pageParam, signal }) =>
      listTopics({ kind, q: searchText, cursor: pageParam, limit: PAGE_SIZE }, { signal }),
    ...CURSOR_PAGING,
    select: flattenPages<Topic>,
    // Results stay on screen while the user types, but not when `kind` changes.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1].kind === kind ? previousData : undefined,
    staleTime: STALE_TIME_MS,
  });
}
