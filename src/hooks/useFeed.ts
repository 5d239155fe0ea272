import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  onlineManager,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ClusterPage } from '../api';
import { clusterKeys, type ClusterPages, type FeedSegment } from '../api/clusterCache';
import { filterByTopics, hasNewClusters } from '../utils/feed';
import { fetchFeedPage, OFFLINE_PAGE_COUNT } from '../utils/feedPages';
import { loadNextPage } from '../utils/paging';
import { buildClusterListOptions } from './useClusterList';
import { useContentFilters } from './useContentFilters';
import { useIsOnline } from './useIsOnline';
import { useTopFeedFallback } from './useTopFeedFallback';

export const FEED_POLL_INTERVAL_MS = 60_000;

interface FeedOptions {
  segment: FeedSegment;
  /** Keeps the clusters that have one of these topics; absent for every cluster. */
  topicIds?: string[];
  /** An inactive segment sends no requests. */
  isActive: boolean;
  isScrolledRef: RefObject<boolean>;
}

/**
 * Loads one feed segment. The listed pages never refetch by themselves: a second query fetches the
 * latest first page, which replaces them after a refresh at the top of the list or on `showLatestPage`.
 */
export function useFeed({ segment, topicIds, isActive, isScrolledRef }: FeedOptions) {
  const queryClient = useQueryClient();
  const filters = useContentFilters();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const [isAutoRefreshing, setIsAutoRefreshing] = useState(false);
  const listKey = [...clusterKeys.feed(segment), { topicIds }];
  const latestPageKey = ['latestFeedPage', segment, { topicIds }];

  function fetchPage(signal: AbortSignal, cursor?: string) {
    return fetchFeedPage({ segment, topicIds, cursor }, signal);
  }

  const list = useInfiniteQuery({
    ...buildClusterListOptions(listKey, fetchPage),
    enabled: isActive,
    staleTime: 'static',
  });
  const latestPage = useQuery<ClusterPage | null>({
    queryKey: latestPageKey,
    queryFn: ({ signal }) => fetchPage(signal),
    enabled: isActive && isScreenFocused && isOnline && list.data !== undefined,
    initialData: null,
    staleTime: 'static',
    refetchInterval: FEED_POLL_INTERVAL_MS,
  });
  // Pages that exist on mount were stored earlier, and are due. `dataUpdatedAt` cannot tell, because
  // updating one cluster also advances it.
  const lastRefreshTimeRef = useRef(list.data ? 0 : Date.now());

  async function showLatestPage() {
    const page = queryClient.getQueryData<ClusterPage | null>(latestPageKey);
    if (page) {
      // A next-page request in flight would bring the replaced pages back.
      await queryClient.cancelQueries({ queryKey: listKey, exact: true });
      queryClient.setQueryData<ClusterPages>(listKey, { pages: [page], pageParams: [null] });
      queryClient.setQueryData(latestPageKey, null);
      lastRefreshTimeRef.current = Date.now();
    }
  }

  async function refreshFeed() {
    if (!list.data) {
      await list.refetch();
      return;
    }
    const { isSuccess } = await latestPage.refetch();
    if (isSuccess && !isScrolledRef.current) {
      await showLatestPage();
    }
  }

  const refreshAutomatically = useEffectEvent(async (minAgeMs: number) => {
    const isDue = Date.now() - lastRefreshTimeRef.current >= minAgeMs;
    if (!list.isPending && isDue && onlineManager.isOnline() && focusManager.isFocused()) {
      setIsAutoRefreshing(true);
      await refreshFeed();
      setIsAutoRefreshing(false);
    }
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    refreshAutomatically(FEED_POLL_INTERVAL_MS);
    const unsubscribeFocus = focusManager.subscribe(() =>
      refreshAutomatically(FEED_POLL_INTERVAL_MS),
    );
    const unsubscribeOnline = onlineManager.subscribe(() => refreshAutomatically(0));
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
    };
  }, [isActive]);

  // Prefetches the pages that are stored for offline reading.
  const pageCount = queryClient.getQueryData<ClusterPages>(listKey)?.pages.length ?? 0;
  useEffect(() => {
    if (isActive && isOnline && pageCount < OFFLINE_PAGE_COUNT) {
      loadNextPage(list);
    }
  }, [isActive, isOnline, pageCount, list]);

  // My Feed has no stored copy right after the follows change, but Top's clusters can stand in.
  const query = useTopFeedFallback(
    { ...list, isRefetchError: latestPage.isError, refetch: refreshFeed },
    useCallback(
      clusters => (segment === 'following' ? filterByTopics(clusters, topicIds) : []),
      [segment, topicIds],
    ),
  );
  return {
    query,
    isAutoRefreshing,
    hasNewClusters: hasNewClusters(list.data ?? [], latestPage.data?.items ?? [], filters),
    showLatestPage,
  };
}
