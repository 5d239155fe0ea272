import type { Topic } from '../../api';
import { colors, selectLegibleColor } from '../../styles';

/** A club's shirt colours and short code. */
export interface Kit {
  primary: string;
  secondary: string;
  /** Legible on `primary`. */
  lettering: string;
  code: string;
}

/** Returns the kit of `club`, or the brand's when the club or its colours are absent. */
export function getKit(club?: Pick<Topic, 'code' | 'colors'>): Kit {
  const [primary = colors.brand, secondary = colors.onPrimary] = club?.colors ?? [];
  return {
    primary,
    secondary,
    lettering: selectLegibleColor(primary, secondary),
    code: club?.code ?? '',
  };
}
