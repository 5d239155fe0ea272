import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText, Button, Icon, type IconComponent } from '../ui';

interface CompactEmptyStateProps {
  icon: IconComponent;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

/** An `EmptyState` for one section of a screen. */
export function CompactEmptyState({ icon, title, hint, action }: CompactEmptyStateProps) {
  return (
    <View style={styles.container}>
      <Icon icon={icon} size={28} color="textMuted" strokeWidth={1.6} />
      <AppText variant="headline" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {hint}
      </AppText>
      {action && <Button {...action} size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2, padding: spacing.lg },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md },
});
