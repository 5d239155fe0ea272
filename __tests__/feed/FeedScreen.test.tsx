import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useOpenedClustersStore } from '../../src/store/openedClustersStore';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { colors } from '../../src/styles';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { buildNumberedClusters, createApiWithClusters, findCard, stallRoute } from './helpers';

const { arsenal, chelsea } = sampleTopics;

describe('cards', () => {
  it('shows the top source, the number of other sources and the time', async () => {
    const articles = [
      sampleSources.touchline,
      sampleSources.calcioWire,
      sampleSources.merseyPost,
    ].map(source => buildArticle({ source }));

    await renderApp({ api: createApiWithClusters([buildCluster({ articles })]) });

    expect(await findCard(articles[0].title)).toHaveTextContent(/The Touchline\+2 sources · 12m/);
  });

  it("opens a topic's page from its chip", async () => {
    await renderApp({ api: createApiWithClusters(buildNumberedClusters(1)) });

    await userEvent.press(await screen.findByRole('button', { name: 'Arsenal' }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Topic',
      params: { topicId: arsenal.id },
    });
  });

  it('dims a story after the reader opens it', async () => {
    await renderApp({ api: createApiWithClusters(buildNumberedClusters(1)) });
    await userEvent.press(await findCard('Story 1'));

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByText('Story 1')).toHaveStyle({ color: colors.placeholder });
  });

  describe('of an opened story that has moved', () => {
    beforeEach(async () => {
      const cluster = buildCluster({ title: 'Story 1', stage: 'agreed' });
      useOpenedClustersStore.getState().recordOpenedCluster({ ...cluster, stage: 'rumour' });
      await renderApp({ api: createApiWithClusters([cluster]) });
    });

    it('says what changed', async () => {
      expect(await screen.findByText('Now agreed')).toBeVisible();
    });

    it('is not dimmed', async () => {
      expect(await screen.findByText('Story 1')).toHaveStyle({ color: colors.text });
    });
  });
});

describe('segments', () => {
  const clusters = [
    buildCluster({ title: 'Story about Arsenal', topics: [arsenal] }),
    buildCluster({ title: 'Story about Chelsea', topics: [chelsea], stage: 'confirmed' }),
    buildCluster({ title: 'Story about both', topics: [arsenal, chelsea] }),
  ];

  async function getSegmentHeadlines(segmentName: string) {
    await renderApp({ api: createApiWithClusters(clusters) });
    await userEvent.press(screen.getByRole('tab', { name: segmentName }));
    return (await screen.findAllByText(/^Story about/)).map(element => element.props.children);
  }

  it('lists everything in My Feed when the reader follows nothing', async () => {
    expect(await getSegmentHeadlines('My Feed')).toHaveLength(3);
  });

  it('lists only followed topics in My Feed', async () => {
    usePreferencesStore.getState().setTopicState(arsenal, 'follow');

    expect(await getSegmentHeadlines('My Feed')).toEqual([
      'Story about Arsenal',
      'Story about both',
    ]);
  });

  it('lets a block win over a follow', async () => {
    usePreferencesStore.getState().setTopicState(arsenal, 'follow');
    usePreferencesStore.getState().setTopicState(chelsea, 'block');

    expect(await getSegmentHeadlines('My Feed')).toEqual(['Story about Arsenal']);
  });

  it('lists only confirmed deals in Done Deals', async () => {
    expect(await getSegmentHeadlines('Done Deals')).toEqual(['Story about Chelsea']);
  });
});

describe('collapsed mode', () => {
  beforeEach(async () => {
    await renderApp({ api: createApiWithClusters(buildNumberedClusters(2)) });
    await findCard('Story 1');
    await userEvent.press(screen.getByRole('button', { name: 'Turn on collapsed mode' }));
  });

  it('shows no images', async () => {
    await waitFor(() => expect(screen.queryAllByTestId('cluster-cover')).toHaveLength(0));
  });

  it('limits headlines to one line', () => {
    expect(screen.getByText('Story 1')).toHaveProp('numberOfLines', 1);
  });
});

describe('ads', () => {
  it('shows an ad after the 8th story', async () => {
    await renderApp({ api: createApiWithClusters(buildNumberedClusters(9)) });

    expect(await screen.findByText('Ads keep Swoop free')).toBeVisible();
  });

  it('shows no ad to a subscriber', async () => {
    const api = createApiWithClusters(buildNumberedClusters(9));
    signIn(api, { adFree: true, adFreeUntil: '2999-01-01T00:00:00Z' });

    await renderApp({ api });

    await findCard('Story 9');
    expect(screen.queryByText('Ads keep Swoop free')).not.toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton during the first load', async () => {
    const api = createInMemoryApi();
    stallRoute(api, '/v1/feed');

    await renderApp({ api });

    expect(screen.getByRole('progressbar', { name: 'Loading stories' })).toBeOnTheScreen();
  });

  it('asks for a connection on a fresh install without one', async () => {
    await renderApp({ isOnline: false, isFirstStart: true });

    expect(await screen.findByText('No stories yet — connect to load news')).toBeVisible();
  });

  it('loads the feed on Try again after the server was unreachable', async () => {
    const api = createApiWithClusters(buildNumberedClusters(1));
    api.isReachable = false;
    await renderApp({ api });
    await screen.findByText("Couldn't reach the server");
    api.isReachable = true;

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await findCard('Story 1')).toBeVisible();
  });

  it('says so when the server has no stories', async () => {
    await renderApp({ api: createApiWithClusters([]) });

    expect(await screen.findByText('No stories yet')).toBeVisible();
  });

  it('says so when blocks hide every story', async () => {
    usePreferencesStore.getState().setTopicState(arsenal, 'block');

    await renderApp({ api: createApiWithClusters(buildNumberedClusters(2)) });

    expect(await screen.findByText('Every story here is hidden')).toBeVisible();
  });
});
