import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useSavedCluster } from '../../hooks/useSavedCluster';
import { blockSourceWithUndo, blockTopicWithUndo } from '../../store/blockActions';
import { usePreferencesStore } from '../../store/preferencesStore';
import { colors, spacing } from '../../styles';
import type { VisibleCluster } from '../../utils/blocks';
import { ClusterCover } from '../artwork';
import { TopicAvatar } from '../topics/TopicAvatar';
import { AppText, BottomSheet, SheetRow } from '../ui';

interface ClusterActionSheetProps {
  visibleCluster: VisibleCluster;
  onClose: () => void;
}

export function ClusterActionSheet({ visibleCluster, onClose }: ClusterActionSheetProps) {
  const { cluster, leadArticle, imageUrl } = visibleCluster;
  const [isChoosingTopic, setIsChoosingTopic] = useState(false);
  const isCollapsed = usePreferencesStore(state => state.collapsedMode);
  const { isSaved, toggleSaved, toggleLabel } = useSavedCluster(cluster);
  const { shareLink, copyLink } = useLinkActions(leadArticle);

  if (isChoosingTopic) {
    return (
      <BottomSheet isVisible title="Block which topic?" onClose={onClose}>
        {cluster.topics.map(topic => (
          <SheetRow
            key={topic.id}
            label={topic.name}
            leading={<TopicAvatar topic={topic} size={28} />}
            onPress={() => blockTopicWithUndo(topic)}
          />
        ))}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isVisible onClose={onClose}>
      <View style={styles.header}>
        {!isCollapsed && (
          <ClusterCover
            variant="thumbnail"
            cluster={cluster}
            imageUrl={imageUrl}
            style={styles.thumbnail}
          />
        )}
        <AppText weight="semiBold" numberOfLines={3} style={styles.headline}>
          {leadArticle.title}
        </AppText>
      </View>
      <SheetRow icon={isSaved ? BookmarkX : Bookmark} label={toggleLabel} onPress={toggleSaved} />
      <SheetRow icon={Share} label="Share" onPress={shareLink} />
      <SheetRow icon={Link} label="Copy link" onPress={copyLink} />
      <SheetRow
        icon={EyeOff}
        label={`Block source "${leadArticle.source.name}"`}
        onPress={() => blockSourceWithUndo(leadArticle.source)}
      />
      {cluster.topics.length > 0 && (
        <SheetRow
          icon={Ban}
          label="Block topic"
          hasChevron
          keepsSheetOpen
          onPress={() => setIsChoosingTopic(true)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.row,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thumbnail: { width: 60, height: 50 },
  headline: { flex: 1, lineHeight: 20 },
});
