import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { ChooseNameScreen } from '../screens/auth/ChooseNameScreen';
import { CredentialsScreen } from '../screens/auth/CredentialsScreen';
import { EnterCodeScreen } from '../screens/auth/EnterCodeScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { selectHasDisplayName, selectIsSignedIn, useSessionStore } from '../store/sessionStore';
import { useCodeRequestStore, useSignInFlowStore } from '../store/signInStore';
import type { RootScreenProps } from './types';

export type SignInParamList = {
  Credentials: undefined;
  NewPassword: { purpose: 'create' | 'reset'; email: string };
  /** The parameters come from the e-mailed link. */
  EnterCode: { email?: string; code?: string } | undefined;
  ChooseName: undefined;
};

export type SignInScreenProps<RouteName extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  RouteName
>;

const SignInStack = createNativeStackNavigator<SignInParamList>();

function endSignInFlow(): void {
  const { pendingAction } = useSignInFlowStore.getState();
  useSignInFlowStore.setState({}, true);
  if (selectHasDisplayName(useSessionStore.getState())) {
    useCodeRequestStore.getState().setCodeRequest(null);
    pendingAction?.();
  }
}

/** Closes itself once the user is signed in and has a display name, then resumes their action. */
export function SignInNavigator({ navigation }: RootScreenProps<'SignIn'>) {
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const hasDisplayName = useSessionStore(selectHasDisplayName);

  useEffect(() => {
    if (hasDisplayName) {
      navigation.pop();
    }
  }, [hasDisplayName, navigation]);
  useEffect(() => endSignInFlow, []);

  // A completed sign-in registers every screen, so the current one stays during the transition.
  return (
    <SignInStack.Navigator screenOptions={{ headerShown: false }}>
      {(!isSignedIn || hasDisplayName) && (
        <>
          <SignInStack.Screen name="Credentials" component={CredentialsScreen} />
          <SignInStack.Screen name="NewPassword" component={NewPasswordScreen} />
          <SignInStack.Screen name="EnterCode" component={EnterCodeScreen} />
        </>
      )}
      {isSignedIn && <SignInStack.Screen name="ChooseName" component={ChooseNameScreen} />}
    </SignInStack.Navigator>
  );
}
