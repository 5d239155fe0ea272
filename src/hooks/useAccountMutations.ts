import { useMutation } from '@tanstack/react-query';
import { deleteAccount, describeError, updateProfile, type ProfileInput } from '../api';
import { removeAccountFromDevice, signOutDevice } from '../store/accountActions';
import { useSessionStore } from '../store/sessionStore';
import { hasPendingOperations, sendPendingOperations } from '../store/syncActions';
import { showToast } from '../store/toastStore';

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (input: ProfileInput) => updateProfile(input),
    onSuccess: profile => useSessionStore.getState().setProfile(profile),
  });
}

/** Fails, and stays signed in, when pending operations can be neither sent nor discarded. */
export function useSignOut() {
  return useMutation({
    mutationFn: async ({ discardsChanges }: { discardsChanges: boolean }) => {
      if (!discardsChanges && hasPendingOperations()) {
        await sendPendingOperations();
      }
      signOutDevice();
    },
    onSuccess: () => showToast('Signed out'),
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => {
      removeAccountFromDevice();
      showToast('Your account has been deleted');
    },
    onError: error => showToast(`Couldn't delete your account. ${describeError(error).message}`),
  });
}
