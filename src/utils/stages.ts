import type { Stage } from '../api';
import { tones, type ColorName, type Tone } from '../styles';

export const STAGE_LABELS: Record<Stage, string> = {
  rumour: 'Rumour',
  negotiating: 'In talks',
  agreed: 'Agreed',
  confirmed: 'Done deal',
  cancelled: 'Deal off',
};

export const STAGE_TONES: Record<Stage, Tone> = {
  rumour: 'neutral',
  negotiating: 'warning',
  agreed: 'info',
  confirmed: 'success',
  cancelled: 'error',
};

export function getStageColor(stage: Stage): ColorName {
  return tones[STAGE_TONES[stage]].foreground;
}
