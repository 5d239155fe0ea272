import { FlashList } from '@shopify/flash-list';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildPoll, buildPost } from '../../dev/inMemoryApi/communityBuilders';
import { CommunityScreen } from '../../src/screens/community/CommunityScreen';
import { listRequestBodies, pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi, createErrorHandler } from './support';

describe('the list', () => {
  it('requests the most active posts when that sort is selected', async () => {
    const api = createCommunityApi();
    api.get('/v1/posts', ({ query }) => ({
      items: [buildPost({ title: `Sorted by ${query.sort}` })],
      nextCursor: null,
    }));
    await renderScreen(<CommunityScreen />, { api });

    await userEvent.press(screen.getByRole('tab', { name: 'Most active' }));

    expect(await screen.findByText('Sorted by active')).toBeOnTheScreen();
  });

  it('shows "deleted user" for a post without an author', async () => {
    const api = createCommunityApi({ posts: [buildPost({ author: undefined })] });

    await renderScreen(<CommunityScreen />, { api });

    expect(await screen.findByText('deleted user')).toBeOnTheScreen();
  });

  it('marks a hidden post', async () => {
    const api = createCommunityApi({ posts: [buildPost({ status: 'hidden' })] });

    await renderScreen(<CommunityScreen />, { api });

    expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
  });

  it('offers to write a post when there is none', async () => {
    await renderScreen(<CommunityScreen />, { api: createCommunityApi() });

    expect(await screen.findByRole('button', { name: 'Write a post' })).toBeOnTheScreen();
  });

  it('loads the posts on Try again after a failure', async () => {
    const post = buildPost();
    const api = createCommunityApi({ posts: [post] });
    api.isReachable = false;
    await renderScreen(<CommunityScreen />, { api });
    await screen.findByText("Couldn't reach the server");
    api.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
  });

  it('keeps the posts when a refresh fails', async () => {
    const post = buildPost();
    const { api } = await renderScreen(<CommunityScreen />, {
      api: createCommunityApi({ posts: [post] }),
    });
    await screen.findByText(post.title);
    api.isReachable = false;

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    await screen.findByText("Couldn't refresh");
    expect(screen.getByText(post.title)).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const posts = Array.from({ length: 21 }, () => buildPost());
    const { api } = await renderScreen(<CommunityScreen />, { api: createCommunityApi({ posts }) });
    await screen.findAllByText(posts[0].title);

    await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());

    expect(api.requests).toContainEqual(
      expect.objectContaining({ path: '/v1/posts', query: { sort: 'newest', cursor: '20' } }),
    );
  });

  it('asks a signed-out reader to sign in before Compose', async () => {
    await renderScreen(<CommunityScreen />);

    await pressButton('New post');

    expect(await screen.findByText(/Sign in to write a post/)).toBeOnTheScreen();
  });

  it('disables posting and voting offline', async () => {
    const api = createCommunityApi({ posts: [buildPoll()] });
    const { setOnline } = await renderScreen(<CommunityScreen />, { api });
    await screen.findByRole('radio', { name: 'Bargain' });

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'New post' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Bargain' })).toBeDisabled();
  });
});

describe('a poll', () => {
  async function renderPoll() {
    const poll = buildPoll();
    const api = createCommunityApi({ posts: [poll] });
    signIn(api);
    await renderScreen(<CommunityScreen />, { api });
    await screen.findByText(poll.title);
    return { api, poll };
  }

  const selectOption = (name: RegExp) => userEvent.press(screen.getByRole('radio', { name }));

  it('hides the results before a vote', async () => {
    await renderPoll();

    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
  });

  it('shows the results after a vote', async () => {
    await renderPoll();

    await selectOption(/Bargain/);

    expect(await screen.findByRole('radio', { name: 'Bargain, 75%' })).toBeChecked();
  });

  it('sends no second vote', async () => {
    const { api, poll } = await renderPoll();
    await selectOption(/Bargain/);
    await screen.findByText('75%');

    await selectOption(/Overpriced/);

    expect(listRequestBodies(api, `/v1/posts/${poll.id}/votes`)).toEqual([
      { optionId: poll.options[0].id },
    ]);
  });

  it('takes a vote back when the request fails', async () => {
    const { api } = await renderPoll();
    api.isReachable = false;

    await selectOption(/Bargain/);

    await screen.findByText("Couldn't reach the server");
    await waitFor(() => expect(screen.getByRole('radio', { name: 'Bargain' })).toBeEnabled());
  });

  it('shows the vote cast on another device when the server refuses a second one', async () => {
    const { api, poll } = await renderPoll();
    poll.votedOptionId = poll.options[1].id;
    api.post('/v1/posts/:postId/votes', createErrorHandler(409, { code: 'already_voted' }));

    await selectOption(/Bargain/);

    expect(await screen.findByRole('radio', { name: 'Overpriced, 33%' })).toBeChecked();
  });

  it('explains a suspension that the server reports', async () => {
    const { api } = await renderPoll();
    api.post('/v1/posts/:postId/votes', createErrorHandler(403, { code: 'suspended' }));

    await selectOption(/Bargain/);

    expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
  });
});
