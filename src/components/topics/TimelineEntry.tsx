import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import type { VisibleCluster } from '../../utils/blocks';
import { getStageColor, STAGE_LABELS } from '../../utils/stages';
import { formatRelativeDay } from '../../utils/time';
import { formatOtherSources } from '../feed/ClusterByline';
import { ClusterPressable } from '../feed/ClusterPressable';
import { AppText } from '../ui';
import { StageChip } from './StageChip';

const DOT_SIZE = 12;

interface TimelineEntryProps {
  visibleCluster: VisibleCluster;
  isLast: boolean;
}

export const TimelineEntry = memo(({ visibleCluster, isLast }: TimelineEntryProps) => {
  const { cluster, leadArticle } = visibleCluster;
  const { stage } = cluster;
  const day = formatRelativeDay(cluster.lastUpdated);
  const sources = [leadArticle.source.name, formatOtherSources(visibleCluster)]
    .filter(Boolean)
    .join(' ');
  const labelParts = [leadArticle.title, stage && STAGE_LABELS[stage], day, sources];

  return (
    <ClusterPressable
      visibleCluster={visibleCluster}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      contentStyle={styles.entry}
    >
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            { backgroundColor: colors[stage ? getStageColor(stage) : 'borderStrong'] },
          ]}
        />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View style={styles.dateRow}>
          {stage && <StageChip stage={stage} />}
          <AppText variant="caption" color="textMuted">
            {day}
          </AppText>
        </View>
        <AppText variant="headline" numberOfLines={4}>
          {leadArticle.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {sources}
        </AppText>
      </View>
    </ClusterPressable>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.row, paddingHorizontal: spacing.gutter },
  rail: { alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginVertical: (sizes.chipSmall - DOT_SIZE) / 2,
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.controlActive },
  content: { flex: 1, gap: 6, paddingBottom: 20 },
  dateRow: {
    minHeight: sizes.chipSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
