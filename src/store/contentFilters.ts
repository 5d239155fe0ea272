import type { ContentFilters } from '../utils/blocks';
import { usePreferencesStore, type Preferences } from './preferencesStore';

const APP_LANGUAGE = 'en';
const [deviceLanguage] = Intl.DateTimeFormat().resolvedOptions().locale.split('-');

/** The phone's language, then the language of the app's own text. */
export const readerLanguages = [...new Set([deviceLanguage, APP_LANGUAGE])];

export function buildContentFilters(
  preferences: Pick<Preferences, 'blockedTopics' | 'blockedSources' | 'hideOtherLanguages'>,
): ContentFilters {
  return {
    blockedTopicIds: new Set(preferences.blockedTopics.map(topic => topic.id)),
    blockedSourceIds: new Set(preferences.blockedSources.map(source => source.id)),
    languages: readerLanguages,
    hideOtherLanguages: preferences.hideOtherLanguages,
  };
}

/** For code outside React; components call `useContentFilters`. */
export function getContentFilters(): ContentFilters {
  return buildContentFilters(usePreferencesStore.getState());
}
