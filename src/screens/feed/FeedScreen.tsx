import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedSegment } from '../../api/clusterCache';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { FeedSegmentList } from '../../components/feed/FeedSegmentList';
import { OfflineBanner, Screen, SegmentedControl, type Segment } from '../../components/ui';
import { usePreferencesStore } from '../../store/preferencesStore';
import { spacing } from '../../styles';

const SEGMENTS: Segment<FeedSegment>[] = [
  { value: 'top', label: 'Top' },
  { value: 'following', label: 'My Feed' },
  { value: 'doneDeals', label: 'Done Deals' },
];

export function FeedScreen() {
  const [activeSegment, setActiveSegment] = useState<FeedSegment>('top');
  // A segment mounts on its first visit and then stays mounted, to keep its scroll position.
  const [mountedSegments, setMountedSegments] = useState<FeedSegment[]>(['top']);
  const followedTopics = usePreferencesStore(state => state.followedTopics);
  // Sorted ids give equal follows the same URL, and so the same cached response.
  const followedTopicIds = useMemo(
    () => (followedTopics.length > 0 ? followedTopics.map(topic => topic.id).sort() : undefined),
    [followedTopics],
  );

  function selectSegment(segment: FeedSegment) {
    setActiveSegment(segment);
    setMountedSegments(segments => [...new Set([...segments, segment])]);
  }

  return (
    <Screen isTab>
      <FeedHeader />
      <SegmentedControl
        segments={SEGMENTS}
        value={activeSegment}
        onChange={selectSegment}
        style={styles.segments}
      />
      <OfflineBanner />
      <View style={styles.lists}>
        {mountedSegments.map(segment => {
          const topicIds = segment === 'following' ? followedTopicIds : undefined;
          return (
            <FeedSegmentList
              key={[segment, topicIds].join()}
              segment={segment}
              topicIds={topicIds}
              isActive={segment === activeSegment}
            />
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: 2 },
  lists: { flex: 1 },
});
