import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ScrollView, StyleSheet } from 'react-native';
import { useSyncStore } from '../../store/syncStore';
import { spacing } from '../../styles';
import { AuthHeading } from '../auth/AuthHeading';
import { Button, Panel, PanelRow } from '../ui';

export function SignedOutProfile() {
  const navigation = useNavigation();
  const hasSessionExpired = useSyncStore(state => state.ownerUserId !== null);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasSessionExpired ? (
        <AuthHeading title="You're signed out">
          Your follows and saved stories are still here. Sign in to the same account to sync them.
        </AuthHeading>
      ) : (
        <AuthHeading title="Get off the bench">
          A free account gives you a say on every deal. All it takes is an e-mail address.
        </AuthHeading>
      )}
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} style={styles.button} />
      <Panel>
        <PanelRow
          icon={MessagesSquare}
          label="Have your say"
          description="Post, comment, vote and tag"
        />
        <PanelRow
          icon={RefreshCw}
          label="Take your feed with you"
          description="Follows and saved stories on every phone"
        />
        <PanelRow icon={Award} label="Earn badges" description="Starting with your first post" />
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.row, padding: spacing.gutter },
  button: { marginBottom: spacing.gap },
});
