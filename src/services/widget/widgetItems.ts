import type { Cluster } from '../../api';
import { filterBlockedClusters, type ContentFilters } from '../../utils/blocks';
import type { WidgetItem } from './WidgetService';

const WIDGET_ITEM_COUNT = 3;

/** Returns the first unblocked entries of `rankedClusters`. */
export function buildWidgetItems(
  rankedClusters: readonly Cluster[],
  filters: ContentFilters,
): WidgetItem[] {
  return filterBlockedClusters(rankedClusters, filters)
    .slice(0, WIDGET_ITEM_COUNT)
    .map(({ cluster, leadArticle }) => ({
      headline: leadArticle.title,
      url: `swoop://clusters/${cluster.id}`,
      timestampMs: Date.parse(cluster.lastUpdated),
    }));
}
