import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback, useEffect, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import type { ClusterListQuery } from '../../hooks/useClusterList';
import { useVisibleClusters } from '../../hooks/useVisibleClusters';
import { useServices } from '../../services/ServicesContext';
import { usePreferencesStore } from '../../store/preferencesStore';
import { selectIsAdFree, useSessionStore } from '../../store/sessionStore';
import type { VisibleCluster } from '../../utils/blocks';
import { buildClusterRows, type ClusterRow } from '../../utils/clusterRows';
import { loadNextPage } from '../../utils/paging';
import { EmptyState, ListFooter, RefreshErrorNotice, useRefreshControl } from '../ui';
import { ClusterActionSheet } from './ClusterActionSheet';
import { ClusterCard } from './ClusterCard';
import { ClusterListError } from './ClusterListError';
import { ClusterListSkeleton } from './ClusterListSkeleton';
import { OpenClusterSheetContext } from './ClusterPressable';

// By default FlashList holds the first visible row in place, which hides rows that a refresh adds above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface ClusterListProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollsToTop'> {
  query: ClusterListQuery;
  /** `feed` adds large cards and ads. */
  variant?: 'feed' | 'thumbnail';
  /** The topic of the enclosing page, for which cards show no chip. */
  omittedTopicId?: string;
  header?: ReactElement;
  /** Shown when the server has no clusters for the query. */
  empty: ReactElement | null;
  /** Replaces ClusterCard. Wrap the row in ClusterPressable. */
  renderCluster?: (visibleCluster: VisibleCluster, position: { isLast: boolean }) => ReactElement;
  ref?: Ref<FlashListRef<ClusterRow>>;
}

/** A paged list of clusters with blocks applied, its loading states and the long-press sheet. */
export function ClusterList({
  query,
  variant = 'thumbnail',
  omittedTopicId,
  header,
  empty,
  renderCluster,
  ...listProps
}: ClusterListProps) {
  const clusters = query.data;
  const navigation = useNavigation();
  const { AdCard } = useServices().ads;
  const visibleClusters = useVisibleClusters(clusters);
  const isCollapsed = usePreferencesStore(state => state.collapsedMode);
  const isAdFree = useSessionStore(selectIsAdFree);
  const [sheetCluster, setSheetCluster] = useState<VisibleCluster>();
  const refreshList = () => query.refetch();
  const refreshControl = useRefreshControl(refreshList);

  const hasLargeCards = variant === 'feed';
  const hasAds = variant === 'feed' && !isAdFree;
  const rows = useMemo(
    () => buildClusterRows(visibleClusters, { isCollapsed, hasLargeCards, hasAds }),
    [visibleClusters, isCollapsed, hasLargeCards, hasAds],
  );

  // FlashList never calls onEndReached for an empty list, so paging past blocked pages starts here.
  useEffect(() => {
    if (rows.length === 0) {
      loadNextPage(query);
    }
  }, [rows, query]);

  const renderRow = useCallback(
    ({ item: row, index }: ListRenderItemInfo<ClusterRow>) => {
      if (row.type === 'ad') {
        return <AdCard />;
      }
      return (
        renderCluster?.(row.visibleCluster, { isLast: index === rows.length - 1 }) ?? (
          <ClusterCard
            visibleCluster={row.visibleCluster}
            layout={row.type}
            omittedTopicId={omittedTopicId}
          />
        )
      );
    },
    [AdCard, omittedTopicId, renderCluster, rows.length],
  );

  function renderEmptyState() {
    if (!clusters && query.error) {
      return <ClusterListError error={query.error} onRetry={refreshList} />;
    }
    if (query.isFetchNextPageError) {
      return null;
    }
    if (!clusters || query.hasNextPage) {
      return <ClusterListSkeleton isCollapsed={isCollapsed} hasLargeCards={hasLargeCards} />;
    }
    if (clusters.length === 0) {
      return empty;
    }
    return (
      <EmptyState
        icon={EyeOff}
        title="Every story here is hidden"
        hint="Your blocks or language setting hide them all."
        action={{ label: 'Review blocks', onPress: () => navigation.navigate('Blocked') }}
      />
    );
  }

  return (
    <OpenClusterSheetContext value={setSheetCluster}>
      {query.isRefetchError && <RefreshErrorNotice onRetry={refreshList} />}
      <FlashList
        {...listProps}
        testID="cluster-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<ListFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {sheetCluster && (
        <ClusterActionSheet
          visibleCluster={sheetCluster}
          onClose={() => setSheetCluster(undefined)}
        />
      )}
    </OpenClusterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
