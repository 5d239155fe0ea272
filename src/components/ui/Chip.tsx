import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getHitSlop, radii, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  size?: 'small' | 'large';
  variant?: 'filled' | 'dashed' | 'selected';
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  size = 'small',
  variant = 'filled',
  icon,
  leading,
  trailing,
  onPress,
  disabled = false,
  accessibilityLabel = label,
}: ChipProps) {
  const isSmall = size === 'small';
  const chipStyle = [styles.chip, styles[size], styles[variant], disabled && styles.disabled];
  const content = (
    <>
      {icon && <Icon icon={icon} size={14} color="textBody" />}
      {leading ? <View>{leading}</View> : null}
      <AppText
        variant={isSmall ? 'chip' : 'caption'}
        weight="medium"
        color="textBody"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={chipStyle}>{content}</View>;
  }
  const verticalHitSlop = getHitSlop(isSmall ? sizes.chipSmall : sizes.chipLarge);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      hitSlop={{ top: verticalHitSlop, bottom: verticalHitSlop }}
      onPress={() => onPress()}
      style={chipStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.chipSmall, paddingHorizontal: spacing.sm },
  large: { minHeight: sizes.chipLarge, paddingHorizontal: spacing.md },
  filled: { borderColor: colors.surfaceRaised, backgroundColor: colors.surfaceRaised },
  dashed: { borderColor: colors.borderStrong, borderStyle: 'dashed' },
  selected: { borderColor: colors.borderStrong, backgroundColor: colors.controlActive },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
