import { screen, waitFor } from '@testing-library/react-native';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { getListedClusters } from '../../src/api/clusterCache';
import { flattenPages } from '../../src/api/pages';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { renderApp } from '../support/render';
import { buildNumberedClusters, createApiWithClusters, findCard, scrollToRow } from './helpers';

describe('feed paging', () => {
  it('loads the next page near the end of the list', async () => {
    const { queryClient } = await renderApp({
      api: createApiWithClusters(buildNumberedClusters(30)),
    });
    await findCard('Story 1');

    await scrollToRow(15);

    await waitFor(() => expect(getListedClusters(queryClient)).toHaveLength(30));
  });

  it('offers a retry when the next page fails', async () => {
    const { api } = await renderApp({ api: createApiWithClusters(buildNumberedClusters(30)) });
    await findCard('Story 1');
    api.isReachable = false;

    await scrollToRow(15);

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
