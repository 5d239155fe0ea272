import type { ClusterPage } from '../../src/api';
import {
  applyModerationAction,
  createComment,
  createModeratorSession,
  createPost,
  openModeration,
  POLL_FIELDS,
  sendComment,
  waitUntilLive,
} from '../support/community';
import { expect, test } from '../support/fixtures';
import { createMember, openSignedIn } from '../support/members';

const SAMPLE_POLL_TITLE = 'Is £58m a fair price for Varela?';
const POST_LIST_PATTERN = '**/v1/posts?*';

test('Community and Post Detail', async ({ app, page, server }) => {
  await openSignedIn(app, await createMember(server));
  await app.openTab('Community');
  await app.scrollTo(page.getByRole('button', { name: SAMPLE_POLL_TITLE }));
  await app.captureScreenshot('community');
  await page.getByLabel(SAMPLE_POLL_TITLE).getByRole('radio', { name: 'Bargain' }).click();
  await app.captureScreenshot('community-voted');

  await app.pressButton(SAMPLE_POLL_TITLE);
  await waitUntilLive(app);
  await app.captureScreenshot('post-poll');
  await app.pressButton('Post options');
  await app.captureScreenshot('post-options');
  await app.pressButton('Report post');
  await app.captureScreenshot('post-report');
  await page.touchscreen.tap(10, 10);
  await app.setOffline(true);
  await app.captureScreenshot('post-offline');
  await app.pressButton('Back');
  await app.captureScreenshot('community-offline');

  await app.setOffline(false);
  await (await app.scrollTo(page.getByRole('button', { name: 'Loan with an obligation' }))).click();
  await waitUntilLive(app);
  await app.captureScreenshot('post-story');
  await page.route('**/v1/comments', route => route.abort());
  await sendComment(app, 'And if the buyer is relegated?');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1 });
  await app.captureScreenshot('post-comment-failed');
});

test('Community without posts', async ({ app, page }) => {
  await page.route(POST_LIST_PATTERN, () => {});
  await app.open();
  await app.openTab('Community');
  await app.captureScreenshot('community-loading');

  await page.route(POST_LIST_PATTERN, route => route.abort());
  await app.openTab('Most active');
  await page.getByText("Couldn't load posts").waitFor();
  await app.captureScreenshot('community-error');

  await page.route(POST_LIST_PATTERN, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await app.pressButton('Try again');
  await page.getByText('No posts yet').waitFor();
  await app.captureScreenshot('community-empty');
});

test('Tags and comments on a story', async ({ app, page, server }) => {
  const feed: ClusterPage = await server.sendRequest('GET', '/v1/feed?limit=1');
  const clusterId = feed.items[0].id;
  await openSignedIn(app, await createMember(server), `/clusters/${clusterId}`);
  await waitUntilLive(app);
  await app.pressButton('Add tag');
  await app.captureScreenshot('tags-picker');
  await page.getByRole('searchbox').fill('Statement signing');
  await page.getByText('No club, league or player').waitFor();
  await app.captureScreenshot('tags-free-text');

  await app.pressButton('Add “Statement signing”');
  await app.pressButton(/^Badge earned/);
  await page.getByRole('heading', { name: 'Tags' }).evaluate(heading => heading.scrollIntoView());
  await app.captureScreenshot('tags-and-comments');
  await app.pressButton(/^Statement signing/);
  await app.captureScreenshot('tags-options');
});

test('Moderation', async ({ app, page, server }) => {
  await openSignedIn(app, await createModeratorSession(server));
  await openModeration(app);
  await page.getByRole('article').first().waitFor();
  await app.captureScreenshot('moderation-reported');
  await page.getByRole('button', { name: 'Suspend' }).first().click();
  await app.captureScreenshot('moderation-suspend');
  await app.pressButton('Cancel');
  for (const queue of ['Recent', 'Hidden']) {
    await app.openTab(queue);
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await app.captureScreenshot(`moderation-${queue.toLowerCase()}`);
  }
});

test('Blocked members', async ({ app, page, server }) => {
  const member = await createMember(server);
  const { profile } = await createMember(server);
  await server.sendRequest('PUT', `/v1/me/blocked-members/${profile.id}`, { token: member.token });
  await openSignedIn(app, member);
  await app.openTab('Topics');
  await app.pressButton('Blocked');
  await page.getByRole('button', { name: 'Unblock' }).waitFor();
  await app.captureScreenshot('blocked-members');
});

test('The longest name, question and options', async ({ app, page, server }) => {
  const member = await createMember(server);
  const displayName = member.profile.displayName!.padStart(30, 'Wolverhampton_');
  await server.sendRequest('PATCH', '/v1/me', { data: { displayName }, token: member.token });
  const poll = await createPost(server, member, {
    type: 'poll',
    title:
      'With one day of the window left and five clubs still in the race, who needs a new centre forward the most, and who can really afford one?',
    options: ['Borussia Mönchengladbach, if they sell their captain first', 'Nobody'],
    topicIds: ['arsenal', 'chelsea', 'barcelona', 'real-madrid', 'manchester-united'],
  });
  await createComment(server, member, { targetId: poll.id, text: 'GO'.padEnd(80, 'O') });
  await openSignedIn(app, member, `/posts/${poll.id}`);
  await page.getByRole('radio', { name: 'Borussia' }).click();
  await app.captureScreenshot('post-long');
  await app.pressButton('Back');
  await app.openTab('Profile');
  await page.getByRole('heading', { name: 'Badges' }).waitFor();
  await app.captureScreenshot('profile-long-name');
  await server.sendRequest('DELETE', `/v1/posts/${poll.id}`, { token: member.token });
});

test('A comment on a post that is removed', async ({ app, page, server }) => {
  const author = await createMember(server);
  const post = await createPost(server, author);
  await openSignedIn(app, await createMember(server), `/posts/${post.id}`);
  await waitUntilLive(app);
  await page.getByLabel('Add a comment').fill('He has two years left, so why would they sell now?');
  await server.sendRequest('DELETE', `/v1/posts/${post.id}`, { token: author.token });
  await page.getByText('Comment not sent').waitFor();
  await app.captureScreenshot('post-unavailable-unsent');
  await app.pressButton('Go back');
  await app.openTab('Profile');
  await page.getByRole('heading', { name: 'Badges' }).waitFor();
  await app.captureScreenshot('profile-unsent');
});

test('Hidden, suspended and deleted', async ({ app, page, secondApp, server }) => {
  const member = await createMember(server);
  const deletedMember = await createMember(server);
  const { id: targetId } = await createPost(server, member, POLL_FIELDS);
  await createComment(server, deletedMember, { targetId, text: 'صفقة رائعة 🔥' });
  const comment = await createComment(server, member, { targetId, text: 'Message me for tips' });
  await server.sendRequest('DELETE', '/v1/me', { token: deletedMember.token });
  await applyModerationAction(server, {
    action: 'hide',
    targetType: 'comment',
    targetId: comment.id,
  });
  await applyModerationAction(server, { action: 'hide', targetType: 'post', targetId });
  await applyModerationAction(server, {
    action: 'suspend',
    targetType: 'member',
    targetId: member.profile.id,
  });

  await openSignedIn(app, member, `/posts/${targetId}`);
  await page.getByText('Your account is suspended').waitFor();
  await app.captureScreenshot('post-hidden');
  await app.pressButton('Post options');
  await app.pressButton('Delete post');
  await app.captureScreenshot('post-delete');

  await secondApp.open(`/posts/${targetId}`);
  await secondApp.page.getByText('no longer available').waitFor();
  await secondApp.captureScreenshot('post-unavailable');
});
