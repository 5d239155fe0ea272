import type { Cluster, ClusterPage, Source, SourceList, Topic, TopicPage } from '../../src/api';
import { paginateItems } from './pagination';
import { requireFound, type Router } from './router';
import { sampleSources, sampleTopics } from './sampleCatalog';
import { buildSampleClusters } from './sampleClusters';

/** Lists are served in the stored order. */
export interface NewsState {
  clusters: Cluster[];
  topics: Topic[];
  sources: Source[];
}

function containsText(text: string, searchText = ''): boolean {
  return text.toLowerCase().includes(searchText.trim().toLowerCase());
}

/** `topicIds` is comma-separated; without it every cluster matches. */
function matchesTopics(cluster: Cluster, topicIds?: string): boolean {
  return !topicIds || cluster.topics.some(topic => topicIds.split(',').includes(topic.id));
}

export function registerNewsRoutes(router: Router): NewsState {
  const news: NewsState = {
    clusters: buildSampleClusters(),
    topics: Object.values(sampleTopics),
    sources: Object.values(sampleSources),
  };

  router.get<ClusterPage>('/v1/feed', ({ query }) => {
    const clusters = news.clusters.filter(cluster => matchesTopics(cluster, query.topicIds));
    return paginateItems(clusters, query);
  });

  router.get<ClusterPage>('/v1/clusters', ({ query }) => {
    const clusters = news.clusters
      .filter(cluster => matchesTopics(cluster, query.topicId))
      .filter(cluster => !query.stage || cluster.stage === query.stage)
      .filter(cluster => cluster.articles.some(article => containsText(article.title, query.q)));
    return paginateItems(clusters, query);
  });

  router.get<Cluster>('/v1/clusters/:clusterId', ({ params }) =>
    requireFound(news.clusters.find(cluster => cluster.id === params.clusterId)),
  );

  router.get<TopicPage>('/v1/topics', ({ query }) => {
    const topics = news.topics
      .filter(topic => !query.kind || topic.kind === query.kind)
      .filter(topic => containsText(topic.name, query.q));
    return paginateItems(topics, query);
  });

  router.get<Topic>('/v1/topics/:topicId', ({ params }) =>
    requireFound(news.topics.find(topic => topic.id === params.topicId)),
  );

  router.get<SourceList>('/v1/sources', () => ({ items: news.sources }));

  return news;
}
