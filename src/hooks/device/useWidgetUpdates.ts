import {
  matchQuery,
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getFeed } from '../../api';
import { clusterKeys, FEED_SEGMENTS, getListedClusters } from '../../api/clusterCache';
import { useServices } from '../../services/ServicesContext';
import { buildWidgetItems } from '../../services/widget/widgetItems';
import { useContentFilters } from '../useContentFilters';

const widgetClustersOptions = queryOptions({
  queryKey: ['widgetClusters'],
  queryFn: async () => (await getFeed()).items,
  staleTime: 5 * 60_000,
});

function copyTopClusters(queryClient: QueryClient): void {
  const clusters = getListedClusters(queryClient, clusterKeys.feed('top'));
  queryClient.setQueryData(widgetClustersOptions.queryKey, clusters);
}

/** Top supplies the widget's clusters. It does not refresh behind another segment, so those cost a request. */
function subscribeToFeedRefreshes(queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') {
      return;
    }
    const refreshedSegment = FEED_SEGMENTS.find(segment =>
      matchQuery({ queryKey: clusterKeys.feed(segment) }, event.query),
    );
    if (refreshedSegment === 'top') {
      copyTopClusters(queryClient);
    } else if (refreshedSegment) {
      queryClient.prefetchQuery(widgetClustersOptions);
    }
  });
}

/** Writes the widget's items after each feed refresh and block change. */
export function useWidgetUpdates(): void {
  const { widget } = useServices();
  const queryClient = useQueryClient();
  const filters = useContentFilters();
  const { data: refreshedClusters } = useQuery({ ...widgetClustersOptions, enabled: false });

  useEffect(() => subscribeToFeedRefreshes(queryClient), [queryClient]);

  useEffect(() => {
    const clusters = refreshedClusters ?? getListedClusters(queryClient, clusterKeys.feed('top'));
    // With no refreshed or stored feed, the widget keeps the items of the last background fetch.
    if (refreshedClusters || clusters.length > 0) {
      widget.setItems(buildWidgetItems(clusters, filters));
    }
  }, [filters, queryClient, refreshedClusters, widget]);
}
