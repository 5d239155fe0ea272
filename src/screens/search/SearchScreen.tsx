import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { OfflineBanner, Screen, SearchField, TextButton } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../navigation/types';
import { useRecentSearchesStore } from '../../store/recentSearchesStore';
import { spacing } from '../../styles';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());
  const addSearch = useRecentSearchesStore(state => state.addSearch);
  const isFocused = useIsFocused();

  // The screen stays mounted without focus only when the user has opened a result.
  useEffect(() => {
    if (!isFocused) {
      addSearch(searchText);
    }
  }, [isFocused, searchText, addSearch]);

  return (
    <Screen avoidsKeyboard>
      <View style={styles.header}>
        <SearchField
          placeholder="Clubs, players, stories"
          autoFocus
          value={inputText}
          onChangeText={setInputText}
          onSubmitEditing={() => addSearch(inputText)}
          style={styles.searchField}
        />
        <TextButton label="Cancel" onPress={navigation.goBack} />
      </View>
      <OfflineBanner message="You're offline. Search needs a connection." />
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <SearchSuggestions onSelectSearch={setInputText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  searchField: { flex: 1 },
});
