import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { HttpError } from '../../dev/inMemoryApi/router';
import type { Profile } from '../../src/api';
import { ProfileScreen } from '../../src/screens/profile/ProfileScreen';
import { useSessionStore } from '../../src/store/sessionStore';
import { fillField, pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';

function renderSignedInProfile(profileOverrides: Partial<Profile> = {}) {
  const api = createInMemoryApi();
  signIn(api, profileOverrides);
  return renderScreen(<ProfileScreen />, { api });
}

it('opens sign-in for a signed-out reader', async () => {
  await renderScreen(<ProfileScreen />);

  await pressButton('Sign in');

  expect(await screen.findByRole('header', { name: 'Join the conversation' })).toBeOnTheScreen();
});

it('explains an expired session', async () => {
  signIn(createInMemoryApi());
  useSessionStore.getState().expireSession();

  await renderScreen(<ProfileScreen />);

  expect(await screen.findByRole('header', { name: "You're signed out" })).toBeOnTheScreen();
});

it('shows the month of joining', async () => {
  await renderSignedInProfile({ createdAt: '2027-01-15T12:00:00Z' });

  expect(await screen.findByText('Member since January 2027')).toBeOnTheScreen();
});

it('reloads the badges with the posts on Try again', async () => {
  const api = createInMemoryApi();
  signIn(api);
  api.isReachable = false;
  await renderScreen(<ProfileScreen />, { api });
  await screen.findByText("Couldn't load posts");
  await screen.findByText("Couldn't load your badges");
  api.isReachable = true;

  await userEvent.press(screen.getAllByRole('button', { name: 'Try again' }).at(-1)!);

  expect(await screen.findByLabelText('First post, Earned')).toBeOnTheScreen();
});

it('tells a suspended member', async () => {
  await renderSignedInProfile({ isSuspended: true });

  expect(await screen.findByText(/suspended/)).toBeOnTheScreen();
});

it('leads a member without a name to the name step', async () => {
  await renderSignedInProfile({ displayName: undefined });

  await pressButton('Choose a name');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('');
});

it('shows the edited name', async () => {
  await renderSignedInProfile();
  await pressButton('Edit profile');

  await fillField('Display name', 'clock_end');
  await pressButton('Save');

  expect(await screen.findByText('clock_end')).toBeOnTheScreen();
});

it.each([2, 31])('refuses a name of %i characters', async length => {
  await renderSignedInProfile();
  await pressButton('Edit profile');
  await fillField('Display name', 'a'.repeat(length));

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Use 3 to 30 characters' })).toBeOnTheScreen();
});

it('asks before discarding an edited name', async () => {
  await renderSignedInProfile();
  await pressButton('Edit profile');
  await fillField('Display name', 'clock_end');

  await pressButton('Back');

  expect(await screen.findByText('Discard your new name?')).toBeOnTheScreen();
});

it('leaves Edit profile at once when the name is unchanged', async () => {
  await renderSignedInProfile();
  await pressButton('Edit profile');

  await pressButton('Back');

  expect(screen.queryByLabelText('Display name')).not.toBeOnTheScreen();
});

it("shows the server's reason for refusing a name", async () => {
  const message = 'That name is taken';
  const { api } = await renderSignedInProfile();
  api.patch('/v1/me', () => {
    throw new HttpError(400, {
      code: 'validation_failed',
      message,
      fields: { displayName: message },
    });
  });
  await pressButton('Edit profile');

  await fillField('Display name', 'xg_tom');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});
