import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { colors } from '../../styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `opacity` suits controls; `highlight` suits full-width rows without a background. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'opacity', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  opacity: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressedOverlay },
});
