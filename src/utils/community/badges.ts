import type { Badge } from '../../api';

const FEATURED_BADGE_COUNT = 3;

/** From 0 to 1. An earned badge stays complete when the content that earned it is deleted. */
export function getBadgeCompletion({ awardedAt, progress, threshold }: Badge): number {
  return awardedAt ? 1 : progress / threshold;
}

export function describeBadgeProgress({ awardedAt, progress, threshold }: Badge): string {
  return awardedAt ? 'Earned' : `${progress} of ${threshold}`;
}

/**
 * Selects the badges for Profile: the latest earned ones, then the next tiers nearest completion.
 * `badges` lists each rule's tiers by ascending threshold.
 */
export function selectFeaturedBadges(badges: Badge[]): Badge[] {
  const getAwardTime = (badge: Badge) => Date.parse(badge.awardedAt ?? '');
  const earnedBadges = badges
    .filter(badge => badge.awardedAt)
    .sort((first, second) => getAwardTime(second) - getAwardTime(first));
  const nextBadges = badges
    .filter(badge => badge === badges.find(tier => tier.rule === badge.rule && !tier.awardedAt))
    .sort((first, second) => getBadgeCompletion(second) - getBadgeCompletion(first));

  const maxEarnedCount = FEATURED_BADGE_COUNT - Math.min(nextBadges.length, 1);
  return [...earnedBadges.slice(0, maxEarnedCount), ...nextBadges].slice(0, FEATURED_BADGE_COUNT);
}
