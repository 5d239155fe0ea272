import { StyleSheet, View } from 'react-native';
import { discardUnsentComment, useIsSendingComment } from '../../hooks/community/useComments';
import { useCopyText } from '../../hooks/community/useCopyText';
import type { UnsentComment } from '../../store/draftsStore';
import { colors, radii, spacing } from '../../styles';
import { AppText, TextButton } from '../ui';

const MAX_LINE_COUNT = 4;

interface UnsentCommentCardProps {
  comment: UnsentComment;
  /** Absent when the comment's thread no longer exists. */
  onOpenThread?: () => void;
}

/** An unsent comment outside its thread. Renders nothing while the comment is being sent. */
export function UnsentCommentCard({ comment, onOpenThread }: UnsentCommentCardProps) {
  const isSending = useIsSendingComment(comment.id);
  const copyText = useCopyText();

  if (isSending) {
    return null;
  }
  return (
    <View style={styles.card}>
      <AppText variant="caption" weight="semiBold" color="error">
        Comment not sent
      </AppText>
      <AppText color="textBody" numberOfLines={MAX_LINE_COUNT}>
        {comment.text}
      </AppText>
      <View style={styles.actions}>
        {onOpenThread && <TextButton label="Open" weight="semiBold" onPress={onOpenThread} />}
        <TextButton label="Copy text" onPress={() => copyText(comment.text)} />
        <TextButton
          label="Discard"
          color="textBody"
          onPress={() => discardUnsentComment(comment)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginTop: spacing.gap,
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.row,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
