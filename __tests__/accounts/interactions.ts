import { fireEventAsync, screen } from '@testing-library/react-native';
import type { InMemoryApi } from '../../dev/inMemoryApi';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function listRequestBodies(api: InMemoryApi, path: string) {
  return api.requests.filter(request => request.path === path).map(request => request.body);
}
