import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Member, ModerationItem, ModerationQueue } from '../../api';
import { useCreateModerationAction, useModerationQueue } from '../../hooks/community/useModeration';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../styles';
import { PagedList } from '../community/PagedList';
import { ConfirmationSheet, EmptyState, OfflineBanner, SegmentedControl } from '../ui';
import { ModerationCard } from './ModerationCard';

const EMPTY_STATES: Record<ModerationQueue, { title: string; hint: string }> = {
  reported: { title: 'All clear', hint: 'Reported posts, comments and members appear here.' },
  recent: { title: 'Nothing new', hint: 'The latest posts and comments appear here.' },
  hidden: { title: 'Nothing hidden', hint: 'Hidden content and suspended members appear here.' },
};

export function ModerationQueues() {
  const [queue, setQueue] = useState<ModerationQueue>('reported');
  const [memberToSuspend, setMemberToSuspend] = useState<Member>();
  const query = useModerationQueue(queue);
  const reportedCount = useModerationQueue('reported').data?.reportedCount;
  const hasLargeText = useHasLargeText();
  const reportedLabel = reportedCount && !hasLargeText ? `Reported (${reportedCount})` : 'Reported';
  const { mutate: createModerationAction } = useCreateModerationAction();

  const renderItem = useCallback(
    ({ item }: { item: ModerationItem }) => (
      <ModerationCard item={item} onSuspend={setMemberToSuspend} />
    ),
    [],
  );

  return (
    <>
      <SegmentedControl
        segments={[
          { value: 'reported', label: reportedLabel },
          { value: 'recent', label: 'Recent' },
          { value: 'hidden', label: 'Hidden' },
        ]}
        value={queue}
        onChange={setQueue}
        style={styles.queueSwitch}
      />
      <OfflineBanner message="You're offline. Moderation is paused." />
      <PagedList
        key={queue}
        query={query}
        data={query.data?.items}
        renderItem={renderItem}
        keyExtractor={item => `${item.targetType}:${item.targetId}`}
        errorTitle="Couldn't load the queue"
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            {...EMPTY_STATES[queue]}
            action={{ label: 'Check again', onPress: query.refetch }}
          />
        }
      />
      {memberToSuspend && (
        <ConfirmationSheet
          isVisible
          title={`Suspend ${memberToSuspend.displayName}?`}
          message="They can still read, but not post, comment, vote or tag. You can lift this in Hidden."
          confirmLabel="Suspend member"
          onConfirm={() =>
            createModerationAction({
              action: 'suspend',
              targetType: 'member',
              targetId: memberToSuspend.id,
            })
          }
          onClose={() => setMemberToSuspend(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  queueSwitch: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
