import CopyPlus from 'lucide-react-native/icons/copy-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import type { Post } from '../../api';
import type { ConflictResolution } from '../../hooks/community/usePublishDraft';
import { spacing } from '../../styles';
import { AppText, BottomSheet, SheetRow } from '../ui';

interface DraftConflictSheetProps {
  earlierPost: Post;
  onResolve: (resolution: ConflictResolution) => void;
  onClose: () => void;
}

export function DraftConflictSheet({ earlierPost, onResolve, onClose }: DraftConflictSheetProps) {
  return (
    <BottomSheet isVisible title="An earlier version went through" onClose={onClose}>
      <AppText color="textBody" style={styles.message}>
        {`“${earlierPost.title}” is already in Community. Replacing it deletes its comments and votes.`}
      </AppText>
      <SheetRow label="Replace it" icon={Repeat} onPress={() => onResolve('replace')} />
      <SheetRow label="Post this as well" icon={CopyPlus} onPress={() => onResolve('keepBoth')} />
      <SheetRow label="Keep writing" icon={PenLine} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
