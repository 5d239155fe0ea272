import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice, type NoticeProps } from './Notice';

const DEFAULT_MESSAGE = "You're offline. Posting, commenting, voting and tagging are paused.";

type OfflineBannerProps = Partial<Pick<NoticeProps, 'message' | 'hasMargins'>>;

/** Renders nothing while the device is online. */
export function OfflineBanner({ message = DEFAULT_MESSAGE, hasMargins }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice icon={WifiOff} tone="warning" message={message} hasMargins={hasMargins} />
  );
}
