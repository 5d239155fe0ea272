import { createInMemoryApi, type InMemoryApi } from '../../dev/inMemoryApi';
import { HttpError } from '../../dev/inMemoryApi/router';
import type { CommunityState } from '../../dev/inMemoryApi/sampleCommunity';
import type { ErrorResponse } from '../../src/api';

export function createCommunityApi(state: Partial<CommunityState> = {}): InMemoryApi {
  const api = createInMemoryApi();
  Object.assign(api.community, { posts: [], comments: [] }, state);
  return api;
}

/** Returns a route handler that answers with an error. */
export function createErrorHandler(status: number, body: Partial<ErrorResponse> = {}) {
  return () => {
    throw new HttpError(status, { code: 'refused', message: 'Refused.', ...body });
  };
}
