import type { StateStorage } from 'zustand/middleware';
import { useDraftsStore } from './draftsStore';
import { useOnboardingStore } from './onboardingStore';
import { useOpenedClustersStore } from './openedClustersStore';
import { usePreferencesStore } from './preferencesStore';
import { usePushStore } from './pushStore';
import { useRecentSearchesStore } from './recentSearchesStore';
import { hydrateSavedItemsStore } from './savedItemsStore';
import { hydrateSessionStore } from './sessionStore';
import { useCodeRequestStore } from './signInStore';
import { useSyncStore } from './syncStore';

/**
 * Loads every store from the device. Never rejects: an unreadable store keeps its defaults.
 * The list is explicit because Metro's inline requires evaluate a module only at its first use.
 */
export async function hydrateStores(secureStorage: StateStorage): Promise<void> {
  await Promise.allSettled([
    hydrateSavedItemsStore(),
    hydrateSessionStore(secureStorage),
    useDraftsStore.persist.rehydrate(),
    useOnboardingStore.persist.rehydrate(),
    useOpenedClustersStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
    usePushStore.persist.rehydrate(),
    useRecentSearchesStore.persist.rehydrate(),
    useCodeRequestStore.persist.rehydrate(),
    useSyncStore.persist.rehydrate(),
  ]);
}
