import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDraftsStore } from '../../store/draftsStore';
import { spacing } from '../../styles';
import { UnsentCommentCard } from '../comments/UnsentCommentCard';
import { EmptyState } from '../ui';

/** Explains that a post was removed, and shows the text that the member had not sent to it. */
export function UnavailablePost({ postId, onClose }: { postId: string; onClose: () => void }) {
  const unsentComments = useDraftsStore(state => state.unsentComments);

  // No composer is left to show the draft, so it becomes an unsent comment.
  useEffect(() => {
    useDraftsStore.getState().submitCommentDraft({ targetType: 'post', targetId: postId });
  }, [postId]);

  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <EmptyState
        icon={MessageSquareOff}
        title="This post is no longer available"
        hint="Its author deleted it, or a moderator hid it."
        action={{ label: 'Go back', onPress: onClose }}
      />
      {unsentComments
        .filter(comment => comment.targetId === postId)
        .map(comment => (
          <UnsentCommentCard key={comment.id} comment={comment} />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
});
