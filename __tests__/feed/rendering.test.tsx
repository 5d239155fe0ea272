import { act, screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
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

  it('re-renders only the card of a story that is saved', async () => {
    // Every render of a card renders its ClusterPressable.
    const renderSpy = jest.spyOn(clusterPressableModule, 'ClusterPressable');
    const clusters = buildNumberedClusters(5);
    await renderApp({ api: createApiWithClusters(clusters) });
    await findCard('Story 5');
    renderSpy.mockClear();

    await act(async () => useSavedItemsStore.getState().saveCluster(clusters[2]));

    expect(renderSpy.mock.calls.map(([props]) => props.visibleCluster.cluster.id)).toEqual([
      clusters[2].id,
    ]);
  });
});
