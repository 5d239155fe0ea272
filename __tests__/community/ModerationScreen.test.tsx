import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { InMemoryApi } from '../../dev/inMemoryApi';
import { buildMember, buildModerationItem } from '../../dev/inMemoryApi/communityBuilders';
import type { ModerationActionInput, ModerationItem, Role } from '../../src/api';
import { ModerationSettingsRow } from '../../src/components/moderation/ModerationSettingsRow';
import { listRequestBodies, pressButton } from '../support/interactions';
import { renderApp, renderScreen } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi } from './support';

const author = buildMember('itk_insider');
const reportedComment = buildModerationItem({ author });
const NO_REPORTS = { reportCount: 0, topReportReason: undefined };

async function renderModeration({
  hidden = [],
  role = 'moderator',
}: { hidden?: ModerationItem[]; role?: Role } = {}) {
  const api = createCommunityApi({
    moderationQueues: { reported: [reportedComment], recent: [], hidden },
  });
  signIn(api, { role });
  return renderApp({ api, route: { name: 'Moderation' } });
}

function expectAction(api: InMemoryApi, expected: ModerationActionInput) {
  return waitFor(() =>
    expect(listRequestBodies(api, '/v1/moderation/actions')).toEqual([expected]),
  );
}

it.each([
  ['moderator', 1],
  ['user', 0],
] as const)('shows a %s %i Moderation rows in Settings', async (role, expectedCount) => {
  const api = createCommunityApi();
  signIn(api, { role });

  await renderScreen(<ModerationSettingsRow />, { api });

  expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
});

it('shows no queue to a member who is not a moderator', async () => {
  await renderModeration({ role: 'user' });

  expect(await screen.findByText('Moderators only')).toBeOnTheScreen();
});

it('shows the reason and number of reports', async () => {
  await renderModeration();

  expect(await screen.findByText('Spam · 4 reports')).toBeOnTheScreen();
});

it.each([
  ['Hide', 'hide'],
  ['Dismiss', 'dismiss'],
] as const)('sends %s for a reported comment', async (label, action) => {
  const { api } = await renderModeration();

  await pressButton(label);

  await expectAction(api, { action, targetType: 'comment', targetId: reportedComment.targetId });
});

it('removes a handled item from Reported', async () => {
  await renderModeration();

  await pressButton('Dismiss');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it('suspends the author after confirmation', async () => {
  const { api } = await renderModeration();

  await pressButton('Suspend itk_insider');
  await pressButton('Suspend member');

  await expectAction(api, { action: 'suspend', targetType: 'member', targetId: author.id });
});

it('restores a hidden comment', async () => {
  const item = buildModerationItem({ ...NO_REPORTS, status: 'hidden' });
  const { api } = await renderModeration({ hidden: [item] });
  await userEvent.press(screen.getByRole('tab', { name: 'Hidden' }));

  await pressButton('Restore');

  await expectAction(api, { action: 'restore', targetType: 'comment', targetId: item.targetId });
});

it('lifts a suspension', async () => {
  const target = { targetType: 'member', targetId: author.id } as const;
  const item = buildModerationItem({ ...NO_REPORTS, ...target, author, isAuthorSuspended: true });
  const { api } = await renderModeration({ hidden: [item] });
  await userEvent.press(screen.getByRole('tab', { name: 'Hidden' }));

  await pressButton('Unsuspend');

  await expectAction(api, { action: 'unsuspend', ...target });
});

it('disables the actions offline', async () => {
  const { setOnline } = await renderModeration();
  const hideButton = await screen.findByRole('button', { name: 'Hide' });

  await setOnline(false);

  expect(hideButton).toBeDisabled();
});
