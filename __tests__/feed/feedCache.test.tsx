import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { paginateItems } from '../../dev/inMemoryApi/pagination';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import type { Cluster } from '../../src/api';
import { clusterKeys, getListedClusters, setClusterCommentCount } from '../../src/api/clusterCache';
import { createQueryClient } from '../../src/api/queryClient';
import { FEED_CACHE_DATABASE, persistFeeds } from '../../src/store/feedCache';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { useSavedItemsStore } from '../../src/store/savedItemsStore';
import { renderApp } from '../support/render';
import { buildNumberedClusters, createApiWithClusters, findCard, stallRoute } from './helpers';

function waitForStoredFeed(segment = 'top'): Promise<string> {
  return waitFor(async () => {
    const json = await createAsyncStorage(FEED_CACHE_DATABASE).getItem(segment);
    expect(json).not.toBeNull();
    return json!;
  });
}

/** Runs the app until it has stored `clusters`, then closes it. */
async function runPreviousSession(clusters: Cluster[]) {
  await renderApp({ api: createApiWithClusters(clusters) });
  await waitForStoredFeed();
  await screen.unmountAsync();
}

describe('after a cold start', () => {
  it('shows the stored feed and a spinner before any response', async () => {
    await runPreviousSession(buildNumberedClusters(1));
    const api = createInMemoryApi();
    stallRoute(api, '/v1/feed');

    await renderApp({ api });

    expect(screen.getByText('Story 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Refreshing')).toBeVisible();
  });

  it('replaces the stored feed with the current one', async () => {
    await runPreviousSession(buildNumberedClusters(1));

    await renderApp({ api: createApiWithClusters([buildCluster({ title: 'Breaking story' })]) });

    expect(await findCard('Breaking story')).toBeVisible();
  });

  it('refreshes a stored segment after one of its stories was updated', async () => {
    const [storedDeal] = buildNumberedClusters(1, { stage: 'confirmed' });
    const { api } = await renderApp({ api: createApiWithClusters([storedDeal]) });
    await userEvent.press(screen.getByRole('tab', { name: 'Done Deals' }));
    await waitForStoredFeed('doneDeals');
    await screen.unmountAsync();
    api.news.clusters.unshift(buildCluster({ title: 'New deal', stage: 'confirmed' }));
    const { queryClient } = await renderApp({ api });
    setClusterCommentCount(queryClient, storedDeal.id, 1);

    await userEvent.press(screen.getByRole('tab', { name: 'Done Deals' }));

    expect(await findCard('New deal')).toBeVisible();
  });

  it("opens a stored story's sources offline", async () => {
    const articles = [
      buildArticle({ title: 'Story 1' }),
      buildArticle({ source: sampleSources.calcioWire, title: 'Second report' }),
    ];
    await runPreviousSession([buildCluster({ articles })]);
    await renderApp({ isOnline: false });

    await userEvent.press(await findCard('Story 1'));

    expect(await screen.findByText('Second report')).toBeVisible();
  });

  it('fills My Feed from the stored Top feed offline', async () => {
    await runPreviousSession([
      ...buildNumberedClusters(1),
      buildCluster({ title: 'Chelsea story', topics: [sampleTopics.chelsea] }),
    ]);
    usePreferencesStore.getState().setTopicState(sampleTopics.chelsea, 'follow');
    await renderApp({ isOnline: false });

    await userEvent.press(screen.getByRole('tab', { name: 'My Feed' }));

    expect(await findCard('Chelsea story')).toBeVisible();
    expect(screen.queryByText('Story 1')).not.toBeOnTheScreen();
  });
});

describe.each([
  ['truncated JSON', (json: string) => json.slice(0, 100)],
  ['an invalid cluster', (json: string) => json.replace('"articles":', '"renamed":')],
  ['another format version', (json: string) => json.replace('"buster":"1"', '"buster":"0"')],
])('with %s in the stored feed', (_name, damageJson) => {
  // The persister logs the data that it discards.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  beforeEach(async () => {
    await runPreviousSession(buildNumberedClusters(1));
    usePreferencesStore.getState().setTopicState(sampleTopics.chelsea, 'follow');
    useSavedItemsStore.getState().saveCluster(buildCluster());
    await createAsyncStorage(FEED_CACHE_DATABASE).setItem(
      'top',
      damageJson(await waitForStoredFeed()),
    );
    await renderApp({ isOnline: false });
  });

  it('discards the feed', async () => {
    expect(await screen.findByText('No stories yet — connect to load news')).toBeVisible();
  });

  it('keeps follows and saved items', () => {
    expect(usePreferencesStore.getState().followedTopics).toHaveLength(1);
    expect(useSavedItemsStore.getState().items).toHaveLength(1);
  });
});

describe('size limits', () => {
  async function storeAndRestoreClusters(clusters: Cluster[]) {
    const queryKey = clusterKeys.feed('top');
    const pageParams = ['0', '50', '100', '150', '200'];
    const pages = pageParams.map(cursor => paginateItems(clusters, { cursor, limit: '50' }));
    const storingClient = createQueryClient();
    await persistFeeds(storingClient);
    new InfiniteQueryObserver(storingClient, {
      queryKey,
      enabled: false,
      initialPageParam: '0',
      getNextPageParam: () => null,
    }).subscribe(() => {});
    storingClient.setQueryData(queryKey, { pages, pageParams });
    await waitForStoredFeed();

    const restoringClient = createQueryClient();
    await persistFeeds(restoringClient);
    return getListedClusters(restoringClient);
  }

  it('stores the first 200 clusters', async () => {
    const clusters = buildNumberedClusters(250);

    expect(await storeAndRestoreClusters(clusters)).toEqual(clusters.slice(0, 200));
  });

  it("stores fewer pages when they would exceed Android's 2 MB limit", async () => {
    const articles = [buildArticle({ description: 'x'.repeat(15_000) })];

    expect(await storeAndRestoreClusters(buildNumberedClusters(250, { articles }))).toHaveLength(
      100,
    );
  });
});
