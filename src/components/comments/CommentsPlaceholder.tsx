import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api';
import type { useComments } from '../../hooks/community/useComments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radii, spacing } from '../../styles';
import { AVATAR_SIZE } from '../community/MemberAvatar';
import { AppText, Icon, Skeleton, SkeletonBlock, TextButton, type IconComponent } from '../ui';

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
      <Message icon={MessageCircle} title="No comments yet" hint="Be the first to have your say." />
    );
  }
  if (!isOnline) {
    return (
      <Message
        icon={CloudOff}
        title="Comments need a connection"
        hint="They load when you're back online."
      />
    );
  }
  return (
    <Message
      icon={CloudOff}
      title="Couldn't load comments"
      hint={describeError(query.error).message}
    >
      <TextButton label="Try again" weight="semiBold" onPress={query.refetch} />
    </Message>
  );
}

interface MessageProps {
  icon: IconComponent;
  title: string;
  hint: string;
  children?: ReactNode;
}

function Message({ icon, title, hint, children }: MessageProps) {
  return (
    <View style={styles.message}>
      <Icon icon={icon} size={28} color="textMuted" strokeWidth={1.6} />
      <AppText variant="headline" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  skeletonRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  message: { alignItems: 'center', gap: 2, padding: spacing.lg },
  title: { marginTop: spacing.sm },
});
