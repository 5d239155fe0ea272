import type { Cluster, Stage } from '../api';
import { predatesOutcome, type VisibleCluster } from './blocks';
import { STAGE_LABELS } from './stages';
import { formatCount } from './text';

/** The state of a cluster when the reader last opened it. */
export interface ClusterSnapshot {
  clusterId: string;
  stage: Stage | null;
  articleCount: number;
  sourceIds: string[];
}

const STAGE_CHANGE_LABELS: Record<Stage, string> = {
  rumour: 'Now a rumour',
  negotiating: 'Now in talks',
  agreed: 'Now agreed',
  confirmed: 'Now a done deal',
  cancelled: 'Deal now off',
};

function getSourceIds({ articles }: Pick<Cluster, 'articles'>): string[] {
  return [...new Set(articles.map(article => article.source.id))];
}

export function buildClusterSnapshot(cluster: Cluster): ClusterSnapshot {
  const { id, stage, articleCount } = cluster;
  return { clusterId: id, stage, articleCount, sourceIds: getSourceIds(cluster) };
}

/** Returns text such as "Now agreed · 4 new sources", or '' when nothing changed since `snapshot`. */
export function describeClusterChanges(
  snapshot: ClusterSnapshot,
  visibleCluster: VisibleCluster,
): string {
  const { stage, articleCount } = visibleCluster.cluster;
  // A cached list can hold an older copy of the cluster than the one that the reader opened.
  if (articleCount < snapshot.articleCount) {
    return '';
  }
  const changes: string[] = [];
  if (stage && stage !== snapshot.stage) {
    changes.push(STAGE_CHANGE_LABELS[stage]);
  }
  const newSourceIds = getSourceIds(visibleCluster).filter(id => !snapshot.sourceIds.includes(id));
  if (newSourceIds.length > 0) {
    changes.push(formatCount(newSourceIds.length, 'new source'));
  }
  return changes.join(' · ');
}

/**
 * Returns text such as "Update: done deal, says kicker" when only a source in another language has
 * reported the outcome that the headline predates, and otherwise ''.
 */
export function describeLaterOutcome({
  cluster,
  leadArticle,
  stageArticle,
}: VisibleCluster): string {
  return cluster.stage && stageArticle && predatesOutcome(leadArticle, cluster)
    ? `Update: ${STAGE_LABELS[cluster.stage].toLowerCase()}, says ${stageArticle.source.name}`
    : '';
}
