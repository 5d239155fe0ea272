import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../styles';
import { getDisplayHost, isWebUrl } from '../../utils/urls';

const INITIAL_PROGRESS = 0.1;

export function ArticleBrowserScreen({ route }: RootScreenProps<'ArticleBrowser'>) {
  const { WebView } = useServices();
  const isOnline = useIsOnline();
  const [currentUrl, setCurrentUrl] = useState(route.params.url);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasError, setHasError] = useState(!isOnline);
  const { shareLink } = useLinkActions(route.params);
  const { openLinkExternally } = useLinkActions({ ...route.params, url: currentUrl });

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
        <ErrorState
          title="Couldn't load this page"
          message={
            isOnline
              ? "The site didn't respond."
              : "You're offline. Connect to read the full article."
          }
          onRetry={reloadArticle}
        />
      ) : (
        <View style={styles.page}>
          <WebView
            url={route.params.url}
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
  progressBar: { position: 'absolute', top: 0, height: 2, backgroundColor: colors.brand },
});
