import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api';
import { colors, radii, spacing } from '../../styles';
import { MemberAvatar } from '../community/MemberAvatar';
import { Touchable } from '../ui';

interface CommentBubbleProps {
  author: Member | undefined;
  children: ReactNode;
  hasError?: boolean;
  onOpenActions?: () => void;
}

export function CommentBubble({
  author,
  children,
  hasError = false,
  onOpenActions,
}: CommentBubbleProps) {
  const bubbleStyle = [styles.bubble, hasError && styles.errorBubble];
  return (
    <View style={styles.row}>
      <MemberAvatar member={author} />
      {onOpenActions ? (
        <Touchable
          accessibilityHint="Shows comment options"
          onPress={onOpenActions}
          onLongPress={onOpenActions}
          style={bubbleStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View style={bubbleStyle}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xl + spacing.sm,
    paddingBottom: spacing.gap,
  },
  bubble: {
    flexShrink: 1,
    gap: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surfaceRaised,
  },
  errorBubble: { paddingBottom: 0, backgroundColor: colors.errorSurface },
});
