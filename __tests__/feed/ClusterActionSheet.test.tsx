import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { selectSavedCluster, useSavedItemsStore } from '../../src/store/savedItemsStore';
import { renderApp } from '../support/render';
import { createApiWithClusters, findCard } from './helpers';

const leadArticle = buildArticle({ title: 'Touchline headline' });
const cluster = buildCluster({
  articles: [
    leadArticle,
    buildArticle({ source: sampleSources.calcioWire, title: 'Calcio headline' }),
  ],
  articleCount: 3,
  topics: [sampleTopics.arsenal, sampleTopics.sporting, sampleTopics.premierLeague],
});

async function renderOpenSheet() {
  const environment = await renderApp({ api: createApiWithClusters([cluster]) });
  fireEvent(await findCard(leadArticle.title), 'longPress');
  return environment;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('long-press sheet', () => {
  it("opens from the card's accessibility action", async () => {
    await renderApp({ api: createApiWithClusters([cluster]) });

    fireEvent(await findCard(leadArticle.title), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(await screen.findByRole('button', { name: 'Save for later' })).toBeOnTheScreen();
  });

  it('saves the story with all of its articles', async () => {
    const { api } = await renderOpenSheet();
    const expected = { ...cluster, articles: [...cluster.articles, buildArticle()] };
    api.get('/v1/clusters/:clusterId', () => expected);

    await pressButton('Save for later');

    await waitFor(() =>
      expect(selectSavedCluster(useSavedItemsStore.getState(), cluster.id)).toEqual(expected),
    );
  });

  it("shares the top source's article", async () => {
    const { services } = await renderOpenSheet();

    await pressButton('Share');

    await waitFor(() =>
      expect(services.share.shareLink).toHaveBeenCalledWith({
        title: leadArticle.title,
        url: leadArticle.url,
      }),
    );
  });

  it("copies the top source's link", async () => {
    const { services } = await renderOpenSheet();

    await pressButton('Copy link');

    await screen.findByText('Link copied');
    expect(services.clipboard.setString).toHaveBeenCalledWith(leadArticle.url);
  });

  it("replaces a blocked source's headline with the next source's", async () => {
    await renderOpenSheet();

    await pressButton('Block source "The Touchline"');

    expect(await findCard('Calcio headline')).not.toHaveTextContent(/Touchline|source/);
  });

  it('restores the source on Undo', async () => {
    await renderOpenSheet();
    await pressButton('Block source "The Touchline"');

    await pressButton('Undo');

    expect(await findCard(leadArticle.title)).toBeVisible();
  });

  it('hides the story when one of its topics is blocked', async () => {
    await renderOpenSheet();
    await pressButton('Block topic');

    await pressButton('Premier League');

    expect(await screen.findByText('Every story here is hidden')).toBeVisible();
  });
});
