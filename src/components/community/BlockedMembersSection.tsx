import { useBlockedMembers, useSetMemberBlocked } from '../../hooks/community/useBlockedMembers';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Panel, PanelRow, TextButton } from '../ui';
import { MemberAvatar } from './MemberAvatar';

/** Renders nothing while signed out, or when no member is blocked. */
export function BlockedMembersSection() {
  const { data: members, isLoadingError, refetch } = useBlockedMembers();
  const setMemberBlocked = useSetMemberBlocked();
  const isOnline = useIsOnline();

  if (isLoadingError) {
    return (
      <Panel title="Members">
        <PanelRow
          label="Couldn't load blocked members"
          trailing={<TextButton label="Try again" onPress={refetch} />}
        />
      </Panel>
    );
  }
  if (!members?.length) {
    return null;
  }
  return (
    <Panel title="Members">
      {members.map(member => (
        <PanelRow
          key={member.id}
          label={member.displayName}
          description="Posts and comments"
          leading={<MemberAvatar member={member} />}
          trailing={
            <Button
              label="Unblock"
              accessibilityLabel={`Unblock ${member.displayName}`}
              variant="secondary"
              size="small"
              disabled={!isOnline}
              onPress={() => setMemberBlocked({ member, isBlocked: false })}
            />
          }
        />
      ))}
    </Panel>
  );
}
