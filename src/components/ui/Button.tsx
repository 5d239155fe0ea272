import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getHitSlop, radii, sizes, spacing, type ColorName } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'control', foreground: 'text' },
  destructive: { background: 'errorFill', foreground: 'textStrong' },
  link: { background: 'transparent', foreground: 'link' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { background, foreground } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? getHitSlop(sizes.chipLarge) : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={foreground} strokeWidth={2.2} />}
      <AppText
        variant={isSmall ? 'bodySmall' : 'headline'}
        weight="semiBold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.gutter },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.chipLarge, paddingHorizontal: spacing.row, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
