import { useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTopicList } from '../../hooks/useTopicList';
import { colors, spacing } from '../../styles';
import { describeTopic } from '../../utils/topics';
import { TopicAvatar } from '../topics/TopicAvatar';
import { AppText, InlineError, SearchField, TextButton, useCloseSheet } from '../ui';
import { LoadErrorState } from './LoadErrorState';
import { PICKER_AVATAR_SIZE, PickerRow } from './PickerRow';

interface TopicPickerProps {
  placeholder: string;
  /** Listed first while the search field is empty. */
  suggestedTopics: Topic[];
  /** Shown as added, and not selectable. */
  addedTopicIds: string[];
  onSelect: (topic: Topic) => void;
  disabled?: boolean;
  errorMessage?: string;
  /** Renders a row above the results of a search. */
  renderSearchTextRow?: (searchText: string) => ReactNode;
}

/** A searchable list of topics, for a tall `BottomSheet`. */
export function TopicPicker({
  placeholder,
  suggestedTopics,
  addedTopicIds,
  onSelect,
  disabled = false,
  errorMessage,
  renderSearchTextRow,
}: TopicPickerProps) {
  const closeSheet = useCloseSheet();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const query = useTopicList({ q: useDebouncedValue(searchText) });

  const firstTopics = searchText === '' ? suggestedTopics : [];
  const otherTopics = query.data?.filter(topic => !firstTopics.some(({ id }) => id === topic.id));

  function renderPlaceholder() {
    if (query.isPending) {
      return (
        <ActivityIndicator
          accessibilityLabel="Loading"
          color={colors.textMuted}
          style={styles.status}
        />
      );
    }
    if (query.isError) {
      return <LoadErrorState title="Couldn't load topics" query={query} />;
    }
    return (
      <AppText color="textMuted" align="center" style={styles.status}>
        No club, league or player has that name.
      </AppText>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.searchRow}>
          <SearchField
            value={inputText}
            onChangeText={setInputText}
            placeholder={placeholder}
            style={styles.searchField}
          />
          <TextButton label="Cancel" onPress={closeSheet} />
        </View>
        <InlineError message={errorMessage} />
      </View>
      {searchText !== '' && renderSearchTextRow?.(searchText)}
      <FlatList
        data={[...firstTopics, ...(otherTopics ?? [])]}
        keyExtractor={topic => topic.id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: topic }) => (
          <PickerRow
            label={topic.name}
            description={describeTopic(topic)}
            leading={<TopicAvatar topic={topic} size={PICKER_AVATAR_SIZE} />}
            isAdded={addedTopicIds.includes(topic.id)}
            disabled={disabled}
            onPress={() => onSelect(topic)}
          />
        )}
        ListEmptyComponent={renderPlaceholder()}
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  searchRow: { flexDirection: 'row', gap: spacing.row },
  searchField: { flex: 1, backgroundColor: colors.control },
  list: { flex: 1 },
  status: { padding: spacing.xl },
});
