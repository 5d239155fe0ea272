import { z } from 'zod';
import { createLenientArraySchema, createPersistedStore } from './createPersistedStore';

const MAX_SEARCH_COUNT = 8;

const schema = z.object({
  /** Newest first. */
  searches: createLenientArraySchema(z.string()),
});

/** Compares without case and accents, as the server's search does. */
function isSameSearch(first: string, second: string): boolean {
  return first.localeCompare(second, 'en', { sensitivity: 'base' }) === 0;
}

export const useRecentSearchesStore = createPersistedStore(
  { name: 'recentSearches', version: 1, schema },
  (set, get) => ({
    addSearch: (searchText: string) => {
      const newSearch = searchText.trim().replace(/\s+/g, ' ');
      if (newSearch) {
        const otherSearches = get().searches.filter(search => !isSameSearch(search, newSearch));
        set({ searches: [newSearch, ...otherSearches].slice(0, MAX_SEARCH_COUNT) });
      }
    },
    removeSearch: (searchText: string) =>
      set({ searches: get().searches.filter(search => search !== searchText) }),
    clearSearches: () => set({ searches: [] }),
  }),
);
