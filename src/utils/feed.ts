import type { Cluster } from '../api';
import { filterBlockedClusters, type ContentFilters } from './blocks';

/** True when `latestClusters` has an unblocked cluster that is not listed, or not at its new stage. */
export function hasNewClusters(
  listedClusters: Cluster[],
  latestClusters: Cluster[],
  filters: ContentFilters,
): boolean {
  const listedStages = new Map(listedClusters.map(({ id, stage }) => [id, stage]));
  return filterBlockedClusters(latestClusters, filters).some(
    ({ cluster }) => listedStages.get(cluster.id) !== cluster.stage,
  );
}

/** Keeps the clusters that have one of `topicIds`, or all of them when it is absent. */
export function filterByTopics(clusters: Cluster[], topicIds?: string[]): Cluster[] {
  return topicIds
    ? clusters.filter(({ topics }) => topics.some(topic => topicIds.includes(topic.id)))
    : clusters;
}
