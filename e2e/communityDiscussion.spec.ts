import type { AppDriver } from './support/AppDriver';
import {
  createComment,
  createPost,
  dropNextResponse,
  POLL_FIELDS,
  sendComment,
  waitUntilLive,
} from './support/community';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createMember, openSignedIn } from './support/members';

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
  await dropNextResponse(app, '**/v1/comments');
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

test('scrolls a long thread to the Retry button of a failed comment', async ({
  app,
  page,
  server,
}) => {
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
