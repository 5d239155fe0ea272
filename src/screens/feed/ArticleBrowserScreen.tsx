import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { colors, spacing } from '../../styles';
import { getDisplayHost, isWebUrl, upgradeToHttps } from '../../utils/urls';

const INITIAL_PROGRESS = 0.1;

export function ArticleBrowserScreen({ route }: RootScreenProps<'ArticleBrowser'>) {
  const { WebView } = useServices();
  const isOnline = useIsOnline();
  const [currentUrl, setCurrentUrl] = useState(route.params.url);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasError, setHasError] = useState(!isOnline);
  const { shareLink } = useLinkActions(route.params);
  // After an error, the original URL also reaches a site that has no HTTPS.
  const externalUrl = hasError ? route.params.url : currentUrl;
  const { openLinkExternally } = useLinkActions({ ...route.params, url: externalUrl });

  function reloadArticle() {
    setCurrentUrl(route.params.url);
    setProgress(INITIAL_PROGRESS);
    setHasError(!isOnline);
  }

  if (!isWebUrl(route.params.url)) {
    return (
      <Screen>
        <ScreenHeader leading="close" />
        <EmptyState icon={Unlink} title="Can't open this link" hint="Swoop opens only web pages." />
      </Screen>
    );
  }
  return (
    <Screen avoidsKeyboard>
      <ScreenHeader
        leading="close"
        title={getDisplayHost(currentUrl)}
        trailing={
          <>
            <IconButton icon={Share} accessibilityLabel="Share" onPress={shareLink} />
            <IconButton
              icon={ExternalLink}
              accessibilityLabel="Open in browser"
              onPress={openLinkExternally}
            />
          </>
        }
      />
      {hasError ? (
        <>
          <ErrorState
            title="Couldn't load this page"
            message={
              isOnline
                ? "The site didn't respond."
                : "You're offline. Connect to read the full article."
            }
            onRetry={reloadArticle}
          />
          {isOnline && (
            <Button
              label="Try in your browser"
              variant="secondary"
              onPress={openLinkExternally}
              style={styles.browserButton}
            />
          )}
        </>
      ) : (
        <View style={styles.page}>
          <WebView
            url={upgradeToHttps(route.params.url)}
            onProgress={setProgress}
            onUrlChange={setCurrentUrl}
            onError={() => setHasError(true)}
          />
          {progress < 1 && (
            <View
              accessible
              role="progressbar"
              aria-label="Loading page"
              aria-valuenow={Math.round(progress * 100)}
              style={[styles.progressBar, { width: `${progress * 100}%` }]}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  browserButton: { margin: spacing.gutter },
  progressBar: { position: 'absolute', top: 0, height: 2, backgroundColor: colors.brand },
});
