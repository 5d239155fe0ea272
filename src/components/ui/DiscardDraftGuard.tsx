import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardDraftGuardProps {
  hasDraft: boolean;
  title: string;
}

/** While `hasDraft` is set, asks for confirmation before any action removes the screen. */
export function DiscardDraftGuard({ hasDraft, title }: DiscardDraftGuardProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasDraft, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  if (!pendingAction) {
    return null;
  }
  return (
    <ConfirmationSheet
      isVisible
      title={title}
      message="What you wrote will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
