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
  imageUrl?: string;
  stageArticle?: Article;
  fees: ReportedFee[];
}

/** True when the deal was confirmed or cancelled after `article` was published. */
export function predatesOutcome(article: Article, { stage, stageArticle }: Cluster): boolean {
  return (
    (stage === 'confirmed' || stage === 'cancelled') &&
    stageArticle !== undefined &&
    Date.parse(article.publishedAt) < Date.parse(stageArticle.publishedAt)
  );
}

/** Prefers the reader's languages, then articles that don't predate the outcome, then rank. */
function selectLeadArticle(articles: Article[], cluster: Cluster, languages: readonly string[]) {
  const candidates =
    languages
      .map(language => articles.filter(article => article.source.language === language))
      .find(languageArticles => languageArticles.length > 0) ?? articles;
  return candidates.find(article => !predatesOutcome(article, cluster)) ?? candidates[0];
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
  const stageArticle =
    cluster.stageArticle && isUnblocked(cluster.stageArticle) ? cluster.stageArticle : undefined;
  // A listed cluster has one article per source, which can omit `stageArticle`.
  const leadArticle = selectLeadArticle(articles.concat(stageArticle ?? []), cluster, languages);
  return {
    cluster,
    leadArticle,
    articles,
    sourceCount: new Set(articles.map(article => article.source.id)).size,
    imageUrl: [leadArticle, ...articles].find(article => article.imageUrl)?.imageUrl,
    stageArticle,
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
