import { act, fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryApi, type InMemoryApi } from '../../dev/inMemoryApi';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import type { Cluster } from '../../src/api';
import { getContentFilters } from '../../src/store/contentFilters';
import { applyBlocks } from '../../src/utils/blocks';

/** The height that FlashList's Jest set-up gives a mounted row. It estimates the others. */
const ROW_HEIGHT = 100;

export function createApiWithClusters(clusters: Cluster[]): InMemoryApi {
  const api = createInMemoryApi();
  api.news.clusters = clusters;
  return api;
}

/** Returns clusters titled "Story 1", "Story 2" and so on. */
export function buildNumberedClusters(count: number, overrides: Partial<Cluster> = {}): Cluster[] {
  return Array.from({ length: count }, (_, index) =>
    buildCluster({ title: `Story ${index + 1}`, ...overrides }),
  );
}

export function toVisibleCluster(cluster: Cluster) {
  return applyBlocks(cluster, getContentFilters())!;
}

export function stallRoute(api: InMemoryApi, path: string): void {
  api.get(path, () => new Promise(() => {}));
}

export function findCard(headline: string) {
  return screen.findByLabelText(new RegExp(`^${headline},`));
}

export function pullToRefresh() {
  return act(() => screen.getByTestId('cluster-list').props.refreshControl.props.onRefresh());
}

export function scrollToRow(rowIndex: number) {
  return act(async () =>
    fireEvent.scroll(screen.getByTestId('cluster-list'), {
      nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
    }),
  );
}
