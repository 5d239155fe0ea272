import { View } from 'react-native';
import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { createIdleWebSocket } from '../../dev/fakes/idleWebSocket';
import { unencryptedStorage } from '../../dev/fakes/unencryptedStorage';
import { PlaceholderAdCard } from '../../src/components/feed/PlaceholderAdCard';
import type { Services } from '../../src/services/Services';
import type { WebViewProps } from '../../src/services/WebViewComponent';

/** Tests read `props.url` and fire `progress`, `urlChange` and `error` on this element. */
function FakeWebView(props: WebViewProps) {
  return <View testID="web-view" {...props} />;
}

export function createTestServices(): Services {
  return {
    ...createFakeDeviceServices(),
    apiBaseUrl: 'http://api.test',
    ads: { AdCard: PlaceholderAdCard },
    clipboard: { setString: jest.fn() },
    createWebSocket: jest.fn(createIdleWebSocket),
    openExternalUrl: jest.fn(async () => {}),
    secureStorage: unencryptedStorage,
    share: { shareLink: jest.fn(async () => {}) },
    splash: { hide: jest.fn(async () => {}) },
    WebView: FakeWebView,
  };
}
