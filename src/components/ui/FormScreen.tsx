import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Screen } from './Screen';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface FormScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
}

export function FormScreen({ header, children, footer }: FormScreenProps) {
  const { scrollRef, contentRef, scrollHandlers } = useScrollToFocusedInput();
  return (
    <Screen avoidsKeyboard>
      {header}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...scrollHandlers}
      >
        <View ref={contentRef} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.row, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
