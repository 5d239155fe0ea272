import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectHasDisplayName, useSessionStore } from '../store/sessionStore';
import { useSignInFlowStore } from '../store/signInStore';

/**
 * Returns a function that runs `action` at once for a member, and otherwise after sign-in and the
 * choice of a display name. `reason` completes "Sign in to …".
 */
export function useRequireSignIn(): (reason: string, action: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (reason, action) => {
      if (selectHasDisplayName(useSessionStore.getState())) {
        action();
      } else {
        useSignInFlowStore.setState({ reason, pendingAction: action });
        navigation.navigate('SignIn');
      }
    },
    [navigation],
  );
}
