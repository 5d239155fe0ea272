import type { AppDriver } from './support/AppDriver';
import {
  createComment,
  createModeratorSession,
  createPost,
  createPostTitle,
  dropNextResponse,
  getArticle,
  openCompose,
  POLL_FIELDS,
  sendComment,
} from './support/community';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createMember, openSignedIn } from './support/members';

const UNUSUAL_TEXTS = {
  emoji: 'Here we go 🔥👨‍👩‍👧‍👦🇵🇹',
  'right-to-left text': 'صفقة رائعة، ברוך הבא!',
  HTML: '<b>Done deal</b> &amp; <img src=x>',
  SQL: "Eto'o'); DROP TABLE posts; --",
};

async function openComposeAsNewMember(app: AppDriver, server: DevServer) {
  await openSignedIn(app, await createMember(server));
  await openCompose(app);
}

async function startPoll(app: AppDriver, question: string) {
  await app.openTab('Poll');
  await app.page.getByLabel('Question').fill(question);
  await app.page.getByLabel('Option 1').fill('Bargain');
}

test('rejects a poll with one option', { tag: '@acceptance-8' }, async ({ app, page, server }) => {
  await openComposeAsNewMember(app, server);
  await startPoll(app, createPostTitle());

  await app.pressButton('Post');

  await expect(page.getByText('At least 2 options')).toBeVisible();
});

test(
  'lists a poll with three options in Community',
  { tag: '@acceptance-8' },
  async ({ app, page, server }) => {
    const question = createPostTitle();
    await openComposeAsNewMember(app, server);
    await startPoll(app, question);
    await page.getByLabel('Option 2').fill('About right');
    await app.pressButton('Add option');
    await page.getByRole('textbox', { name: 'Option 3' }).fill('Overpriced');

    await app.pressButton('Post');

    await expect(getArticle(app, question).getByRole('radio')).toHaveText([
      'Bargain',
      'About right',
      'Overpriced',
    ]);
  },
);

test(
  'keeps a vote when another option is tapped',
  { tag: '@acceptance-9' },
  async ({ app, page, server }) => {
    const member = await createMember(server);
    const poll = await createPost(server, member, POLL_FIELDS);
    await openSignedIn(app, member, `/posts/${poll.id}`);
    const voteResponse = page.waitForResponse('**/votes');
    await page.getByRole('radio', { name: 'Bargain' }).tap();
    await voteResponse;

    await page.getByRole('radio', { name: 'Overpriced, 0%' }).tap({ force: true });

    await expect(page.getByRole('radio', { name: 'Bargain, 100%' })).toBeChecked();
    await app.launch(`/posts/${poll.id}`);
    await expect(page.getByRole('radio', { name: 'Bargain, 100%' })).toBeChecked();
  },
);

test(
  'shows the first-post badge on Profile',
  { tag: '@acceptance-10' },
  async ({ app, page, server }) => {
    await openSignedIn(app, await createMember(server));
    await app.openTab('Profile');
    await page.getByRole('button', { name: 'First post, 0 of 1' }).waitFor();
    await app.pressButton('Write a post');
    await page.getByLabel('Title').fill(createPostTitle());

    await app.pressButton('Post');

    await expect(page.getByRole('button', { name: 'First post, Earned' })).toBeVisible();
  },
);

test(
  'shows the first-post badge on Profile when the first post is a poll',
  { tag: '@acceptance-10' },
  async ({ app, page, server }) => {
    await openComposeAsNewMember(app, server);
    await startPoll(app, createPostTitle());
    await page.getByLabel('Option 2').fill('Overpriced');

    await app.pressButton('Post');

    await app.openTab('Profile');
    await expect(page.getByRole('button', { name: 'First post, Earned' })).toBeInViewport({
      ratio: 1,
    });
  },
);

test('replaces a post whose response was lost with its edited draft', async ({
  app,
  page,
  server,
}) => {
  const title = createPostTitle();
  await openComposeAsNewMember(app, server);
  await page.getByLabel('Title').fill(title);
  await dropNextResponse(app, '**/v1/posts');
  await app.pressButton('Post');
  await page.getByText("Couldn't reach the server").waitFor();
  await page.getByLabel('Title').fill(`${title} Edited`);
  await app.pressButton('Post');

  await app.pressButton('Replace it');

  await expect(getArticle(app, title)).toHaveText([/Edited/]);
});

test('keeps a draft across a restart', async ({ app, page, server }) => {
  await openComposeAsNewMember(app, server);
  await page.getByLabel('Title').fill('An unfinished thought');

  await app.launch();

  await openCompose(app);
  await expect(page.getByLabel('Title')).toHaveValue('An unfinished thought');
});

test('opens a saved post from Read Later after an offline restart', async ({
  app,
  page,
  server,
}) => {
  const post = await createPost(server, await createMember(server), { body: 'The full argument.' });
  await app.open(`/posts/${post.id}`);
  await app.pressButton('Save for later');
  await app.setOffline(true);
  await app.launch();
  await app.openTab('Read Later');

  await page.getByRole('button', { name: post.title }).first().click();

  await expect(getArticle(app, 'The full argument.')).toBeVisible();
});

test('shows "deleted user" on the post and comment of a deleted account', async ({
  app,
  page,
  server,
}) => {
  const member = await createMember(server);
  const post = await createPost(server, member);
  await createComment(server, member, { targetId: post.id, text: 'Goodbye.' });
  await server.sendRequest('DELETE', '/v1/me', { token: member.token });

  await app.open(`/posts/${post.id}`);

  await expect(page.getByText('deleted user')).toHaveCount(2);
});

test("sends a member's address to no other member", async ({ server }) => {
  const author = await createMember(server);
  const { token } = await createModeratorSession(server);
  const { id } = await createPost(server, author);
  await createComment(server, author, { targetId: id, text: 'Here we go.' });
  const paths = [
    '/v1/posts',
    `/v1/posts/${id}`,
    `/v1/comments?targetType=post&targetId=${id}`,
    '/v1/moderation/items?queue=recent',
  ];

  const bodies = await Promise.all(paths.map(path => server.sendRequest('GET', path, { token })));

  expect(JSON.stringify(bodies)).not.toContain(author.profile.email);
});

for (const [name, text] of Object.entries(UNUSUAL_TEXTS)) {
  test(`shows ${name} in a post and a comment as typed`, async ({ app, page, server }) => {
    const title = `${text} ${createPostTitle()}`;
    await openComposeAsNewMember(app, server);
    await page.getByLabel('Title').fill(title);
    await app.pressButton('Post');
    await app.pressButton(title);

    await sendComment(app, text);

    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.getByRole('button').getByText(text, { exact: true })).toBeVisible();
  });
}
