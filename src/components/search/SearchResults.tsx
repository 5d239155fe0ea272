import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api';
import { useClusterList } from '../../hooks/useClusterList';
import { useTopicList } from '../../hooks/useTopicList';
import { spacing } from '../../styles';
import type { ClusterRow } from '../../utils/clusterRows';
import { ClusterList } from '../feed/ClusterList';
import { TopicListPlaceholder } from '../topics/TopicListPlaceholder';
import { TopicRow, TopicRowsSkeleton } from '../topics/TopicRow';
import { AppText, ErrorState, SectionHeader } from '../ui';

/** Keeps the first story above the keyboard. */
const MAX_TOPIC_COUNT = 3;

export const SearchResults = memo(({ searchText }: { searchText: string }) => {
  const listRef = useRef<FlashListRef<ClusterRow>>(null);
  const topicsQuery = useTopicList({ q: searchText });
  const clustersQuery = useClusterList({ q: searchText });
  const topics = topicsQuery.data?.slice(0, MAX_TOPIC_COUNT) ?? [];
  const hasTopics = topics.length > 0;
  const hasClusters = Boolean(clustersQuery.data?.length);
  const refetchResults = () => Promise.all([topicsQuery.refetch(), clustersQuery.refetch()]);

  // The list stays mounted across searches, so that it recycles its rows.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  if (clustersQuery.isLoadingError) {
    const { message } = describeError(clustersQuery.error);
    return <ErrorState title="Couldn't search" message={message} onRetry={refetchResults} />;
  }
  return (
    <ClusterList
      ref={listRef}
      query={{ ...clustersQuery, refetch: refetchResults }}
      header={
        <>
          {hasTopics && <SectionHeader title="Topics" />}
          {topics.map(topic => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
          {(hasTopics || hasClusters) && <SectionHeader title="Stories" />}
        </>
      }
      empty={
        hasTopics ? (
          <AppText color="textMuted" style={styles.noClusters}>
            No matching stories in the last 90 days.
          </AppText>
        ) : (
          <TopicListPlaceholder
            query={topicsQuery}
            searchText={searchText}
            skeleton={<TopicRowsSkeleton rowCount={MAX_TOPIC_COUNT} />}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  noClusters: { paddingHorizontal: spacing.gutter },
});
