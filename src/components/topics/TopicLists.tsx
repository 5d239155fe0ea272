import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import Star from 'lucide-react-native/icons/star';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Topic, TopicKind } from '../../api';
import { useTopicList } from '../../hooks/useTopicList';
import { usePreferencesStore } from '../../store/preferencesStore';
import { loadNextPage } from '../../utils/paging';
import { EmptyState, ListFooter, RefreshErrorNotice, useRefreshControl } from '../ui';
import { TopicListPlaceholder } from './TopicListPlaceholder';
import { TopicRow, TopicRowsSkeleton } from './TopicRow';

interface CatalogTopicListProps {
  kind?: TopicKind;
  searchText?: string;
}

export function CatalogTopicList({ kind, searchText = '' }: CatalogTopicListProps) {
  const query = useTopicList({ kind, q: searchText });
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <TopicList
      key={`${kind}:${searchText}`}
      data={query.data}
      scrollEnabled={!query.isPending}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      ListHeaderComponent={
        query.isRefetchError ? <RefreshErrorNotice onRetry={query.refetch} /> : null
      }
      ListEmptyComponent={
        <TopicListPlaceholder
          query={query}
          searchText={searchText}
          skeleton={<TopicRowsSkeleton rowCount={9} />}
        />
      }
      ListFooterComponent={<ListFooter query={query} />}
    />
  );
}

export function FollowedTopicList({ onBrowseClubs }: { onBrowseClubs: () => void }) {
  const followedTopics = usePreferencesStore(preferences => preferences.followedTopics);
  return (
    <TopicList
      data={followedTopics}
      ListEmptyComponent={
        <EmptyState
          icon={Star}
          title="No follows yet"
          hint="Follow clubs, leagues and players to fill My Feed with their news."
          action={{ label: 'Browse clubs', onPress: onBrowseClubs }}
        />
      }
    />
  );
}

function TopicList(listProps: Omit<FlashListProps<Topic>, 'renderItem'>) {
  const listRef = useRef<FlashListRef<Topic>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={topic => topic.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <TopicRow topic={item} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
