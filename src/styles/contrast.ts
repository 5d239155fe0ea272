import { colors } from './colors';

/** WCAG's minimum for graphics and large bold text. */
const MIN_ARTWORK_CONTRAST_RATIO = 3;

/** Returns the WCAG relative luminance of a `#rrggbb` colour. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns `preferredColor` if it is legible on `backgroundColor`, otherwise white or black. */
export function selectLegibleColor(backgroundColor: string, preferredColor: string): string {
  const legibleColor = [preferredColor, colors.textStrong].find(
    color => computeContrastRatio(backgroundColor, color) >= MIN_ARTWORK_CONTRAST_RATIO,
  );
  return legibleColor ?? colors.onPrimary;
}
