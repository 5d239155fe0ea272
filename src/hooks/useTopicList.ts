import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { listTopics, type Topic, type TopicKind, type TopicPage } from '../api';

const PAGE_SIZE = 60;
const STALE_TIME_MS = 10 * 60_000;

interface TopicListParams {
  kind?: TopicKind;
  q?: string;
}

function flattenPages({ pages }: InfiniteData<TopicPage>): Topic[] {
  return pages.flatMap(page => page.items);
}

export function useTopicList({ kind, q }: TopicListParams) {
  const searchText = q?.trim() || undefined;
  return useInfiniteQuery({
    queryKey: ['topics', { kind, searchText }] as const,
    queryFn: ({ pageParam, signal }) =>
      listTopics({ kind, q: searchText, cursor: pageParam, limit: PAGE_SIZE }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    // Results stay on screen while the user types, but not when `kind` changes.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1].kind === kind ? previousData : undefined,
    staleTime: STALE_TIME_MS,
  });
}
