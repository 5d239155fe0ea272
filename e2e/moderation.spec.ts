import {
  applyModerationAction,
  createComment,
  createModeratorSession,
  createPost,
  createPostTitle,
  getArticle,
  openModeration,
  sendComment,
  waitUntilLive,
} from './support/community';
import { expect, test } from './support/fixtures';
import { createMember, openSignedIn } from './support/members';

test("lists a member's report in Reported", async ({ app, page, secondApp, server }) => {
  const post = await createPost(server, await createMember(server));
  await openSignedIn(app, await createMember(server), `/posts/${post.id}`);
  await app.pressButton('Post options');
  await app.pressButton('Report post');

  await app.pressButton('Spam');

  await page.getByText('A moderator will take a look').waitFor();
  await openSignedIn(secondApp, await createModeratorSession(server));
  await openModeration(secondApp);
  await expect(getArticle(secondApp, post.title)).toContainText('Spam · 1 report');
});

test("removes a hidden comment from a reader's open screen", async ({ app, secondApp, server }) => {
  const member = await createMember(server);
  const post = await createPost(server, member);
  const { text } = await createComment(server, member, {
    targetId: post.id,
    text: createPostTitle(),
  });
  await secondApp.open(`/posts/${post.id}`);
  await secondApp.page.getByText(text).waitFor();
  await openSignedIn(app, await createModeratorSession(server));
  await openModeration(app);
  await app.openTab('Recent');

  await getArticle(app, text).getByRole('button', { name: 'Hide' }).click();

  await expect(secondApp.page.getByText('No comments yet')).toBeVisible();
});

test('shows a hidden post only to its author', async ({ app, page, secondApp, server }) => {
  const member = await createMember(server);
  const post = await createPost(server, member);

  await applyModerationAction(server, { action: 'hide', targetType: 'post', targetId: post.id });

  await openSignedIn(app, member, `/posts/${post.id}`);
  await expect(page.getByText('Hidden by a moderator')).toBeVisible();
  await secondApp.open(`/posts/${post.id}`);
  await expect(secondApp.page.getByText('This post is no longer available')).toBeVisible();
});

test('shows a restored post to readers', async ({ app, page, secondApp, server }) => {
  const post = await createPost(server, await createMember(server));
  await applyModerationAction(server, { action: 'hide', targetType: 'post', targetId: post.id });
  await openSignedIn(app, await createModeratorSession(server));
  await openModeration(app);
  await app.openTab('Hidden');

  await getArticle(app, post.title).getByRole('button', { name: 'Restore' }).click();

  await page.getByText('Visible again').waitFor();
  await secondApp.open(`/posts/${post.id}`);
  await expect(secondApp.page.getByRole('heading', { name: post.title })).toBeVisible();
});

test('disables the composer of a member suspended while the app is open', async ({
  app,
  page,
  server,
}) => {
  const member = await createMember(server);
  const post = await createPost(server, member);
  await openSignedIn(app, member, `/posts/${post.id}`);
  await waitUntilLive(app);
  await applyModerationAction(server, {
    action: 'suspend',
    targetType: 'member',
    targetId: member.profile.id,
  });

  await sendComment(app, 'Still here.');

  await expect(page.getByRole('textbox', { name: 'Add a comment' })).not.toBeEditable();
});

test("removes a blocked member's post from Community", async ({ app, server }) => {
  const author = await createMember(server);
  const post = await createPost(server, author);
  await openSignedIn(app, await createMember(server));
  await app.openTab('Community');
  await getArticle(app, post.title).getByRole('button', { name: 'Post options' }).click();

  await app.pressButton(`Block ${author.profile.displayName}`);

  await expect(app.page.getByText(post.title)).toHaveCount(0);
});
