import { StyleSheet } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs, radii } from '../../styles';
import { PanelRow, type PanelRowProps } from './PanelRow';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 25;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<PanelRowProps, 'label' | 'description' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A panel row whose whole area is one switch control. */
export function SwitchRow({ value, onValueChange, disabled = false, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      disabled={disabled}
      feedback="highlight"
      onPress={() => onValueChange(!value)}
    >
      <PanelRow {...rowProps} trailing={<SwitchIndicator isOn={value} disabled={disabled} />} />
    </Touchable>
  );
}

function SwitchIndicator({ isOn, disabled }: { isOn: boolean; disabled: boolean }) {
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, { duration: durationsMs.fast }));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      progress.value,
      [0, 1],
      [colors.controlSelected, colors.brand],
    ),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.value * THUMB_TRAVEL }],
  }));
  return (
    <Animated.View style={[styles.track, disabled && styles.disabled, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textStrong,
  },
  disabled: { opacity: 0.4 },
});
