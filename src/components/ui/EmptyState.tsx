import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <View style={styles.outerRing} />
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={36} color="textBody" strokeWidth={1.6} />
        </View>
      </View>
      <AppText accessibilityRole="header" variant="headlineLarge" color="textStrong" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {hint}
      </AppText>
      {action && <Button {...action} size="medium" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.gutter,
  },
  iconFrame: { marginBottom: spacing.sm, padding: spacing.md },
  outerRing: {
    ...StyleSheet.absoluteFill,
    opacity: 0.5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { marginTop: spacing.md },
});
