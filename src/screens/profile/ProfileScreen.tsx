import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Settings from 'lucide-react-native/icons/settings';
import { MemberProfile } from '../../components/profile/MemberProfile';
import { SignedOutProfile } from '../../components/profile/SignedOutProfile';
import { EmptyState, IconButton, LargeTitleHeader, Screen } from '../../components/ui';
import { useSessionStore } from '../../store/sessionStore';

export function ProfileScreen() {
  const navigation = useNavigation();
  const profile = useSessionStore(state => state.profile);

  function renderContent() {
    if (!profile) {
      return <SignedOutProfile />;
    }
    if (!profile.displayName) {
      return (
        <EmptyState
          icon={AtSign}
          title="Nearly there"
          hint="Choose a name to post, comment and vote."
          action={{ label: 'Choose a name', onPress: () => navigation.navigate('SignIn') }}
        />
      );
    }
    return <MemberProfile profile={profile} />;
  }

  return (
    <Screen isTab>
      <LargeTitleHeader
        title="Profile"
        trailing={
          <IconButton
            icon={Settings}
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      {renderContent()}
    </Screen>
  );
}
