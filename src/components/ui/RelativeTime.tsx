import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { formatRelativeTime } from '../../utils/time';

interface RelativeTimeProps {
  time: string;
  formatTime?: (time: string) => string;
}

/** Text that updates every minute without re-rendering its row. Nest it in an `AppText`. */
export function RelativeTime({ time, formatTime = formatRelativeTime }: RelativeTimeProps) {
  useCurrentMinute();
  return formatTime(time);
}
