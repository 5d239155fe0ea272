import TagIcon from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import type { Tag, TagInput } from '../../api';
import { getErrorMessage } from '../../hooks/community/mutationEffects';
import { useCreateTag } from '../../hooks/community/useTags';
import { colors, radii } from '../../styles';
import { PICKER_AVATAR_SIZE, PickerRow } from '../community/PickerRow';
import { TopicPicker } from '../community/TopicPicker';
import { Icon, useCloseSheet } from '../ui';

/** Its sheet stays open until the server accepts the tag, so that a refusal loses no text. */
export function TagPicker({ clusterId, tags }: { clusterId: string; tags: Tag[] }) {
  const closeSheet = useCloseSheet();
  const { mutate: createTag, isPending, error } = useCreateTag(clusterId);
  const submitTag = (input: TagInput) => createTag(input, { onSuccess: () => closeSheet() });

  return (
    <TopicPicker
      placeholder="Search or type a tag"
      suggestedTopics={tags.map(tag => tag.topic)}
      addedTopicIds={tags.filter(tag => tag.isOwn).map(tag => tag.topic.id)}
      disabled={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onSelect={topic => submitTag({ topicId: topic.id })}
      renderSearchTextRow={text => (
        <PickerRow
          label={`“${text}”`}
          description="Tag in your own words"
          leading={
            <View style={styles.icon}>
              <Icon icon={TagIcon} size={17} color="link" />
            </View>
          }
          disabled={isPending}
          onPress={() => submitTag({ text })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    width: PICKER_AVATAR_SIZE,
    height: PICKER_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.linkSurface,
  },
});
