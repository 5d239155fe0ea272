import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Cluster } from '../../api';
import type { RootNavigation } from '../../navigation/types';
import { spacing } from '../../styles';
import { selectChipTopics } from '../../utils/chipTopics';
import { formatCount } from '../../utils/text';
import { StageChip } from '../topics/StageChip';
import { TopicChip } from '../topics/TopicChip';
import { AppText, Icon } from '../ui';

interface ClusterCardFooterProps {
  cluster: Cluster;
  omittedTopicId?: string;
}

export function ClusterCardFooter({ cluster, omittedTopicId }: ClusterCardFooterProps) {
  const navigation = useNavigation<RootNavigation>();
  const windowDimensions = useWindowDimensions();
  const { stage, commentCount } = cluster;
  const topics = cluster.topics.filter(topic => topic.id !== omittedTopicId);
  if (!stage && topics.length === 0 && commentCount === 0) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {stage && <StageChip stage={stage} />}
      {selectChipTopics({ topics, stage, commentCount }, windowDimensions).map((topic, index) => (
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
