import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismissCelebration, useCelebrationStore } from '../../store/celebrationStore';
import { colors, durationsMs, radii, spacing } from '../../styles';
import { AppText, Touchable } from '../ui';
import { BADGE_APPEARANCES, BadgeRing } from './BadgeRing';
import { Confetti } from './Confetti';

const DISPLAY_DURATION_MS = 3000;

/** Announces each newly earned badge in a banner. Mount it once, after the navigator. */
export function BadgeCelebration() {
  const badge = useCelebrationStore(state => state.badges.at(0));
  const insets = useSafeAreaInsets();
  const announcement = badge && `Badge earned: ${badge.name}`;
  useAnnouncement(announcement);

  useEffect(() => {
    if (!badge) {
      return;
    }
    const timer = setTimeout(dismissCelebration, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [badge]);

  if (!badge) {
    return null;
  }
  return (
    <Animated.View
      key={badge.id}
      entering={FadeInUp.duration(durationsMs.slow)}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <Touchable
        accessibilityLabel={announcement}
        accessibilityHint="Dismisses this message"
        onPress={dismissCelebration}
        style={styles.banner}
      >
        <View>
          <Confetti />
          <BadgeRing badge={badge} size={56} />
        </View>
        <View style={styles.labels}>
          <AppText variant="chip" weight="semiBold" color={BADGE_APPEARANCES[badge.rule].color}>
            Badge earned
          </AppText>
          <AppText variant="section" color="textStrong">
            {badge.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {badge.description}
          </AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    padding: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.controlSelected,
    borderRadius: radii.sheet,
    backgroundColor: colors.control,
    boxShadow: `0 8px 28px ${colors.background}`,
  },
  labels: { flex: 1 },
});
