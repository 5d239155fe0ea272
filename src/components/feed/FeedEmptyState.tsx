import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Shield from 'lucide-react-native/icons/shield';
import type { FeedSegment } from '../../api/clusterCache';
import { EmptyState } from '../ui';

interface FeedEmptyStateProps {
  segment: FeedSegment;
  onRefresh: () => void;
}

export function FeedEmptyState({ segment, onRefresh }: FeedEmptyStateProps) {
  const navigation = useNavigation();
  const refreshAction = { label: 'Refresh', onPress: onRefresh };
  switch (segment) {
    case 'top':
      return (
        <EmptyState
          icon={Newspaper}
          title="No stories yet"
          hint="Transfer news appears here as soon as it breaks."
          action={refreshAction}
        />
      );
    case 'following':
      return (
        <EmptyState
          icon={Shield}
          title="A quiet week for your topics"
          hint="Follow more clubs, leagues or players to fill your feed."
          action={{
            label: 'Browse topics',
            onPress: () => navigation.navigate('Tabs', { screen: 'Topics' }),
          }}
        />
      );
    case 'doneDeals':
      return (
        <EmptyState
          icon={Handshake}
          title="No done deals yet"
          hint="Confirmed transfers of the last 90 days appear here."
          action={refreshAction}
        />
      );
  }
}
