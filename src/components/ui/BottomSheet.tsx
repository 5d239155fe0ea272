import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, radii, spacing } from '../../styles';
import { AppText } from './AppText';

type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

/**
 * Returns a function that closes the enclosing sheet and then runs `afterClose`.
 * iOS cannot present a modal or share dialog while another modal is closing.
 */
export function useCloseSheet(): CloseSheet {
  const closeSheet = useContext(CloseSheetContext);
  if (!closeSheet) {
    throw new Error('useCloseSheet requires an enclosing BottomSheet');
  }
  return closeSheet;
}

interface BottomSheetProps {
  isVisible: boolean;
  /** Called after the closing animation, so the parent can unmount the sheet in it. */
  onClose: () => void;
  title?: string;
  /** Fills the screen's height and leaves scrolling to `children`, for a sheet with a list. */
  isTall?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  isTall = false,
  children,
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // A notification or link can open another screen, which the sheet must not cover.
  const isScreenFocused = useIsFocused();
  // The minimum is 1: react-native-animatable replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : durationsMs.normal;
  const [closeRequest, setCloseRequest] = useState<{ afterClose?: () => void }>();

  const closeSheet: CloseSheet = afterClose =>
    setCloseRequest(pending => pending ?? { afterClose });
  const dismissSheet = () => closeSheet();

  function completeCloseRequest() {
    if (closeRequest) {
      setCloseRequest(undefined);
      onClose();
      closeRequest.afterClose?.();
    }
  }

  return (
    <Modal
      isVisible={isVisible && isScreenFocused && !closeRequest}
      aria-label={title ?? 'Options'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.background}
      backdropOpacity={0.6}
      deviceHeight={frame.height}
      statusBarTranslucent
      swipeDirection={isTall ? undefined : 'down'}
      propagateSwipe
      onBackButtonPress={dismissSheet}
      onBackdropPress={dismissSheet}
      onSwipeComplete={dismissSheet}
      onModalWillShow={Keyboard.dismiss}
      // On iOS, onModalHide precedes the native dismissal. Android sends no onDismiss.
      {...(Platform.OS === 'ios'
        ? { onDismiss: completeCloseRequest }
        : { onModalHide: completeCloseRequest })}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + BACKDROP_MIN_HEIGHT }]}
      >
        <View
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            isTall && styles.tall,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <View style={styles.handle} />
          {title ? (
            <AppText accessibilityRole="header" variant="headlineLarge" style={styles.title}>
              {title}
            </AppText>
          ) : null}
          <CloseSheetContext value={closeSheet}>
            {isTall ? (
              children
            ) : (
              <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
            )}
          </CloseSheetContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const BACKDROP_MIN_HEIGHT = 48;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  tall: { flexGrow: 1 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  title: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
