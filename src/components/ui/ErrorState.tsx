import CloudOff from 'lucide-react-native/icons/cloud-off';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudOff}
      title={title}
      hint={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
