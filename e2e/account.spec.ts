import { expect, test } from './support/fixtures';
import { createIdentity, createMember, openSignedIn } from './support/members';
import { openSettings } from './support/reader';
import {
  chooseDisplayName,
  enterMailedCode,
  getField,
  openSignIn,
  requestLink,
  signInWithPassword,
  submitPassword,
} from './support/signInSteps';

test('joins with a mailed code after a wrong one', async ({ app, page, server }) => {
  const { email, displayName } = createIdentity();
  await app.open();
  await openSignIn(app);
  await requestLink(app, ` ${email.toUpperCase()} `);
  await getField(app, '6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired');

  await enterMailedCode(app, server, email);
  await chooseDisplayName(app, displayName);

  await expect(page.getByText(displayName, { exact: true })).toBeVisible();
});

test('signs in with the mailed link after the app was closed', async ({ app, page, server }) => {
  const email = createIdentity().email.replace('@', '+swoop@');
  await app.open();
  await openSignIn(app);
  await requestLink(app, email);
  await getField(app, '6-digit code').waitFor();
  await page.goto((await server.readMail(email)).link);
  const deepLink = await page.getByRole('link', { name: 'Open Swoop' }).getAttribute('href');

  await app.launch(deepLink!.replace('swoop://', '/'));

  await expect(page.getByRole('heading', { name: 'Choose your name' })).toBeVisible();
});

test('creates an account with a password that works on another device', async ({
  app,
  secondApp,
  server,
}) => {
  const { email, displayName } = createIdentity();
  await app.open();
  await openSignIn(app);
  await app.openTab('Password');
  await app.pressButton('Create an account');
  await getField(app, 'E-mail').fill(email);
  await getField(app, 'New password').fill('correct horse');
  await app.pressButton('Send me a code');
  await enterMailedCode(app, server, email);
  await chooseDisplayName(app, displayName);
  await secondApp.open();

  await signInWithPassword(secondApp, email, 'correct horse');

  await expect(secondApp.page.getByText(displayName, { exact: true })).toBeVisible();
});

test('signs the other device out after a password reset', async ({
  app,
  page,
  secondApp,
  server,
}) => {
  const member = await createMember(server);
  await openSignedIn(secondApp, member);
  await app.open();
  await openSignIn(app);
  await submitPassword(app, member.profile.email, 'forgotten');
  await app.pressButton('Forgot password?');
  await getField(app, 'New password').fill('another password');
  await app.pressButton('Send me a code');

  await enterMailedCode(app, server, member.profile.email);

  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await secondApp.launch();
  await secondApp.openTab('Profile');
  await expect(secondApp.page.getByRole('heading', { name: "You're signed out" })).toBeVisible();
});

test("refuses another member's name in any case", async ({ app, page, server }) => {
  const otherMember = await createMember(server);
  await openSignedIn(app, await createMember(server));
  await app.openTab('Profile');
  await app.pressButton('Edit profile');

  await getField(app, 'Display name').fill(otherMember.profile.displayName!.toUpperCase());
  await app.pressButton('Save');

  await expect(page.getByRole('alert')).toHaveText('That name is taken');
});

test('refuses the password of a deleted account', async ({ app, page, server }) => {
  const member = await createMember(server);
  await openSignedIn(app, member);
  await openSettings(app);

  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');

  await app.pressButton('Sign in');
  await submitPassword(app, member.profile.email);
  await expect(page.getByText('That e-mail or password is wrong')).toBeVisible();
});
