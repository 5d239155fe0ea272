import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import type { DevServer } from './DevServer';
import { PASSWORD } from './members';
import { openSettings } from './reader';

export function getField(app: AppDriver, name: string): Locator {
  return app.page.getByRole('textbox', { name, exact: true });
}

export async function openSignIn(app: AppDriver): Promise<void> {
  await app.openTab('Profile');
  await app.pressButton('Sign in');
}

export async function requestLink(app: AppDriver, email: string): Promise<void> {
  await getField(app, 'E-mail').fill(email);
  await app.pressButton('Send me a link');
}

export async function enterMailedCode(
  app: AppDriver,
  server: DevServer,
  email: string,
): Promise<void> {
  const codeField = getField(app, '6-digit code');
  await codeField.waitFor();
  await codeField.pressSequentially((await server.readMail(email)).code);
}

export async function chooseDisplayName(app: AppDriver, displayName: string): Promise<void> {
  await getField(app, 'Display name').fill(displayName);
  await app.pressButton('Accept rules and join');
}

export async function submitPassword(
  app: AppDriver,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await app.openTab('Password');
  await getField(app, 'E-mail').fill(email);
  await getField(app, 'Password').fill(password);
  await app.pressButton('Sign in');
}

/** Signs in from the Profile tab and ends there. */
export async function signInWithPassword(
  app: AppDriver,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await openSignIn(app);
  await submitPassword(app, email, password);
  await expect(app.page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
}

/** Signs out from Settings and ends on the Profile tab. */
export async function signOut(app: AppDriver): Promise<void> {
  await openSettings(app);
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');
  await expect(app.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await app.pressButton('Back');
}
