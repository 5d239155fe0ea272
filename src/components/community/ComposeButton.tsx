import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useCanContribute } from '../../hooks/community/useMember';
import { useOpenCompose } from '../../hooks/community/useOpenCompose';
import { useToastStore } from '../../store/toastStore';
import { colors, durationsMs, spacing } from '../../styles';
import { IconButton } from '../ui';

const BUTTON_SIZE = 56;
/** The distance that the button moves up to stay clear of a toast. */
const TOAST_OFFSET = 64;

export function ComposeButton() {
  const canContribute = useCanContribute();
  const openCompose = useOpenCompose();
  const isToastVisible = useToastStore(state => state.toast !== null);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(isToastVisible ? -TOAST_OFFSET : 0, {
          duration: durationsMs.normal,
        }),
      },
    ],
  }));

  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <IconButton
        icon={Plus}
        accessibilityLabel="New post"
        color="onPrimary"
        iconSize={28}
        disabled={!canContribute}
        onPress={openCompose}
        style={[styles.button, !canContribute && styles.disabled]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.gutter, bottom: spacing.gutter },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${colors.background}`,
  },
  disabled: { backgroundColor: colors.control },
});
