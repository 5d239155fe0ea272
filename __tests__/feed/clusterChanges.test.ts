import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources } from '../../dev/inMemoryApi/sampleCatalog';
import type { Source, Stage } from '../../src/api';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { buildClusterSnapshot, describeClusterChanges } from '../../src/utils/clusterChanges';
import { toVisibleCluster } from './helpers';

const { touchline, calcioWire, merseyPost, dailyWhistle } = sampleSources;

function buildDeal(stage: Stage, sources: Source[]) {
  return buildCluster({ stage, articles: sources.map(source => buildArticle({ source })) });
}

describe('describeClusterChanges', () => {
  const openedSources = [touchline, calcioWire];
  const snapshot = buildClusterSnapshot(buildDeal('negotiating', openedSources));

  it.each([
    [
      'nothing when a known source adds an article',
      buildDeal('negotiating', [...openedSources, touchline]),
      '',
    ],
    ['nothing for a copy older than the snapshot', buildDeal('rumour', [touchline]), ''],
    ['a new stage', buildDeal('confirmed', [...openedSources, touchline]), 'Now a done deal'],
    ['one new source', buildDeal('negotiating', [...openedSources, merseyPost]), '1 new source'],
    [
      'a new stage and new sources',
      buildDeal('agreed', [...openedSources, merseyPost, dailyWhistle]),
      'Now agreed · 2 new sources',
    ],
  ])('reports %s', (_name, cluster, expected) => {
    expect(describeClusterChanges(snapshot, toVisibleCluster(cluster))).toBe(expected);
  });

  it('does not count a blocked source', () => {
    usePreferencesStore.getState().setSourceBlocked(merseyPost, true);
    const cluster = buildDeal('negotiating', [...openedSources, merseyPost]);

    expect(describeClusterChanges(snapshot, toVisibleCluster(cluster))).toBe('');
  });
});
