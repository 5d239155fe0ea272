import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '../../api';
import { getHitSlop, sizes, spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { AppText, Divider, Icon, Touchable } from '../ui';
import { PostLayout } from './PostLayout';

interface PostCardProps {
  post: Post;
  onOpenActions: (post: Post) => void;
}

export const PostCard = memo(function PostCardContent({ post, onOpenActions }: PostCardProps) {
  const navigation = useNavigation();
  const pressHandlers = {
    onPress: () => navigation.navigate('PostDetail', { postId: post.id }),
    onLongPress: () => onOpenActions(post),
  };

  const commentsButton = (
    <Touchable
      accessibilityLabel={formatCount(post.commentCount, 'comment')}
      hitSlop={getHitSlop(sizes.chipSmall)}
      style={styles.commentsButton}
      {...pressHandlers}
    >
      <Icon icon={MessageCircle} size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {post.commentCount}
      </AppText>
    </Touchable>
  );

  // The card is not an accessibility element, so that a screen reader reaches its controls.
  return (
    <Touchable accessible={false} role="none" tabIndex={-1} feedback="highlight" {...pressHandlers}>
      <PostLayout post={post} onOpenActions={onOpenActions} footerAction={commentsButton}>
        <Touchable style={styles.summary} {...pressHandlers}>
          <AppText variant="headline">{post.title}</AppText>
          {post.body ? (
            <AppText color="textBody" numberOfLines={2}>
              {post.body.replace(/\s+/g, ' ')}
            </AppText>
          ) : null}
        </Touchable>
      </PostLayout>
      <Divider />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  commentsButton: {
    minHeight: sizes.chipSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
