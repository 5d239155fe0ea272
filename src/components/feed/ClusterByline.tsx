import Bookmark from 'lucide-react-native/icons/bookmark';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import type { VisibleCluster } from '../../utils/blocks';
import { getStageColor, STAGE_LABELS } from '../../utils/stages';
import { formatCount } from '../../utils/text';
import { Monogram } from '../artwork';
import { AppText, Icon, RelativeTime } from '../ui';

interface BylineProps {
  visibleCluster: VisibleCluster;
  isSaved: boolean;
}

/** Returns "+2 sources", or '' when the top source is the only one. */
export function formatOtherSources({ sourceCount }: VisibleCluster): string {
  return sourceCount > 1 ? `+${formatCount(sourceCount - 1, 'source')}` : '';
}

function SavedIcon() {
  return (
    <View style={styles.savedIcon}>
      <Icon icon={Bookmark} size={14} color="textMuted" isFilled />
    </View>
  );
}

export function ClusterByline({ visibleCluster, isSaved }: BylineProps) {
  const { source } = visibleCluster.leadArticle;
  const otherSources = formatOtherSources(visibleCluster);
  return (
    <View style={styles.row}>
      <Monogram id={source.id} name={source.name} size={22} />
      <AppText variant="caption" weight="semiBold" numberOfLines={1} style={styles.shrinking}>
        {source.name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {otherSources ? (
          <>
            <AppText variant="caption" color="link">
              {otherSources}
            </AppText>
            {' · '}
          </>
        ) : null}
        <RelativeTime time={visibleCluster.cluster.lastUpdated} />
      </AppText>
      {isSaved && <SavedIcon />}
    </View>
  );
}

export function CollapsedByline({ visibleCluster, isSaved }: BylineProps) {
  const { cluster, leadArticle } = visibleCluster;
  const sources = `${leadArticle.source.name} ${formatOtherSources(visibleCluster)}`.trim();
  return (
    <View style={styles.row}>
      <AppText
        variant="chip"
        weight="regular"
        color="textMuted"
        numberOfLines={1}
        style={styles.shrinking}
      >
        {cluster.stage && (
          <>
            <AppText variant="chip" weight="semiBold" color={getStageColor(cluster.stage)}>
              {STAGE_LABELS[cluster.stage]}
            </AppText>
            {' · '}
          </>
        )}
        {sources} · <RelativeTime time={cluster.lastUpdated} />
      </AppText>
      {isSaved && <SavedIcon />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  savedIcon: { marginLeft: 'auto' },
});
