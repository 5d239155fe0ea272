import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles';

interface ScreenProps {
  children: ReactNode;
  /** Omits the bottom inset, which the tab bar already covers. */
  isTab?: boolean;
  avoidsKeyboard?: boolean;
  /** Drawn behind the content and under the status bar. */
  backdrop?: ReactNode;
}

export function Screen({ children, isTab = false, avoidsKeyboard = false, backdrop }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeAreaMargins = {
    marginTop: insets.top,
    marginBottom: isTab ? 0 : insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View style={styles.screen}>
      {backdrop && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {backdrop}
        </View>
      )}
      {/* Android also needs `padding`: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        style={[styles.content, safeAreaMargins]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
