import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import type { Cluster, Topic } from '../../api';
import type { RootNavigation } from '../../navigation/types';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { StageChip } from '../topics/StageChip';
import { TopicChip } from '../topics/TopicChip';
import { AppText, Icon } from '../ui';

const MAX_TOPIC_CHIP_COUNT = 2;

/** Clubs come first, because the headline already names the player. */
function selectChipTopics(topics: Topic[]): Topic[] {
  const clubs = topics.filter(topic => topic.kind === 'club');
  const otherTopics = topics.filter(topic => topic.kind !== 'club');
  return [...clubs, ...otherTopics].slice(0, MAX_TOPIC_CHIP_COUNT);
}

export function ClusterCardFooter({ cluster }: { cluster: Cluster }) {
  const navigation = useNavigation<RootNavigation>();
  const { stage, topics, commentCount } = cluster;
  if (!stage && topics.length === 0 && commentCount === 0) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {stage && <StageChip stage={stage} />}
      {selectChipTopics(topics).map((topic, index) => (
        // Index keys let the list reuse the chips when it recycles the row.
        <TopicChip
          key={index}
          topic={topic}
          onPress={() => navigation.push('Topic', { topicId: topic.id })}
        />
      ))}
      {commentCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={formatCount(commentCount, 'comment')}
          style={styles.commentCount}
        >
          <Icon icon={MessageCircle} size={16} color="textMuted" />
          <AppText variant="caption" color="textMuted">
            {commentCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  commentCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
