import Ban from 'lucide-react-native/icons/ban';
import { ScrollView, StyleSheet } from 'react-native';
import { Monogram } from '../../components/artwork';
import { BlockedMembersSection } from '../../components/community/BlockedMembersSection';
import { TopicAvatar } from '../../components/topics/TopicAvatar';
import {
  AppText,
  Button,
  EmptyState,
  Panel,
  PanelRow,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBlockCount } from '../../hooks/useBlockCount';
import type { RootScreenProps } from '../../navigation/types';
import { unblockSourceWithUndo, unblockTopicWithUndo } from '../../store/blockActions';
import { usePreferencesStore } from '../../store/preferencesStore';
import { spacing } from '../../styles';
import { describeTopic } from '../../utils/topics';

const AVATAR_SIZE = 36;
const BLOCK_HINT = 'Press and hold a story to block its source or a topic.';

export function BlockedScreen({ navigation }: RootScreenProps<'Blocked'>) {
  const blockedSources = usePreferencesStore(state => state.blockedSources);
  const blockedTopics = usePreferencesStore(state => state.blockedTopics);
  const blockCount = useBlockCount();

  return (
    <Screen>
      <ScreenHeader title="Blocked" />
      <ScrollView contentContainerStyle={styles.content}>
        {blockedSources.length > 0 && (
          <Panel title="Sources">
            {blockedSources.map(source => (
              <PanelRow
                key={source.id}
                label={source.name}
                description={source.domain}
                leading={<Monogram id={source.id} name={source.name} size={AVATAR_SIZE} />}
                trailing={
                  <UnblockButton name={source.name} onPress={() => unblockSourceWithUndo(source)} />
                }
              />
            ))}
          </Panel>
        )}
        {blockedTopics.length > 0 && (
          <Panel title="Topics">
            {blockedTopics.map(topic => (
              <PanelRow
                key={topic.id}
                label={topic.name}
                description={describeTopic(topic)}
                leading={<TopicAvatar topic={topic} size={AVATAR_SIZE} />}
                trailing={
                  <UnblockButton name={topic.name} onPress={() => unblockTopicWithUndo(topic)} />
                }
              />
            ))}
          </Panel>
        )}
        <BlockedMembersSection />
        {blockCount > 0 ? (
          <AppText variant="caption" color="textMuted" style={styles.footnote}>
            Blocks always win over follows. {BLOCK_HINT}
          </AppText>
        ) : (
          <EmptyState
            icon={Ban}
            title="Nothing is blocked"
            hint={BLOCK_HINT}
            action={{
              label: 'Browse topics',
              onPress: () => navigation.popTo('Tabs', { screen: 'Topics' }),
            }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

function UnblockButton({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${name}`}
      variant="secondary"
      size="small"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter },
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.row },
});
