import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildComment,
  buildMember,
  buildPoll,
  getPostTarget,
} from '../../dev/inMemoryApi/communityBuilders';
import type { CommunityState } from '../../dev/inMemoryApi/sampleCommunity';
import type { CommentInput, CommentPage, RealtimeEvent } from '../../src/api';
import { fillField, listRequestBodies, pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { FakeRealtimeServer } from './FakeRealtimeServer';
import { createCommunityApi, createErrorHandler } from './support';

const member = buildMember('northbank_nia');
const poll = buildPoll();
const target = getPostTarget(poll);
const comment = buildComment(target);

async function renderLivePoll(state: Partial<CommunityState> = {}) {
  const api = createCommunityApi({ posts: [poll], ...state });
  const server = new FakeRealtimeServer();
  signIn(api, member);
  const { queryClient } = await renderApp({
    api,
    services: { createWebSocket: server.createWebSocket },
    route: { name: 'PostDetail', params: { postId: poll.id } },
  });
  const waitForResponses = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const sendEvent = (event: RealtimeEvent) => act(async () => server.sendEvent(event));
  await screen.findByText(poll.title);
  await act(async () => server.acceptConnection());
  await waitForResponses();
  return { api, server, sendEvent, waitForResponses };
}

it('shows a new comment', async () => {
  const { sendEvent } = await renderLivePoll();

  await sendEvent({ type: 'comment:new', comment, commentCount: 1 });

  expect(await screen.findByText(comment.text)).toBeOnTheScreen();
});

it('omits a new comment by a blocked member', async () => {
  const author = buildMember('ultra_99');
  const { sendEvent } = await renderLivePoll({ blockedMembers: [author] });

  await sendEvent({ type: 'comment:new', comment: { ...comment, author }, commentCount: 1 });

  await screen.findByText('1 comment');
  expect(screen.queryByText(comment.text)).not.toBeOnTheScreen();
});

it('removes a comment that was hidden', async () => {
  const { sendEvent } = await renderLivePoll({ comments: [comment] });

  await sendEvent({ type: 'comment:removed', commentId: comment.id, commentCount: 0 });

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it("marks the member's own comment when it is hidden", async () => {
  const ownComment = buildComment(target, { author: member });
  const { sendEvent } = await renderLivePoll({ comments: [ownComment] });
  ownComment.status = 'hidden';

  await sendEvent({ type: 'comment:removed', commentId: ownComment.id, commentCount: 0 });

  expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
});

it('updates the vote count', async () => {
  const { sendEvent } = await renderLivePoll();

  await sendEvent({
    type: 'vote:update',
    options: poll.options.map(option => ({ ...option, voteCount: 600 })),
  });

  expect(await screen.findByText('1,200 votes')).toBeOnTheScreen();
});

it('closes a post that was removed', async () => {
  const { api, sendEvent } = await renderLivePoll();
  api.community.posts = [];

  await sendEvent({ type: 'post:removed' });

  expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
});

it("keeps the composer's text when the post is removed", async () => {
  const { api, sendEvent } = await renderLivePoll();
  await fillField('Add a comment', 'Half a thought');
  api.community.posts = [];

  await sendEvent({ type: 'post:removed' });

  expect(await screen.findByText('Half a thought')).toBeOnTheScreen();
});

it('fetches the comments that it missed while disconnected', async () => {
  const { api, sendEvent } = await renderLivePoll();
  api.community.comments = [comment];

  await sendEvent({ type: 'room:joined' });

  expect(await screen.findByText(comment.text)).toBeOnTheScreen();
});

it('keeps a new comment when an older response arrives after it', async () => {
  const { api, sendEvent } = await renderLivePoll();
  const olderComment = buildComment(target, { text: 'Older comment' });
  let sendResponse: (page: CommentPage) => void = () => {};
  api.get('/v1/comments', () => new Promise<CommentPage>(resolve => (sendResponse = resolve)));
  await sendEvent({ type: 'room:joined' });
  await sendEvent({ type: 'comment:new', comment, commentCount: 2 });

  await act(async () => sendResponse({ items: [olderComment], nextCursor: null, commentCount: 1 }));

  await screen.findByText(olderComment.text);
  expect(screen.getByText(comment.text)).toBeOnTheScreen();
});

it('replaces a failed comment that the server did store', async () => {
  const { api, sendEvent } = await renderLivePoll();
  api.post('/v1/comments', createErrorHandler(504));
  await fillField('Add a comment', 'What a signing');
  await pressButton('Send comment');
  await screen.findByText('Not sent');
  const [input] = listRequestBodies(api, '/v1/comments') as CommentInput[];

  await sendEvent({ type: 'comment:new', comment: buildComment(target, input), commentCount: 1 });

  await screen.findByText('1 comment');
  expect(screen.getAllByText('What a signing')).toHaveLength(1);
});

it('stops showing "Live" when the connection drops', async () => {
  const { server } = await renderLivePoll();
  await screen.findByText('Live');

  await act(async () => server.socket.close());

  expect(screen.queryByText('Live')).not.toBeOnTheScreen();
});

it('closes the socket when the screen is left', async () => {
  const { server } = await renderLivePoll();

  await pressButton('Back');

  expect(server.socket.isClosed).toBe(true);
});
