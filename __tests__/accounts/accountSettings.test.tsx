import { screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import type { Profile } from '../../src/api';
import { AccountSettingsSection } from '../../src/components/settings/AccountSettingsSection';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { useSavedItemsStore } from '../../src/store/savedItemsStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';

const { arsenal } = sampleTopics;
const { setTopicState, setHideOtherLanguages } = usePreferencesStore.getState();

async function renderWithPendingChanges(profileOverrides: Partial<Profile> = {}) {
  const api = createInMemoryApi();
  const session = signIn(api, profileOverrides);
  setTopicState(arsenal, 'follow');
  useSavedItemsStore.getState().saveCluster(api.news.clusters[0]);
  return { ...session, ...(await renderScreen(<AccountSettingsSection />, { api })) };
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

function waitForSignedOut() {
  return screen.findByRole('button', { name: 'Sign in' });
}

it.each([
  { name: 'sign-out', confirmAction: confirmSignOut },
  { name: 'deletion', confirmAction: confirmDeletion },
])("removes only the account's data from the device on $name", async ({ confirmAction }) => {
  setHideOtherLanguages(true);
  await renderWithPendingChanges();

  await confirmAction();

  await waitForSignedOut();
  expect(usePreferencesStore.getState()).toMatchObject({
    followedTopics: [],
    hideOtherLanguages: true,
  });
  expect(useSavedItemsStore.getState().items).toEqual([]);
});

describe('sign-out', () => {
  it('sends pending changes first', async () => {
    const { api, profile } = await renderWithPendingChanges();

    await confirmSignOut();

    await waitForSignedOut();
    expect(api.account.getSyncedData(profile.id).followedTopics).toEqual([arsenal]);
  });

  it('revokes the token', async () => {
    const { api, token } = await renderWithPendingChanges();

    await confirmSignOut();

    await waitForSignedOut();
    expect(api.account.findProfile(token)).toBeUndefined();
  });

  it('asks before discarding changes that cannot be sent', async () => {
    const { setOnline, token } = await renderWithPendingChanges();
    await setOnline(false);

    await confirmSignOut();

    await screen.findByText("Some changes aren't synced");
    expect(useSessionStore.getState().token).toBe(token);
  });

  it('completes offline once the changes are discarded', async () => {
    const { setOnline } = await renderWithPendingChanges();
    await setOnline(false);
    await confirmSignOut();

    await pressButton('Discard and sign out');

    expect(await waitForSignedOut()).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('keeps the session and data when it fails', async () => {
    const { api, token } = await renderWithPendingChanges();
    api.isReachable = false;

    await confirmDeletion();

    await screen.findByText(/Couldn't delete your account/);
    expect(useSessionStore.getState().token).toBe(token);
    expect(usePreferencesStore.getState().followedTopics).toEqual([arsenal]);
  });

  it('warns a subscriber that billing continues', async () => {
    await renderWithPendingChanges({ adFreeUntil: '2999-01-01T00:00:00Z' });

    await pressButton('Delete account');

    expect(await screen.findByText(/doesn't cancel your subscription/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { setOnline } = await renderWithPendingChanges();

    await setOnline(false);

    expect(await screen.findByRole('button', { name: /Delete account/ })).toBeDisabled();
  });
});
