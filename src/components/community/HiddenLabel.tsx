import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../ui';

/** Marks content that only its author and moderators can see. */
export function HiddenLabel() {
  return (
    <View style={styles.label}>
      <Icon icon={EyeOff} size={14} color="warning" />
      <AppText variant="caption" weight="medium" color="warning" style={styles.text}>
        Hidden by a moderator
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
