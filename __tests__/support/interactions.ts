import { screen, userEvent } from '@testing-library/react-native';
import type { InMemoryApi } from '../../dev/inMemoryApi';

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function listRequestBodies(api: InMemoryApi, path: string, method = 'POST') {
  return api.requests
    .filter(request => request.method === method && request.path === path)
    .map(request => request.body);
}
