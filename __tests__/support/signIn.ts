import type { InMemoryApi } from '../../dev/inMemoryApi';
import type { Profile, Session } from '../../src/api';
import { completeSignIn } from '../../src/store/accountActions';

/** Creates an account on `api` and signs the device in to it. */
export function signIn(api: InMemoryApi, profileOverrides: Partial<Profile> = {}): Session {
  const session = api.account.createSession(api.account.createProfile(profileOverrides));
  completeSignIn(session);
  return session;
}
