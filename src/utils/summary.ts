import type { Article } from '../api';
import { predatesOutcome, type VisibleCluster } from './blocks';
import { foldText } from './text';
import { getSurname } from './topics';

const SENTENCE_END = /[^.][.!?]["'”’»]?$/;
const ELLIPSIS_END = /(…|\.{3})\]?$/;

/**
 * Returns the article whose description summarises the cluster. Another source's description must
 * be a whole sentence that names the person: a cut one often opens with bullets about other deals.
 */
export function findSummaryArticle({
  cluster,
  leadArticle,
  articles,
}: VisibleCluster): Article | undefined {
  const surname = foldText(getSurname(cluster.personName ?? ''));
  const isRelevant = (article: Article) =>
    article.source.language === leadArticle.source.language &&
    foldText(article.description).includes(surname) &&
    !predatesOutcome(article, cluster);
  const completeArticle = [leadArticle, ...articles.filter(isRelevant)].find(({ description }) =>
    SENTENCE_END.test(description),
  );
  return completeArticle ?? (leadArticle.description ? leadArticle : undefined);
}

/** Ends a description that was cut mid-sentence with an ellipsis. */
export function formatSummary(description: string): string {
  const hasEnding = SENTENCE_END.test(description) || ELLIPSIS_END.test(description);
  return hasEnding ? description : `${description}…`;
}
