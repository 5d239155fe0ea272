import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Cluster, ClusterPage } from './generated/api.schemas';
import { flattenPages } from './pages';

export const FEED_SEGMENTS = ['top', 'following', 'doneDeals'] as const;

export type FeedSegment = (typeof FEED_SEGMENTS)[number];

export type ClusterPages = InfiniteData<ClusterPage>;

export const clusterKeys = {
  lists: ['clusterList'],
  feed: (segment: FeedSegment) => ['clusterList', segment],
  detail: (clusterId: string) => ['cluster', clusterId],
};

export function getListedClusters(
  queryClient: QueryClient,
  queryKey: QueryKey = clusterKeys.lists,
): Cluster[] {
  return queryClient
    .getQueriesData<ClusterPages>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Applies `changes` to the cluster in every cached list, without moving it. */
export function updateListedCluster(
  queryClient: QueryClient,
  clusterId: string,
  changes: Partial<Cluster>,
): void {
  const isTarget = (cluster: Cluster) => cluster.id === clusterId;
  queryClient.setQueriesData<ClusterPages>({ queryKey: clusterKeys.lists }, data => {
    if (!data?.pages.some(page => page.items.some(isTarget))) {
      return undefined;
    }
    const pages = data.pages.map(page => ({
      ...page,
      items: page.items.map(cluster => (isTarget(cluster) ? { ...cluster, ...changes } : cluster)),
    }));
    return { ...data, pages };
  });
}

export function setClusterCommentCount(
  queryClient: QueryClient,
  clusterId: string,
  commentCount: number,
): void {
  updateListedCluster(queryClient, clusterId, { commentCount });
}
