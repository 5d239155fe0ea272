import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { TextButton } from './TextButton';

export interface NoticeProps {
  icon: IconComponent;
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Set to false inside a container that already has the gutter. */
  hasMargins?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ icon, tone, message, action, hasMargins = true, style }: NoticeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.notice,
        hasMargins && styles.margins,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={foreground} weight="semiBold" />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  margins: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.gap },
});
