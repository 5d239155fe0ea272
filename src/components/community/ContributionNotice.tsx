import Ban from 'lucide-react-native/icons/ban';
import { useIsSuspended } from '../../hooks/community/useMember';
import { Notice, OfflineBanner } from '../ui';

/** Says why posting, commenting, voting and tagging are disabled. Renders nothing otherwise. */
export function ContributionNotice() {
  const isSuspended = useIsSuspended();
  if (!isSuspended) {
    return <OfflineBanner />;
  }
  return (
    <Notice
      icon={Ban}
      tone="error"
      message="Your account is suspended. You can read, but not post, comment, vote or tag."
    />
  );
}
