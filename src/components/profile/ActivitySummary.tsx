import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMemberActivity } from '../../hooks/community/useMemberActivity';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles';
import { selectFeaturedBadges } from '../../utils/community/badges';
import { BadgeTile } from '../badges/BadgeTile';
import { AppText, Notice, SectionHeader, Skeleton, SkeletonBlock, TextButton } from '../ui';

/** The member's counts and featured badges. */
export function ActivitySummary() {
  const navigation = useNavigation();
  const { data: activity, isPending, refetch } = useMemberActivity();

  if (isPending) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={66} radius={radii.panel} />
        <SkeletonBlock width={72} height={16} />
        <SkeletonBlock height={124} radius={radii.panel} />
      </Skeleton>
    );
  }
  if (!activity) {
    return (
      <Notice
        icon={CloudOff}
        tone="neutral"
        message="Couldn't load your badges"
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  return (
    <>
      <View style={styles.counts}>
        <Count label="Posts" value={activity.postCount} />
        <Count label="Comments" value={activity.commentCount} />
        <Count label="Tags" value={activity.tagCount} />
      </View>
      <SectionHeader
        title="Badges"
        trailing={
          <TextButton
            label="See all"
            accessibilityLabel="See all badges"
            onPress={() => navigation.navigate('Badges')}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.badges}
      >
        {selectFeaturedBadges(activity.badges).map(badge => (
          <BadgeTile key={badge.id} badge={badge} onPress={() => navigation.navigate('Badges')} />
        ))}
      </ScrollView>
    </>
  );
}

function Count({ label, value }: { label: string; value: number }) {
  return (
    <View accessible role="group" accessibilityLabel={`${label}: ${value}`} style={styles.count}>
      <AppText variant="headlineLarge">{value.toLocaleString('en-GB')}</AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 18, paddingHorizontal: spacing.gutter },
  counts: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  count: { flex: 1, alignItems: 'center' },
  badges: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
