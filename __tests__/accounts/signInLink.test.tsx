import { screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { SAMPLE_CODE } from '../../dev/inMemoryApi/accountRoutes';
import { useCodeRequestStore } from '../../src/store/signInStore';
import { fillField, listRequestBodies, pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';

const VERIFY_PATH = '/v1/auth/verify-code';

describe('a sign-in link that starts the app', () => {
  const email = 'nia+swoop@example.com';
  const url = `swoop://sign-in?email=${encodeURIComponent(email)}&code=${SAMPLE_CODE}`;
  const { setCodeRequest } = useCodeRequestStore.getState();

  it('signs in the address that the device asked for', async () => {
    setCodeRequest({ email, setsPassword: false });

    await renderApp({ url });

    expect(await screen.findByRole('header', { name: 'Choose your name' })).toBeOnTheScreen();
  });

  it('is refused for another address', async () => {
    setCodeRequest({ email: 'tom@example.com', setsPassword: false });

    const { api } = await renderApp({ url });

    await screen.findByRole('alert', { name: 'That link is for another e-mail address' });
    expect(listRequestBodies(api, VERIFY_PATH)).toEqual([]);
  });

  it('is refused on a device that asked for none', async () => {
    const { api } = await renderApp({ url });

    await screen.findByRole('header', { name: "This link won't work here" });
    expect(listRequestBodies(api, VERIFY_PATH)).toEqual([]);
  });

  it('asks again for the new password, which is never stored', async () => {
    setCodeRequest({ email, setsPassword: true });
    const { api } = await renderApp({ url });

    await fillField('New password', 'correct horse');
    await pressButton('Continue');

    await screen.findByRole('header', { name: 'Choose your name' });
    expect(listRequestBodies(api, VERIFY_PATH)).toEqual([
      { email, code: SAMPLE_CODE, newPassword: 'correct horse' },
    ]);
  });

  it('leaves a member on the tabs', async () => {
    const api = createInMemoryApi();
    signIn(api);

    await renderApp({ api, url });

    expect(await screen.findByLabelText('Feed')).toBeOnTheScreen();
  });
});
