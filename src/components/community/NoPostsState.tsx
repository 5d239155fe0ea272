import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCanContribute } from '../../hooks/community/useMember';
import { useOpenCompose } from '../../hooks/community/useOpenCompose';
import { EmptyState } from '../ui';
import { CompactEmptyState } from './CompactEmptyState';

export function NoPostsState({ isCompact = false }: { isCompact?: boolean }) {
  const Layout = isCompact ? CompactEmptyState : EmptyState;
  const canContribute = useCanContribute();
  const openCompose = useOpenCompose();
  return (
    <Layout
      icon={MessagesSquare}
      title="No posts yet"
      hint="Share your take, or put it to a vote."
      action={canContribute ? { label: 'Write a post', onPress: openCompose } : undefined}
    />
  );
}
