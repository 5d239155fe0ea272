import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import type { VisibleCluster } from '../../utils/blocks';
import { formatFeeRanges } from '../../utils/fees';
import { STAGE_LABELS } from '../../utils/stages';
import { AppText, Icon } from '../ui';
import { ArticleLink } from './ArticleLink';

/** The reported fee, and the headline that set the stage. */
export function DealFacts({ visibleCluster }: { visibleCluster: VisibleCluster }) {
  const { cluster, fees, leadArticle, stageArticle } = visibleCluster;
  const hasStageArticle = cluster.stage !== null && stageArticle !== undefined;
  if (fees.length === 0 && !hasStageArticle) {
    return null;
  }
  const [mainFeeRange, ...otherFeeRanges] = formatFeeRanges(fees);
  return (
    <View style={styles.panel}>
      {fees.length > 0 && (
        <View style={styles.feeRow}>
          <AppText variant="caption" color="textMuted">
            Reported fee
          </AppText>
          <View style={styles.fee}>
            <AppText variant="section" color="textStrong" align="right">
              {mainFeeRange}
            </AppText>
            {otherFeeRanges.map(range => (
              <AppText key={range} variant="caption" color="textMuted" align="right">
                or {range}
              </AppText>
            ))}
          </View>
        </View>
      )}
      {cluster.stage && stageArticle && (
        <ArticleLink
          article={stageArticle}
          style={[styles.stageRow, fees.length > 0 && styles.divided]}
        >
          <View style={styles.stageText}>
            <AppText variant="caption" color="textMuted">
              {STAGE_LABELS[cluster.stage]}, according to {stageArticle.source.name}
            </AppText>
            {stageArticle.title !== leadArticle.title && (
              <AppText variant="bodySmall" color="textBody">
                “{stageArticle.title}”
              </AppText>
            )}
          </View>
          <Icon icon={ArrowUpRight} size={18} color="placeholder" />
        </ArticleLink>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  feeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  fee: { flex: 1 },
  stageRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  stageText: { flex: 1, gap: 2 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
