import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../api';
import { sizes, spacing } from '../../styles';
import { countVotes } from '../../utils/community/poll';
import { formatCount } from '../../utils/text';
import { TopicChip } from '../topics/TopicChip';
import { AppText, IconButton } from '../ui';
import { AuthorRow } from './AuthorRow';
import { HiddenLabel } from './HiddenLabel';
import { AVATAR_SIZE } from './MemberAvatar';
import { Poll } from './Poll';
import { PostLink } from './PostLink';

interface PostLayoutProps {
  post: Post;
  onOpenActions: (post: Post) => void;
  /** The title and body. */
  children: ReactNode;
  footerAction?: ReactNode;
}

/** The parts of a post that its card and its detail screen share. */
export function PostLayout({ post, onOpenActions, children, footerAction }: PostLayoutProps) {
  const navigation = useNavigation();
  const isPoll = post.type === 'poll';
  const hasFooter = isPoll || post.topics.length > 0 || footerAction !== undefined;

  return (
    <View role="article" style={styles.post}>
      <View style={styles.header}>
        <AuthorRow author={post.author} createdAt={post.createdAt} />
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="Post options"
          color="textMuted"
          iconSize={20}
          onPress={() => onOpenActions(post)}
          style={styles.optionsButton}
        />
      </View>
      {post.status === 'hidden' && <HiddenLabel />}
      {children}
      {post.link ? <PostLink url={post.link} title={post.title} /> : null}
      {isPoll && <Poll poll={post} />}
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.details}>
            {post.topics.map(topic => (
              <TopicChip
                key={topic.id}
                topic={topic}
                onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
              />
            ))}
            {isPoll && (
              <AppText variant="caption" color="textMuted" style={styles.voteCount}>
                {formatCount(countVotes(post.options), 'vote')}
              </AppText>
            )}
          </View>
          {footerAction}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.row },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  optionsButton: {
    marginVertical: (AVATAR_SIZE - sizes.touchTarget) / 2,
    marginRight: -spacing.md,
  },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  voteCount: { marginLeft: 2, marginVertical: 3 },
});
