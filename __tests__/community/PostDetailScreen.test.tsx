import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPost } from '../../dev/inMemoryApi/communityBuilders';
import { selectSavedPost, useSavedItemsStore } from '../../src/store/savedItemsStore';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi } from './support';

const post = buildPost({
  body: 'Left-footed and quick.',
  link: 'https://www.example.com/scouting',
});
const url = `swoop://posts/${post.id}`;

const getSavedPost = () => selectSavedPost(useSavedItemsStore.getState(), post.id);

it('saves the post to Read Later', async () => {
  await renderApp({ api: createCommunityApi({ posts: [post] }), url });

  await pressButton('Save for later');

  expect(getSavedPost()).toEqual(post);
});

it('opens a saved post offline', async () => {
  useSavedItemsStore.getState().savePost(post);

  await renderApp({ url, isOnline: false });

  await screen.findByText('Comments need a connection');
  expect(screen.getByText('Left-footed and quick.')).toBeOnTheScreen();
});

it('shares a link that opens the post', async () => {
  const { services } = await renderApp({ api: createCommunityApi({ posts: [post] }), url });

  await pressButton('Share');

  expect(services.share.shareLink).toHaveBeenCalledWith({ title: post.title, url });
});

it("opens the post's link in the in-app browser", async () => {
  await renderApp({ api: createCommunityApi({ posts: [post] }), url });

  await userEvent.press(await screen.findByRole('link', { name: 'Open example.com' }));

  expect(await screen.findByTestId('web-view')).toHaveProp('url', post.link);
});

it("closes when the post's author is blocked", async () => {
  const api = createCommunityApi({ posts: [post] });
  signIn(api);
  await renderApp({ api, url });
  await pressButton('Post options');

  await pressButton('Block xg_tom');

  await waitFor(() => expect(screen.queryByText('Left-footed and quick.')).not.toBeOnTheScreen());
});

it('drops the saved copy of a post that the server no longer shows', async () => {
  useSavedItemsStore.getState().savePost(post);

  await renderApp({ api: createCommunityApi(), url });

  await screen.findByText('This post is no longer available');
  expect(getSavedPost()).toBeUndefined();
});
