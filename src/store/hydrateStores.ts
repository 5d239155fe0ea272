import type { StateStorage } from 'zustand/middleware';
import { hydratePersistedStores } from './createPersistedStore';
import { hydrateSavedItemsStore } from './savedItemsStore';
import { hydrateSessionStore } from './sessionStore';

/** Loads every store from the device. Never rejects: an unreadable store keeps its defaults. */
export async function hydrateStores(secureStorage: StateStorage): Promise<void> {
  await Promise.allSettled([
    hydratePersistedStores(),
    hydrateSavedItemsStore(),
    hydrateSessionStore(secureStorage),
  ]);
}
