import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Cluster } from '../api';
import { clusterKeys, getListedClusters } from '../api/clusterCache';
import type { ClusterListQuery } from './useClusterList';
import { useIsOnline } from './useIsOnline';

/** While the first page of `query` has failed, lists what `selectClusters` takes from the stored Top feed. */
export function useTopFeedFallback(
  query: ClusterListQuery,
  selectClusters: (topClusters: Cluster[]) => Cluster[],
): ClusterListQuery {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasFailed = query.data === undefined && query.error !== null;
  const clusters = useMemo(
    () =>
      hasFailed ? selectClusters(getListedClusters(queryClient, clusterKeys.feed('top'))) : [],
    [hasFailed, queryClient, selectClusters],
  );
  return clusters.length > 0 ? { ...query, data: clusters, isRefetchError: isOnline } : query;
}
