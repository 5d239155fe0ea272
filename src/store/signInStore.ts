import { z } from 'zod';
import { create } from 'zustand';
import { createPersistedStore } from './createPersistedStore';

interface SignInFlow {
  /** Completes "Sign in to …". */
  reason?: string;
  /** Runs after a completed sign-in. */
  pendingAction?: () => void;
  /** Is sent with the code. It is never written to storage. */
  newPassword?: string;
}

/** The state of the open sign-in screens. It is reset when they close. */
export const useSignInFlowStore = create<SignInFlow>(() => ({}));

const codeRequestSchema = z.object({ email: z.string(), setsPassword: z.boolean() });

export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The latest code that this device asked for. Persisted, because its link can cold-start the app. */
export const useCodeRequestStore = createPersistedStore(
  {
    name: 'codeRequest',
    version: 1,
    schema: z.object({ codeRequest: codeRequestSchema.nullable().catch(null) }),
  },
  set => ({ setCodeRequest: (codeRequest: CodeRequest | null) => set({ codeRequest }) }),
);
