import { createPost, dropNextResponse, openCompose } from '../support/community';
import { test } from '../support/fixtures';
import { createMember, openSignedIn } from '../support/members';

test('a first post', async ({ app, page, server }) => {
  await openSignedIn(app, await createMember(server));
  await app.openTab('Profile');
  await page.getByText('No posts yet').waitFor();
  await app.captureScreenshot('profile-new-member');
  await app.pressButton('Write a post');
  await app.captureScreenshot('compose-story');

  await app.openTab('Poll');
  await page.getByLabel('Question').fill('Who should Arsenal sign up front?');
  await page.getByLabel('Option 1').fill('Emil Sørby');
  await app.pressButton('Add topic');
  await page.getByRole('button', { name: 'Add Arsenal', exact: true }).waitFor();
  await app.captureScreenshot('compose-topics');
  await app.pressButton('Add Arsenal');
  await app.pressButton('Post');
  await app.captureScreenshot('compose-poll-error');

  await page.getByLabel('Option 2').fill('Nobody, trust the academy and wait for the summer');
  await app.pressButton('Add option');
  await app.captureScreenshot('compose-poll');
  await app.pressButton('Post');
  await page.getByText('Badge earned').waitFor();
  await app.captureScreenshot('badges-celebration');
});

test('a lost response and the daily limit', async ({ app, page, server }) => {
  const member = await createMember(server);
  // Deleted posts count toward the limit of 10, and stay out of the other screenshots.
  for (let postCount = 0; postCount < 9; postCount++) {
    const { id } = await createPost(server, member);
    await server.sendRequest('DELETE', `/v1/posts/${id}`, { token: member.token });
  }
  await openSignedIn(app, member);
  await openCompose(app);
  await page.getByLabel('Title').fill('Varela is the signing of the window');
  await dropNextResponse(app, '**/v1/posts');
  await app.pressButton('Post');
  await page.getByText("Couldn't reach the server").waitFor();
  await app.captureScreenshot('compose-unreachable');

  await page.getByLabel('Text (optional)').fill('Twenty goal involvements by January.');
  await app.pressButton('Post');
  await page.getByText('An earlier version went through').waitFor();
  await app.captureScreenshot('compose-conflict');

  await app.pressButton('Post this as well');
  await page.getByText('You can publish 10 posts a day').waitFor();
  await app.captureScreenshot('compose-rate-limited');
});
