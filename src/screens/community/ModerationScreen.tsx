import Lock from 'lucide-react-native/icons/lock';
import { ModerationQueues } from '../../components/moderation/ModerationQueues';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { useIsModerator } from '../../hooks/community/useMember';
import type { RootScreenProps } from '../../navigation/types';

export function ModerationScreen({ navigation }: RootScreenProps<'Moderation'>) {
  const isModerator = useIsModerator();
  return (
    <Screen>
      <ScreenHeader title="Moderation" />
      {isModerator ? (
        <ModerationQueues />
      ) : (
        <EmptyState
          icon={Lock}
          title="Moderators only"
          hint="Sign in with a moderator's account to review reports."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
