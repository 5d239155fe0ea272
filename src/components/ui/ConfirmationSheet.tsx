import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText } from './AppText';
import { BottomSheet, useCloseSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

interface ConfirmationSheetProps extends ConfirmationProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function ConfirmationSheet({
  isVisible,
  title,
  onClose,
  ...confirmationProps
}: ConfirmationSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <Confirmation {...confirmationProps} />
    </BottomSheet>
  );
}

export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
}: ConfirmationProps) {
  const closeSheet = useCloseSheet();
  return (
    <View style={styles.content}>
      <AppText color="textBody" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeSheet(onConfirm)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  message: { marginBottom: spacing.gap },
});
