import { useWindowDimensions } from 'react-native';

/** Below this window width, in points at a font scale of 1, labels beside controls break mid-word. */
const MIN_SCALED_WIDTH = 300;

/** Returns true when the system font scale is too large for the default layout at this width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
