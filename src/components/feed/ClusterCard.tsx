import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectClusterSnapshot, useOpenedClustersStore } from '../../store/openedClustersStore';
import { selectIsSaved, useSavedItemsStore } from '../../store/savedItemsStore';
import { colors, spacing } from '../../styles';
import type { VisibleCluster } from '../../utils/blocks';
import { describeClusterChanges, describeLaterOutcome } from '../../utils/clusterChanges';
import type { CardLayout } from '../../utils/clusterRows';
import { STAGE_LABELS } from '../../utils/stages';
import { formatTimeAgo } from '../../utils/time';
import { ClusterCover } from '../artwork';
import { AppText } from '../ui';
import { ClusterByline, CollapsedByline, formatOtherSources } from './ClusterByline';
import { ClusterCardFooter } from './ClusterCardFooter';
import { ClusterPressable } from './ClusterPressable';

const HEADLINE_PROPS = {
  large: { variant: 'headlineLarge', numberOfLines: 4 },
  thumbnail: { variant: 'headline', numberOfLines: 4 },
  collapsed: { variant: 'body', weight: 'semiBold', numberOfLines: 1 },
} as const;

interface ClusterCardProps {
  visibleCluster: VisibleCluster;
  layout: CardLayout;
  omittedTopicId?: string;
}

export const ClusterCard = memo(function ClusterCardContent({
  visibleCluster,
  layout,
  omittedTopicId,
}: ClusterCardProps) {
  const { cluster, leadArticle, imageUrl } = visibleCluster;
  const isSaved = useSavedItemsStore(state => selectIsSaved(state, 'cluster', cluster.id));
  const snapshot = useOpenedClustersStore(state => selectClusterSnapshot(state, cluster.id));
  const changes = snapshot && describeClusterChanges(snapshot, visibleCluster);
  const note = changes || describeLaterOutcome(visibleCluster);
  const isDimmed = snapshot !== undefined && !changes;
  const isCollapsed = layout === 'collapsed';
  const coverProps = { cluster, imageUrl, style: isDimmed && styles.dimmed };

  const labelParts = [
    leadArticle.title,
    cluster.stage && STAGE_LABELS[cluster.stage],
    leadArticle.source.name,
    formatOtherSources(visibleCluster),
    formatTimeAgo(cluster.lastUpdated),
    note,
    isDimmed && 'Read',
    isSaved && 'Saved',
  ];

  return (
    <ClusterPressable
      visibleCluster={visibleCluster}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      footer={
        !isCollapsed && <ClusterCardFooter cluster={cluster} omittedTopicId={omittedTopicId} />
      }
      style={[styles.card, isCollapsed && styles.collapsedCard]}
      contentStyle={!isCollapsed && styles.content}
    >
      {!isCollapsed && <ClusterByline visibleCluster={visibleCluster} isSaved={isSaved} />}
      <View style={styles.headlineRow}>
        <View style={styles.headline}>
          <AppText {...HEADLINE_PROPS[layout]} color={isDimmed ? 'placeholder' : 'text'}>
            {leadArticle.title}
          </AppText>
          {note ? (
            <AppText variant="caption" weight="semiBold" color={changes ? 'brand' : 'textMuted'}>
              {note}
            </AppText>
          ) : null}
        </View>
        {layout === 'thumbnail' && <ClusterCover variant="thumbnail" {...coverProps} />}
      </View>
      {layout === 'large' && <ClusterCover variant="cover" {...coverProps} />}
      {isCollapsed && <CollapsedByline visibleCluster={visibleCluster} isSaved={isSaved} />}
    </ClusterPressable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.row,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  collapsedCard: { paddingVertical: spacing.sm },
  content: { gap: spacing.gap },
  headlineRow: { flexDirection: 'row', gap: spacing.md },
  headline: { flex: 1, gap: spacing.xs },
  dimmed: { opacity: 0.5 },
});
