import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../styles';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  children: ReactNode;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `SkeletonBlock` descendants and exposes them as one progress indicator. */
export function Skeleton({ children, accessibilityLabel = 'Loading', style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.pill,
}: SkeletonBlockProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}
