import type { Router } from './router';

export function registerReaderRoutes(_router: Router) {
  return {};
}
