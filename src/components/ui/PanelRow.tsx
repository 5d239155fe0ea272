import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { colors, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export interface PanelRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  disabled?: boolean;
}

export function PanelRow({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = !!onPress && !isDestructive,
  disabled = false,
}: PanelRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && icon && (
        <Icon icon={icon} size={20} color={isDestructive ? 'error' : 'textMuted'} />
      )}
      {!hasLargeText && leading}
      <View style={styles.labels}>
        <AppText variant="label" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="caption" color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="placeholder" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      feedback="highlight"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button + 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  labels: { flex: 1 },
  value: { maxWidth: '40%' },
  disabled: { opacity: 0.4 },
});
