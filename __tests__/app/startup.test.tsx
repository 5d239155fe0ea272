import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderApp, renderScreen } from '../support/render';

describe('start-up', () => {
  it('hides the splash screen once the first screen has rendered', async () => {
    const { services } = await renderApp();

    expect(services.splash.hide).toHaveBeenCalledTimes(1);
  });

  it('shows the offline banner when the connection drops', async () => {
    const { setOnline } = await renderApp();

    await setOnline(false);

    expect(screen.getByText(/You're offline/)).toBeVisible();
  });
});

describe('error boundary', () => {
  let shouldThrow: boolean;

  function FaultyScreen() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }

  beforeEach(() => {
    shouldThrow = true;
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('hides the splash screen when the first render fails', async () => {
    const { services } = await renderScreen(<FaultyScreen />);

    expect(services.splash.hide).toHaveBeenCalled();
  });

  it('mounts the app again on Try again', async () => {
    await renderScreen(<FaultyScreen />);
    shouldThrow = false;

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Recovered')).toBeVisible();
  });
});
