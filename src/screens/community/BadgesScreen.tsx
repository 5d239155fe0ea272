import { ScrollView, StyleSheet, View } from 'react-native';
import type { Badge, BadgeRule } from '../../api';
import { BADGE_APPEARANCES, BadgeRing } from '../../components/badges/BadgeRing';
import { LoadErrorState } from '../../components/community/LoadErrorState';
import {
  AppText,
  Panel,
  PanelRow,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  StatusChip,
} from '../../components/ui';
import { useMemberActivity } from '../../hooks/community/useMemberActivity';
import { colors, radii, spacing } from '../../styles';
import { describeBadgeProgress } from '../../utils/community/badges';

const RULE_TITLES: Record<BadgeRule, string> = {
  posts: 'Posts',
  comments: 'Comments',
  polls: 'Polls',
  tags: 'Tags',
};

export function BadgesScreen() {
  const query = useMemberActivity();
  return (
    <Screen>
      <ScreenHeader title="Badges" />
      {query.isPending && (
        <Skeleton style={styles.content}>
          <SkeletonBlock width={180} height={28} />
          <SkeletonBlock height={130} radius={radii.panel} />
          <SkeletonBlock height={195} radius={radii.panel} />
        </Skeleton>
      )}
      {query.isLoadingError && <LoadErrorState title="Couldn't load your badges" query={query} />}
      {query.data && <BadgeList badges={query.data.badges} />}
    </Screen>
  );
}

function BadgeList({ badges }: { badges: Badge[] }) {
  const earnedBadges = badges.filter(badge => badge.awardedAt);
  const unearnedBadges = badges.filter(badge => !badge.awardedAt);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <AppText
          variant="title"
          color="textStrong"
        >{`${earnedBadges.length} of ${badges.length} earned`}</AppText>
        <View style={styles.meter}>
          {earnedBadges.map(({ id, rule }) => (
            <View
              key={id}
              style={[styles.segment, { backgroundColor: colors[BADGE_APPEARANCES[rule].color] }]}
            />
          ))}
          {unearnedBadges.map(({ id }) => (
            <View key={id} style={styles.segment} />
          ))}
        </View>
      </View>
      {Object.entries(RULE_TITLES).map(([rule, title]) => (
        <Panel key={rule} title={title}>
          {badges
            .filter(badge => badge.rule === rule)
            .map(badge => (
              <BadgeRow key={badge.id} badge={badge} />
            ))}
        </Panel>
      ))}
    </ScrollView>
  );
}

function BadgeRow({ badge }: { badge: Badge }) {
  const progress = describeBadgeProgress(badge);
  return (
    <PanelRow
      label={badge.name}
      description={badge.description}
      leading={<BadgeRing badge={badge} size={44} />}
      value={badge.awardedAt ? undefined : progress}
      trailing={badge.awardedAt ? <StatusChip label={progress} tone="success" /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter },
  summary: { gap: spacing.md, paddingBottom: spacing.xs },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.controlActive },
});
