import { StyleSheet } from 'react-native';
import type { Badge } from '../../api';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles';
import { describeBadgeProgress } from '../../utils/community/badges';
import { AppText, Touchable } from '../ui';
import { BadgeRing } from './BadgeRing';

export function BadgeTile({ badge, onPress }: { badge: Badge; onPress: () => void }) {
  const progress = describeBadgeProgress(badge);
  return (
    <Touchable
      accessibilityLabel={`${badge.name}, ${progress}`}
      onPress={onPress}
      style={styles.tile}
    >
      <BadgeRing badge={badge} size={56} />
      <AppText
        variant="caption"
        weight="semiBold"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {badge.name}
      </AppText>
      <AppText variant="chip" weight="regular" color="textMuted" align="center">
        {progress}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 106,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.row,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  name: { marginTop: spacing.gap },
});
