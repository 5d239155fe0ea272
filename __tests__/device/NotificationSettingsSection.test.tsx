import { screen, userEvent } from '@testing-library/react-native';
import { NotificationSettingsSection } from '../../src/components/settings/NotificationSettingsSection';
import { renderScreen } from '../support/render';
import { createDeviceEnvironment, resumeApp } from './deviceEnvironment';

const SYSTEM_SETTINGS_HINT = 'Enable in system settings';

function findPushSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: 'Push notifications', checked });
}

async function renderSection() {
  const environment = createDeviceEnvironment();
  await renderScreen(<NotificationSettingsSection />, environment);
  return environment.services;
}

async function renderSectionAfterRefusal() {
  const services = await renderSection();
  services.notificationCenter.store.setState({ permission: 'denied' });
  await userEvent.press(await findPushSwitch(false));
  await screen.findByText(SYSTEM_SETTINGS_HINT);
  return services;
}

it('does not request the permission before the switch is pressed', async () => {
  const { notificationCenter } = await renderSection();

  expect(notificationCenter.store.getState().permission).toBe('undetermined');
});

it('turns on when the permission is granted', async () => {
  await renderSection();

  await userEvent.press(await findPushSwitch(false));

  expect(await findPushSwitch(true)).toBeOnTheScreen();
});

it('stays off when the permission is refused', async () => {
  await renderSectionAfterRefusal();

  expect(await findPushSwitch(false)).toBeOnTheScreen();
});

it('opens the system settings after a refusal', async () => {
  const { push } = await renderSectionAfterRefusal();
  const openSystemSettings = jest.spyOn(push, 'openSystemSettings');

  await userEvent.press(await findPushSwitch(false));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('turns on when the app resumes with the permission', async () => {
  const { notificationCenter } = await renderSectionAfterRefusal();
  notificationCenter.store.setState({ permission: 'granted' });

  await resumeApp();

  expect(await findPushSwitch(true)).toBeOnTheScreen();
});

it('sets the threshold', async () => {
  await renderSection();
  await userEvent.press(screen.getByRole('button', { name: /Prominent only/ }));

  await userEvent.press(await screen.findByRole('radio', { name: 'Off' }));

  expect(await screen.findByRole('button', { name: /Off/ })).toBeOnTheScreen();
});
