import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CatalogTopicList, FollowedTopicList } from '../../components/topics/TopicLists';
import {
  LargeTitleHeader,
  OfflineBanner,
  Screen,
  SearchField,
  SegmentedControl,
  TextButton,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles';

const SEGMENTS = [
  { value: 'club', label: 'Clubs' },
  { value: 'league', label: 'Leagues' },
  { value: 'player', label: 'Players' },
  { value: 'following', label: 'Following' },
] as const;

type SegmentValue = (typeof SEGMENTS)[number]['value'];

export function TopicsScreen() {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<SegmentValue>('club');
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());

  function renderList() {
    if (searchText) {
      return <CatalogTopicList searchText={searchText} />;
    }
    if (segment === 'following') {
      return <FollowedTopicList onBrowseClubs={() => setSegment('club')} />;
    }
    return <CatalogTopicList kind={segment} />;
  }

  return (
    <Screen isTab avoidsKeyboard>
      <LargeTitleHeader
        title="Topics"
        trailing={<TextButton label="Blocked" onPress={() => navigation.navigate('Blocked')} />}
      />
      <View style={styles.controls}>
        <SearchField
          placeholder="Search clubs, leagues, players"
          value={inputText}
          onChangeText={setInputText}
        />
        {/* A search covers every kind of topic, so the segments don't apply to it. */}
        {searchText === '' && (
          <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
        )}
      </View>
      <OfflineBanner message="You're offline. Follows and blocks still work." />
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: 6 },
});
