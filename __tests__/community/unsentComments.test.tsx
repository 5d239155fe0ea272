import { screen } from '@testing-library/react-native';
import { buildPost, getPostTarget } from '../../dev/inMemoryApi/communityBuilders';
import { ProfileScreen } from '../../src/screens/profile/ProfileScreen';
import { useDraftsStore } from '../../src/store/draftsStore';
import { pressButton } from '../support/interactions';
import { renderApp, renderScreen } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi } from './support';

const post = buildPost();
const comment = { ...getPostTarget(post), id: 'unsent', text: 'What a signing' };

function renderProfile() {
  const api = createCommunityApi({ posts: [post] });
  signIn(api);
  useDraftsStore.getState().addUnsentComment(comment);
  return renderScreen(<ProfileScreen />, { api });
}

it("opens an unsent comment's thread from Profile", async () => {
  await renderProfile();

  await pressButton('Open');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('copies an unsent comment', async () => {
  const { services } = await renderProfile();

  await pressButton('Copy text');

  expect(services.clipboard.setString).toHaveBeenCalledWith(comment.text);
});

it('discards an unsent comment', async () => {
  await renderProfile();

  await pressButton('Discard');

  expect(screen.queryByText(comment.text)).not.toBeOnTheScreen();
});

it('restores a discarded comment on Undo', async () => {
  await renderProfile();
  await pressButton('Discard');

  await pressButton('Undo');

  expect(screen.getByText(comment.text)).toBeOnTheScreen();
});

it('shows an unsent comment on a post that was removed', async () => {
  useDraftsStore.getState().addUnsentComment(comment);

  await renderApp({ api: createCommunityApi(), url: `swoop://posts/${post.id}` });

  await screen.findByText('This post is no longer available');
  expect(screen.getByText(comment.text)).toBeOnTheScreen();
});
