import { useMemo } from 'react';
import type { Cluster } from '../api';
import { applyBlocks, type ContentFilters, type VisibleCluster } from '../utils/blocks';
import { useContentFilters } from './useContentFilters';

function memoizeApplyBlocks(filters: ContentFilters) {
  const results = new WeakMap<Cluster, VisibleCluster | null>();
  return (cluster: Cluster) => {
    if (!results.has(cluster)) {
      results.set(cluster, applyBlocks(cluster, filters));
    }
    return results.get(cluster);
  };
}

/** Applies the reader's blocks. An unchanged cluster keeps its result, so its card skips rendering. */
export function useVisibleClusters(clusters: Cluster[] | undefined): VisibleCluster[] {
  const filters = useContentFilters();
  const applyFilters = useMemo(() => memoizeApplyBlocks(filters), [filters]);
  return useMemo(
    () => clusters?.flatMap(cluster => applyFilters(cluster) ?? []) ?? [],
    [clusters, applyFilters],
  );
}
