import { screen, waitFor } from '@testing-library/react-native';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { getListedClusters } from '../../src/api/clusterCache';
import { flattenPages } from '../../src/api/pages';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { renderApp } from '../support/render';
import {
  buildNumberedClusters,
  createApiWithClusters,
  findCard,
  pullToRefresh,
  scrollToRow,
} from './helpers';

const ROW_INDEX_PAST_END = 1000;

async function renderPrefetchedFeed() {
  const environment = await renderApp({ api: createApiWithClusters(buildNumberedClusters(210)) });
  await findCard('Story 1');
  await waitFor(() => {
    expect(getListedClusters(environment.queryClient).length).toBe(200);
    expect(screen.queryByLabelText('Loading more')).not.toBeOnTheScreen();
  });
  return environment;
}

describe('feed paging', () => {
  it('prefetches three pages, to 200 clusters, without scrolling', async () => {
    const { api } = await renderPrefetchedFeed();

    expect(
      api.requests.filter(({ path, query }) => path === '/v1/feed' && query.cursor),
    ).toHaveLength(3);
  });

  it('loads 200 clusters again after a refresh', async () => {
    const { api, queryClient } = await renderPrefetchedFeed();
    api.news.clusters = buildNumberedClusters(210);

    await pullToRefresh();

    await waitFor(() =>
      expect(getListedClusters(queryClient).at(-1)).toEqual(api.news.clusters[199]),
    );
  });

  it('loads the next page near the end of the list', async () => {
    const { queryClient } = await renderPrefetchedFeed();

    await scrollToRow(ROW_INDEX_PAST_END);

    await waitFor(() => expect(getListedClusters(queryClient)).toHaveLength(210));
  });

  it('offers a retry when the next page fails', async () => {
    const { api } = await renderPrefetchedFeed();
    api.isReachable = false;

    await scrollToRow(ROW_INDEX_PAST_END);

    expect(await screen.findByText("Couldn't load more")).toBeVisible();
  });

  it.each([0, 1])(
    'loads past fully blocked pages that follow %i visible stories',
    async visibleCount => {
      usePreferencesStore.getState().setTopicState(sampleTopics.chelsea, 'block');
      const clusters = [
        ...buildNumberedClusters(visibleCount),
        ...buildNumberedClusters(70, { topics: [sampleTopics.chelsea] }),
        buildCluster({ title: 'Last story' }),
      ];

      await renderApp({ api: createApiWithClusters(clusters) });

      expect(await findCard('Last story')).toBeVisible();
    },
  );

  it('lists a cluster once when two pages hold it', () => {
    const [first, second, third] = buildNumberedClusters(3);
    const pages = [
      { items: [first, second], nextCursor: '2' },
      { items: [third, first], nextCursor: null },
    ];

    expect(flattenPages({ pages, pageParams: [null, '2'] })).toEqual([first, second, third]);
  });
});
