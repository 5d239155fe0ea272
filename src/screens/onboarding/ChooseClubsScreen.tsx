import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { CLUB_TILE_MARGIN, ClubGridSkeleton, ClubTile } from '../../components/onboarding/ClubTile';
import { TopicListPlaceholder } from '../../components/topics/TopicListPlaceholder';
import {
  AppText,
  Button,
  Divider,
  ListFooter,
  Screen,
  SearchField,
  TextButton,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFinishOnboarding } from '../../hooks/useFinishOnboarding';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTopicList } from '../../hooks/useTopicList';
import { colors, radii, sizes, spacing } from '../../styles';
import { loadNextPage } from '../../utils/paging';
import { formatCount } from '../../utils/text';

export function ChooseClubsScreen() {
  const finishOnboarding = useFinishOnboarding();
  const columnCount = useHasLargeText() ? 2 : 3;
  const [inputText, setInputText] = useState('');
  const [selectedClubs, setSelectedClubs] = useState<Topic[]>([]);
  const searchText = useDebouncedValue(inputText.trim());
  const query = useTopicList({ kind: 'club', q: searchText });

  const toggleClub = useCallback((club: Topic) => {
    setSelectedClubs(clubs =>
      containsClub(clubs, club) ? clubs.filter(({ id }) => id !== club.id) : [...clubs, club],
    );
  }, []);

  return (
    <Screen avoidsKeyboard>
      <View style={styles.topBar}>
        <View style={styles.progressBar}>
          <View style={styles.progressStep} />
          <View style={styles.progressStep} />
        </View>
        <TextButton label="Skip" color="textMuted" onPress={finishOnboarding} />
      </View>
      <FlashList
        data={query.data}
        numColumns={columnCount}
        contentContainerStyle={styles.grid}
        keyboardShouldPersistTaps="handled"
        keyExtractor={club => club.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => loadNextPage(query)}
        renderItem={({ item }) => (
          <ClubTile
            club={item}
            isSelected={containsClub(selectedClubs, item)}
            onToggle={toggleClub}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText accessibilityRole="header" variant="title" color="textStrong">
              Who do you follow?
            </AppText>
            <AppText color="textMuted">Their news goes to My Feed. No account needed.</AppText>
            <SearchField
              placeholder="Search clubs"
              value={inputText}
              onChangeText={setInputText}
              style={styles.searchField}
            />
          </View>
        }
        ListEmptyComponent={
          <TopicListPlaceholder
            query={query}
            searchText={searchText}
            skeleton={<ClubGridSkeleton />}
          />
        }
        ListFooterComponent={<ListFooter query={query} />}
      />
      <Divider />
      <Button
        label={
          selectedClubs.length > 0
            ? `Follow ${formatCount(selectedClubs.length, 'club')}`
            : 'Choose your clubs'
        }
        disabled={selectedClubs.length === 0}
        onPress={() => finishOnboarding(selectedClubs)}
        style={styles.followButton}
      />
    </Screen>
  );
}

function containsClub(clubs: Topic[], club: Topic): boolean {
  return clubs.some(({ id }) => id === club.id);
}

const styles = StyleSheet.create({
  topBar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  progressBar: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  progressStep: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.primary },
  grid: { flexGrow: 1, paddingHorizontal: spacing.gutter - CLUB_TILE_MARGIN },
  header: { gap: spacing.xs, padding: CLUB_TILE_MARGIN, paddingTop: spacing.gap },
  searchField: { marginTop: spacing.sm, marginBottom: 2 },
  followButton: { margin: spacing.gutter, marginTop: spacing.gap },
});
