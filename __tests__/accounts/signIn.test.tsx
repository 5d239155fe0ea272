import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { SAMPLE_CODE, SAMPLE_PASSWORD } from '../../dev/inMemoryApi/accountRoutes';
import { HttpError } from '../../dev/inMemoryApi/router';
import { Button } from '../../src/components/ui';
import { useRequireSignIn } from '../../src/hooks/useRequireSignIn';
import { useSessionStore } from '../../src/store/sessionStore';
import { useSignInFlowStore } from '../../src/store/signInStore';
import { fillField, listRequestBodies, pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';

const EMAIL = 'nia@example.com';
const VERIFY_PATH = '/v1/auth/verify-code';

function VoteButton({ onVote }: { onVote: () => void }) {
  const requireSignIn = useRequireSignIn();
  return <Button label="Vote" onPress={() => requireSignIn('vote on this poll', onVote)} />;
}

async function pressVote(api = createInMemoryApi()) {
  const onVote = jest.fn();
  api.account.createProfile({ email: EMAIL });
  await renderScreen(<VoteButton onVote={onVote} />, { api });
  await pressButton('Vote');
  return { api, onVote };
}

async function requestLink(email = EMAIL) {
  await fillField('E-mail', email);
  await pressButton('Send me a link');
}

async function selectPasswordMethod() {
  await fillField('E-mail', EMAIL);
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Password' }));
}

/** `fillField` blurs the field afterwards, which fails once a correct code has unmounted it. */
async function enterCode(code: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);
}

describe('an action that needs an account', () => {
  it('runs at once for a member', async () => {
    const api = createInMemoryApi();
    signIn(api);

    const { onVote } = await pressVote(api);

    expect(onVote).toHaveBeenCalledTimes(1);
  });

  it('opens sign-in with its reason', async () => {
    await pressVote();

    expect(await screen.findByText(/^Sign in to vote on this poll\./)).toBeOnTheScreen();
  });

  it('resumes after sign-in with a pasted code', async () => {
    const { onVote } = await pressVote();
    await requestLink();

    await enterCode(' 123 456 ');

    await waitFor(() => expect(onVote).toHaveBeenCalledTimes(1));
  });

  it('resumes after sign-in with a link that arrives while the app is open', async () => {
    const { onVote } = await pressVote();
    await requestLink();
    await screen.findByLabelText('6-digit code');
    const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;

    await act(async () => openLink({ url: `swoop://sign-in?email=${EMAIL}&code=${SAMPLE_CODE}` }));

    await waitFor(() => expect(onVote).toHaveBeenCalledTimes(1));
  });

  it('resumes after sign-in with a password', async () => {
    const { onVote } = await pressVote();
    await selectPasswordMethod();

    await fillField('Password', SAMPLE_PASSWORD);
    await pressButton('Sign in');

    await waitFor(() => expect(onVote).toHaveBeenCalledTimes(1));
  });

  it('resumes for a new member only after they choose a name', async () => {
    const { onVote } = await pressVote();
    onVote.mockImplementation(() => useSessionStore.getState().profile?.displayName);
    await requestLink('new@example.com');
    await enterCode(SAMPLE_CODE);

    await fillField('Display name', 'away_end');
    await pressButton('Accept rules and join');

    await waitFor(() => expect(onVote).toHaveReturnedWith('away_end'));
  });

  it('is discarded when sign-in is closed', async () => {
    await pressVote();

    await pressButton('Close');

    expect(useSignInFlowStore.getState()).toEqual({});
  });
});

describe('the credentials screen', () => {
  it('sends the address trimmed and in lower case', async () => {
    const { api } = await pressVote();

    await requestLink(' Nia@Example.com ');

    expect(listRequestBodies(api, '/v1/auth/request-code')).toEqual([{ email: EMAIL }]);
  });

  it('reports an invalid address', async () => {
    await pressVote();

    await requestLink('nia@example');

    expect(
      await screen.findByRole('alert', { name: 'Enter a valid e-mail address' }),
    ).toBeOnTheScreen();
  });

  it('reports an unreachable server and keeps the address', async () => {
    const { api } = await pressVote();
    api.isReachable = false;

    await requestLink();

    expect(
      await screen.findByRole('alert', { name: "Couldn't reach the server" }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it("shows a rate limit's message", async () => {
    const message = 'Too many codes requested. Try again in 15 minutes.';
    const { api } = await pressVote();
    api.post('/v1/auth/request-code', () => {
      throw new HttpError(429, { code: 'rate_limited', message });
    });

    await requestLink();

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    await pressVote();
    await selectPasswordMethod();

    await fillField('Password', 'wrong password');
    await pressButton('Sign in');

    expect(
      await screen.findByRole('alert', { name: 'That e-mail or password is wrong' }),
    ).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  it('reports a wrong code', async () => {
    await pressVote();
    await requestLink();

    await enterCode('000000');

    expect(
      await screen.findByRole('alert', { name: 'That code is wrong or has expired' }),
    ).toBeOnTheScreen();
  });

  it('starts a new code when a digit follows a rejected one', async () => {
    await pressVote();
    await requestLink();
    await enterCode('000000');
    await screen.findByRole('alert');

    await enterCode('0000001');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('1');
  });

  it('retries the same code after a network failure', async () => {
    const { api, onVote } = await pressVote();
    await requestLink();
    api.isReachable = false;
    await enterCode(SAMPLE_CODE);
    await screen.findByRole('alert', { name: "Couldn't reach the server" });

    api.isReachable = true;
    await pressButton('Try again');

    await waitFor(() => expect(onVote).toHaveBeenCalled());
  });

  it('confirms that a new code was sent', async () => {
    await pressVote();
    await requestLink();

    await pressButton('Send a new code');

    expect(await screen.findByText("We've sent you a new code")).toBeOnTheScreen();
  });
});

describe('a new password', () => {
  it.each(['Create an account', 'Forgot password?'])(
    'is sent with the code after "%s"',
    async buttonName => {
      const { api, onVote } = await pressVote();
      await selectPasswordMethod();
      await pressButton(buttonName);
      await fillField('New password', 'correct horse');
      await pressButton('Send me a code');

      await enterCode(SAMPLE_CODE);

      await waitFor(() => expect(onVote).toHaveBeenCalled());
      expect(listRequestBodies(api, VERIFY_PATH)).toEqual([
        { email: EMAIL, code: SAMPLE_CODE, newPassword: 'correct horse' },
      ]);
    },
  );

  it.each([
    { password: 'seven77', message: 'Use at least 8 characters' },
    { password: 'é'.repeat(37), message: 'That password is too long' },
  ])('is refused with "$message" before a code is sent', async ({ password, message }) => {
    await pressVote();
    await selectPasswordMethod();
    await pressButton('Create an account');

    await fillField('New password', password);
    await pressButton('Send me a code');

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  });
});
