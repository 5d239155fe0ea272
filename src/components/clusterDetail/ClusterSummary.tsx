import type { VisibleCluster } from '../../utils/blocks';
import { findSummaryArticle, formatSummary } from '../../utils/summary';
import { AppText } from '../ui';

/** Credits the source when it differs from the headline's. */
export function ClusterSummary({ visibleCluster }: { visibleCluster: VisibleCluster }) {
  const article = findSummaryArticle(visibleCluster);
  if (!article) {
    return null;
  }
  return (
    <AppText color="textBody">
      {formatSummary(article.description)}
      {article.source.id !== visibleCluster.leadArticle.source.id && (
        <AppText color="textMuted"> — {article.source.name}</AppText>
      )}
    </AppText>
  );
}
