import { StyleSheet, View } from 'react-native';
import {
  discardUnsentComment,
  useIsSendingComment,
  useSendComment,
} from '../../hooks/community/useComments';
import { useCanContribute } from '../../hooks/community/useMember';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useDraftsStore, type UnsentComment } from '../../store/draftsStore';
import { useSessionStore } from '../../store/sessionStore';
import { spacing } from '../../styles';
import { AppText, InlineError, TextButton } from '../ui';
import { CommentBubble } from './CommentBubble';

const { editUnsentComment } = useDraftsStore.getState();

/** A comment that is being sent, or that failed and waits for the member's decision. */
export function PendingComment({ comment }: { comment: UnsentComment }) {
  const profile = useSessionStore(state => state.profile);
  const author = profile?.displayName
    ? { id: profile.id, displayName: profile.displayName }
    : undefined;
  const isSending = useIsSendingComment(comment.id);
  const canContribute = useCanContribute();
  const requireSignIn = useRequireSignIn();
  const { mutate: sendComment } = useSendComment();

  function retryComment() {
    // Signing in to another account discards the comment before this runs.
    if (useDraftsStore.getState().unsentComments.includes(comment)) {
      sendComment(comment);
    }
  }

  return (
    <CommentBubble author={author} hasError={!isSending}>
      <AppText variant="caption" weight="semiBold" color={isSending ? 'textMuted' : 'text'}>
        {isSending ? 'Sending…' : 'Not sent'}
      </AppText>
      <AppText color={isSending ? 'textMuted' : 'textBody'}>{comment.text}</AppText>
      {!isSending && (
        <View style={styles.failure}>
          <InlineError message={comment.errorMessage} />
          <View style={styles.actions}>
            <TextButton
              label="Retry"
              weight="semiBold"
              disabled={!canContribute}
              onPress={() => requireSignIn('comment', retryComment)}
            />
            <TextButton label="Edit" color="textBody" onPress={() => editUnsentComment(comment)} />
            <TextButton
              label="Discard"
              color="textBody"
              onPress={() => discardUnsentComment(comment)}
            />
          </View>
        </View>
      )}
    </CommentBubble>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
