import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Notice } from './Notice';

export function RefreshErrorNotice({ onRetry }: { onRetry: () => void }) {
  return (
    <Notice
      icon={CircleAlert}
      tone="error"
      message="Couldn't refresh"
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
