import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import type { Topic } from '../../api';
import { artworkFont, colors } from '../../styles';
import { getKit } from './kit';
import { SHIELD_PATHS } from './paths';

/** Below this size the code is illegible, so a band of the secondary colour replaces it. */
const MIN_SIZE_WITH_CODE = 28;

export const ClubShield = memo(({ topic, size }: { topic: Topic; size: number }) => {
  const kit = getKit(topic);
  const hasCode = size >= MIN_SIZE_WITH_CODE && kit.code !== '';
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Path
        d={SHIELD_PATHS.outline}
        fill={kit.primary}
        stroke={kit.accent}
        strokeOpacity={0.7}
        strokeWidth={1.2}
      />
      {!hasCode && <Path d={SHIELD_PATHS.band} fill={kit.secondary} />}
      <Path d={SHIELD_PATHS.rightHalf} fill={colors.background} opacity={0.13} />
      {hasCode && <ShieldCode code={kit.code} color={kit.lettering} />}
    </Svg>
  );
});

export function ShieldCode({ code, color }: { code: string; color: string }) {
  return (
    <Text
      x={20}
      y={22.5}
      textAnchor="middle"
      {...artworkFont}
      fontSize={code.length > 3 ? 7.5 : 9.5}
      fill={color}
    >
      {code}
    </Text>
  );
}
