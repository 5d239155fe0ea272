import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { buildWidgetItems } from '../../src/services/widget/widgetItems';
import { getContentFilters } from '../../src/store/contentFilters';

const noFilters = getContentFilters();

it('holds the headline, deep link and time of a cluster', () => {
  const cluster = buildCluster({
    id: '42',
    title: 'Arsenal agree Varela deal',
    lastUpdated: '2027-01-09T10:00:00Z',
  });

  expect(buildWidgetItems([cluster], noFilters)).toEqual([
    {
      headline: 'Arsenal agree Varela deal',
      url: 'swoop://clusters/42',
      timestampMs: Date.UTC(2027, 0, 9, 10),
    },
  ]);
});

it('takes the first three unblocked clusters', () => {
  const clusters = [
    buildCluster({ title: 'Blocked', topics: [sampleTopics.chelsea] }),
    ...['First', 'Second', 'Third', 'Fourth'].map(title => buildCluster({ title })),
  ];

  const items = buildWidgetItems(clusters, {
    ...noFilters,
    blockedTopicIds: new Set([sampleTopics.chelsea.id]),
  });

  expect(items.map(item => item.headline)).toEqual(['First', 'Second', 'Third']);
});

it('takes the headline from an unblocked source', () => {
  const cluster = buildCluster({
    articles: [
      buildArticle({ source: sampleSources.touchline, title: 'Blocked' }),
      buildArticle({ source: sampleSources.merseyPost, title: 'Unblocked' }),
    ],
  });

  const [item] = buildWidgetItems([cluster], {
    ...noFilters,
    blockedSourceIds: new Set([sampleSources.touchline.id]),
  });

  expect(item.headline).toBe('Unblocked');
});
