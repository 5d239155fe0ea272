import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listClusters, type Cluster, type ClusterPage, type ListClustersParams } from '../api';
import { clusterKeys } from '../api/clusterCache';
import { flattenPages } from '../api/pages';

/** What ClusterList needs of a query. */
export type ClusterListQuery = Pick<
  UseInfiniteQueryResult<Cluster[]>,
  | 'data'
  | 'error'
  | 'isFetching'
  | 'isRefetchError'
  | 'hasNextPage'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
  | 'fetchNextPage'
> & { refetch: () => Promise<unknown> };

type FetchClusterPage = (signal: AbortSignal, cursor?: string) => Promise<ClusterPage>;

export function buildClusterListOptions(queryKey: QueryKey, fetchPage: FetchClusterPage) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(signal, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Cluster>,
  });
}

/** Lists the clusters of the last 90 days, newest first. */
export function useClusterList(params: Pick<ListClustersParams, 'topicId' | 'stage' | 'q'>) {
  return useInfiniteQuery({
    ...buildClusterListOptions([...clusterKeys.lists, params], (signal, cursor) =>
      listClusters({ ...params, cursor }, { signal }),
    ),
    // Search results stay on screen while the reader types.
    placeholderData: params.q ? keepPreviousData : undefined,
    refetchOnWindowFocus: false,
  });
}
