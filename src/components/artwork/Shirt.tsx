import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { artworkFont, colors } from '../../styles';
import { ShieldCode } from './ClubShield';
import type { Kit } from './kit';
import { LogoGlyph } from './Logo';
import { SHIELD_PATHS, SHIRT_PATHS } from './paths';

const MAX_NAME_FONT_SIZE = 20;
/** Font size times character count that fits between the sleeves. */
const NAME_WIDTH_LIMIT = 136;

interface ShirtProps {
  kit: Kit;
  /** An SVG transform that positions the shirt's 200 x 220 box in the parent `Svg`. */
  transform: string;
  name?: string;
  /** Replaces the shield. */
  squadNumber?: string;
}

export function Shirt({ kit, transform, name, squadNumber }: ShirtProps) {
  const shadingId = useId();
  const letteringProps = {
    x: 100,
    textAnchor: 'middle',
    ...artworkFont,
    fill: kit.lettering,
  } as const;
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={shadingId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={colors.textStrong} stopOpacity={0.16} />
          <Stop offset={0.5} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.background} stopOpacity={0.42} />
        </LinearGradient>
      </Defs>
      <Path
        d={SHIRT_PATHS.outline}
        transform="translate(5 7)"
        fill={colors.background}
        opacity={0.3}
      />
      <Path d={SHIRT_PATHS.outline} fill={kit.primary} />
      <Path d={SHIRT_PATHS.trim} fill={kit.secondary} />
      <Path d={SHIRT_PATHS.outline} fill={`url(#${shadingId})`} />
      {name ? (
        <Text
          {...letteringProps}
          y={64}
          fontSize={Math.min(MAX_NAME_FONT_SIZE, NAME_WIDTH_LIMIT / name.length)}
          letterSpacing={0.8}
        >
          {name.toUpperCase()}
        </Text>
      ) : null}
      {squadNumber ? (
        <Text {...letteringProps} y={148} fontSize={84}>
          {squadNumber}
        </Text>
      ) : (
        <G transform={`translate(70 ${name ? 76 : 60}) scale(1.5)`}>
          <ChestShield kit={kit} />
        </G>
      )}
    </G>
  );
}

function ChestShield({ kit }: { kit: Kit }) {
  return (
    <>
      <Path d={SHIELD_PATHS.outline} fill={kit.lettering} />
      {kit.code ? (
        <ShieldCode code={kit.code} color={kit.primary} />
      ) : (
        <G transform="translate(8 7)">
          <LogoGlyph color={kit.primary} />
        </G>
      )}
    </>
  );
}
