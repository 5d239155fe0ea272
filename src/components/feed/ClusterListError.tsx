import Newspaper from 'lucide-react-native/icons/newspaper';
import { describeError } from '../../api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState, ErrorState } from '../ui';

interface ClusterListErrorProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown when the first page failed and no copy is stored. */
export function ClusterListError({ error, onRetry }: ClusterListErrorProps) {
  const isOnline = useIsOnline();
  return isOnline ? (
    <ErrorState
      title="Couldn't load stories"
      message={describeError(error).message}
      onRetry={onRetry}
    />
  ) : (
    <EmptyState
      icon={Newspaper}
      title="No stories yet — connect to load news"
      hint="Once loaded, your feed stays readable offline."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
