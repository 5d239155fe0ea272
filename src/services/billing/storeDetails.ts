import type { Store } from '../../api';

interface StoreDetails {
  /** The store's name in the middle of a sentence. */
  name: string;
  subscriptionsUrl: string;
  termsUrl: string;
}

export const STORE_DETAILS: Record<Store, StoreDetails> = {
  app_store: {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  google_play: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
};
