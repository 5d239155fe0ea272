import { screen, userEvent } from '@testing-library/react-native';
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

export function getPostedBodies(api: InMemoryApi, path: string) {
  return api.requests
    .filter(request => request.method === 'POST' && request.path === path)
    .map(({ body }) => body);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
