import type { LucideIcon } from 'lucide-react-native';
import { colors, type ColorName } from '../../styles';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

/** A decorative icon; the enclosing control carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled = false,
  strokeWidth = 1.9,
}: IconProps) {
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={strokeWidth}
    />
  );
}
