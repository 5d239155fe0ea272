import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismissToast, useToastStore, type Toast } from '../../store/toastStore';
import { colors, durationsMs, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 6000;
/** Clears the tab bar and the pinned comment composer. */
const BOTTOM_OFFSET = 72;

/** Displays the current toast above the keyboard. Mount it once, after the navigator. */
export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && <ToastView toast={toast} />}
    </KeyboardAvoidingView>
  );
}

function ToastView({ toast }: { toast: Toast }) {
  const { message, action } = toast;
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(durationsMs.normal)}
      style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText variant="bodySmall" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          weight="semiBold"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.button,
    backgroundColor: colors.controlActive,
  },
  message: { flex: 1, paddingVertical: spacing.row },
});
