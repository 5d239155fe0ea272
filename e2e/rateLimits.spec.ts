import {
  createComment,
  createPost,
  createPostTitle,
  openCompose,
  sendComment,
} from './support/community';
import { expect, test } from './support/fixtures';
import { createMember, openSignedIn } from './support/members';

const DAILY_POST_LIMIT = 10;
const DAILY_COMMENT_LIMIT = 60;

test('says when to post again after the daily limit', async ({ app, page, server }) => {
  const member = await createMember(server);
  await Promise.all(Array.from({ length: DAILY_POST_LIMIT }, () => createPost(server, member)));
  await openSignedIn(app, member);
  await openCompose(app);
  await page.getByLabel('Title').fill(createPostTitle());

  await app.pressButton('Post');

  await expect(
    page.getByText('You can publish 10 posts a day. Try again in 24 hours.'),
  ).toBeVisible();
});

test('says when to comment again after the daily limit', async ({ app, page, server }) => {
  const member = await createMember(server);
  const { id: targetId } = await createPost(server, member);
  await Promise.all(
    Array.from({ length: DAILY_COMMENT_LIMIT }, () =>
      createComment(server, member, { targetId, text: 'Here we go.' }),
    ),
  );
  await openSignedIn(app, member, `/posts/${targetId}`);
  await page.getByRole('heading', { name: '60 comments' }).waitFor();

  await sendComment(app, 'One more thing.');

  await expect(
    page.getByText('You can write 60 comments a day. Try again in 24 hours.'),
  ).toBeVisible();
});
