import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { useCloseSheet } from './BottomSheet';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface SheetRowProps {
  label: string;
  /** Runs after the sheet has closed, unless `keepsSheetOpen` is set. */
  onPress: () => void;
  icon?: IconComponent;
  leading?: ReactNode;
  keepsSheetOpen?: boolean;
  hasChevron?: boolean;
  /** When defined, the row is a radio option. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function SheetRow({
  label,
  onPress,
  icon,
  leading,
  keepsSheetOpen = false,
  hasChevron = false,
  isSelected,
  isDestructive = false,
  disabled = false,
}: SheetRowProps) {
  const closeSheet = useCloseSheet();
  return (
    <Touchable
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={disabled}
      feedback="highlight"
      onPress={() => (keepsSheetOpen ? onPress() : closeSheet(onPress))}
      style={[styles.row, disabled && styles.disabled]}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'textMuted'} />}
      {leading}
      <AppText variant="label" color={isDestructive ? 'error' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon icon={Check} size={20} color="brand" strokeWidth={2.4} />}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="placeholder" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  disabled: { opacity: 0.4 },
});
