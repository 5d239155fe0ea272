import './mockDeviceModules';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import notifee from '@notifee/react-native';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BootSplash from 'react-native-bootsplash';
import appConfig from '../../app.json';
import { createIdleWebSocket } from '../../dev/fakes/idleWebSocket';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { navigationRef } from '../../src/navigation/navigationRef';
import NativeWidget from '../../src/specs/NativeWidget';
import { useOnboardingStore } from '../../src/store/onboardingStore';
import '../support/render';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => false,
  setGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
// React Native's WebSocket is a native module too, and its Jest preset leaves it undefined.
Object.assign(globalThis, { WebSocket: jest.fn(createIdleWebSocket) });

const cluster = buildCluster({ title: 'Arsenal agree Varela deal' });
const bodiesByPath: Record<string, object> = {
  '/v1/feed': { items: [cluster], nextCursor: null },
  [`/v1/clusters/${cluster.id}`]: cluster,
};
const server = createServer(({ url = '' }, response) => {
  const body = bodiesByPath[url.split('?')[0]];
  response.writeHead(body ? 200 : 404).end(JSON.stringify(body));
});
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

async function renderRootComponent() {
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Swoop')!;
  const Root = getComponent();
  await renderAsync(<Root />);
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  appConfig.apiBaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  require('../../index');
});

beforeEach(() => {
  useOnboardingStore.getState().completeOnboarding();
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

it('updates the widget in a headless task, with no component mounted', async () => {
  const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall!;

  await runHeadlessTask({ taskId: 'task-id', timeout: false });

  const [itemsJson] = jest.mocked(NativeWidget.setItems).mock.lastCall!;
  expect(JSON.parse(itemsJson)).toMatchObject([{ headline: 'Arsenal agree Varela deal' }]);
});

it('hides the splash screen', async () => {
  await renderRootComponent();

  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
});

it('loads the feed from the address in app.json', async () => {
  await renderRootComponent();

  expect(await screen.findByText('Arsenal agree Varela deal')).toBeOnTheScreen();
});

it('opens the cluster of the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({
    notification: { id: cluster.id },
    pressAction: { id: 'default' },
  });

  await renderRootComponent();

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ClusterDetail',
      params: { clusterId: cluster.id },
    }),
  );
});
