import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import type { CardLayout } from '../../utils/clusterRows';
import { Skeleton, SkeletonBlock } from '../ui';

function CardSkeleton({ layout }: { layout: CardLayout }) {
  return (
    <View style={styles.card}>
      {layout !== 'collapsed' && (
        <View style={styles.row}>
          <SkeletonBlock width={22} height={22} />
          <SkeletonBlock width="42%" height={12} />
        </View>
      )}
      <View style={styles.headlineRow}>
        <View style={styles.headline}>
          <SkeletonBlock height={layout === 'large' ? 18 : 14} />
          <SkeletonBlock width="62%" height={layout === 'large' ? 18 : 14} />
        </View>
        {layout === 'thumbnail' && (
          <SkeletonBlock
            width={sizes.thumbnailWidth}
            height={sizes.thumbnailHeight}
            radius={radii.thumbnail}
          />
        )}
      </View>
      {layout === 'large' && <SkeletonBlock height={sizes.coverHeight} radius={radii.cover} />}
      {layout !== 'collapsed' && (
        <View style={styles.row}>
          <SkeletonBlock width={72} height={sizes.chipSmall} />
          <SkeletonBlock width={84} height={sizes.chipSmall} />
        </View>
      )}
    </View>
  );
}

interface ClusterListSkeletonProps {
  isCollapsed: boolean;
  hasLargeCards: boolean;
}

export function ClusterListSkeleton({ isCollapsed, hasLargeCards }: ClusterListSkeletonProps) {
  return (
    <Skeleton accessibilityLabel="Loading stories">
      {hasLargeCards && !isCollapsed && <CardSkeleton layout="large" />}
      {Array.from({ length: isCollapsed ? 10 : 5 }, (_, index) => (
        <CardSkeleton key={index} layout={isCollapsed ? 'collapsed' : 'thumbnail'} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.row,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headlineRow: { flexDirection: 'row', gap: spacing.md },
  headline: { flex: 1, gap: spacing.gap },
});
