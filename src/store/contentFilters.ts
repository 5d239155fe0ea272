import { Platform, Settings } from 'react-native';
import type { ContentFilters } from '../utils/blocks';
import { usePreferencesStore, type Preferences } from './preferencesStore';

const APP_LANGUAGE = 'en';

/** Returns an ISO 639-1 code. On iOS, `Intl` reports only a language that the app is translated into. */
export function getDeviceLanguage(): string {
  const locale: string =
    Platform.OS === 'ios'
      ? (Settings.get('AppleLanguages')?.[0] ?? APP_LANGUAGE)
      : Intl.DateTimeFormat().resolvedOptions().locale;
  return locale.split('-')[0];
}

/** The phone's language, then the language of the app's own text. */
const readerLanguages = [...new Set([getDeviceLanguage(), APP_LANGUAGE])];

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
