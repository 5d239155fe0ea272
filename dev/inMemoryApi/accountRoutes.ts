import type { NewsState } from './newsRoutes';
import type { Router } from './router';

export type AccountState = ReturnType<typeof registerAccountRoutes>;

export function registerAccountRoutes(_router: Router, _news: NewsState) {
  return {};
}
