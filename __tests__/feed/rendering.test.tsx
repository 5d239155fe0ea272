import { act, screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { setClusterCommentCount } from '../../src/api/clusterCache';
import * as clusterPressableModule from '../../src/components/feed/ClusterPressable';
import { useSavedItemsStore } from '../../src/store/savedItemsStore';
import { renderApp } from '../support/render';
import { buildNumberedClusters, createApiWithClusters, findCard, scrollToRow } from './helpers';

describe('feed rendering', () => {
  it('mounts under 40 cards in the middle of a feed of 1,000', async () => {
    const api = createInMemoryApi();
    api.get('/v1/feed', () => ({ items: buildNumberedClusters(1000), nextCursor: null }));
    await renderApp({ api });
    await findCard('Story 1');

    await scrollToRow(900);

    await screen.findAllByText(/^Story \d{3}$/);
    expect(
      screen.getAllByTestId('cluster-card', { includeHiddenElements: true }).length,
    ).toBeLessThan(40);
  });
});

describe('card memoisation', () => {
  /** Renders five cards. `getRenderedIds` returns the clusters whose cards have rendered since. */
  async function renderObservedFeed() {
    // Every render of a card renders its ClusterPressable.
    const renderSpy = jest.spyOn(clusterPressableModule, 'ClusterPressable');
    const clusters = buildNumberedClusters(5);
    const { queryClient } = await renderApp({ api: createApiWithClusters(clusters) });
    await findCard('Story 5');
    renderSpy.mockClear();
    const getRenderedIds = () =>
      renderSpy.mock.calls.map(([props]) => props.visibleCluster.cluster.id);
    return { cluster: clusters[2], queryClient, getRenderedIds };
  }

  it('re-renders only the card of a story that is saved', async () => {
    const { cluster, getRenderedIds } = await renderObservedFeed();

    await act(async () => useSavedItemsStore.getState().saveCluster(cluster));

    expect(getRenderedIds()).toEqual([cluster.id]);
  });

  it('re-renders only the card of a story that is updated', async () => {
    const { cluster, queryClient, getRenderedIds } = await renderObservedFeed();

    setClusterCommentCount(queryClient, cluster.id, 7);

    await screen.findByLabelText('7 comments');
    expect(getRenderedIds()).toEqual([cluster.id]);
  });
});
