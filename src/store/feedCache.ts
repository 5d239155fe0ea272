import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import {
  clusterKeys,
  FEED_SEGMENTS,
  type ClusterPages,
  type FeedSegment,
} from '../api/clusterCache';
import { clusterSchema } from './schemas';

/** A database of its own, so that a full or damaged cache cannot affect preferences or saved items. */
export const FEED_CACHE_DATABASE = 'feedCache';

const FORMAT_VERSION = '1';
const MAX_CLUSTER_COUNT = 200;
/** Android cannot read back a value above 2 MB. */
const MAX_JSON_LENGTH = 1_800_000;

const storedPagesSchema = z.object({
  pages: z.array(z.object({ items: z.array(clusterSchema), nextCursor: z.string().nullable() })),
  pageParams: z.array(z.string().nullable()),
});

/** Keeps whole pages, so that the last page's cursor stays valid. */
function truncatePages({ pages, pageParams }: ClusterPages): ClusterPages {
  let clusterCount = 0;
  let jsonLength = 0;
  const keptPages = pages.filter(page => {
    clusterCount += page.items.length;
    if (clusterCount > MAX_CLUSTER_COUNT) {
      return false;
    }
    jsonLength += JSON.stringify(page).length;
    return jsonLength <= MAX_JSON_LENGTH;
  });
  return { pages: keptPages, pageParams: pageParams.slice(0, keptPages.length) };
}

/** Throws on damaged data, which makes the persister delete it. */
function parseStoredFeed(json: string): PersistedClient {
  const storedClient: PersistedClient = JSON.parse(json);
  for (const { state } of storedClient.clientState.queries) {
    storedPagesSchema.parse(state.data);
  }
  return storedClient;
}

function persistFeed(queryClient: QueryClient, storage: AsyncStorage, segment: FeedSegment) {
  const persister = createAsyncStoragePersister({
    storage,
    key: segment,
    deserialize: parseStoredFeed,
    throttleTime: 0,
  });
  const options = { queryClient, persister, buster: FORMAT_VERSION };

  // persistQueryClientSubscribe would serialise the feed again on every change of any query.
  queryClient.getQueryCache().subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    const isMounted = event.query.getObserversCount() > 0;
    if (
      hasNewData &&
      isMounted &&
      matchQuery({ queryKey: clusterKeys.feed(segment) }, event.query)
    ) {
      persistQueryClientSave({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: query => query === event.query,
          serializeData: truncatePages,
        },
      });
    }
  });

  return persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
}

/** Restores each feed segment from the device, and stores it again whenever it changes. */
export async function persistFeeds(queryClient: QueryClient): Promise<void> {
  const storage = createAsyncStorage(FEED_CACHE_DATABASE);
  await Promise.allSettled(
    FEED_SEGMENTS.map(segment => persistFeed(queryClient, storage, segment)),
  );
}
