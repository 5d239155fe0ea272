import { randomInt } from 'node:crypto';
import type { Session } from '../../src/api';
import type { AppDriver } from './AppDriver';
import type { DevServer } from './DevServer';

/** The password of the dev server's sample accounts, and of `createMember`'s. */
export const PASSWORD = 'deadline-day';

export function createIdentity() {
  const displayName = `fan_${randomInt(1e8)}`;
  return { displayName, email: `${displayName}@example.com` };
}

/** Creates an account with a display name and a password through the API. */
export async function createMember(server: DevServer): Promise<Session> {
  const { displayName, email } = createIdentity();
  await server.sendRequest('POST', '/v1/auth/request-code', { data: { email } });
  const { code } = await server.readMail(email);
  const session: Session = await server.sendRequest('POST', '/v1/auth/verify-code', {
    data: { email, code, newPassword: PASSWORD },
  });
  const profile = await server.sendRequest('PATCH', '/v1/me', {
    data: { displayName, acceptsRules: true },
    token: session.token,
  });
  return { ...session, profile };
}

/** Starts another session of an existing account, such as moderator@example.com. */
export function createSession(server: DevServer, email: string): Promise<Session> {
  return server.sendRequest('POST', '/v1/auth/sign-in', { data: { email, password: PASSWORD } });
}

/** Opens the app at `path` with `session` in the preview's stand-in for the keychain. */
export async function openSignedIn(app: AppDriver, session: Session, path = '/'): Promise<void> {
  await app.page.addInitScript(
    storedSession => {
      // The script runs on every launch, and must not undo a sign-out.
      if (!sessionStorage.getItem(storedSession)) {
        sessionStorage.setItem(storedSession, 'written');
        localStorage.setItem('keychain:session', storedSession);
      }
    },
    JSON.stringify({ version: 1, state: session }),
  );
  await app.open(path);
}
