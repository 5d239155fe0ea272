import { create } from 'zustand';
import type { Badge } from '../api';

/** Newly earned badges, in the order in which they are shown. */
export const useCelebrationStore = create<{ badges: Badge[] }>(() => ({ badges: [] }));

export function celebrateBadges(awardedBadges: Badge[]): void {
  useCelebrationStore.setState(({ badges }) => ({ badges: [...badges, ...awardedBadges] }));
}

export function dismissCelebration(): void {
  useCelebrationStore.setState(({ badges }) => ({ badges: badges.slice(1) }));
}
