import { screen, waitFor } from '@testing-library/react-native';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import type { Profile, Tag } from '../../src/api';
import { ClusterDiscussion } from '../../src/components/comments/ClusterDiscussion';
import { fillField, pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi, createErrorHandler } from './support';

const cluster = buildCluster({ topics: [sampleTopics.arsenal] });

async function renderTags(tags: Tag[] = [], profile: Partial<Profile> = {}) {
  const api = createCommunityApi({ tagsByClusterId: { [cluster.id]: tags } });
  signIn(api, profile);
  const environment = await renderScreen(<ClusterDiscussion cluster={cluster} header={null} />, {
    api,
  });
  await screen.findByText('No comments yet');
  return environment;
}

it("shows one chip for a cluster's topic that members also tagged", async () => {
  await renderTags([{ topic: sampleTopics.arsenal, memberCount: 3, isOwn: true }]);

  await screen.findByRole('button', { name: 'Arsenal. Tagged by you and 2 others' });
  expect(screen.getAllByText('Arsenal')).toHaveLength(1);
});

it('adds a tag from the list', async () => {
  await renderTags();
  await pressButton('Add tag');

  await pressButton('Add Chelsea');

  expect(await screen.findByRole('button', { name: 'Chelsea. Tagged by you' })).toBeOnTheScreen();
});

it('adds a tag from free text', async () => {
  await renderTags();
  await pressButton('Add tag');
  await fillField('Search or type a tag', ' Panic buy ');

  await pressButton('Add “Panic buy”');

  expect(await screen.findByRole('button', { name: 'Panic buy. Tagged by you' })).toBeOnTheScreen();
});

it("adds the member to another member's tag", async () => {
  await renderTags([{ topic: sampleTopics.chelsea, memberCount: 1, isOwn: false }]);
  await pressButton('Chelsea. Tagged by 1 member');

  await pressButton('Add this tag too');

  expect(await screen.findByRole('button', { name: /Chelsea. Tagged by you/ })).toBeOnTheScreen();
});

it('asks a signed-out reader to sign in before tagging', async () => {
  await renderScreen(<ClusterDiscussion cluster={cluster} header={null} />);

  await pressButton('Add tag');

  expect(await screen.findByText(/Sign in to tag this story/)).toBeOnTheScreen();
});

it('does not offer a topic that the member has already tagged', async () => {
  await renderTags([{ topic: sampleTopics.chelsea, memberCount: 1, isOwn: true }]);

  await pressButton('Add tag');

  expect(await screen.findByRole('button', { name: 'Chelsea, added' })).toBeDisabled();
});

it('keeps the typed text when the server refuses a tag', async () => {
  const { api } = await renderTags();
  api.post(
    '/v1/clusters/:clusterId/tags',
    createErrorHandler(429, { message: 'Try again in 3 hours.' }),
  );
  await pressButton('Add tag');
  await fillField('Search or type a tag', 'Panic buy');

  await pressButton('Add “Panic buy”');

  await screen.findByText('Try again in 3 hours.');
  expect(screen.getByLabelText('Search or type a tag')).toHaveDisplayValue('Panic buy');
});

it('disables tagging offline', async () => {
  const { setOnline } = await renderTags();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Add tag' })).toBeDisabled();
});

it('lets a moderator remove a tag', async () => {
  await renderTags([{ topic: sampleTopics.chelsea, memberCount: 2, isOwn: false }], {
    role: 'moderator',
  });
  await pressButton('Chelsea. Tagged by 2 members');

  await pressButton('Remove tag');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Chelsea')).not.toBeOnTheScreen());
});
