import type { AccountState } from './accountRoutes';
import type { NewsState } from './newsRoutes';
import type { Router } from './router';

export function registerCommunityRoutes(
  _router: Router,
  _state: { news: NewsState; account: AccountState },
) {
  return {};
}
