import { describeError } from '../../api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ErrorState } from '../ui';

interface LoadErrorStateProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
}

export function LoadErrorState({ title, query }: LoadErrorStateProps) {
  const isOnline = useIsOnline();
  return (
    <ErrorState
      title={title}
      message={isOnline ? describeError(query.error).message : 'Connect and try again.'}
      onRetry={query.refetch}
    />
  );
}
