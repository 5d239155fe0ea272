import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import { isWebUrl } from '../utils/urls';
import type { WebViewProps } from './WebViewComponent';

// The library passes every URL outside `originWhitelist` to Linking, which would let a page open
// other apps. Listing all origins leaves the decision to onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function PlatformWebView({ url, onProgress, onUrlChange, onError }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!canGoBack || !isScreenFocused) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, isScreenFocused]);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      // Embedded frames start at about:blank or about:srcdoc.
      onShouldStartLoadWithRequest={request =>
        isWebUrl(request.url) || request.url.startsWith('about:')
      }
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onNavigationStateChange={state => {
        setCanGoBack(state.canGoBack);
        if (isWebUrl(state.url)) {
          onUrlChange(state.url);
        }
      }}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      setSupportMultipleWindows={false}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
    />
  );
}
