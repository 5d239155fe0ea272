import { useMemo } from 'react';
import { buildContentFilters } from '../store/contentFilters';
import { usePreferencesStore } from '../store/preferencesStore';
import type { ContentFilters } from '../utils/blocks';

export function useContentFilters(): ContentFilters {
  const blockedTopics = usePreferencesStore(state => state.blockedTopics);
  const blockedSources = usePreferencesStore(state => state.blockedSources);
  const hideOtherLanguages = usePreferencesStore(state => state.hideOtherLanguages);
  return useMemo(
    () => buildContentFilters({ blockedTopics, blockedSources, hideOtherLanguages }),
    [blockedTopics, blockedSources, hideOtherLanguages],
  );
}
