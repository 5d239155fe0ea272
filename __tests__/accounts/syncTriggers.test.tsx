import { act, waitFor } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { useAccountSync } from '../../src/hooks/useAccountSync';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';

function SyncHost() {
  useAccountSync();
  return null;
}

async function renderSyncedDevice() {
  const api = createInMemoryApi();
  const { token, profile } = signIn(api);
  const environment = await renderScreen(<SyncHost />, { api });
  await waitFor(() => expect(environment.queryClient.isFetching()).toBe(0));
  return { ...environment, token, syncedData: api.account.getSyncedData(profile.id) };
}

function enableCollapsedMode() {
  return act(async () => usePreferencesStore.getState().setCollapsedMode(true));
}

it('sends a change as soon as it is made', async () => {
  const { syncedData } = await renderSyncedDevice();

  await enableCollapsedMode();

  await waitFor(() => expect(syncedData.collapsedMode).toBe(true));
});

it('sends an offline change on reconnection', async () => {
  const { syncedData, setOnline, queryClient } = await renderSyncedDevice();
  await setOnline(false);
  await enableCollapsedMode();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await setOnline(true);

  await waitFor(() => expect(syncedData.collapsedMode).toBe(true));
});

it('refreshes the profile on reconnection', async () => {
  const { api, token, setOnline } = await renderSyncedDevice();
  await setOnline(false);
  api.account.requireProfile(token).role = 'moderator';

  await setOnline(true);

  await waitFor(() => expect(useSessionStore.getState().profile?.role).toBe('moderator'));
});

it('sends nothing while signed out', async () => {
  const { api } = await renderScreen(<SyncHost />);

  await enableCollapsedMode();

  expect(api.requests).toEqual([]);
});
