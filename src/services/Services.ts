import type { AdService } from './AdService';
import type { DeviceServices } from './DeviceServices';
import type { SecureStorage } from './SecureStorage';
import type { ShareService } from './ShareService';
import type { WebViewComponent } from './WebViewComponent';

/** Everything that needs a native module or an address. Each entry point supplies one. */
export interface Services extends DeviceServices {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  ads: AdService;
  clipboard: { setString(text: string): void };
  createWebSocket(url: string): WebSocket;
  openExternalUrl(url: string): Promise<void>;
  secureStorage: SecureStorage;
  share: ShareService;
  splash: { hide(): Promise<void> };
  WebView: WebViewComponent;
}
