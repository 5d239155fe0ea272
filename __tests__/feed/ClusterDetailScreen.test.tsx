import { screen, userEvent } from '@testing-library/react-native';
import { buildArticle, buildCluster, getTimeMinutesAgo } from '../../dev/inMemoryApi/builders';
import { sampleSources } from '../../dev/inMemoryApi/sampleCatalog';
import type { Cluster } from '../../src/api';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { selectIsSaved, useSavedItemsStore } from '../../src/store/savedItemsStore';
import { renderApp } from '../support/render';
import { createApiWithClusters } from './helpers';

const { touchline, calcioWire, merseyPost } = sampleSources;
const calcioArticle = buildArticle({
  source: calcioWire,
  title: 'Sporting accept offer',
  publishedAt: getTimeMinutesAgo(180),
});
const deal = buildCluster({
  articles: [
    buildArticle({
      source: touchline,
      title: 'Arsenal agree deal',
      description: 'A medical is booked.',
    }),
    calcioArticle,
    buildArticle({ source: merseyPost, title: 'Liverpool miss out' }),
  ],
  stage: 'agreed',
  stageArticle: calcioArticle,
  fees: [
    { sourceId: touchline.id, amount: 58e6, currency: 'GBP' },
    { sourceId: calcioWire.id, amount: 55e6, currency: 'GBP' },
  ],
});
const dealUrl = `swoop://clusters/${deal.id}`;

async function renderDetail(cluster: Cluster = deal) {
  await renderApp({ api: createApiWithClusters([cluster]), url: `swoop://clusters/${cluster.id}` });
  await screen.findAllByTestId('article-row');
}

describe('content', () => {
  it('shows the headline and summary', async () => {
    await renderDetail();

    expect(screen.getByRole('header', { name: 'Arsenal agree deal' })).toBeVisible();
    expect(screen.getByText('A medical is booked.')).toBeVisible();
  });

  it('shows the stage and the headline that set it', async () => {
    await renderDetail();

    expect(screen.getByLabelText('Stage: Agreed')).toBeVisible();
    expect(screen.getByRole('link', { name: /according to Calcio Wire/ })).toHaveTextContent(
      /Sporting accept offer/,
    );
  });

  it('shows the range of reported fees', async () => {
    await renderDetail();

    expect(screen.getByText('£55m–£58m')).toBeVisible();
  });

  it('lists the earliest source first and marks it', async () => {
    await renderDetail();

    expect(screen.getAllByTestId('article-row')[0]).toHaveTextContent(
      /Calcio Wire3hFirst to reportSporting accept offer/,
    );
  });

  it('lists every source after Show all', async () => {
    const articles = Array.from({ length: 7 }, (_, index) =>
      buildArticle({ source: { ...touchline, id: `source-${index}` } }),
    );
    await renderDetail(buildCluster({ articles }));

    await userEvent.press(screen.getByRole('button', { name: 'Show all 7 sources' }));

    expect(screen.getAllByTestId('article-row')).toHaveLength(7);
  });

  it('shows no image in collapsed mode', async () => {
    usePreferencesStore.getState().setCollapsedMode(true);

    await renderDetail();

    expect(screen.queryByTestId('cluster-cover')).not.toBeOnTheScreen();
  });
});

describe('with a blocked source', () => {
  beforeEach(() => usePreferencesStore.getState().setSourceBlocked(calcioWire, true));

  it('neither names nor quotes it', async () => {
    await renderDetail();

    expect(screen.queryByText(/Calcio Wire|Sporting accept offer|£55m/)).not.toBeOnTheScreen();
  });

  it('marks no other source as first to report', async () => {
    await renderDetail();

    expect(screen.queryByText('First to report')).not.toBeOnTheScreen();
  });

  it('hides a story that no other source covered', async () => {
    await renderApp({
      api: createApiWithClusters([{ ...deal, articles: [calcioArticle] }]),
      url: dealUrl,
    });

    expect(await screen.findByText('This story is hidden')).toBeVisible();
  });
});

describe('saved stories', () => {
  it('saves the story from the header', async () => {
    await renderDetail();

    await userEvent.press(screen.getByRole('button', { name: 'Save for later' }));

    expect(selectIsSaved(useSavedItemsStore.getState(), 'cluster', deal.id)).toBe(true);
  });

  it.each([
    ['offline', false],
    ['after the server has removed it', true],
  ])('opens a saved story %s', async (_name, isOnline) => {
    useSavedItemsStore.getState().saveCluster(deal);

    await renderApp({ api: createApiWithClusters([]), url: dealUrl, isOnline });

    expect(await screen.findAllByTestId('article-row')).toHaveLength(3);
  });
});

describe('without a copy of the story', () => {
  it('says that a removed story is unavailable', async () => {
    await renderApp({ api: createApiWithClusters([]), url: dealUrl });

    expect(await screen.findByText('This story is no longer available')).toBeVisible();
  });

  it('reports a failed request', async () => {
    await renderApp({ url: dealUrl, isOnline: false });

    expect(await screen.findByText("Couldn't load this story")).toBeVisible();
  });
});
