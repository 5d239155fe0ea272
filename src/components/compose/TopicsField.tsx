import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { usePreferencesStore } from '../../store/preferencesStore';
import { spacing } from '../../styles';
import { MAX_TOPIC_COUNT, type PostDraft } from '../../utils/community/postDraft';
import { TopicPicker } from '../community/TopicPicker';
import { TopicChip } from '../topics/TopicChip';
import { BottomSheet, Chip, Icon, InlineError, useCloseSheet } from '../ui';
import { FieldLabel } from './FieldLabel';

export function TopicsField({ control, error }: { control: Control<PostDraft>; error?: string }) {
  const { value: topics, onChange: setTopics } = useController({ control, name: 'topics' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.field}>
      <FieldLabel label="Topics" hint={`Up to ${MAX_TOPIC_COUNT}`} />
      <View style={styles.chips}>
        {topics.map(topic => (
          <TopicChip
            key={topic.id}
            topic={topic}
            size="large"
            accessibilityLabel={`Remove ${topic.name}`}
            trailing={<Icon icon={X} size={14} color="textMuted" />}
            onPress={() => setTopics(topics.filter(({ id }) => id !== topic.id))}
          />
        ))}
        {topics.length < MAX_TOPIC_COUNT && (
          <Chip
            label="Add topic"
            icon={Plus}
            size="large"
            variant="dashed"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </View>
      <InlineError message={error} />
      {isPickerOpen && (
        <BottomSheet isVisible isTall title="Add a topic" onClose={() => setIsPickerOpen(false)}>
          <PostTopicPicker topics={topics} onAdd={topic => setTopics([...topics, topic])} />
        </BottomSheet>
      )}
    </View>
  );
}

function PostTopicPicker({ topics, onAdd }: { topics: Topic[]; onAdd: (topic: Topic) => void }) {
  const closeSheet = useCloseSheet();
  const followedTopics = usePreferencesStore(state => state.followedTopics);
  return (
    <TopicPicker
      placeholder="Search topics"
      suggestedTopics={followedTopics}
      addedTopicIds={topics.map(topic => topic.id)}
      onSelect={topic => closeSheet(() => onAdd(topic))}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
