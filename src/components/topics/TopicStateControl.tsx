import Ban from 'lucide-react-native/icons/ban';
import Minus from 'lucide-react-native/icons/minus';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { blockTopicWithUndo } from '../../store/blockActions';
import { usePreferencesStore, type TopicState } from '../../store/preferencesStore';
import { colors, radii, sizes } from '../../styles';
import { Icon, Touchable } from '../ui';

const OPTIONS = [
  { value: 'follow', label: 'Follow', icon: Star, background: 'brand', foreground: 'onPrimary' },
  {
    value: 'neutral',
    label: 'Neutral on',
    icon: Minus,
    background: 'controlSelected',
    foreground: 'textStrong',
  },
  { value: 'block', label: 'Block', icon: Ban, background: 'error', foreground: 'onPrimary' },
] as const;

export function TopicStateControl({ topic, state }: { topic: Topic; state: TopicState }) {
  const setTopicState = usePreferencesStore(preferences => preferences.setTopicState);

  function selectState(nextState: TopicState) {
    if (nextState === state) {
      return;
    }
    if (nextState === 'block') {
      blockTopicWithUndo(topic);
    } else {
      setTopicState(topic, nextState);
    }
  }

  return (
    <View accessibilityRole="radiogroup" style={styles.group}>
      <View style={styles.track} />
      {OPTIONS.map(({ value, label, icon, background, foreground }) => {
        const isSelected = value === state;
        return (
          <Touchable
            key={value}
            accessibilityRole="radio"
            accessibilityLabel={`${label} ${topic.name}`}
            aria-checked={isSelected}
            onPress={() => selectState(value)}
            style={styles.option}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors[background] }]}>
              <Icon
                icon={icon}
                size={17}
                color={isSelected ? foreground : 'textMuted'}
                isFilled={isSelected && value === 'follow'}
                strokeWidth={isSelected ? 2.3 : 1.9}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  track: {
    ...StyleSheet.absoluteFill,
    marginVertical: INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: INSET,
    paddingVertical: INSET * 2,
  },
  indicator: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
