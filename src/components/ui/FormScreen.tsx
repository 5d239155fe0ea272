import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Screen } from './Screen';

interface FormScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
}

export function FormScreen({ header, children, footer }: FormScreenProps) {
  return (
    <Screen avoidsKeyboard>
      {header}
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.row, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
