import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../styles';
import { getKit, Shirt } from '../artwork';

const WIDTH = 690;
const HEIGHT = 450;
const FADE_HEIGHT = 130;

const BRAND_KIT = getKit();
const LIGHT_KIT = getKit({ colors: [colors.primary, colors.surfaceRaised] });
const DARK_KIT = getKit({ colors: [colors.controlActive, colors.textStrong] });

/** Fills its parent view; it scales with the height and is cropped at the sides. */
export function WelcomeArtwork() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <RadialGradient
          id="welcomeGlow"
          gradientUnits="userSpaceOnUse"
          cx={WIDTH / 2}
          cy={215}
          r={290}
        >
          <Stop offset={0} stopColor={colors.brand} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="welcomeFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.9} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill="url(#welcomeGlow)" />
      <Circle
        cx={WIDTH / 2}
        cy={260}
        r={170}
        fill="none"
        stroke={colors.textStrong}
        strokeOpacity={0.1}
        strokeWidth={1.5}
      />
      <Shirt
        kit={LIGHT_KIT}
        squadNumber="9"
        transform="translate(104 200) scale(0.98) rotate(-14 100 110)"
      />
      <Shirt
        kit={DARK_KIT}
        squadNumber="10"
        transform="translate(390 200) scale(0.98) rotate(14 100 110)"
      />
      <Shirt
        kit={BRAND_KIT}
        name="Who next"
        squadNumber="?"
        transform="translate(210 140) scale(1.35)"
      />
      <Rect y={HEIGHT - FADE_HEIGHT} width={WIDTH} height={FADE_HEIGHT} fill="url(#welcomeFade)" />
    </Svg>
  );
}
