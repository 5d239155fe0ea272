import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cluster, Tag } from '../../api';
import { useCanContribute } from '../../hooks/community/useMember';
import { useTags } from '../../hooks/community/useTags';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { spacing } from '../../styles';
import { describeTag, mergeTags } from '../../utils/community/tags';
import { TopicChip } from '../topics/TopicChip';
import { AppText, BottomSheet, Chip, SectionHeader } from '../ui';
import { TagActionsSheet } from './TagActionsSheet';
import { TagPicker } from './TagPicker';

export function TagSection({ cluster }: { cluster: Cluster }) {
  const navigation = useNavigation();
  const { data: memberTags = [] } = useTags(cluster.id);
  const canContribute = useCanContribute();
  const requireSignIn = useRequireSignIn();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedTag, setSelectedTag] = useState<Tag>();
  const tags = mergeTags(cluster.topics, memberTags);

  return (
    <>
      <SectionHeader title="Tags" />
      <View style={styles.chips}>
        {tags.map(tag =>
          tag.memberCount > 0 ? (
            <MemberTagChip key={tag.topic.id} tag={tag} onPress={() => setSelectedTag(tag)} />
          ) : (
            <TopicChip
              key={tag.topic.id}
              topic={tag.topic}
              size="large"
              onPress={() => navigation.navigate('Topic', { topicId: tag.topic.id })}
            />
          ),
        )}
        <Chip
          label="Add tag"
          icon={Plus}
          size="large"
          variant="dashed"
          disabled={!canContribute}
          onPress={() => requireSignIn('tag this story', () => setIsPickerOpen(true))}
        />
      </View>
      {isPickerOpen && (
        <BottomSheet isVisible isTall title="Add a tag" onClose={() => setIsPickerOpen(false)}>
          <TagPicker clusterId={cluster.id} tags={tags} />
        </BottomSheet>
      )}
      {selectedTag && (
        <TagActionsSheet
          clusterId={cluster.id}
          tag={selectedTag}
          onClose={() => setSelectedTag(undefined)}
        />
      )}
    </>
  );
}

function MemberTagChip({ tag, onPress }: { tag: Tag; onPress: () => void }) {
  return (
    <TopicChip
      topic={tag.topic}
      size="large"
      variant={tag.isOwn ? 'selected' : 'filled'}
      accessibilityLabel={`${tag.topic.name}. ${describeTag(tag)}`}
      trailing={
        <AppText variant="chip" weight="semiBold" color={tag.isOwn ? 'brand' : 'textMuted'}>
          {tag.memberCount}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
