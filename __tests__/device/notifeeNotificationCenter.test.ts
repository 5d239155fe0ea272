import './mockDeviceModules';
import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNotifeeNotificationCenter } from '../../src/services/push/notifeeNotificationCenter';

const mockNotifee = jest.mocked(notifee);
const notification = {
  clusterId: '7',
  title: '4 sources are reporting',
  body: 'Brighton & Hove bid <£5m',
};

function subscribeListener() {
  const listener = jest.fn();
  createNotifeeNotificationCenter().subscribeToOpens(listener);
  return listener;
}

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('maps authorizationStatus %i to hasPermission %s', async (authorizationStatus, expected) => {
  mockNotifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus,
  } as NotificationSettings);

  expect(await createNotifeeNotificationCenter().hasPermission()).toBe(expected);
});

it('has no permission while the channel is blocked', async () => {
  mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createNotifeeNotificationCenter().hasPermission()).toBe(false);
});

it('displays a pressable notification under the cluster id in the created channel', async () => {
  await createNotifeeNotificationCenter().displayNotification(notification);

  const [channel] = mockNotifee.createChannel.mock.lastCall!;
  expect(mockNotifee.displayNotification.mock.lastCall).toMatchObject([
    { id: '7', android: { channelId: channel.id, pressAction: { id: 'default' } } },
  ]);
});

it.each([
  ['android', 'Brighton &amp; Hove bid &lt;£5m'],
  ['ios', 'Brighton & Hove bid <£5m'],
] as const)('encodes the headline for %s as "%s"', async (platform, body) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  await createNotifeeNotificationCenter().displayNotification(notification);
  replacedPlatform.restore();

  expect(mockNotifee.displayNotification.mock.lastCall).toMatchObject([{ body }]);
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('%s', eventSource => {
  async function emitEvent(type: EventType) {
    const [handleEvent] = mockNotifee[eventSource].mock.lastCall!;
    await handleEvent({ type, detail: { notification: { id: '7' } } });
  }

  it('reports a tap', async () => {
    const listener = subscribeListener();

    await emitEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledWith('7');
  });

  it('consumes the initial notification of a reported tap', async () => {
    subscribeListener();
    mockNotifee.getInitialNotification.mockClear();

    await emitEvent(EventType.PRESS);

    expect(mockNotifee.getInitialNotification).toHaveBeenCalledTimes(1);
  });

  it('keeps the initial notification of a tap that precedes the first listener', async () => {
    createNotifeeNotificationCenter();
    mockNotifee.getInitialNotification.mockClear();

    await emitEvent(EventType.PRESS);

    expect(mockNotifee.getInitialNotification).not.toHaveBeenCalled();
  });

  it('ignores a dismissal', async () => {
    const listener = subscribeListener();

    await emitEvent(EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalledWith('7');
  });
});

it('reports the tap that launched the app', async () => {
  mockNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: { id: '7' },
    pressAction: { id: 'default' },
  });

  const listener = subscribeListener();

  await waitFor(() => expect(listener).toHaveBeenCalledWith('7'));
});
