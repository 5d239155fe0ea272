import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { createInMemoryApi, type InMemoryApi } from '../../dev/inMemoryApi';
import { HttpError } from '../../dev/inMemoryApi/router';
import { apiClient } from '../../src/api/client';
import { configureApiClient } from '../../src/app/configureApiClient';

export const YEARLY_PRODUCT_ID = 'swoop_ad_free_yearly';

/** Connects the API client to a new in-memory API. The result also serves as render options. */
export function createDeviceEnvironment() {
  const api = createInMemoryApi();
  configureApiClient('http://api.test');
  apiClient.defaults.adapter = api.adapter;
  return { api, services: createFakeDeviceServices() };
}

export function rejectReceipts(api: InMemoryApi, status: number, code: string, message = code) {
  api.post('/v1/me/purchases', () => {
    throw new HttpError(status, { code, message });
  });
}

export async function resumeApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}
