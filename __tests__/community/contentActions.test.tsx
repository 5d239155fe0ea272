import { screen, waitFor } from '@testing-library/react-native';
import { buildMember, buildPost } from '../../dev/inMemoryApi/communityBuilders';
import type { Profile } from '../../src/api';
import { BlockedMembersSection } from '../../src/components/community/BlockedMembersSection';
import { CommunityScreen } from '../../src/screens/community/CommunityScreen';
import { listRequestBodies, pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi } from './support';

const author = buildMember('xg_tom');

async function openPostOptions(profile: Partial<Profile> = {}) {
  const post = buildPost({ author });
  const api = createCommunityApi({ posts: [post] });
  signIn(api, profile);
  await renderScreen(<CommunityScreen />, { api });
  await pressButton('Post options');
  return { api, post };
}

it('reports a post with the selected reason', async () => {
  const { api, post } = await openPostOptions();

  await pressButton('Report post');
  await pressButton('Spam');

  await screen.findByText(/A moderator will take a look/);
  expect(listRequestBodies(api, '/v1/reports')).toEqual([
    { targetType: 'post', targetId: post.id, reason: 'spam' },
  ]);
});

it('reports the author of a post', async () => {
  const { api } = await openPostOptions();

  await pressButton('Report xg_tom');
  await pressButton('Abuse');

  await screen.findByText(/A moderator will take a look/);
  expect(listRequestBodies(api, '/v1/reports')).toEqual([
    { targetType: 'member', targetId: author.id, reason: 'abuse' },
  ]);
});

it('blocks the author of a post', async () => {
  const { api } = await openPostOptions();

  await pressButton('Block xg_tom');

  await waitFor(() => expect(api.community.blockedMembers).toEqual([author]));
});

it('undoes a block', async () => {
  const { api } = await openPostOptions();
  await pressButton('Block xg_tom');

  await pressButton('Undo');

  await waitFor(() => expect(api.community.blockedMembers).toEqual([]));
});

it('removes an unblocked member from Blocked', async () => {
  const api = createCommunityApi({ blockedMembers: [author] });
  signIn(api);
  await renderScreen(<BlockedMembersSection />, { api });

  await pressButton('Unblock xg_tom');

  await waitFor(() => expect(screen.queryByText('xg_tom')).not.toBeOnTheScreen());
});

it("deletes the member's own post after confirmation", async () => {
  await openPostOptions(author);

  await pressButton('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it("offers neither Delete nor Hide on another member's post", async () => {
  await openPostOptions();

  await screen.findByRole('button', { name: 'Report post' });
  expect(screen.queryByRole('button', { name: /Delete|Hide/ })).not.toBeOnTheScreen();
});

it('lets a moderator hide a post', async () => {
  const { api, post } = await openPostOptions({ role: 'moderator' });

  await pressButton('Hide post');

  await screen.findByText('Hidden from the community');
  expect(listRequestBodies(api, '/v1/moderation/actions')).toEqual([
    { action: 'hide', targetType: 'post', targetId: post.id },
  ]);
});
