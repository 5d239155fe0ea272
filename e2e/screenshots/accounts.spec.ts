import { expect, test } from '../support/fixtures';
import { createIdentity, createMember, createSession, openSignedIn } from '../support/members';
import { openSettings } from '../support/reader';
import {
  chooseDisplayName,
  enterMailedCode,
  getField,
  openSignIn,
  requestLink,
  submitPassword,
} from '../support/signInSteps';

test('sign-in with a code', async ({ app, page, server }) => {
  const { email } = createIdentity();
  await app.open();
  await app.openTab('Profile');
  await app.captureScreenshot('profile-signed-out');
  await app.pressButton('Sign in');
  await getField(app, 'E-mail').fill(email);
  await app.captureScreenshot('sign-in');

  await page.route('**/v1/auth/request-code', route => route.abort(), { times: 1 });
  await requestLink(app, email);
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreenshot('sign-in-unreachable');

  await requestLink(app, email);
  await getField(app, '6-digit code').fill('481');
  await app.captureScreenshot('sign-in-code');
  await getField(app, '6-digit code').fill('481907');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreenshot('sign-in-code-wrong');

  await enterMailedCode(app, server, email);
  await getField(app, 'Display name').waitFor();
  await app.captureScreenshot('sign-in-name');
  await chooseDisplayName(app, 'northbank_nia');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreenshot('sign-in-name-taken');
  await app.pressButton('Close');
  await app.captureScreenshot('profile-no-name');
});

test('sign-in with a password', async ({ app, page }) => {
  await app.open();
  await openSignIn(app);
  await submitPassword(app, 'nia@example.com', 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreenshot('sign-in-password-wrong');
  await app.pressButton('Create an account');
  await app.captureScreenshot('sign-in-create-account');
  await app.pressButton('Back');
  await app.pressButton('Forgot password?');
  await getField(app, 'New password').fill('short');
  await app.pressButton('Send me a code');
  await app.captureScreenshot('sign-in-reset-invalid');
});

test('the e-mail and its link', async ({ app, page, server }) => {
  const { email } = createIdentity();
  await server.sendRequest('POST', '/v1/auth/request-code', { data: { email } });
  const { html, link } = await server.sendRequest('GET', `/dev/mail?to=${email}`);
  await page.setContent(html);
  await app.captureScreenshot('sign-in-mail');
  await page.goto(link);
  await app.captureScreenshot('sign-in-link-page');
  await app.open(`/sign-in?${new URL(link).hash.slice(1)}`);
  await expect(page.getByRole('button', { name: 'Get a new link' })).toBeVisible();
  await app.captureScreenshot('sign-in-link-refused');
});

test('a profile with activity', async ({ app, page, server }) => {
  await openSignedIn(app, await createSession(server, 'nia@example.com'));
  await app.openTab('Profile');
  await expect(page.getByText('Comments', { exact: true })).toBeVisible();
  await app.captureScreenshot('profile-member');
  await app.pressButton('See all badges');
  await app.captureScreenshot('badges');
  await app.pressButton('Back');
  await app.pressButton('Edit profile');
  await app.captureScreenshot('profile-edit');
  await app.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await app.captureScreenshot('profile-edit-offline');
  await getField(app, 'Display name').fill('clock_end_nia');
  await app.pressButton('Back');
  await app.captureScreenshot('profile-edit-discard');
});

test("a moderator's profile and an expired session", async ({ app, page, server }) => {
  const moderator = await createSession(server, 'moderator@example.com');
  await openSignedIn(app, moderator);
  await app.openTab('Profile');
  await expect(page.getByText('Comments', { exact: true })).toBeVisible();
  await app.captureScreenshot('profile-moderator');

  await server.sendRequest('POST', '/v1/auth/sign-out', { token: moderator.token });
  await app.launch();
  await app.openTab('Profile');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await app.captureScreenshot('profile-session-expired');
});

test('sign-out and deletion', async ({ app, page, server }) => {
  await openSignedIn(app, await createMember(server));
  await openSettings(app);
  await app.pressButton('Delete account');
  await app.captureScreenshot('account-delete');
  await app.pressButton('Cancel');

  await app.setOffline(true);
  await page.getByRole('switch', { name: 'Collapsed mode' }).click();
  await app.pressButton('Sign out');
  await app.captureScreenshot('account-sign-out');
  await app.pressButton('Yes, sign out');
  await expect(page.getByText("Some changes aren't synced")).toBeVisible();
  await app.captureScreenshot('account-sign-out-unsynced');
});
