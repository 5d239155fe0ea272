import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteComment } from '../../hooks/community/useComments';
import { useDeletePost } from '../../hooks/community/usePosts';
import { colors, spacing } from '../../styles';
import { getAuthorName, getContentType, isPost, type Content } from '../../utils/community/content';
import { AppText, BottomSheet, Confirmation } from '../ui';
import { Byline } from './Byline';
import { ContentActionList, type ContentActionStep } from './ContentActionList';
import { MemberAvatar } from './MemberAvatar';
import { ReportReasonList } from './ReportReasonList';

const DELETE_MESSAGES = {
  post: "Its comments and votes go with it. This can't be undone.",
  comment: "This can't be undone.",
};

interface ContentActionsSheetProps {
  content: Content;
  onClose: () => void;
  /** Called after the post is deleted or its author is blocked. */
  onPostRemoved?: () => void;
}

/** The options of a post or comment. Reporting and deleting continue in the same sheet. */
export function ContentActionsSheet({ content, onClose, onPostRemoved }: ContentActionsSheetProps) {
  const [step, setStep] = useState<ContentActionStep>();
  const { mutate: deletePost } = useDeletePost(onPostRemoved);
  const { mutate: deleteComment } = useDeleteComment();
  const contentType = getContentType(content);
  const titles: Record<ContentActionStep, string> = {
    reportContent: `Report this ${contentType}`,
    reportAuthor: `Report ${getAuthorName(content.author)}`,
    delete: `Delete this ${contentType}?`,
  };

  return (
    <BottomSheet isVisible title={step && titles[step]} onClose={onClose}>
      {step === undefined && (
        <>
          <ContentPreview content={content} />
          <ContentActionList
            content={content}
            onSelectStep={setStep}
            onAuthorBlocked={onPostRemoved}
          />
        </>
      )}
      {step === 'reportContent' && (
        <ReportReasonList targetType={contentType} targetId={content.id} />
      )}
      {step === 'reportAuthor' && content.author && (
        <ReportReasonList targetType="member" targetId={content.author.id} />
      )}
      {step === 'delete' && (
        <Confirmation
          message={DELETE_MESSAGES[contentType]}
          confirmLabel="Delete"
          onConfirm={() => (isPost(content) ? deletePost(content) : deleteComment(content))}
        />
      )}
    </BottomSheet>
  );
}

function ContentPreview({ content }: { content: Content }) {
  return (
    <View style={styles.preview}>
      <MemberAvatar member={content.author} />
      <View style={styles.previewText}>
        <Byline author={content.author} createdAt={content.createdAt} />
        <AppText variant="bodySmall" color="textBody" numberOfLines={2}>
          {isPost(content) ? content.title : content.text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.row,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  previewText: { flex: 1 },
});
