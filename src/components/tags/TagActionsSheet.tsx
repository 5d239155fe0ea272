import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Tag } from '../../api';
import { showMutationError } from '../../hooks/community/mutationEffects';
import { useCanContribute, useIsModerator } from '../../hooks/community/useMember';
import { useCreateTag, useRemoveTag } from '../../hooks/community/useTags';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { spacing } from '../../styles';
import { describeTag } from '../../utils/community/tags';
import { AppText, BottomSheet, Confirmation, SheetRow } from '../ui';

interface TagActionsSheetProps {
  clusterId: string;
  tag: Tag;
  onClose: () => void;
}

export function TagActionsSheet({ clusterId, tag, onClose }: TagActionsSheetProps) {
  const { topic } = tag;
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  const canContribute = useCanContribute();
  const requireSignIn = useRequireSignIn();
  const { mutateAsync: createTag } = useCreateTag(clusterId);
  const { mutate: removeTag } = useRemoveTag(clusterId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const addOwnTag = () => createTag({ topicId: topic.id }).catch(showMutationError);

  if (isConfirmingRemoval) {
    return (
      <BottomSheet isVisible title={`Remove “${topic.name}”?`} onClose={onClose}>
        <Confirmation
          message="It leaves this story for everyone, and can't be added again."
          confirmLabel="Remove"
          onConfirm={() => removeTag(topic)}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isVisible title={topic.name} onClose={onClose}>
      <AppText color="textMuted" style={styles.description}>
        {describeTag(tag)}
      </AppText>
      {!tag.isOwn && (
        <SheetRow
          label="Add this tag too"
          icon={Plus}
          disabled={!canContribute}
          onPress={() => requireSignIn('tag this story', addOwnTag)}
        />
      )}
      {topic.kind !== 'general' && (
        <SheetRow
          label="See all stories"
          icon={Newspaper}
          onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
        />
      )}
      {isModerator && (
        <SheetRow
          label="Remove tag"
          icon={Trash}
          isDestructive
          keepsSheetOpen
          disabled={!canContribute}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <SheetRow label="Close" icon={X} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
