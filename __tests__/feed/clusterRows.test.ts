import { buildCluster } from '../../dev/inMemoryApi/builders';
import type { Cluster } from '../../src/api';
import { buildClusterRows } from '../../src/utils/clusterRows';
import { buildNumberedClusters, toVisibleCluster } from './helpers';

function getRowTypes(clusters: Cluster[], options = {}) {
  const defaultOptions = { isCollapsed: false, hasLargeCards: true, hasAds: true };
  return buildClusterRows(clusters.map(toVisibleCluster), { ...defaultOptions, ...options }).map(
    row => row.type,
  );
}

describe('buildClusterRows', () => {
  it('makes the first card large', () => {
    expect(getRowTypes(buildNumberedClusters(3))).toEqual(['large', 'thumbnail', 'thumbnail']);
  });

  it('makes a prominent cluster large', () => {
    const clusters = [...buildNumberedClusters(3), buildCluster({ isProminent: true })];

    expect(getRowTypes(clusters)[3]).toBe('large');
  });

  it('never puts two large cards in a row', () => {
    expect(getRowTypes(buildNumberedClusters(4, { isProminent: true }))).toEqual([
      'large',
      'thumbnail',
      'large',
      'thumbnail',
    ]);
  });

  it('collapses every card in collapsed mode', () => {
    expect(getRowTypes(buildNumberedClusters(2), { isCollapsed: true })).toEqual([
      'collapsed',
      'collapsed',
    ]);
  });

  it.each([false, true])('adds an ad after every 8th card when isCollapsed is %s', isCollapsed => {
    const rowTypes = getRowTypes(buildNumberedClusters(20), { isCollapsed });

    expect(rowTypes.flatMap((type, index) => (type === 'ad' ? [index] : []))).toEqual([8, 17]);
  });
});
