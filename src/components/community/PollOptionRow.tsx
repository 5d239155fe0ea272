import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durationsMs, radii, sizes, spacing } from '../../styles';
import { AppText, Icon, Touchable } from '../ui';

interface PollOptionRowProps {
  text: string;
  /** Undefined until the member has voted. */
  percentage: number | undefined;
  isVoted: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PollOptionRow({
  text,
  percentage,
  isVoted,
  disabled,
  onPress,
}: PollOptionRowProps) {
  const hasResult = percentage !== undefined;
  const barWidth = `${percentage ?? 0}%` as const;
  const barStyle = useAnimatedStyle(() => ({
    width: withTiming(barWidth, { duration: durationsMs.slow }),
  }));

  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={hasResult ? `${text}, ${percentage}%` : text}
      aria-checked={isVoted}
      disabled={disabled || hasResult}
      onPress={onPress}
      style={[styles.option, disabled && !hasResult && styles.disabled]}
    >
      <Animated.View style={[styles.bar, isVoted && styles.votedBar, barStyle]} />
      <View style={styles.content}>
        {!hasResult && <View style={styles.radio} />}
        <AppText weight={isVoted ? 'semiBold' : 'medium'} style={styles.text}>
          {text}
        </AppText>
        {isVoted && (
          <View>
            <Icon icon={CircleCheck} size={16} color="brand" />
          </View>
        )}
        {hasResult && (
          <AppText variant="bodySmall" weight="semiBold" style={styles.percentage}>
            {`${percentage}%`}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: colors.surface },
  disabled: { opacity: 0.55 },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.controlActive },
  votedBar: { backgroundColor: colors.brandFill },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  radio: {
    width: 18,
    height: 18,
    marginRight: 2,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1, minWidth: 0 },
  percentage: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
