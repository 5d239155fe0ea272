import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { colors, durationsMs, MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const widthPercent = 100 / segments.length;
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const animatedIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: durationsMs.normal }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    left: `${animatedIndex.value * widthPercent}%`,
  }));

  return (
    <View style={[styles.track, style]}>
      <View accessibilityRole="tablist" style={styles.segments}>
        <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, indicatorStyle]} />
        {segments.map(segment => (
          <Touchable
            key={segment.value}
            accessibilityRole="tab"
            aria-selected={segment.value === value}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <AppText
              variant={segments.length > 3 ? 'caption' : 'bodySmall'}
              weight="semiBold"
              color={segment.value === value ? 'onPrimary' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {segment.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const INDICATOR_INSET = (sizes.touchTarget - sizes.segment) / 2;

const styles = StyleSheet.create({
  track: {
    paddingHorizontal: INDICATOR_INSET,
    borderRadius: radii.switch,
    backgroundColor: colors.surface,
  },
  segments: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    borderRadius: radii.switch - spacing.xs,
    backgroundColor: colors.primary,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
