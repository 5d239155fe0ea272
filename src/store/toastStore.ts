import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: ToastAction;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: 'Undo', onPress: onUndo });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
