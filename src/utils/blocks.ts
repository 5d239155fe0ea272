import type { Article, Cluster, ReportedFee } from '../api';

export interface ContentFilters {
  blockedTopicIds: ReadonlySet<string>;
  blockedSourceIds: ReadonlySet<string>;
  /** The reader's languages as ISO 639-1 codes, preferred first. */
  languages: readonly string[];
  hideOtherLanguages: boolean;
}

/** What the reader may see of a cluster. Only `cluster` holds anything from a blocked source. */
export interface VisibleCluster {
  cluster: Cluster;
  /** Supplies the headline, the top source and the shared link. */
  leadArticle: Article;
  articles: Article[];
  sourceCount: number;
  summary: string;
  imageUrl?: string;
  stageArticle?: Article;
  fees: ReportedFee[];
}

function findPreferredArticle(articles: Article[], languages: readonly string[]) {
  return languages
    .map(language => articles.find(article => article.source.language === language))
    .find(article => article !== undefined);
}

/** Returns null when every source is blocked. Suits a cluster that the reader opened or saved. */
export function removeBlockedSources(
  cluster: Cluster,
  { blockedSourceIds, languages }: ContentFilters,
): VisibleCluster | null {
  const isUnblocked = (article: Article) => !blockedSourceIds.has(article.source.id);
  const articles = cluster.articles.filter(isUnblocked);
  if (articles.length === 0) {
    return null;
  }
  const leadArticle = findPreferredArticle(articles, languages) ?? articles[0];
  const candidates = [leadArticle, ...articles];
  const summaryArticle = candidates.find(
    ({ description, source }) => description && source.language === leadArticle.source.language,
  );
  const { stageArticle } = cluster;
  return {
    cluster,
    leadArticle,
    articles,
    sourceCount: new Set(articles.map(article => article.source.id)).size,
    summary: summaryArticle?.description ?? '',
    imageUrl: candidates.find(article => article.imageUrl)?.imageUrl,
    stageArticle: stageArticle && isUnblocked(stageArticle) ? stageArticle : undefined,
    fees: cluster.fees.filter(fee => !blockedSourceIds.has(fee.sourceId)),
  };
}

/** Returns null when `filters` hide the cluster from lists, notifications and the widget. */
export function applyBlocks(cluster: Cluster, filters: ContentFilters): VisibleCluster | null {
  if (cluster.topics.some(topic => filters.blockedTopicIds.has(topic.id))) {
    return null;
  }
  const visibleCluster = removeBlockedSources(cluster, filters);
  if (!visibleCluster) {
    return null;
  }
  const isInOtherLanguage = !filters.languages.includes(visibleCluster.leadArticle.source.language);
  return filters.hideOtherLanguages && isInOtherLanguage ? null : visibleCluster;
}

export function filterBlockedClusters(
  clusters: readonly Cluster[],
  filters: ContentFilters,
): VisibleCluster[] {
  return clusters.flatMap(cluster => applyBlocks(cluster, filters) ?? []);
}
