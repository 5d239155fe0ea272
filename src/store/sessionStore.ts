import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { Profile, Session } from '../api';
import { addWriteRetry } from './deviceStorage';
import { profileSchema } from './schemas';
import { showToast } from './toastStore';

interface SessionState {
  /** `token` and `profile` are both null while signed out. */
  token: string | null;
  profile: Profile | null;
  startSession: (session: Pick<Session, 'token' | 'profile'>) => void;
  /** Ignores the profile of another user, which a response can hold after a sign-out. */
  setProfile: (profile: Profile) => void;
  endSession: () => void;
  /** Ends a session that the server rejected. The device's data and unsynced operations stay. */
  expireSession: () => void;
}

const storedSessionSchema = z.object({ token: z.string(), profile: profileSchema });

export const useSessionStore = create<SessionState>()(
  persist(
    (set, get) => ({
      token: null,
      profile: null,
      startSession: ({ token, profile }) => {
        set({ token, profile });
      },
      setProfile: profile => {
        if (profile.id === get().profile?.id) {
          set({ profile });
        }
      },
      endSession: () => {
        set({ token: null, profile: null });
      },
      expireSession: () => {
        get().endSession();
        showToast('Your session has ended. Sign in again to sync.');
      },
    }),
    {
      name: 'session',
      version: 1,
      // Nothing is written until hydrateSessionStore supplies the keychain.
      storage: { getItem: () => null, setItem: () => {}, removeItem: () => {} },
      skipHydration: true,
      merge: (storedSession, state) => ({
        ...state,
        ...storedSessionSchema.safeParse(storedSession).data,
      }),
    },
  ),
);

export async function hydrateSessionStore(secureStorage: StateStorage): Promise<void> {
  useSessionStore.persist.setOptions({
    storage: createJSONStorage(() => addWriteRetry(secureStorage)),
  });
  await useSessionStore.persist.rehydrate();
}

export function selectIsSignedIn({ token }: SessionState): boolean {
  return token !== null;
}

export function selectHasDisplayName({ profile }: SessionState): boolean {
  return profile?.displayName !== undefined;
}

/** Reads `adFreeUntil` rather than `adFree`, so that a cached profile expires offline too. */
export function selectIsAdFree({ profile }: SessionState): boolean {
  return profile?.adFreeUntil !== undefined && Date.parse(profile.adFreeUntil) > Date.now();
}
