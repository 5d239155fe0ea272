import { timeoutManager, type QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import type { Cluster } from '../../src/api';
import { FEED_POLL_INTERVAL_MS } from '../../src/hooks/useFeed';
import { getContentFilters } from '../../src/store/contentFilters';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { hasNewClusters } from '../../src/utils/feed';
import { renderApp } from '../support/render';
import {
  buildNumberedClusters,
  createApiWithClusters,
  findCard,
  pullToRefresh,
  scrollToRow,
} from './helpers';

/** Loads the feed, then adds "Breaking story" on the server. */
async function renderOutdatedFeed() {
  const environment = await renderApp({ api: createApiWithClusters(buildNumberedClusters(4)) });
  await findCard('Story 1');
  environment.api.news.clusters.unshift(
    buildCluster({ title: 'Breaking story', topics: [sampleTopics.chelsea] }),
  );
  return environment;
}

describe('pull to refresh', () => {
  it('shows new stories', async () => {
    await renderOutdatedFeed();

    await pullToRefresh();

    expect(await findCard('Breaking story')).toBeVisible();
  });

  it('keeps the old stories and reports a failure', async () => {
    const { api } = await renderOutdatedFeed();
    api.isReachable = false;

    await pullToRefresh();

    expect(await screen.findByText("Couldn't refresh")).toBeVisible();
    expect(screen.getByText('Story 1')).toBeVisible();
  });
});

describe('reconnecting', () => {
  it('loads a feed that has never loaded', async () => {
    const { setOnline } = await renderApp({
      api: createApiWithClusters(buildNumberedClusters(1)),
      isOnline: false,
    });
    await screen.findByText(/connect to load news/);

    await setOnline(true);

    expect(await findCard('Story 1')).toBeVisible();
  });

  it('refreshes a list that is at its top', async () => {
    const { setOnline } = await renderOutdatedFeed();
    await setOnline(false);

    await setOnline(true);

    expect(await findCard('Breaking story')).toBeVisible();
  });

  it('offers the pill instead of moving a scrolled list', async () => {
    const { setOnline } = await renderOutdatedFeed();
    await scrollToRow(1);
    await setOnline(false);

    await setOnline(true);

    expect(await screen.findByRole('button', { name: 'New stories' })).toBeVisible();
    expect(screen.queryByText('Breaking story')).not.toBeOnTheScreen();
  });
});

describe('polling', () => {
  const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');

  async function runNextPoll({ queryClient }: { queryClient: QueryClient }) {
    const [pollFeed] = setIntervalSpy.mock.calls.findLast(
      ([, delayMs]) => delayMs === FEED_POLL_INTERVAL_MS,
    )!;
    await act(async () => pollFeed());
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  it('offers the pill without changing the list', async () => {
    const environment = await renderOutdatedFeed();

    await runNextPoll(environment);

    expect(await screen.findByRole('button', { name: 'New stories' })).toBeVisible();
    expect(screen.queryByText('Breaking story')).not.toBeOnTheScreen();
  });

  it('shows the new stories when the pill is pressed', async () => {
    const environment = await renderOutdatedFeed();
    await runNextPoll(environment);

    fireEvent.press(await screen.findByRole('button', { name: 'New stories' }));

    expect(await findCard('Breaking story')).toBeVisible();
  });
});

describe('hasNewClusters', () => {
  const [first, second] = buildNumberedClusters(2);

  it.each<[boolean, string, Cluster[]]>([
    [true, 'an unlisted cluster', [buildCluster()]],
    [true, 'a listed cluster at a new stage', [{ ...first, stage: 'confirmed' }]],
    [false, 'a new order', [second, first]],
    [false, 'a blocked cluster', [buildCluster({ topics: [sampleTopics.chelsea] })]],
  ])('is %s for %s', (expected, _name, latestClusters) => {
    usePreferencesStore.getState().setTopicState(sampleTopics.chelsea, 'block');

    expect(hasNewClusters([first, second], latestClusters, getContentFilters())).toBe(expected);
  });

  it('is true for a cluster that rose from far down the list', () => {
    const clusters = buildNumberedClusters(100);

    expect(hasNewClusters(clusters, [clusters[99]], getContentFilters())).toBe(true);
  });
});
