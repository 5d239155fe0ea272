import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isClientError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With networkMode 'always', an offline request fails at once instead of pausing, so a screen
      // shows its offline state instead of an endless skeleton.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && onlineManager.isOnline() && !isClientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
