import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { blockTopicWithUndo, unblockTopicWithUndo } from '../../store/blockActions';
import { usePreferencesStore, type TopicState } from '../../store/preferencesStore';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles';
import { describeTopic } from '../../utils/topics';
import { DrawnCover } from '../artwork';
import { AppText, Button, Skeleton, SkeletonBlock } from '../ui';
import { TopicAvatar } from './TopicAvatar';

const AVATAR_SIZE = 76;
/** A longer name can have a word that overflows a 320-point screen at the title size. */
const MAX_TITLE_LENGTH = 20;

interface TopicHeaderProps {
  topic: Topic;
  state: TopicState;
}

export function TopicHeader({ topic, state }: TopicHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        {topic.kind === 'player' ? (
          <View style={styles.playerAvatar}>
            <DrawnCover topics={[]} personName={topic.name} variant="avatar" />
          </View>
        ) : (
          <TopicAvatar topic={topic} size={AVATAR_SIZE} />
        )}
        <View style={styles.labels}>
          <AppText
            accessibilityRole="header"
            variant={topic.name.length > MAX_TITLE_LENGTH ? 'headlineLarge' : 'title'}
            color="textStrong"
            numberOfLines={2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {topic.name}
          </AppText>
          <AppText variant="bodySmall" color="textBody">
            {describeTopic(topic)}
          </AppText>
        </View>
      </View>
      <TopicActions topic={topic} state={state} />
    </View>
  );
}

function TopicActions({ topic, state }: TopicHeaderProps) {
  const setTopicState = usePreferencesStore(preferences => preferences.setTopicState);
  if (state === 'block') {
    return <Button label="Unblock" onPress={() => unblockTopicWithUndo(topic)} />;
  }
  return (
    <View style={styles.actions}>
      {state === 'follow' ? (
        <Button
          label="Following"
          accessibilityLabel="Following. Unfollow"
          icon={Check}
          variant="secondary"
          onPress={() => setTopicState(topic, 'neutral')}
          style={styles.followButton}
        />
      ) : (
        <Button
          label="Follow"
          icon={Star}
          onPress={() => setTopicState(topic, 'follow')}
          style={styles.followButton}
        />
      )}
      <Button
        label="Block"
        icon={Ban}
        variant="secondary"
        onPress={() => blockTopicWithUndo(topic)}
      />
    </View>
  );
}

export function TopicHeaderSkeleton() {
  return (
    <Skeleton style={styles.header}>
      <View style={styles.identity}>
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <SkeletonBlock width="50%" height={26} />
      </View>
      <SkeletonBlock height={52} radius={radii.button} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.row, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  playerAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  followButton: { flexGrow: 1 },
});
