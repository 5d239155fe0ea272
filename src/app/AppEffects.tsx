import { useCommunityCacheReset } from '../hooks/community/useCommunityCacheReset';
import { useAccountSync } from '../hooks/useAccountSync';

/** Work that runs for as long as the app does, whichever screen is open. */
export function AppEffects() {
  useAccountSync();
  useCommunityCacheReset();
  return null;
}
