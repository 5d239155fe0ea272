import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet, View } from 'react-native';
import type { Member, ModerationActionType, ModerationItem } from '../../api';
import { useMemberId } from '../../hooks/community/useMember';
import { useCreateModerationAction } from '../../hooks/community/useModeration';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, spacing } from '../../styles';
import { Button, IconButton, type IconComponent } from '../ui';

const ACTION_BUTTONS: Record<ModerationActionType, { label: string; icon?: IconComponent }> = {
  dismiss: { label: 'Dismiss' },
  hide: { label: 'Hide', icon: EyeOff },
  restore: { label: 'Restore', icon: Eye },
  suspend: { label: 'Suspend', icon: UserRoundX },
  unsuspend: { label: 'Unsuspend', icon: UserRoundCheck },
};

function getMainAction({ targetType, status, isAuthorSuspended }: ModerationItem) {
  if (targetType === 'member') {
    return isAuthorSuspended ? 'unsuspend' : 'suspend';
  }
  return status === 'hidden' ? 'restore' : 'hide';
}

export interface ModerationItemProps {
  item: ModerationItem;
  /** Asks for confirmation before suspending. */
  onSuspend: (member: Member) => void;
}

export function ModerationActions({ item, onSuspend }: ModerationItemProps) {
  const { targetType, targetId, author } = item;
  const memberId = useMemberId();
  const isOnline = useIsOnline();
  const { mutate: createModerationAction, isPending, variables } = useCreateModerationAction();
  const isReported = item.reportCount > 0;
  const actions: ModerationActionType[] = isReported
    ? ['dismiss', getMainAction(item)]
    : [getMainAction(item)];
  const canSuspendAuthor =
    targetType !== 'member' && !item.isAuthorSuspended && author?.id !== memberId;

  function applyAction(action: ModerationActionType) {
    if (action === 'suspend' && author) {
      onSuspend(author);
    } else {
      createModerationAction({ action, targetType, targetId });
    }
  }

  return (
    <View style={styles.actions}>
      {actions.map(action => (
        <Button
          key={action}
          {...ACTION_BUTTONS[action]}
          variant={
            isReported && (action === 'hide' || action === 'suspend') ? 'destructive' : 'secondary'
          }
          size="medium"
          isLoading={isPending && variables.action === action}
          disabled={!isOnline}
          onPress={() => applyAction(action)}
          style={styles.button}
        />
      ))}
      {author && canSuspendAuthor && (
        <IconButton
          icon={UserRoundX}
          accessibilityLabel={`Suspend ${author.displayName}`}
          iconSize={19}
          disabled={!isOnline}
          onPress={() => onSuspend(author)}
          style={styles.suspendButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
  suspendButton: { borderRadius: radii.button, backgroundColor: colors.control },
});
