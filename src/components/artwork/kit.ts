import type { Topic } from '../../api';
import { colors, computeContrastRatio, selectLegibleColor } from '../../styles';

const MIN_CANVAS_CONTRAST_RATIO = 1.4;

/** A club's shirt colours and short code. */
export interface Kit {
  primary: string;
  secondary: string;
  /** Legible on `primary`. */
  lettering: string;
  /** `primary`, or `lettering` when `primary` is indistinguishable from the black canvas. */
  accent: string;
  code: string;
}

/** Returns the kit of `club`, or the brand's when the club or its colours are absent. */
export function getKit(club?: Pick<Topic, 'code' | 'colors'>): Kit {
  const [primary = colors.brand, secondary = colors.onPrimary] = club?.colors ?? [];
  const lettering = selectLegibleColor(primary, secondary);
  const isNearBlack = computeContrastRatio(primary, colors.background) < MIN_CANVAS_CONTRAST_RATIO;
  return {
    primary,
    secondary,
    lettering,
    accent: isNearBlack ? lettering : primary,
    code: club?.code ?? '',
  };
}
