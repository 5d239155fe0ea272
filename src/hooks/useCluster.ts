import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getCluster, type Cluster } from '../api';
import { clusterKeys, getListedClusters, updateListedCluster } from '../api/clusterCache';
import { selectSavedCluster, useSavedItemsStore } from '../store/savedItemsStore';
import { sortNewestFirst } from '../utils/feed';

export function buildClusterOptions(clusterId: string) {
  return queryOptions({
    queryKey: clusterKeys.detail(clusterId),
    queryFn: async ({ client, signal }) => {
      const cluster = await getCluster(clusterId, { signal });
      useSavedItemsStore.getState().refreshCluster(cluster);
      updateListedCluster(client, clusterId, cluster);
      return cluster;
    },
    staleTime: 0,
  });
}

/** Of copies with equal `lastUpdated`, the first wins. */
function findNewestCopy(copies: Array<Cluster | undefined>): Cluster | undefined {
  return sortNewestFirst(copies.filter(copy => copy !== undefined))[0];
}

/** `cluster` is the newest copy from the server, the cached lists or Read Later. */
export function useCluster(clusterId: string) {
  const queryClient = useQueryClient();
  const query = useQuery(buildClusterOptions(clusterId));
  // Read once, so that the story stays on screen if the reader unsaves it while offline.
  const cachedCopy = useMemo(
    () =>
      findNewestCopy([
        selectSavedCluster(useSavedItemsStore.getState(), clusterId),
        ...getListedClusters(queryClient).filter(({ id }) => id === clusterId),
      ]),
    [queryClient, clusterId],
  );
  return { query, cluster: findNewestCopy([query.data, cachedCopy]) };
}
