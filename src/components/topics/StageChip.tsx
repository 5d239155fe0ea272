import type { Stage } from '../../api';
import { STAGE_LABELS, STAGE_TONES } from '../../utils/stages';
import { StatusChip } from '../ui';

export function StageChip({ stage }: { stage: Stage }) {
  return <StatusChip label={STAGE_LABELS[stage]} tone={STAGE_TONES[stage]} hasDot />;
}
