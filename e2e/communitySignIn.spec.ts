import {
  createPost,
  createPostTitle,
  getArticle,
  openCompose,
  POLL_FIELDS,
  sendComment,
} from './support/community';
import { expect, test } from './support/fixtures';
import { createMember, openSignedIn } from './support/members';
import { signInWithPassword, signOut, submitPassword } from './support/signInSteps';

test("sends a signed-out reader's comment after sign-in", async ({ app, page, server }) => {
  const member = await createMember(server);
  const post = await createPost(server, member);
  await app.open(`/posts/${post.id}`);
  await sendComment(app, 'Worth every penny.');

  await submitPassword(app, member.profile.email);

  await expect(page.getByRole('button', { name: 'Worth every penny.' })).toBeVisible();
});

test("casts a signed-out reader's vote after sign-in", async ({ app, page, server }) => {
  const member = await createMember(server);
  const poll = await createPost(server, member, POLL_FIELDS);
  await app.open();
  await app.openTab('Community');
  await getArticle(app, poll.title).getByRole('radio', { name: 'Bargain' }).click();

  await submitPassword(app, member.profile.email);

  await expect(page.getByRole('radio', { name: 'Bargain, 100%' })).toBeChecked();
});

test('publishes a draft after an expired session is renewed', async ({ app, page, server }) => {
  const member = await createMember(server);
  const title = createPostTitle();
  await openSignedIn(app, member);
  await openCompose(app);
  await page.getByLabel('Title').fill(title);
  await server.sendRequest('POST', '/v1/auth/sign-out', { token: member.token });
  await app.pressButton('Post');
  await page
    .getByRole('status')
    .filter({ hasText: /sign in/i })
    .first()
    .waitFor();
  await app.pressButton('Post');

  await submitPassword(app, member.profile.email);

  await expect(getArticle(app, title)).toBeVisible();
});

test('shows the next account no draft of the previous one', async ({ app, page, server }) => {
  const nextMember = await createMember(server);
  await openSignedIn(app, await createMember(server));
  await openCompose(app);
  await page.getByLabel('Title').fill('An unfinished thought');
  await app.pressButton('Close');
  await signOut(app);

  await signInWithPassword(app, nextMember.profile.email);

  await openCompose(app);
  await expect(page.getByLabel('Title')).toBeEmpty();
});
