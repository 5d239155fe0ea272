import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, spacing } from '../../styles';
import { AppText, Icon, Touchable } from '../ui';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** `isRevealed` is true from the start of a swipe until the row has closed. */
  children: (isRevealed: boolean) => ReactNode;
}

/** Reveals a Delete button on a left swipe. `children` must offer an equivalent accessibility action. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  // The button is mounted only while revealed, so screen readers skip it on closed rows.
  const [isRevealed, setIsRevealed] = useState(false);

  function renderDeleteAction() {
    return (
      <View style={styles.action}>
        {isRevealed && (
          <Touchable onPress={onDelete} style={styles.button}>
            <Icon icon={Trash} size={20} color="textStrong" />
            <AppText variant="chip" weight="semiBold" color="textStrong">
              Delete
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={renderDeleteAction}
    >
      <View style={styles.content}>{children(isRevealed)}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 88, backgroundColor: colors.errorFill },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  content: { backgroundColor: colors.background },
});
