import { screen, waitFor } from '@testing-library/react-native';
import { getTimeMinutesAgo } from '../../dev/inMemoryApi/builders';
import {
  buildComment,
  buildMember,
  buildPost,
  getPostTarget,
} from '../../dev/inMemoryApi/communityBuilders';
import type { Comment, Post } from '../../src/api';
import { fillField, listRequestBodies, pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi, createErrorHandler } from './support';

const member = buildMember('northbank_nia');
const post = buildPost();
const target = getPostTarget(post);

async function renderThread(comments: Comment[] = [], postOverrides: Partial<Post> = {}) {
  const api = createCommunityApi({ posts: [{ ...post, ...postOverrides }], comments });
  signIn(api, member);
  const environment = await renderApp({
    api,
    route: { name: 'PostDetail', params: { postId: post.id } },
  });
  await screen.findByText(/^(No comments yet|\d+ comments?)$/);
  return environment;
}

async function sendComment(text: string) {
  await fillField('Add a comment', text);
  await pressButton('Send comment');
}

it('lists comments oldest first', async () => {
  await renderThread([
    buildComment(target, { text: 'Reply 2', createdAt: getTimeMinutesAgo(1) }),
    buildComment(target, { text: 'Reply 1', createdAt: getTimeMinutesAgo(2) }),
  ]);

  expect(screen.getAllByText(/^Reply/).map(text => text.props.children)).toEqual([
    'Reply 1',
    'Reply 2',
  ]);
});

it('loads earlier comments on request', async () => {
  await renderThread(
    Array.from({ length: 21 }, (_, index) =>
      buildComment(target, { text: `${index} minutes old`, createdAt: getTimeMinutesAgo(index) }),
    ),
  );

  await pressButton('Show earlier comments');

  expect(await screen.findByText('20 minutes old')).toBeOnTheScreen();
});

it('moves a sent comment from the composer to the thread', async () => {
  await renderThread();

  await sendComment('  What a signing  ');

  expect(await screen.findByRole('button', { name: /What a signing/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

it.each([
  ['blank text', ' \n ', true],
  ['1,000 emoji', '🔥'.repeat(1000), false],
  ['1,001 characters', 'a'.repeat(1001), true],
])('applies the length rule to %s', async (_name, text, disabled) => {
  await renderThread();

  await fillField('Add a comment', text);

  expect(screen.getByRole('button', { name: 'Send comment', disabled })).toBeOnTheScreen();
});

it('sends a failed comment on Retry', async () => {
  const { api } = await renderThread();
  api.isReachable = false;
  await sendComment('What a signing');
  await screen.findByText("Couldn't reach the server");
  api.isReachable = true;

  await pressButton('Retry');

  await screen.findByText('1 comment');
  expect(screen.getAllByText('What a signing')).toHaveLength(1);
});

it('replaces the empty state with an unsent comment', async () => {
  const { api } = await renderThread();
  api.isReachable = false;

  await sendComment('What a signing');

  await screen.findByText('Not sent');
  expect(screen.queryByText('No comments yet')).not.toBeOnTheScreen();
});

it('retries a comment with the same id', async () => {
  const { api } = await renderThread();
  api.post('/v1/comments', createErrorHandler(503));
  await sendComment('What a signing');

  await pressButton('Retry');

  await waitFor(() => expect(listRequestBodies(api, '/v1/comments')).toHaveLength(2));
  const [firstBody, secondBody] = listRequestBodies(api, '/v1/comments');
  expect(secondBody).toEqual(firstBody);
});

it('says when to try again after the daily limit', async () => {
  const { api } = await renderThread();
  api.post('/v1/comments', createErrorHandler(429, { message: 'Try again in 3 hours.' }));

  await sendComment('What a signing');

  expect(await screen.findByText('Try again in 3 hours.')).toBeOnTheScreen();
});

it('returns a refused comment to the composer on Edit', async () => {
  const { api } = await renderThread();
  api.post('/v1/comments', createErrorHandler(400));
  await sendComment('What a signing');

  await pressButton('Edit');

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('What a signing');
});

it("deletes the member's own comment after confirmation", async () => {
  await renderThread([buildComment(target, { author: member, text: 'A typo' })]);

  await pressButton(/A typo/);
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it('disables the composer offline', async () => {
  const { setOnline } = await renderThread();

  await setOnline(false);

  expect(screen.getByLabelText('Add a comment')).toBeDisabled();
});

it('disables the composer on a hidden post', async () => {
  await renderThread([], { status: 'hidden' });

  expect(screen.getByPlaceholderText('Comments are closed')).toBeDisabled();
});
