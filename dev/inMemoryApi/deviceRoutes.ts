import type { AccountState } from './accountRoutes';
import type { NewsState } from './newsRoutes';
import type { Router } from './router';

export function registerDeviceRoutes(
  _router: Router,
  _state: { news: NewsState; account: AccountState },
) {
  return {};
}
