import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles';
import { loadNextPage } from '../../utils/paging';
import { ListFooter, RefreshErrorNotice, useRefreshControl } from '../ui';
import { LoadErrorState } from './LoadErrorState';
import { PostSkeleton } from './PostSkeleton';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: UseInfiniteQueryResult;
  errorTitle: string;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Refetches what `header` shows. */
  onRefresh?: () => Promise<unknown>;
}

/** A list of post-shaped rows with paging, pull to refresh, and loading and error states. */
export function PagedList<Item>({
  query,
  errorTitle,
  emptyState,
  header,
  onRefresh,
  ...listProps
}: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isOnline = useIsOnline();
  const refetch = () => Promise.all([query.refetch(), onRefresh?.()]);
  const refreshControl = useRefreshControl(refetch);
  useScrollToTop(listRef);

  function renderPlaceholder() {
    if (query.isPending) {
      return <PostSkeleton rowCount={4} />;
    }
    return query.isLoadingError ? (
      <LoadErrorState title={errorTitle} query={{ error: query.error, refetch }} />
    ) : (
      emptyState
    );
  }

  return (
    <>
      {query.isRefetchError && isOnline && <RefreshErrorNotice onRetry={refetch} />}
      <FlashList
        ref={listRef}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        scrollEnabled={!query.isPending}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<ListFooter query={query} />}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // With the footer, the padding keeps the last row clear of the floating button.
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
});
