import Link2Off from 'lucide-react-native/icons/link-2-off';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { CodeForm } from '../../components/auth/CodeForm';
import { ReenterPasswordForm } from '../../components/auth/ReenterPasswordForm';
import { Button, FormScreen, ScreenHeader } from '../../components/ui';
import type { SignInScreenProps } from '../../navigation/SignInNavigator';
import { useCodeRequestStore, useSignInFlowStore } from '../../store/signInStore';

export function EnterCodeScreen({ navigation, route }: SignInScreenProps<'EnterCode'>) {
  const codeRequest = useCodeRequestStore(state => state.codeRequest);
  const hasNewPassword = useSignInFlowStore(flow => flow.newPassword !== undefined);

  function renderContent() {
    if (!codeRequest) {
      return (
        <>
          <AuthHeading icon={Link2Off} title="This link won't work here">
            A sign-in link works once, on the phone that asked for it.
          </AuthHeading>
          <Button label="Get a new link" onPress={() => navigation.popTo('Credentials')} />
        </>
      );
    }
    if (codeRequest.setsPassword && !hasNewPassword) {
      return <ReenterPasswordForm email={codeRequest.email} />;
    }
    return <CodeForm codeRequest={codeRequest} link={route.params} />;
  }

  return <FormScreen header={<ScreenHeader />}>{renderContent()}</FormScreen>;
}
