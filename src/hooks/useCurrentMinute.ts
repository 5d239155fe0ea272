import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

// One timer serves every subscriber, and runs only while there is one.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach(notify => notify()), MINUTE_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Returns the minutes since the epoch, and re-renders the caller when that value changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS));
}
