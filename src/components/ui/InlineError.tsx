import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Renders nothing when `message` is absent. */
export function InlineError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible accessibilityRole="alert" style={styles.row}>
      <Icon icon={CircleAlert} size={16} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
