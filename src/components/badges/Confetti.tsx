import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { colors } from '../../styles';

const PARTICLE_COUNT = 16;
const PARTICLE_COLORS = [colors.brand, colors.link, colors.warning, colors.textStrong];
const DURATION_MS = 1100;

/** Plays one burst of particles from the centre of its parent. Reduced motion skips it. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.value = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) });
  }, [progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  const distance = 44 + (index % 3) * 9;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { rotate: `${(index * 360) / PARTICLE_COUNT}deg` },
      { translateY: interpolate(progress.value, [0, 1], [24, distance]) },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  origin: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 3, height: 8, borderRadius: 2 },
});
