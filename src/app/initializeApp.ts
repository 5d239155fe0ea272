import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/Services';
import { persistFeeds } from '../store/feedCache';
import { hydrateStores } from '../store/hydrateStores';
import { configureApiClient } from './configureApiClient';
import { trackDeviceStatus } from './deviceStatus';

/** Loads what the first frame needs. Never rejects: a step that fails leaves its defaults. */
export async function initializeApp(services: Services, queryClient: QueryClient): Promise<void> {
  configureApiClient(services.apiBaseUrl);
  await Promise.allSettled([
    trackDeviceStatus(),
    hydrateStores(services.secureStorage),
    persistFeeds(queryClient),
  ]);
}
