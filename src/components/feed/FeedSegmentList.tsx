import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { FeedSegment } from '../../api/clusterCache';
import { useFeed } from '../../hooks/useFeed';
import { colors, radii, spacing } from '../../styles';
import type { ClusterRow } from '../../utils/clusterRows';
import { Button } from '../ui';
import { ClusterList } from './ClusterList';
import { FeedEmptyState } from './FeedEmptyState';
import { FollowTopicsNotice } from './FollowTopicsNotice';

/** Up to this scroll offset the list counts as being at its top. */
const TOP_OFFSET_TOLERANCE = 8;
const DETACHED_REF = { current: null };

interface FeedSegmentListProps {
  segment: FeedSegment;
  topicIds?: string[];
  isActive: boolean;
}

export function FeedSegmentList({ segment, topicIds, isActive }: FeedSegmentListProps) {
  const listRef = useRef<FlashListRef<ClusterRow>>(null);
  const isScrolledRef = useRef(false);
  const feed = useFeed({ segment, topicIds, isActive, isScrolledRef });
  useScrollToTop(isActive ? listRef : DETACHED_REF);

  function showNewClusters() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    feed.showLatestPage();
  }

  return (
    <View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, isActive ? styles.active : styles.inactive]}
    >
      <ClusterList
        ref={listRef}
        variant="feed"
        query={feed.query}
        header={segment === 'following' && !topicIds ? <FollowTopicsNotice /> : undefined}
        empty={<FeedEmptyState segment={segment} onRefresh={feed.query.refetch} />}
        scrollsToTop={isActive}
        onScroll={event => {
          isScrolledRef.current = event.nativeEvent.contentOffset.y > TOP_OFFSET_TOLERANCE;
        }}
      />
      {feed.isAutoRefreshing && (
        <ActivityIndicator
          accessibilityLabel="Refreshing"
          color={colors.text}
          style={styles.spinner}
        />
      )}
      {!feed.isAutoRefreshing && feed.hasNewClusters && (
        <Button
          label="New stories"
          icon={ArrowUp}
          size="small"
          onPress={showNewClusters}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  active: { zIndex: 1 },
  // `display: 'none'` would reset the list's scroll position.
  inactive: { opacity: 0, pointerEvents: 'none' },
  pill: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  spinner: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.gutter,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlActive,
  },
});
