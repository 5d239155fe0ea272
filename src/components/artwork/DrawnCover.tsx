import { memo, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Topic } from '../../api';
import { colors } from '../../styles';
import { getSurname } from '../../utils/topics';
import { getKit } from './kit';
import { Shirt } from './Shirt';

const HEIGHT = 190;
const WIDTHS = { cover: 358, thumbnail: 235, avatar: HEIGHT };

interface DrawnCoverProps {
  /** The first club supplies the front shirt and the second club the rear one. */
  topics: readonly Topic[];
  personName?: string;
  variant: keyof typeof WIDTHS;
}

/** Shirts on a pitch, cropped to fill the parent view. */
export const DrawnCover = memo(({ topics, personName, variant }: DrawnCoverProps) => {
  const gradientId = useId();
  const width = WIDTHS[variant];
  const [frontKit = getKit(), rearKit] = topics.filter(topic => topic.kind === 'club').map(getKit);
  const hasRearShirt = variant === 'cover' && rearKit !== undefined;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${HEIGHT}`}
      preserveAspectRatio="xMidYMin slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0.5}>
          <Stop offset={0} stopColor={frontKit.primary} />
          <Stop offset={1} stopColor={rearKit?.primary ?? frontKit.secondary} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={HEIGHT} fill={`url(#${gradientId})`} />
      <Rect width={width} height={HEIGHT} fill={colors.background} opacity={0.56} />
      <G fill="none" stroke={colors.textStrong} strokeOpacity={0.1} strokeWidth={1.5}>
        <Circle cx={width / 2} cy={HEIGHT / 2} r={118} />
        <Path d={`M${width / 2} 0v${HEIGHT}`} />
        {variant === 'cover' && <Path d={`M0 38h34v114H0M${width} 38h-34v114h34`} />}
      </G>
      {hasRearShirt && (
        <Shirt kit={rearKit} transform="translate(175 52) scale(0.72) rotate(8 100 110)" />
      )}
      <Shirt
        kit={frontKit}
        name={personName && getSurname(personName)}
        transform={
          hasRearShirt
            ? 'translate(37 14) scale(0.9) rotate(-5 100 110)'
            : `translate(${width / 2 - 90} 22) scale(0.9)`
        }
      />
    </Svg>
  );
});
