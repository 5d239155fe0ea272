// One state of each member screen. `npm run screenshots` checks every other state.
import {
  createComment,
  createModeratorSession,
  createPost,
  openCompose,
  openModeration,
  POLL_FIELDS,
  waitUntilLive,
} from './support/community';
import { SUBSCRIBE_LABEL } from './support/device';
import { test } from './support/fixtures';
import { createIdentity, createMember, openSignedIn } from './support/members';
import { enterMailedCode, getField, openSignIn, requestLink } from './support/signInSteps';

test('the sign-in screens are accessible', async ({ app, server }) => {
  const { email } = createIdentity();
  await app.open();
  await openSignIn(app);
  await app.openTab('Password');
  await app.checkAccessibility('Sign-in');

  await app.pressButton('Create an account');
  await app.checkAccessibility('Create an account');

  await app.pressButton('Back');
  await app.openTab('E-mail link');
  await requestLink(app, email);
  await getField(app, '6-digit code').waitFor();
  await app.checkAccessibility('the code form');

  await enterMailedCode(app, server, email);
  await getField(app, 'Display name').waitFor();
  await app.checkAccessibility('Choose your name');
});

test('Profile and its screens are accessible', async ({ app, page, server }) => {
  await openSignedIn(app, await createMember(server));
  await app.openTab('Profile');
  await page.getByRole('heading', { name: 'Badges' }).waitFor();
  await app.checkAccessibility('Profile');

  await app.pressButton('See all badges');
  await app.checkAccessibility('Badges');

  await app.pressButton('Back');
  await app.pressButton('Edit profile');
  await app.checkAccessibility('Edit profile');
});

test('Community and Post Detail are accessible', async ({ app, page, server }) => {
  const member = await createMember(server);
  const poll = await createPost(server, member, POLL_FIELDS);
  await createComment(server, member, { targetId: poll.id, text: 'A bargain.' });
  await app.open();
  await app.openTab('Community');
  await page.getByRole('button', { name: poll.title }).waitFor();
  await app.checkAccessibility('Community');

  await app.pressButton(poll.title);
  await waitUntilLive(app);
  await app.checkAccessibility('Post Detail');

  await app.pressButton('Post options');
  await app.checkAccessibility('the post options');
});

test('Compose and the topic picker are accessible', async ({ app, page, server }) => {
  await openSignedIn(app, await createMember(server));
  await openCompose(app);
  await app.checkAccessibility('Compose');

  await app.pressButton('Add topic');
  await page.getByRole('button', { name: 'Add Arsenal', exact: true }).waitFor();
  await app.checkAccessibility('the topic picker');
});

test('Moderation is accessible', async ({ app, page, server }) => {
  await openSignedIn(app, await createModeratorSession(server));
  await openModeration(app);
  await page.getByRole('article').first().waitFor();
  await app.checkAccessibility('Moderation');
});

test('Subscription is accessible', async ({ app, page }) => {
  await app.open('/subscription');
  await page.getByText(SUBSCRIBE_LABEL).waitFor();
  await app.checkAccessibility('Subscription');
});
