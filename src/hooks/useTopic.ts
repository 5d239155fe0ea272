import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { getTopic, type Topic, type TopicPage } from '../api';
import { getListedClusters } from '../api/clusterCache';
import { usePreferencesStore } from '../store/preferencesStore';

function findKnownTopic(queryClient: QueryClient, topicId: string): Topic | undefined {
  const { followedTopics, blockedTopics } = usePreferencesStore.getState();
  const listedTopics = queryClient
    .getQueriesData<InfiniteData<TopicPage>>({ queryKey: ['topics'] })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? []);
  const clusterTopics = getListedClusters(queryClient).flatMap(cluster => cluster.topics);
  return [...listedTopics, ...clusterTopics, ...followedTopics, ...blockedTopics].find(
    ({ id }) => id === topicId,
  );
}

/** A topic that the device already holds is available at once, also offline. */
export function useTopic(topicId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['topic', topicId],
    queryFn: ({ signal }) => getTopic(encodeURIComponent(topicId), { signal }),
    initialData: () => findKnownTopic(queryClient, topicId),
    initialDataUpdatedAt: 0,
  });
}
