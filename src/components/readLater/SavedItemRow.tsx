import { useNavigation } from '@react-navigation/native';
import ChartBar from 'lucide-react-native/icons/chart-no-axes-column';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentFilters } from '../../hooks/useContentFilters';
import { usePreferencesStore } from '../../store/preferencesStore';
import { getSavedItemKey, useSavedItemsStore, type SavedItem } from '../../store/savedItemsStore';
import { showUndoToast } from '../../store/toastStore';
import { colors, radii, sizes, spacing } from '../../styles';
import { formatTimeAgo } from '../../utils/time';
import { ClusterCover } from '../artwork';
import { AppText, Icon, RelativeTime, Touchable } from '../ui';
import { describeSavedItem } from './describeSavedItem';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const SavedItemRow = memo(({ item }: { item: SavedItem }) => {
  const navigation = useNavigation();
  const isCollapsed = usePreferencesStore(preferences => preferences.collapsedMode);
  const { title, attribution, imageUrl } = describeSavedItem(item, useContentFilters());

  function openItem() {
    if (item.itemType === 'cluster') {
      navigation.navigate('ClusterDetail', { clusterId: item.itemId });
    } else {
      navigation.navigate('PostDetail', { postId: item.itemId });
    }
  }

  function deleteItem() {
    const { removeItem, restoreItem } = useSavedItemsStore.getState();
    removeItem(item.itemType, item.itemId);
    showUndoToast('Removed from Read Later', () => restoreItem(item));
  }

  // The key closes the row when the list recycles it for another item.
  return (
    <SwipeToDelete key={getSavedItemKey(item)} onDelete={deleteItem}>
      {isRevealed => (
        <Touchable
          disabled={isRevealed}
          feedback="highlight"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={deleteItem}
          onPress={openItem}
          style={[styles.row, isCollapsed && styles.collapsedRow]}
        >
          <View style={[styles.labels, !isCollapsed && styles.spacedLabels]}>
            <AppText variant="headline" numberOfLines={isCollapsed ? 1 : 3}>
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {attribution} · Saved <RelativeTime time={item.savedAt} formatTime={formatTimeAgo} />
            </AppText>
          </View>
          {!isCollapsed && <SavedItemThumbnail item={item} imageUrl={imageUrl} />}
        </Touchable>
      )}
    </SwipeToDelete>
  );
});

function SavedItemThumbnail({ item, imageUrl }: { item: SavedItem; imageUrl?: string }) {
  if (item.itemType === 'cluster') {
    return <ClusterCover cluster={item.cluster} imageUrl={imageUrl} variant="thumbnail" />;
  }
  return (
    <View style={styles.postThumbnail}>
      <Icon icon={item.post.type === 'poll' ? ChartBar : MessagesSquare} size={26} color="brand" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.row,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  collapsedRow: { paddingVertical: spacing.sm },
  labels: { flex: 1 },
  spacedLabels: { gap: 6 },
  postThumbnail: {
    width: sizes.thumbnailWidth,
    height: sizes.thumbnailHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.brandSurface,
  },
});
