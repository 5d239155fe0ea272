import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui';

/** Labels a group of controls in the style of a `TextField` label. */
export function FieldLabel({ label, hint }: { label: string; hint: string }) {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
