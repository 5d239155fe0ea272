import type { StateStorage } from 'zustand/middleware';
import { usePreferencesStore } from './preferencesStore';
import { hydrateSavedItemsStore } from './savedItemsStore';
import { hydrateSessionStore } from './sessionStore';
import { useSyncStore } from './syncStore';

/**
 * Loads every store from the device. Never rejects: an unreadable store keeps its defaults.
 * The list is explicit because Metro's inline requires evaluate a module only at its first use.
 */
export async function hydrateStores(secureStorage: StateStorage): Promise<void> {
  await Promise.allSettled([
    hydrateSavedItemsStore(),
    hydrateSessionStore(secureStorage),
    usePreferencesStore.persist.rehydrate(),
    useSyncStore.persist.rehydrate(),
  ]);
}
