import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, typography } from '../../styles';
import type { ColorName, FontWeightName, TextVariant } from '../../styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
