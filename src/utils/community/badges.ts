import type { Badge } from '../../api';

/** Three tiles fit on screen, and the third shows the progress toward the next badge. */
const LEADING_EARNED_COUNT = 2;

/** From 0 to 1. An earned badge stays complete when the content that earned it is deleted. */
export function getBadgeCompletion({ awardedAt, progress, threshold }: Badge): number {
  return awardedAt ? 1 : progress / threshold;
}

export function describeBadgeProgress({ awardedAt, progress, threshold }: Badge): string {
  return awardedAt ? 'Earned' : `${progress} of ${threshold}`;
}

/**
 * Selects the badges for Profile: the earned ones, latest first, and the next tier of each rule,
 * nearest completion first. `badges` lists each rule's tiers by ascending threshold.
 */
export function selectFeaturedBadges(badges: Badge[]): Badge[] {
  const getAwardTime = (badge: Badge) => Date.parse(badge.awardedAt ?? '');
  const earnedBadges = badges
    .filter(badge => badge.awardedAt)
    .sort((first, second) => getAwardTime(second) - getAwardTime(first));
  const nextBadges = badges
    .filter(badge => badge === badges.find(tier => tier.rule === badge.rule && !tier.awardedAt))
    .sort((first, second) => getBadgeCompletion(second) - getBadgeCompletion(first));

  return [
    ...earnedBadges.slice(0, LEADING_EARNED_COUNT),
    ...nextBadges.slice(0, 1),
    ...earnedBadges.slice(LEADING_EARNED_COUNT),
    ...nextBadges.slice(1),
  ];
}
