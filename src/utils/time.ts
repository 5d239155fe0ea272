import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';

type Timestamp = string | number | Date;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;
const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;
const MONTHS_WITHOUT_YEAR = 6;

/** Returns "now", "12m", "3h" or "2d", and the date from seven days on. */
export function formatRelativeTime(time: Timestamp, now: Timestamp = Date.now()): string {
  const elapsedMinutes = differenceInMinutes(now, time);
  if (elapsedMinutes < 1) {
    return 'now';
  }
  if (elapsedMinutes < MINUTES_PER_HOUR) {
    return `${elapsedMinutes}m`;
  }
  if (elapsedMinutes < MINUTES_PER_DAY) {
    return `${Math.floor(elapsedMinutes / MINUTES_PER_HOUR)}h`;
  }
  if (elapsedMinutes < MINUTES_PER_WEEK) {
    return `${Math.floor(elapsedMinutes / MINUTES_PER_DAY)}d`;
  }
  return formatShortDate(time, now);
}

/** Returns "just now", "12m ago" or "on 2 Jan", to follow a verb. */
export function formatTimeAgo(time: Timestamp, now: Timestamp = Date.now()): string {
  const elapsedMinutes = differenceInMinutes(now, time);
  if (elapsedMinutes < 1) {
    return 'just now';
  }
  const relativeTime = formatRelativeTime(time, now);
  return elapsedMinutes < MINUTES_PER_WEEK ? `${relativeTime} ago` : `on ${relativeTime}`;
}

/** Returns "Today", "Yesterday" or the weekday, and the date from seven days on. */
export function formatRelativeDay(time: Timestamp, now: Timestamp = Date.now()): string {
  const elapsedDays = differenceInCalendarDays(now, time);
  if (elapsedDays <= 0) {
    return 'Today';
  }
  if (elapsedDays === 1) {
    return 'Yesterday';
  }
  return elapsedDays < DAYS_PER_WEEK ? format(time, 'EEEE') : formatShortDate(time, now);
}

function formatShortDate(time: Timestamp, now: Timestamp): string {
  return format(time, differenceInMonths(now, time) < MONTHS_WITHOUT_YEAR ? 'd MMM' : 'd MMM yyyy');
}
