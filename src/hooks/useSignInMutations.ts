import { useMutation } from '@tanstack/react-query';
import {
  requestSignInCode,
  signInWithPassword,
  verifySignInCode,
  type CodeCredentials,
  type PasswordCredentials,
} from '../api';
import { completeSignIn } from '../store/accountActions';
import { useCodeRequestStore, type CodeRequest } from '../store/signInStore';

export function useRequestCode() {
  return useMutation({
    mutationFn: async (codeRequest: CodeRequest) => {
      await requestSignInCode({ email: codeRequest.email });
      useCodeRequestStore.getState().setCodeRequest(codeRequest);
    },
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: async (credentials: CodeCredentials) =>
      completeSignIn(await verifySignInCode(credentials)),
  });
}

export function usePasswordSignIn() {
  return useMutation({
    mutationFn: async (credentials: PasswordCredentials) =>
      completeSignIn(await signInWithPassword(credentials)),
  });
}
