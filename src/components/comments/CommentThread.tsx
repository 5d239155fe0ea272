import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { Comment } from '../../api';
import { useCommentRows, useComments, type CommentRow } from '../../hooks/community/useComments';
import { useLiveUpdates } from '../../hooks/community/useLiveUpdates';
import { useThreadScroll } from '../../hooks/community/useThreadScroll';
import { spacing } from '../../styles';
import type { CommentTarget } from '../../utils/community/content';
import { ContentActionsSheet } from '../community/ContentActionsSheet';
import { ContributionNotice } from '../community/ContributionNotice';
import { Button, useRefreshControl } from '../ui';
import { CommentComposer } from './CommentComposer';
import { CommentsHeader } from './CommentsHeader';
import { CommentsPlaceholder } from './CommentsPlaceholder';
import { PendingComment } from './PendingComment';
import { SentComment } from './SentComment';

export interface CommentThreadProps {
  target: CommentTarget;
  /** Scrolls with the comments, above them. */
  header: ReactNode;
  /** Refetches what `header` shows. */
  onRefresh?: () => Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
  isClosed?: boolean;
}

/** The live comments of a cluster or post, with the pinned composer. Needs `Screen avoidsKeyboard`. */
export function CommentThread({
  target,
  header,
  onRefresh,
  onScroll,
  isClosed = false,
}: CommentThreadProps) {
  const query = useComments(target);
  const rows = useCommentRows(target, query.data?.comments);
  const scroll = useThreadScroll(rows);
  const isLive = useLiveUpdates(target, scroll.recordLiveComment);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const [selectedComment, setSelectedComment] = useState<Comment>();

  const renderRow = useCallback(
    ({ item }: { item: CommentRow }) =>
      item.type === 'sent' ? (
        <SentComment comment={item.comment} onOpenActions={setSelectedComment} />
      ) : (
        <PendingComment comment={item.comment} />
      ),
    [],
  );

  return (
    <>
      <ContributionNotice />
      <View style={styles.thread}>
        <FlashList
          {...scroll.listProps}
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.comment.id}
          getItemType={row => row.type}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          onScroll={onScroll}
          onScrollBeginDrag={Keyboard.dismiss}
          ListHeaderComponent={
            <>
              {header}
              <CommentsHeader query={query} isLive={isLive && !isClosed} />
              {(!query.data || rows.length === 0) && <CommentsPlaceholder query={query} />}
            </>
          }
        />
        {scroll.hasUnseenComment && (
          <Button
            label="New comments"
            icon={ArrowDown}
            size="small"
            onPress={scroll.scrollToEnd}
            style={styles.newCommentsButton}
          />
        )}
      </View>
      <CommentComposer
        target={target}
        isClosed={isClosed}
        onSubmit={scroll.setSubmittedCommentId}
      />
      {selectedComment && (
        <ContentActionsSheet
          content={selectedComment}
          onClose={() => setSelectedComment(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  newCommentsButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
