import type { Article, Cluster } from '../../src/api';
import { sampleSources, sampleTopics } from './sampleCatalog';

let lastId = 0;

function createId(): string {
  lastId += 1;
  return String(lastId);
}

export function getTimeMinutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  const id = createId();
  const source = overrides.source ?? sampleSources.touchline;
  return {
    id,
    source,
    title: `Transfer report ${id}`,
    description: '',
    url: `https://${source.domain}/articles/${id}`,
    publishedAt: getTimeMinutesAgo(12),
    ...overrides,
  };
}

/** `title` is shorthand for one article with that title. */
export function buildCluster({
  title,
  ...overrides
}: Partial<Cluster> & { title?: string } = {}): Cluster {
  const articles = overrides.articles ?? [buildArticle(title ? { title } : {})];
  const articlesByTime = [...articles].sort((a, b) => a.publishedAt.localeCompare(b.publishedAt));
  return {
    id: createId(),
    topics: [sampleTopics.arsenal],
    articles,
    articleCount: articles.length,
    firstSourceId: articlesByTime[0].source.id,
    firstSeen: articlesByTime[0].publishedAt,
    lastUpdated: articlesByTime[articles.length - 1].publishedAt,
    importance: 3.5,
    isProminent: false,
    commentCount: 0,
    stage: null,
    fees: [],
    ...overrides,
  };
}
