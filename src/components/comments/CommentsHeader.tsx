import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api';
import type { useComments } from '../../hooks/community/useComments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { Button, InlineError, RefreshErrorNotice, SectionHeader, StatusChip } from '../ui';

interface CommentsHeaderProps {
  query: ReturnType<typeof useComments>;
  isLive: boolean;
}

export function CommentsHeader({ query, isLive }: CommentsHeaderProps) {
  const isOnline = useIsOnline();
  const commentCount = query.data?.commentCount;
  return (
    <>
      <SectionHeader
        title={commentCount ? formatCount(commentCount, 'comment') : 'Comments'}
        trailing={isLive && <StatusChip label="Live" tone="success" hasDot />}
      />
      {query.isRefetchError && isOnline && (
        <View style={styles.refreshError}>
          <RefreshErrorNotice onRetry={query.refetch} />
        </View>
      )}
      {query.hasNextPage && (
        <View style={styles.paging}>
          <Button
            label="Show earlier comments"
            variant="link"
            size="small"
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
          {query.isFetchNextPageError && (
            <InlineError message={describeError(query.error).message} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  refreshError: { paddingBottom: spacing.sm },
  paging: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
