import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferencesStore } from '../../store/preferencesStore';
import { spacing } from '../../styles';
import type { VisibleCluster } from '../../utils/blocks';
import { ClusterCover } from '../artwork';
import { AppText } from '../ui';
import { ClusterSummary } from './ClusterSummary';
import { DealFacts } from './DealFacts';
import { SourceList } from './SourceList';
import { StageBar } from './StageBar';

const MAX_SHORT_HEADLINE_LENGTH = 90;

/** Everything on Story Detail above the tags and comments. */
export const ClusterOverview = memo(function ClusterOverviewContent({
  visibleCluster,
}: {
  visibleCluster: VisibleCluster;
}) {
  const { cluster, leadArticle, imageUrl } = visibleCluster;
  const isCollapsed = usePreferencesStore(state => state.collapsedMode);
  return (
    <>
      <View style={styles.summary}>
        {!isCollapsed && <ClusterCover variant="cover" cluster={cluster} imageUrl={imageUrl} />}
        <AppText
          accessibilityRole="header"
          variant="headlineLarge"
          color="textStrong"
          style={leadArticle.title.length <= MAX_SHORT_HEADLINE_LENGTH && styles.shortHeadline}
        >
          {leadArticle.title}
        </AppText>
        <ClusterSummary visibleCluster={visibleCluster} />
        {cluster.stage && <StageBar stage={cluster.stage} />}
        <DealFacts visibleCluster={visibleCluster} />
      </View>
      <SourceList visibleCluster={visibleCluster} />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  shortHeadline: { fontSize: 23, lineHeight: 28, letterSpacing: -0.5 },
});
