import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModerationItem } from '../../api';
import { useOpenTarget } from '../../hooks/community/useOpenTarget';
import { colors, getHitSlop, radii, sizes, spacing } from '../../styles';
import { REPORT_REASON_LABELS, type CommentTarget } from '../../utils/community/content';
import { formatCount } from '../../utils/text';
import { AuthorRow } from '../community/AuthorRow';
import { AppText, Divider, Icon, StatusChip, Touchable } from '../ui';
import { ModerationActions, type ModerationItemProps } from './ModerationActions';

const MAX_POST_LINE_COUNT = 6;

export const ModerationCard = memo(function ModerationCardContent({
  item,
  onSuspend,
}: ModerationItemProps) {
  const { targetType, targetId, title, text, context } = item;
  return (
    <>
      <View role="article" style={styles.card}>
        <View style={styles.header}>
          <AuthorRow author={item.author} createdAt={item.createdAt} />
          <ItemStatus item={item} />
        </View>
        <View style={styles.content}>
          {targetType === 'member' && (
            <AppText color="textMuted">
              {item.isAuthorSuspended
                ? "This member can't post, comment, vote or tag."
                : 'This member was reported.'}
            </AppText>
          )}
          {title ? <AppText variant="headline">{title}</AppText> : null}
          {text ? (
            <AppText
              color={title ? 'textBody' : 'text'}
              numberOfLines={title ? MAX_POST_LINE_COUNT : undefined}
            >
              {text}
            </AppText>
          ) : null}
        </View>
        {context && <TargetLink label={`Comment on ${context.title}`} target={context} />}
        {targetType === 'post' && (
          <TargetLink label="Post in Community" target={{ targetType, targetId }} />
        )}
        {/* The key keeps a pending request from showing on a recycled row. */}
        <ModerationActions key={targetId} item={item} onSuspend={onSuspend} />
      </View>
      <Divider />
    </>
  );
});

function ItemStatus({ item }: { item: ModerationItem }) {
  const { topReportReason, reportCount } = item;
  if (topReportReason) {
    const reports = formatCount(reportCount, 'report');
    const label =
      topReportReason === 'other'
        ? reports
        : `${REPORT_REASON_LABELS[topReportReason]} · ${reports}`;
    return <StatusChip label={label} tone="error" />;
  }
  if (item.isAuthorSuspended) {
    return <StatusChip label="Suspended" tone="warning" />;
  }
  return null;
}

function TargetLink({ label, target }: { label: string; target: CommentTarget }) {
  const openTarget = useOpenTarget();
  return (
    <Touchable
      accessibilityRole="link"
      hitSlop={getHitSlop(sizes.chipLarge)}
      onPress={() => openTarget(target)}
      style={styles.link}
    >
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.linkLabel}>
        {label}
      </AppText>
      <Icon icon={ChevronRight} size={15} color="placeholder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.row },
  // The status wraps to a line of its own rather than truncate the author's name.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  content: { gap: spacing.xs },
  link: {
    minHeight: sizes.chipLarge,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  linkLabel: { flex: 1 },
});
