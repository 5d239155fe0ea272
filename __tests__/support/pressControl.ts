import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
