import { useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../styles';

/** A gradient from the top of the screen, for the `backdrop` of a `Screen`. */
export function RadialGlow({ color = colors.brand }: { color?: string }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={360}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="10%" r="85%">
          <Stop offset={0} stopColor={color} stopOpacity={0.32} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
