import { AppRegistry, Linking } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../src/app/registerApp';
import { PlaceholderAdCard } from '../../src/components/feed/PlaceholderAdCard';
import type { Services } from '../../src/services/Services';
import { showToast } from '../../src/store/toastStore';
import { unencryptedStorage } from '../fakes/unencryptedStorage';
import { browserGlobals } from './browserGlobals';
import { IframeWebView } from './IframeWebView';
import { setUpPreviewDeviceServices } from './previewDeviceServices';

/** Runs the app in the browser, with a stand-in for each native service. */
export function startPreview(overrides: Partial<Services> = {}): void {
  const { previewConfig, navigator } = browserGlobals;
  registerApp({
    ...setUpPreviewDeviceServices(),
    apiBaseUrl: previewConfig.apiBaseUrl,
    ads: { AdCard: PlaceholderAdCard },
    clipboard: { setString: text => navigator.clipboard.writeText(text) },
    createWebSocket: url => new WebSocket(url),
    openExternalUrl: url => Linking.openURL(url),
    secureStorage: unencryptedStorage,
    share: { shareLink: async ({ url }) => showToast(`A phone would share ${url}`) },
    splash: { hide: async () => {} },
    WebView: IframeWebView,
    ...overrides,
  });
  AppRegistry.runApplication(appName, { rootTag: previewConfig.rootTag });
}
