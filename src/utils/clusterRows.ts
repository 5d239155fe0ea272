import type { VisibleCluster } from './blocks';

const CLUSTERS_PER_AD = 8;

export type CardLayout = 'large' | 'thumbnail' | 'collapsed';

export type ClusterRow =
  { type: CardLayout; key: string; visibleCluster: VisibleCluster } | { type: 'ad'; key: string };

interface RowOptions {
  isCollapsed: boolean;
  hasLargeCards: boolean;
  hasAds: boolean;
}

/** The first card and prominent clusters are large, never two in a row. An ad follows every 8th card. */
export function buildClusterRows(
  visibleClusters: VisibleCluster[],
  { isCollapsed, hasLargeCards, hasAds }: RowOptions,
): ClusterRow[] {
  const rows: ClusterRow[] = [];
  let previousLayout: CardLayout | undefined;

  for (const [index, visibleCluster] of visibleClusters.entries()) {
    const { id, isProminent } = visibleCluster.cluster;
    let layout: CardLayout = 'thumbnail';
    if (isCollapsed) {
      layout = 'collapsed';
    } else if (hasLargeCards && previousLayout !== 'large' && (index === 0 || isProminent)) {
      layout = 'large';
    }
    rows.push({ type: layout, key: id, visibleCluster });
    previousLayout = layout;

    if (hasAds && (index + 1) % CLUSTERS_PER_AD === 0) {
      rows.push({ type: 'ad', key: `ad-${index}` });
    }
  }
  return rows;
}
