import { registerAccountRoutes } from './accountRoutes';
import { registerCommunityRoutes } from './communityRoutes';
import { registerDeviceRoutes } from './deviceRoutes';
import { registerNewsRoutes } from './newsRoutes';
import { registerReaderRoutes } from './readerRoutes';
import { Router } from './router';

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

/** Returns a router with every route, and each route group's mutable state. */
export function createInMemoryApi() {
  const router = new Router();
  const news = registerNewsRoutes(router);
  const sharedState = { news, account: registerAccountRoutes(router, news) };
  return Object.assign(router, sharedState, {
    reader: registerReaderRoutes(router),
    community: registerCommunityRoutes(router, sharedState),
    device: registerDeviceRoutes(router, sharedState),
  });
}
