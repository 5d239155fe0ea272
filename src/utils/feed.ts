import type { Cluster } from '../api';
import { filterBlockedClusters, type ContentFilters } from './blocks';

/** A cluster that rises to the first page from beyond this index counts as new. */
const MAX_KNOWN_INDEX = 40;

/** True when `latestClusters` has an unblocked cluster that is not listed near the top at its stage. */
export function hasNewClusters(
  listedClusters: Cluster[],
  latestClusters: Cluster[],
  filters: ContentFilters,
): boolean {
  const listedStages = new Map(
    listedClusters.slice(0, MAX_KNOWN_INDEX).map(({ id, stage }) => [id, stage]),
  );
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

export function sortNewestFirst(clusters: Cluster[]): Cluster[] {
  return [...clusters].sort(
    (first, second) => Date.parse(second.lastUpdated) - Date.parse(first.lastUpdated),
  );
}
