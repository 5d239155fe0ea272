import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SavedItemRow } from '../../components/readLater/SavedItemRow';
import { AppText, EmptyState, LargeTitleHeader, OfflineBanner, Screen } from '../../components/ui';
import { getSavedItemKey, useSavedItemsStore, type SavedItem } from '../../store/savedItemsStore';

export function ReadLaterScreen() {
  const navigation = useNavigation();
  const items = useSavedItemsStore(state => state.items);
  const listRef = useRef<FlashListRef<SavedItem>>(null);
  useScrollToTop(listRef);

  return (
    <Screen isTab>
      <LargeTitleHeader
        title="Read Later"
        trailing={
          items.length > 0 && (
            <AppText variant="caption" color="textMuted">{`${items.length} saved`}</AppText>
          )
        }
      />
      <OfflineBanner message="You're offline. Everything you saved is still here." />
      <FlashList
        ref={listRef}
        data={items}
        contentContainerStyle={styles.content}
        keyExtractor={getSavedItemKey}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <SavedItemRow item={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={Bookmark}
            title="Nothing saved yet"
            hint="Press and hold a story to save it. It stays here, even offline."
            action={{
              label: 'Browse stories',
              onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
