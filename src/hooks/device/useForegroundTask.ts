import { useQuery, type QueryKey } from '@tanstack/react-query';

interface ForegroundTaskOptions {
  key: QueryKey;
  task: () => Promise<void>;
  enabled?: boolean;
  intervalMs?: number;
}

/**
 * Runs `task` on mount, when `key` changes, on resume, on reconnection, and every `intervalMs` in
 * the foreground. A failed run waits for the next trigger. Returns a function that runs it now.
 */
export function useForegroundTask({
  key,
  task,
  enabled = true,
  intervalMs,
}: ForegroundTaskOptions): () => void {
  return useQuery({
    queryKey: key,
    // A query function must not resolve to undefined.
    queryFn: () => task().then(() => null),
    enabled,
    refetchInterval: intervalMs,
    staleTime: 0,
    gcTime: 0,
    retry: false,
    notifyOnChangeProps: [],
  }).refetch;
}
