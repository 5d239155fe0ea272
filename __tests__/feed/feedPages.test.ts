import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { apiClient } from '../../src/api/client';
import { fetchFeedPage } from '../../src/utils/feedPages';
import { createApiWithClusters } from './helpers';

describe('fetchFeedPage with more topicIds than the API accepts', () => {
  const followedCluster = buildCluster({ topics: [sampleTopics.arsenal] });
  const otherCluster = buildCluster({ topics: [sampleTopics.chelsea] });
  const topicIds = [
    sampleTopics.arsenal.id,
    ...Array.from({ length: 500 }, (_, index) => `player-${index}`),
  ];

  async function fetchFirstPage() {
    const api = createApiWithClusters([otherCluster, followedCluster]);
    apiClient.defaults.adapter = api.adapter;
    const page = await fetchFeedPage(
      { segment: 'following', topicIds },
      new AbortController().signal,
    );
    return { page, request: api.requests[0] };
  }

  it('sends no topicIds', async () => {
    const { request } = await fetchFirstPage();

    expect(request.query.topicIds).toBeUndefined();
  });

  it('returns only the clusters with one of the topics', async () => {
    const { page } = await fetchFirstPage();

    expect(page.items).toEqual([followedCluster]);
  });
});
