import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { HttpError } from '../../dev/inMemoryApi/router';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { createPollingPushService } from '../../src/services/push/pollingPushService';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { createDeviceEnvironment } from './deviceEnvironment';

const DEVICE_TOKEN = 'device-token';

const cluster = buildCluster({
  topics: [sampleTopics.arsenal],
  articles: [
    buildArticle({ source: sampleSources.touchline, title: 'Arsenal agree Varela deal' }),
    buildArticle({ source: sampleSources.merseyPost, title: 'Varela set for Arsenal' }),
  ],
});

async function createRegisteredService() {
  const { api, services } = createDeviceEnvironment();
  const displayNotification = jest.fn();
  const push = createPollingPushService({ ...services.notificationCenter, displayNotification });
  await push.registerToken(DEVICE_TOKEN, { blockedTopicIds: [], blockedSourceIds: [] });
  api.device.outbox = [cluster];
  return { api, push, displayNotification };
}

it('displays the source count and the lead headline', async () => {
  const { push, displayNotification } = await createRegisteredService();

  await push.receiveNotifications(DEVICE_TOKEN);

  expect(displayNotification.mock.calls).toEqual([
    [
      {
        clusterId: cluster.id,
        title: '2 sources are reporting',
        body: 'Arsenal agree Varela deal',
      },
    ],
  ]);
});

it('acknowledges a displayed notification', async () => {
  const { api, push } = await createRegisteredService();

  await push.receiveNotifications(DEVICE_TOKEN);

  expect(api.device.outbox).toEqual([]);
});

it('sends the device token with every request', async () => {
  const { api, push } = await createRegisteredService();

  await push.receiveNotifications(DEVICE_TOKEN);
  await push.unregisterToken(DEVICE_TOKEN);

  const tokens = api.requests.map(request => request.headers['x-device-token']);
  expect(new Set(tokens)).toEqual(new Set([DEVICE_TOKEN]));
});

it('omits the headline of a blocked source', async () => {
  const { push, displayNotification } = await createRegisteredService();
  usePreferencesStore.getState().setSourceBlocked(sampleSources.touchline, true);

  await push.receiveNotifications(DEVICE_TOKEN);

  expect(displayNotification).toHaveBeenCalledWith({
    clusterId: cluster.id,
    title: 'Mersey Post is reporting',
    body: 'Varela set for Arsenal',
  });
});

it('drops a cluster whose topic was blocked after it was queued', async () => {
  const { push, displayNotification } = await createRegisteredService();
  usePreferencesStore.getState().setTopicState(sampleTopics.arsenal, 'block');

  await push.receiveNotifications(DEVICE_TOKEN);

  expect(displayNotification).not.toHaveBeenCalled();
});

it('does not repeat a notification whose acknowledgement failed', async () => {
  const { api, push, displayNotification } = await createRegisteredService();
  api.delete('/v1/device/notifications/:clusterId', () => {
    throw new HttpError(503, { code: 'unavailable', message: 'Unavailable' });
  });

  await expect(push.receiveNotifications(DEVICE_TOKEN)).rejects.toThrow();
  await expect(push.receiveNotifications(DEVICE_TOKEN)).rejects.toThrow();

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

it('leaves a notification pending when its display fails', async () => {
  const { api, push, displayNotification } = await createRegisteredService();
  displayNotification.mockRejectedValue(new Error('display failed'));

  await expect(push.receiveNotifications(DEVICE_TOKEN)).rejects.toThrow();

  expect(api.device.outbox).toEqual([cluster]);
});
