import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useMemo, useState } from 'react';
import { isClientError } from '../../api';
import { ClusterHeaderActions } from '../../components/clusterDetail/ClusterHeaderActions';
import { ClusterLoadState } from '../../components/clusterDetail/ClusterLoadState';
import { ClusterOverview } from '../../components/clusterDetail/ClusterOverview';
import { ClusterDiscussion } from '../../components/comments/ClusterDiscussion';
import {
  EmptyState,
  OfflineBanner,
  RefreshErrorNotice,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useCluster } from '../../hooks/useCluster';
import { useContentFilters } from '../../hooks/useContentFilters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { useOpenedClustersStore } from '../../store/openedClustersStore';
import { removeBlockedSources } from '../../utils/blocks';

/** Past this scroll offset the headline has left the screen, and the header repeats it. */
const HEADLINE_END_OFFSET = 260;

export function ClusterDetailScreen({ navigation, route }: RootScreenProps<'ClusterDetail'>) {
  const { cluster, query } = useCluster(route.params.clusterId);
  const filters = useContentFilters();
  const isOnline = useIsOnline();
  const [isHeadlineHidden, setIsHeadlineHidden] = useState(false);
  const visibleCluster = useMemo(
    () => cluster && removeBlockedSources(cluster, filters),
    [cluster, filters],
  );
  const refreshCluster = () => query.refetch();

  useEffect(() => {
    if (cluster) {
      useOpenedClustersStore.getState().recordOpenedCluster(cluster);
    }
  }, [cluster]);

  if (!visibleCluster) {
    return (
      <Screen>
        <ScreenHeader />
        <OfflineBanner />
        {cluster ? (
          <EmptyState
            icon={EyeOff}
            title="This story is hidden"
            hint="You've blocked every source that covered it."
            action={{ label: 'Review blocks', onPress: () => navigation.navigate('Blocked') }}
          />
        ) : (
          <ClusterLoadState error={query.error} onRetry={refreshCluster} />
        )}
      </Screen>
    );
  }

  // A saved story that the server has deleted answers 404, which a retry cannot fix.
  const hasRefreshError = query.isError && isOnline && !isClientError(query.error);
  return (
    <Screen avoidsKeyboard>
      <ScreenHeader
        title={isHeadlineHidden ? visibleCluster.leadArticle.title : undefined}
        trailing={<ClusterHeaderActions visibleCluster={visibleCluster} />}
      />
      {hasRefreshError && <RefreshErrorNotice onRetry={refreshCluster} />}
      <ClusterDiscussion
        // A link to another story reuses this screen; the key resets its scroll position and draft.
        key={visibleCluster.cluster.id}
        cluster={visibleCluster.cluster}
        header={<ClusterOverview visibleCluster={visibleCluster} />}
        onRefresh={refreshCluster}
        onScroll={event =>
          setIsHeadlineHidden(event.nativeEvent.contentOffset.y > HEADLINE_END_OFFSET)
        }
      />
    </Screen>
  );
}
