import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText, Icon, Touchable } from '../ui';

export const PICKER_AVATAR_SIZE = 36;

interface PickerRowProps {
  label: string;
  description: string;
  leading: ReactNode;
  isAdded?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PickerRow({
  label,
  description,
  leading,
  isAdded = false,
  disabled,
  onPress,
}: PickerRowProps) {
  return (
    <Touchable
      accessibilityLabel={isAdded ? `${label}, added` : `Add ${label}`}
      accessibilityHint={description}
      disabled={disabled || isAdded}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.labels}>
        <AppText variant="label" weight="medium" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {description}
        </AppText>
      </View>
      <Icon icon={isAdded ? Check : Plus} size={20} color={isAdded ? 'brand' : 'textMuted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  labels: { flex: 1 },
});
