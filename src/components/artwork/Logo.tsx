import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles';
import { LOGO_PATH } from './paths';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Rect width={24} height={24} rx={6.5} fill={colors.brand} />
      <LogoGlyph color={colors.background} />
    </Svg>
  );
}

export function LogoGlyph({ color }: { color: string }) {
  return (
    <Path
      d={LOGO_PATH}
      fill="none"
      stroke={color}
      strokeWidth={1.9}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
