import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildArticle, buildCluster, getTimeMinutesAgo } from '../../dev/inMemoryApi/builders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import type { Cluster } from '../../src/api';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { renderApp } from '../support/render';
import { pressButton } from '../support/interactions';

const { arsenal, chelsea, varela } = sampleTopics;

function renderTopic(topicId: string, clusters: Cluster[] = []) {
  const api = createInMemoryApi();
  api.news.clusters = clusters;
  return renderApp({ api, route: { name: 'Topic', params: { topicId } } });
}

describe('TopicScreen', () => {
  it("lists only the club's clusters", async () => {
    await renderTopic(arsenal.id, [
      buildCluster({ title: 'Arsenal deal', topics: [arsenal] }),
      buildCluster({ title: 'Chelsea deal', topics: [chelsea] }),
    ]);

    expect(await screen.findByText('Arsenal deal')).toBeVisible();
    expect(screen.queryByText('Chelsea deal')).toBeNull();
  });

  it("shows no chip for the page's own topic", async () => {
    await renderTopic(arsenal.id, [buildCluster({ topics: [arsenal, chelsea] })]);

    await screen.findByRole('button', { name: 'Chelsea' });
    expect(screen.queryByRole('button', { name: 'Arsenal' })).toBeNull();
  });

  it("shows the stage and day of each entry in a player's timeline", async () => {
    await renderTopic(varela.id, [
      buildCluster({
        title: 'Talks end',
        topics: [varela],
        stage: 'cancelled',
        lastUpdated: '2020-06-15T12:00:00',
      }),
    ]);

    expect(
      await screen.findByRole('button', {
        name: 'Talks end, Deal off, 15 Jun 2020, The Touchline',
      }),
    ).toBeVisible();
  });

  it('omits a blocked source from a timeline', async () => {
    usePreferencesStore.getState().setSourceBlocked(sampleSources.dailyWhistle, true);
    const articles = [
      buildArticle({ source: sampleSources.dailyWhistle, title: 'Blocked headline' }),
      buildArticle({ source: sampleSources.touchline, title: 'Unblocked headline' }),
    ];

    await renderTopic(varela.id, [buildCluster({ articles, topics: [varela] })]);

    await screen.findByText('Unblocked headline');
    expect(screen.queryByText(/Blocked headline|Daily Whistle|\+1 source/)).toBeNull();
  });

  it('follows the topic', async () => {
    await renderTopic(arsenal.id);

    await pressButton('Follow');

    expect(usePreferencesStore.getState().followedTopics).toEqual([arsenal]);
  });

  it('replaces the clusters with a notice when the topic is blocked', async () => {
    await renderTopic(arsenal.id, [buildCluster({ title: 'Arsenal deal', topics: [arsenal] })]);

    await pressButton('Block');

    expect(screen.getByText('You blocked Arsenal')).toBeVisible();
    expect(screen.queryByText('Arsenal deal')).toBeNull();
  });

  it('unfollows a topic offline', async () => {
    usePreferencesStore.getState().setTopicState(arsenal, 'follow');
    await renderApp({ isOnline: false, route: { name: 'Topic', params: { topicId: arsenal.id } } });

    await pressButton('Following');

    expect(usePreferencesStore.getState().followedTopics).toEqual([]);
  });

  it('shows an error for an unknown topic', async () => {
    await renderTopic('unknown-club');

    expect(await screen.findByText("Couldn't load this topic")).toBeVisible();
  });
});

describe('opened offline from a card', () => {
  beforeEach(async () => {
    const api = createInMemoryApi();
    api.news.clusters = [
      buildCluster({ title: 'Older deal', topics: [arsenal], lastUpdated: getTimeMinutesAgo(90) }),
      buildCluster({ title: 'Chelsea deal', topics: [chelsea] }),
      buildCluster({ title: 'Newer deal', topics: [arsenal] }),
    ];
    const { setOnline } = await renderApp({ api });
    const [chip] = await screen.findAllByRole('button', { name: 'Arsenal' });
    await setOnline(false);
    await userEvent.press(chip);
  });

  it('offers Follow', async () => {
    expect(await screen.findByRole('button', { name: 'Follow' })).toBeVisible();
  });

  it("lists the topic's clusters from the stored feed, newest first", async () => {
    const headlines = await screen.findAllByText(/ deal$/);

    expect(headlines.map(headline => headline.props.children)).toEqual([
      'Newer deal',
      'Older deal',
    ]);
  });
});
