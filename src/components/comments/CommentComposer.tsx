import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { useSendComment } from '../../hooks/community/useComments';
import { useCanContribute } from '../../hooks/community/useMember';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useDraftsStore } from '../../store/draftsStore';
import { colors, sizes, spacing } from '../../styles';
import { getRoom, type CommentTarget } from '../../utils/community/content';
import { countCodePoints } from '../../utils/text';
import { AppText, AppTextInput, IconButton, InlineError } from '../ui';

const MAX_COMMENT_LENGTH = 1000;
const COUNTER_MIN_LENGTH = 900;

const { setCommentDraft, submitCommentDraft } = useDraftsStore.getState();

interface CommentComposerProps {
  target: CommentTarget;
  isClosed: boolean;
  onSubmit: (commentId: string) => void;
}

export function CommentComposer({ target, isClosed, onSubmit }: CommentComposerProps) {
  const text = useDraftsStore(state => state.commentDrafts[getRoom(target)] ?? '');
  const isEnabled = useCanContribute() && !isClosed;
  const requireSignIn = useRequireSignIn();
  const { mutate: sendComment } = useSendComment();
  const length = countCodePoints(text.trim());
  const isTooLong = length > MAX_COMMENT_LENGTH;
  const disabledPlaceholder = isClosed ? 'Comments are closed' : 'Commenting is paused';
  const canSend = isEnabled && length > 0 && !isTooLong;

  function sendDraft() {
    const comment = submitCommentDraft(target);
    if (comment) {
      sendComment(comment);
      onSubmit(comment.id);
    }
  }

  return (
    <View style={styles.composer}>
      {length >= COUNTER_MIN_LENGTH && (
        <View style={styles.row}>
          <View style={styles.lengthError}>
            {isTooLong && <InlineError message="At most 1,000 characters" />}
          </View>
          <AppText variant="caption" color={isTooLong ? 'error' : 'textMuted'}>
            {`${length}/${MAX_COMMENT_LENGTH}`}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <AppTextInput
          accessibilityLabel="Add a comment"
          aria-disabled={!isEnabled}
          placeholder={isEnabled ? 'Add a comment' : disabledPlaceholder}
          value={text}
          onChangeText={newText => setCommentDraft(target, newText)}
          editable={isEnabled}
          multiline
          style={[styles.input, !isEnabled && styles.disabledInput]}
        />
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Send comment"
          color="onPrimary"
          disabled={!canSend}
          onPress={() => requireSignIn('comment', sendDraft)}
          style={canSend ? styles.sendButton : styles.disabledSendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.gap },
  lengthError: { flex: 1 },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: spacing.gutter,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceRaised,
  },
  disabledInput: { color: colors.textMuted, backgroundColor: colors.transparent },
  sendButton: { backgroundColor: colors.primary },
  disabledSendButton: { backgroundColor: colors.control },
});
