import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTopicList } from '../../hooks/useTopicList';
import { useRecentSearchesStore } from '../../store/recentSearchesStore';
import { sizes, spacing } from '../../styles';
import { TopicChip } from '../topics/TopicChip';
import { AppText, EmptyState, Icon, IconButton, SectionHeader, TextButton, Touchable } from '../ui';

const POPULAR_CLUB_COUNT = 12;

/** Recent searches and popular clubs, for an empty search field. */
export function SearchSuggestions({
  onSelectSearch,
}: {
  onSelectSearch: (searchText: string) => void;
}) {
  const navigation = useNavigation();
  const { searches, removeSearch, clearSearches } = useRecentSearchesStore();
  const clubsQuery = useTopicList({ kind: 'club' });
  const popularClubs = clubsQuery.data?.slice(0, POPULAR_CLUB_COUNT) ?? [];

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {searches.length > 0 && (
        <SectionHeader
          title="Recent"
          trailing={
            <TextButton
              label="Clear"
              accessibilityLabel="Clear recent searches"
              onPress={clearSearches}
            />
          }
        />
      )}
      {searches.map(search => (
        <View key={search} style={styles.searchRow}>
          <Touchable onPress={() => onSelectSearch(search)} style={styles.searchButton}>
            <Icon icon={Clock} size={18} color="textMuted" />
            <AppText variant="label" numberOfLines={1} style={styles.searchText}>
              {search}
            </AppText>
          </Touchable>
          <IconButton
            icon={X}
            accessibilityLabel={`Remove ${search}`}
            color="placeholder"
            iconSize={18}
            onPress={() => removeSearch(search)}
          />
        </View>
      ))}
      {popularClubs.length > 0 && <SectionHeader title="Popular clubs" />}
      <View style={styles.clubs}>
        {popularClubs.map(club => (
          <TopicChip
            key={club.id}
            topic={club}
            size="large"
            onPress={() => navigation.navigate('Topic', { topicId: club.id })}
          />
        ))}
      </View>
      {!clubsQuery.isPending && searches.length + popularClubs.length === 0 && (
        <EmptyState
          icon={Search}
          title="Search Swoop"
          hint="Find a club, a player or any story from the last 90 days."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
  searchRow: { flexDirection: 'row', paddingLeft: spacing.gutter, paddingRight: 2 },
  searchButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  searchText: { flex: 1 },
  clubs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
