import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { selectTopicState, usePreferencesStore } from '../../store/preferencesStore';
import { colors, spacing } from '../../styles';
import { describeTopic } from '../../utils/topics';
import { AppText, Skeleton, SkeletonBlock, Touchable } from '../ui';
import { TopicAvatar } from './TopicAvatar';
import { TopicStateControl } from './TopicStateControl';

const AVATAR_SIZE = 36;

export const TopicRow = memo(({ topic }: { topic: Topic }) => {
  const navigation = useNavigation();
  const state = usePreferencesStore(preferences => selectTopicState(preferences, topic.id));
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, hasLargeText && styles.wrappedRow]}>
      <Touchable
        accessibilityLabel={`${topic.name}, ${describeTopic(topic)}`}
        onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
        style={[styles.summary, hasLargeText && styles.fullWidthSummary]}
      >
        <TopicAvatar topic={topic} size={AVATAR_SIZE} />
        <View style={styles.labels}>
          <AppText weight="semiBold" numberOfLines={2}>
            {topic.name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {state === 'follow' && (
              <AppText variant="caption" color="brand">
                Following
              </AppText>
            )}
            {state === 'block' && (
              <AppText variant="caption" color="error">
                Blocked
              </AppText>
            )}
            {state !== 'neutral' && ' · '}
            {describeTopic(topic)}
          </AppText>
        </View>
      </Touchable>
      <TopicStateControl topic={topic} state={state} />
    </View>
  );
});

export function TopicRowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton accessibilityLabel="Loading topics">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.summary}>
            <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
            <View style={styles.skeletonLabels}>
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="45%" height={10} />
            </View>
          </View>
          <SkeletonBlock width={132} height={38} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  fullWidthSummary: { minWidth: '100%' },
  labels: { flex: 1 },
  skeletonLabels: { flex: 1, gap: spacing.sm },
});
