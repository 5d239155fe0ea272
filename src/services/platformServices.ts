import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { keychainStorage } from './keychainStorage';
import { PlatformWebView } from './PlatformWebView';
import type { Services } from './Services';

/** The services that only wrap a platform API. */
export const platformServices = {
  clipboard: Clipboard,
  createWebSocket: url => new WebSocket(url),
  openExternalUrl: url => Linking.openURL(url),
  secureStorage: keychainStorage,
  share: {
    async shareLink({ title, url }) {
      // Android's share intent has no URL field.
      await Share.share(
        Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
      );
    },
  },
  splash: { hide: () => BootSplash.hide({ fade: true }) },
  WebView: PlatformWebView,
} satisfies Partial<Services>;
