import { getFeed, listClusters, type ClusterPage } from '../api';
import type { FeedSegment } from '../api/clusterCache';
import { filterByTopics } from './feed';

/** The first page has the server's default of 20 clusters, so that it arrives sooner. */
const LATER_PAGE_SIZE = 60;
/** These pages hold the 200 clusters that stay readable offline. */
export const OFFLINE_PAGE_COUNT = 4;
/** The API accepts 500 topic ids, but proxies commonly limit a URL to 8 KB. */
const MAX_REQUEST_TOPIC_COUNT = 200;

interface FeedPageParams {
  segment: FeedSegment;
  topicIds?: string[];
  cursor?: string;
}

export async function fetchFeedPage(
  { segment, topicIds, cursor }: FeedPageParams,
  signal: AbortSignal,
): Promise<ClusterPage> {
  const paging = cursor ? { cursor, limit: LATER_PAGE_SIZE } : {};
  if (segment === 'doneDeals') {
    return listClusters({ stage: 'confirmed', ...paging }, { signal });
  }
  if (topicIds && topicIds.length > MAX_REQUEST_TOPIC_COUNT) {
    const page = await getFeed(paging, { signal });
    return { ...page, items: filterByTopics(page.items, topicIds) };
  }
  return getFeed({ topicIds, ...paging }, { signal });
}
