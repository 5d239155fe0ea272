import type { LinkingOptions } from '@react-navigation/native';
import { authLinks } from './groups/authScreens';
import { communityLinks } from './groups/communityScreens';
import { feedLinks } from './groups/feedScreens';
import { readerLinks } from './groups/readerScreens';
import { subscriptionLinks } from './groups/subscriptionScreens';
import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['swoop://'],
  config: {
    // Back from a linked screen leads to the tabs, also after a cold start.
    initialRouteName: 'Tabs',
    screens: {
      ...feedLinks,
      ...readerLinks,
      ...authLinks,
      ...communityLinks,
      ...subscriptionLinks,
    },
  },
};
