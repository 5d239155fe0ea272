import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { FakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { navigationRef } from '../../src/navigation/navigationRef';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { usePushStore } from '../../src/store/pushStore';
import { selectIsAdFree, useSessionStore } from '../../src/store/sessionStore';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { createDeviceEnvironment, resumeApp, YEARLY_PRODUCT_ID } from './deviceEnvironment';

const { setSourceBlocked, setTopicState } = usePreferencesStore.getState();

describe('push', () => {
  async function renderRegisteredApp(environment = createDeviceEnvironment()) {
    await environment.services.push.requestPermission();
    usePushStore.getState().setPushEnabled(true);
    await renderApp(environment);
    await waitFor(() => expect(environment.api.device.registration).toBeDefined());
    return { api: environment.api, ...environment.services };
  }

  it('uploads changed blocks', async () => {
    const { api } = await renderRegisteredApp();

    await act(async () => {
      setTopicState(sampleTopics.chelsea, 'block');
      setSourceBlocked(sampleSources.merseyPost, true);
    });

    await waitFor(() =>
      expect(api.device.registration).toEqual({
        blockedTopicIds: ['chelsea'],
        blockedSourceIds: ['mersey-post'],
      }),
    );
  });

  it('links the device on sign-in', async () => {
    const { api } = await renderRegisteredApp();

    const { profile } = await act(async () => signIn(api));

    await waitFor(() => expect(api.device.registration?.userId).toBe(profile.id));
  });

  it('unlinks the device when the session ends', async () => {
    const environment = createDeviceEnvironment();
    signIn(environment.api);
    const { api } = await renderRegisteredApp(environment);

    await act(async () => useSessionStore.getState().expireSession());

    await waitFor(() => expect(api.device.registration).toMatchObject({ userId: undefined }));
  });

  it('receives notifications on resume', async () => {
    const { api, notificationCenter } = await renderRegisteredApp();
    api.device.outbox = [buildCluster()];

    await resumeApp();

    await waitFor(() => expect(notificationCenter.store.getState().notifications).toHaveLength(1));
  });

  it('receives notifications in a background fetch', async () => {
    const { api, backgroundFetch, notificationCenter } = await renderRegisteredApp();
    api.device.outbox = [buildCluster()];

    await act(async () => backgroundFetch.scheduledTask?.());

    expect(notificationCenter.store.getState().notifications).toHaveLength(1);
  });

  it('opens one cluster screen for a tap that is reported twice', async () => {
    const { api, notificationCenter } = await renderRegisteredApp();
    const clusterId = api.news.clusters[0].id;
    const notification = { clusterId, title: '', body: '' };

    await act(async () => notificationCenter.openNotification(notification));
    await act(async () => notificationCenter.openNotification(notification));

    expect(navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'ClusterDetail', params: { clusterId } },
    ]);
  });
});

describe('widget', () => {
  function waitForHeadlines({ widget }: FakeDeviceServices, expected: string[]) {
    return waitFor(() => expect(widget.items.map(item => item.headline)).toEqual(expected));
  }

  async function renderLoadedApp() {
    const { api, services } = createDeviceEnvironment();
    api.news.clusters = [
      buildCluster({ title: 'Chelsea deal', topics: [sampleTopics.chelsea] }),
      buildCluster({ title: 'Arsenal deal', topics: [sampleTopics.arsenal] }),
    ];
    const { queryClient, setOnline } = await renderApp({ api, services });
    await waitForHeadlines(services, ['Chelsea deal', 'Arsenal deal']);
    return { api, services, queryClient, setOnline };
  }

  it('updates after a feed refresh', async () => {
    const { api, services, setOnline } = await renderLoadedApp();
    await setOnline(false);
    api.news.clusters = [buildCluster({ title: 'Napoli deal' })];

    await setOnline(true);

    await waitForHeadlines(services, ['Napoli deal']);
  });

  it('fetches the top clusters when My Feed loads and they are stale', async () => {
    setTopicState(sampleTopics.arsenal, 'follow');
    const { api, services, queryClient } = await renderLoadedApp();
    api.news.clusters = [buildCluster({ title: 'Napoli deal', topics: [sampleTopics.napoli] })];
    await act(() => queryClient.invalidateQueries({ refetchType: 'none' }));

    await userEvent.press(screen.getByRole('tab', { name: 'My Feed' }));

    await waitForHeadlines(services, ['Napoli deal']);
  });

  it('applies a block while offline', async () => {
    const { services, setOnline } = await renderLoadedApp();
    await setOnline(false);

    await act(async () => setTopicState(sampleTopics.chelsea, 'block'));

    await waitForHeadlines(services, ['Arsenal deal']);
  });

  it('updates in a background fetch', async () => {
    const { api, services } = await renderLoadedApp();
    api.news.clusters = [buildCluster({ title: 'Napoli deal' })];

    await act(async () => services.backgroundFetch.scheduledTask?.());

    await waitForHeadlines(services, ['Napoli deal']);
  });

  it('keeps its items when the app starts without a feed', async () => {
    const environment = createDeviceEnvironment();
    const setItems = jest.spyOn(environment.services.widget, 'setItems');

    await renderApp({ ...environment, isOnline: false });

    expect(setItems).not.toHaveBeenCalled();
  });

  it('links to the cluster screen with the feed behind it', async () => {
    const { api, services } = await renderLoadedApp();
    await screen.unmountAsync();

    await renderApp({ api, url: services.widget.items[0].url });

    expect(navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'ClusterDetail', params: { clusterId: api.news.clusters[0].id } },
    ]);
  });
});

describe('billing', () => {
  function waitForAdFree() {
    return waitFor(() => expect(selectIsAdFree(useSessionStore.getState())).toBe(true));
  }

  it('verifies an interrupted purchase at launch', async () => {
    const { api, services } = createDeviceEnvironment();
    services.billing.addPurchase(YEARLY_PRODUCT_ID, signIn(api).profile.id);

    await renderApp({ api, services });

    await waitForAdFree();
  });

  it('verifies a pending purchase when the store completes it', async () => {
    const { api, services } = createDeviceEnvironment();
    const { profile } = signIn(api);
    await renderApp({ api, services });
    services.billing.addPurchase(YEARLY_PRODUCT_ID, profile.id);

    await act(async () => services.billing.emitPurchaseUpdate());

    await waitForAdFree();
  });
});
