import { buildCluster } from '../../dev/inMemoryApi/builders';
import { syncPush } from '../../src/services/push/syncPush';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { usePushStore } from '../../src/store/pushStore';
import { createDeviceEnvironment } from './deviceEnvironment';

async function createRegisteredDevice() {
  const { api, services } = createDeviceEnvironment();
  await services.push.requestPermission();
  usePushStore.getState().setPushEnabled(true);
  await syncPush(services.push);
  return { api, ...services };
}

it('sends no request while push has never been enabled', async () => {
  const { api, services } = createDeviceEnvironment();

  await syncPush(services.push);

  expect(api.requests).toEqual([]);
});

it('registers a token in the format that the API requires', async () => {
  const { push } = await createRegisteredDevice();

  expect([...push.registeredTokens]).toEqual([expect.stringMatching(/^[\w-]{32,128}$/)]);
});

it('does not repeat an unchanged registration', async () => {
  const { api, push } = await createRegisteredDevice();

  await syncPush(push);

  expect(api.requests.filter(request => request.method === 'PUT')).toHaveLength(1);
});

it('registers again after the server deletes the device', async () => {
  const { api, push } = await createRegisteredDevice();
  api.device.registration = undefined;

  await syncPush(push);

  expect(api.device.registration).toBeDefined();
});

it('unregisters when the threshold is off', async () => {
  const { api, push } = await createRegisteredDevice();
  usePreferencesStore.getState().setPushThreshold('off');

  await syncPush(push);

  expect(api.device.registration).toBeUndefined();
});

it('unregisters when the permission is revoked', async () => {
  const { api, push, notificationCenter } = await createRegisteredDevice();
  notificationCenter.store.setState({ permission: 'denied' });

  await syncPush(push);

  expect(api.device.registration).toBeUndefined();
});

it('repeats an unregistration that failed', async () => {
  const { api, push } = await createRegisteredDevice();
  usePushStore.getState().setPushEnabled(false);
  api.isReachable = false;
  await expect(syncPush(push)).rejects.toThrow();
  api.isReachable = true;

  await syncPush(push);

  expect(api.device.registration).toBeUndefined();
});

it('displays a notification once when two syncs overlap', async () => {
  const { api, push, notificationCenter } = await createRegisteredDevice();
  api.device.outbox = [buildCluster()];

  await Promise.all([syncPush(push), syncPush(push)]);

  expect(notificationCenter.store.getState().notifications).toHaveLength(1);
});
