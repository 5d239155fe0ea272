import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Comment, Post } from '../../api';
import { useSetMemberBlocked } from '../../hooks/community/useBlockedMembers';
import { useCopyText } from '../../hooks/community/useCopyText';
import { useIsModerator, useMemberId } from '../../hooks/community/useMember';
import { useCreateModerationAction } from '../../hooks/community/useModeration';
import { usePostActions } from '../../hooks/community/usePostActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { getContentType, isPost, type Content } from '../../utils/community/content';
import { SheetRow } from '../ui';

export type ContentActionStep = 'reportContent' | 'reportAuthor' | 'delete';

interface ContentActionListProps {
  content: Content;
  onSelectStep: (step: ContentActionStep) => void;
  onAuthorBlocked?: () => void;
}

export function ContentActionList({
  content,
  onSelectStep,
  onAuthorBlocked,
}: ContentActionListProps) {
  const { author } = content;
  const contentType = getContentType(content);
  const memberId = useMemberId();
  const isOwn = author !== undefined && author.id === memberId;
  const isModerator = useIsModerator();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const setMemberBlocked = useSetMemberBlocked(onAuthorBlocked);

  const getStepProps = (step: ContentActionStep) => ({
    keepsSheetOpen: true,
    disabled: !isOnline,
    onPress: () => onSelectStep(step),
  });

  return (
    <>
      {isPost(content) ? <PostRows post={content} /> : <CopyTextRow comment={content} />}
      {isModerator && <ModerationRow content={content} disabled={!isOnline} />}
      {isOwn ? (
        <SheetRow
          label={`Delete ${contentType}`}
          icon={Trash}
          isDestructive
          {...getStepProps('delete')}
        />
      ) : (
        <SheetRow
          label={`Report ${contentType}`}
          icon={Flag}
          hasChevron
          {...getStepProps('reportContent')}
        />
      )}
      {author && !isOwn && (
        <>
          <SheetRow
            label={`Report ${author.displayName}`}
            icon={UserRoundX}
            hasChevron
            {...getStepProps('reportAuthor')}
          />
          <SheetRow
            label={`Block ${author.displayName}`}
            icon={Ban}
            isDestructive
            disabled={!isOnline}
            onPress={() =>
              requireSignIn('block this member', () =>
                setMemberBlocked({ member: author, isBlocked: true }),
              )
            }
          />
        </>
      )}
    </>
  );
}

function PostRows({ post }: { post: Post }) {
  const { isSaved, toggleSaved, sharePost } = usePostActions(post);
  return (
    <>
      <SheetRow
        label={isSaved ? 'Remove from Read Later' : 'Save for later'}
        icon={isSaved ? BookmarkMinus : Bookmark}
        onPress={toggleSaved}
      />
      <SheetRow label="Share" icon={Share} onPress={sharePost} />
    </>
  );
}

function CopyTextRow({ comment }: { comment: Comment }) {
  const copyText = useCopyText();
  return <SheetRow label="Copy text" icon={Copy} onPress={() => copyText(comment.text)} />;
}

function ModerationRow({ content, disabled }: { content: Content; disabled: boolean }) {
  const { mutate: createModerationAction } = useCreateModerationAction();
  const targetType = getContentType(content);
  const isHidden = content.status === 'hidden';
  const action = isHidden ? 'restore' : 'hide';
  return (
    <SheetRow
      label={`${isHidden ? 'Restore' : 'Hide'} ${targetType}`}
      icon={isHidden ? Eye : EyeOff}
      disabled={disabled}
      onPress={() => createModerationAction({ action, targetType, targetId: content.id })}
    />
  );
}
