import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../styles';
import { Logo } from '../artwork';
import { AppText, Icon, type IconComponent } from '../ui';

// On a shorter screen the artwork would push the first field under the keyboard.
const MIN_SCREEN_HEIGHT_FOR_ARTWORK = 700;

interface AuthHeadingProps {
  /** The logo is shown when absent. */
  icon?: IconComponent;
  title: string;
  children: ReactNode;
}

export function AuthHeading({ icon, title, children }: AuthHeadingProps) {
  const hasArtwork = useSafeAreaFrame().height >= MIN_SCREEN_HEIGHT_FOR_ARTWORK;
  const artwork = icon ? (
    <View style={styles.iconCircle}>
      <Icon icon={icon} size={30} color="textBody" strokeWidth={1.6} />
    </View>
  ) : (
    <Logo size={56} />
  );
  return (
    <View style={styles.heading}>
      {hasArtwork && <View style={styles.artwork}>{artwork}</View>}
      <AppText accessibilityRole="header" variant="title" color="textStrong" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.description}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.gap },
  artwork: { alignItems: 'center', marginTop: spacing.row, marginBottom: spacing.xs },
  iconCircle: { padding: 17, borderRadius: radii.pill, backgroundColor: colors.surface },
  description: { paddingHorizontal: spacing.md },
});
