import type { AppDriver } from './support/AppDriver';
import {
  createComment,
  createPost,
  createPostTitle,
  getArticle,
  POLL_FIELDS,
  sendComment,
  waitUntilLive,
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

async function openCompose(app: AppDriver, server: DevServer) {
  await openSignedIn(app, await createMember(server));
  await app.openTab('Community');
  await app.pressButton('New post');
}

async function startPoll(app: AppDriver, question: string) {
  await app.openTab('Poll');
  await app.page.getByLabel('Question').fill(question);
  await app.page.getByLabel('Option 1').fill('Bargain');
}

test('rejects a poll with one option', { tag: '@acceptance-8' }, async ({ app, page, server }) => {
  await openCompose(app, server);
  await startPoll(app, createPostTitle());

  await app.pressButton('Post');

  await expect(page.getByText('At least 2 options')).toBeVisible();
});

test(
  'lists a poll with three options in Community',
  { tag: '@acceptance-8' },
  async ({ app, page, server }) => {
    const question = createPostTitle();
    await openCompose(app, server);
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

test('shows a comment on a story live on a second device', async ({ app, secondApp, server }) => {
  const { cluster } = await server.publishDeal({ sourceCount: 1 });
  await secondApp.open(`/clusters/${cluster.id}`);
  await waitUntilLive(secondApp);
  await openSignedIn(app, await createMember(server), `/clusters/${cluster.id}`);

  await sendComment(app, 'Believe it when he holds the shirt.');

  await expect(secondApp.page.getByText('Believe it when he holds the shirt.')).toBeVisible();
});

test('shows a vote live on a second device', async ({ app, page, secondApp, server }) => {
  const member = await createMember(server);
  const poll = await createPost(server, member, POLL_FIELDS);
  await secondApp.open(`/posts/${poll.id}`);
  await waitUntilLive(secondApp);
  await openSignedIn(app, member, `/posts/${poll.id}`);

  await page.getByRole('radio', { name: 'Bargain' }).click();

  await expect(secondApp.page.getByText('1 vote', { exact: true })).toBeVisible();
});

test('shows the comments written while the device was offline', async ({ app, page, server }) => {
  const member = await createMember(server);
  const post = await createPost(server, member);
  await app.open(`/posts/${post.id}`);
  await waitUntilLive(app);
  await app.setOffline(true);
  await page.getByText('Live', { exact: true }).waitFor({ state: 'hidden' });
  await createComment(server, member, { targetId: post.id, text: 'Medical passed.' });

  await app.setOffline(false);

  await expect(page.getByText('Medical passed.')).toBeVisible();
});

test('stores one comment when its response is lost and it is retried', async ({
  app,
  page,
  server,
}) => {
  const member = await createMember(server);
  const post = await createPost(server, member);
  // A connected socket would confirm the comment before the retry.
  await page.routeWebSocket('**/v1/realtime', socket => socket.close());
  await openSignedIn(app, member, `/posts/${post.id}`);
  await page.getByText('No comments yet').waitFor();
  await page.route('**/v1/comments', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sendComment(app, 'What a signing.');

  await app.pressButton('Retry');

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await expect(page.getByText('What a signing.')).toHaveCount(1);
});

async function openLongThread(app: AppDriver, server: DevServer) {
  const member = await createMember(server);
  const post = await createPost(server, member);
  for (let index = 0; index < 25; index++) {
    await createComment(server, member, { targetId: post.id, text: `Comment ${index}` });
  }
  await openSignedIn(app, member, `/posts/${post.id}`);
  await app.page.getByRole('heading', { name: '25 comments' }).waitFor();
  await waitUntilLive(app);
  return post;
}

test('offers to scroll to a live comment that is off screen', async ({ app, page, server }) => {
  const post = await openLongThread(app, server);
  await createComment(server, await createMember(server), { targetId: post.id, text: 'Just in.' });

  await app.pressButton('New comments');

  await expect(page.getByText('Just in.')).toBeInViewport({ ratio: 1 });
});

test('scrolls a long thread to the sent comment', async ({ app, page, server }) => {
  await openLongThread(app, server);

  await sendComment(app, 'The last word.');

  await expect(page.getByText('The last word.')).toBeInViewport({ ratio: 1 });
});

test('scrolls a long thread to the Retry button of a failed comment', async ({ app, page, server }) => {
await openLongThread(app, server);
await page.route('**/v1/comments', route => route.abort());

await sendComment(app, 'The last word.');

await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1 });
});

test("shows a story's new comment count on its card", async ({ app, page, server }) => {
  const { playerName } = await server.publishDeal();
  await openSignedIn(app, await createMember(server));
  await (await app.scrollTo(app.getCard(playerName))).click();
  await sendComment(app, 'What a signing.');
  await page.getByRole('heading', { name: '1 comment' }).waitFor();

  await app.pressButton('Back');

  await expect(app.getCard(playerName).getByText('1', { exact: true })).toBeVisible();
});

test('resolves a free-text tag to its club', async ({ app, page, server }) => {
  const { cluster } = await server.publishDeal({ club: 'Arsenal', sourceCount: 1 });
  await openSignedIn(app, await createMember(server), `/clusters/${cluster.id}`);
  await app.pressButton('Add tag');
  await page.getByRole('searchbox').fill(' GUNNERS ');

  await app.pressButton('Add “GUNNERS”');

  await expect(page.getByRole('button', { name: 'Arsenal. Tagged by you' })).toBeVisible();
});

test('keeps a draft across a restart', async ({ app, page, server }) => {
  await openCompose(app, server);
  await page.getByLabel('Title').fill('An unfinished thought');

  await app.launch();

  await app.openTab('Community');
  await app.pressButton('New post');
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

for (const [name, text] of Object.entries(UNUSUAL_TEXTS)) {
  test(`shows ${name} in a post and a comment as typed`, async ({ app, page, server }) => {
    const title = `${text} ${createPostTitle()}`;
    await openCompose(app, server);
    await page.getByLabel('Title').fill(title);
    await app.pressButton('Post');
    await app.pressButton(title);

    await sendComment(app, text);

    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.getByRole('button').getByText(text, { exact: true })).toBeVisible();
  });
}
