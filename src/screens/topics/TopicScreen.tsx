import Ban from 'lucide-react-native/icons/ban';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError } from '../../api';
import { RadialGlow } from '../../components/artwork';
import { ClusterList } from '../../components/feed/ClusterList';
import { ClusterListSkeleton } from '../../components/feed/ClusterListSkeleton';
import { TimelineEntry } from '../../components/topics/TimelineEntry';
import { getTopicColor } from '../../components/topics/TopicAvatar';
import { TopicHeader, TopicHeaderSkeleton } from '../../components/topics/TopicHeader';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components/ui';
import { useClusterList } from '../../hooks/useClusterList';
import { useTopFeedFallback } from '../../hooks/useTopFeedFallback';
import { useTopic } from '../../hooks/useTopic';
import type { RootScreenProps } from '../../navigation/types';
import { selectTopicState, usePreferencesStore } from '../../store/preferencesStore';
import type { VisibleCluster } from '../../utils/blocks';
import { filterByTopics, sortNewestFirst } from '../../utils/feed';

/** The scroll offset at which the topic's name has left the screen. */
const HEADER_TITLE_OFFSET = 60;

function renderTimelineEntry(visibleCluster: VisibleCluster, { isLast }: { isLast: boolean }) {
  return <TimelineEntry visibleCluster={visibleCluster} isLast={isLast} />;
}

export function TopicScreen({ route }: RootScreenProps<'Topic'>) {
  const { topicId } = route.params;
  const { data: topic, error, refetch } = useTopic(topicId);
  const clustersQuery = useTopFeedFallback(
    useClusterList({ topicId }),
    useCallback(clusters => sortNewestFirst(filterByTopics(clusters, [topicId])), [topicId]),
  );
  const state = usePreferencesStore(preferences => selectTopicState(preferences, topicId));
  const [isScrolled, setIsScrolled] = useState(false);

  function renderContent() {
    if (!topic && error) {
      const retryQueries = () => Promise.all([refetch(), clustersQuery.refetch()]);
      return (
        <ErrorState
          title="Couldn't load this topic"
          message={describeError(error).message}
          onRetry={retryQueries}
        />
      );
    }
    if (!topic) {
      return (
        <>
          <TopicHeaderSkeleton />
          <ClusterListSkeleton isCollapsed={false} hasLargeCards={false} />
        </>
      );
    }
    if (state === 'block') {
      return (
        <ScrollView contentContainerStyle={styles.content}>
          <TopicHeader topic={topic} state={state} />
          <EmptyState
            icon={Ban}
            title={`You blocked ${topic.name}`}
            hint="These stories are hidden from your feeds, search and notifications."
          />
        </ScrollView>
      );
    }
    const isPlayer = topic.kind === 'player';
    return (
      <ClusterList
        query={clustersQuery}
        omittedTopicId={topicId}
        renderCluster={isPlayer ? renderTimelineEntry : undefined}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)}
        header={
          <>
            <TopicHeader topic={topic} state={state} />
            {clustersQuery.data?.length !== 0 && (
              <SectionHeader title={isPlayer ? 'The story so far' : 'Latest stories'} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Newspaper}
            title="All quiet for now"
            hint={`No transfer stories about ${topic.name} in the last 90 days.`}
          />
        }
      />
    );
  }

  return (
    <Screen backdrop={topic && <RadialGlow color={getTopicColor(topic)} />}>
      <ScreenHeader title={isScrolled ? topic?.name : undefined} />
      <OfflineBanner message="You're offline. Follows and blocks still work." />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
