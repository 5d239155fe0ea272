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

function isLegibleOn(backgroundColor: string, color: string): boolean {
  return computeContrastRatio(backgroundColor, color) >= MIN_ARTWORK_CONTRAST_RATIO;
}

/**
 * Returns `preferredColor` if it is legible on `backgroundColor`, otherwise white or black.
 * White precedes a darker `preferredColor`, which reads poorly on a saturated background.
 */
export function selectLegibleColor(backgroundColor: string, preferredColor: string): string {
  const isDarker = computeLuminance(preferredColor) < computeLuminance(backgroundColor);
  const candidates = isDarker
    ? [colors.textStrong, preferredColor]
    : [preferredColor, colors.textStrong];
  return candidates.find(color => isLegibleOn(backgroundColor, color)) ?? colors.onPrimary;
}
