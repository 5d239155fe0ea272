import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api';
import type { useComments } from '../../hooks/community/useComments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radii, spacing } from '../../styles';
import { CompactEmptyState } from '../community/CompactEmptyState';
import { AVATAR_SIZE } from '../community/MemberAvatar';
import { Skeleton, SkeletonBlock } from '../ui';

const SKELETON_BUBBLE_WIDTHS = ['72%', '54%', '64%'] as const;

/** Stands in for a thread that is loading, failed to load or is empty. */
export function CommentsPlaceholder({ query }: { query: ReturnType<typeof useComments> }) {
  const isOnline = useIsOnline();

  if (query.isPending) {
    return (
      <Skeleton accessibilityLabel="Loading comments" style={styles.skeleton}>
        {SKELETON_BUBBLE_WIDTHS.map(width => (
          <View key={width} style={styles.skeletonRow}>
            <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
            <SkeletonBlock width={width} height={57} radius={radii.panel} />
          </View>
        ))}
      </Skeleton>
    );
  }
  if (query.data) {
    return (
      <CompactEmptyState
        icon={MessageCircle}
        title="No comments yet"
        hint="Be the first to have your say."
      />
    );
  }
  if (!isOnline) {
    return (
      <CompactEmptyState
        icon={CloudOff}
        title="Comments need a connection"
        hint="They load when you're back online."
      />
    );
  }
  return (
    <CompactEmptyState
      icon={CloudOff}
      title="Couldn't load comments"
      hint={describeError(query.error).message}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  skeletonRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
