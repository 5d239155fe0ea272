import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDeleteAccount, useSignOut } from '../../hooks/useAccountMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectIsAdFree, useSessionStore } from '../../store/sessionStore';
import { colors } from '../../styles';
import { ConfirmationSheet, Panel, PanelRow } from '../ui';

const DELETION_MESSAGE =
  'Your profile, follows, blocks, votes and saved items are removed for good. Your posts and comments stay, shown as “deleted user”.';
const SUBSCRIPTION_MESSAGE =
  "This doesn't cancel your subscription. Cancel it in your store account.";

export function AccountSettingsSection() {
  const navigation = useNavigation();
  const email = useSessionStore(state => state.profile?.email);
  return email ? (
    <SignedInPanel email={email} />
  ) : (
    <Panel title="Account">
      <PanelRow icon={LogIn} label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Panel>
  );
}

function SignedInPanel({ email }: { email: string }) {
  const isAdFree = useSessionStore(selectIsAdFree);
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount'>();
  const isBusy = signOut.isPending || deleteAccount.isPending;
  const spinner = <ActivityIndicator aria-hidden color={colors.textMuted} />;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Panel title="Account" footnote={`Signed in as ${email}`}>
      <PanelRow
        icon={LogOut}
        label="Sign out"
        hasChevron={false}
        trailing={signOut.isPending && spinner}
        disabled={isBusy}
        onPress={() => setOpenSheet('signOut')}
      />
      <PanelRow
        icon={Trash}
        label="Delete account"
        description={isOnline ? undefined : 'Needs a connection'}
        isDestructive
        trailing={deleteAccount.isPending && spinner}
        disabled={isBusy || !isOnline}
        onPress={() => setOpenSheet('deleteAccount')}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'signOut'}
        title="Sign out?"
        message="Your follows, blocks and saved items leave this phone and stay in your account."
        confirmLabel="Yes, sign out"
        isDestructive={false}
        onConfirm={() => signOut.mutate({ discardsChanges: false })}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isVisible={signOut.isError}
        title="Some changes aren't synced"
        message="Your latest follows, blocks or saved items haven't reached your account. If you sign out now, those changes are lost."
        confirmLabel="Discard and sign out"
        cancelLabel="Stay signed in"
        onConfirm={() => signOut.mutate({ discardsChanges: true })}
        onClose={signOut.reset}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'deleteAccount'}
        title="Delete your account?"
        message={isAdFree ? `${DELETION_MESSAGE}\n\n${SUBSCRIPTION_MESSAGE}` : DELETION_MESSAGE}
        confirmLabel="Delete my account"
        onConfirm={() => deleteAccount.mutate()}
        onClose={closeSheet}
      />
    </Panel>
  );
}
