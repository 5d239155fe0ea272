import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import { navigationRef } from '../../src/navigation/navigationRef';
import { PlatformWebView } from '../../src/services/PlatformWebView';
import { renderScreen } from '../support/render';

const mockGoBack = jest.fn();

jest.mock('react-native-webview', () => ({
  WebView: function MockWebView({ ref }: { ref: unknown }) {
    require('react').useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
    return null;
  },
}));

const url = 'https://news.example/varela';
const backListeners = new Set<Function>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Calls the listeners, newest first, until one handles the press. */
async function pressBack() {
  await act(async () => [...backListeners].reverse().some(listener => listener()));
}

async function renderWithHistory() {
  await renderScreen(
    <PlatformWebView
      url={url}
      onProgress={jest.fn()}
      onUrlChange={jest.fn()}
      onError={jest.fn()}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(WebView), 'navigationStateChange', { url, canGoBack: true });
}

beforeEach(() => mockGoBack.mockClear());

describe("Android's back button", () => {
  it('returns to the previous page', async () => {
    await renderWithHistory();

    await pressBack();

    expect(mockGoBack).toHaveBeenCalledTimes(1);
  });

  it('closes a screen that covers the web view', async () => {
    await renderWithHistory();
    await act(async () => navigationRef.navigate('Legal'));

    await pressBack();

    expect(navigationRef.getCurrentRoute()?.name).toBe('ScreenUnderTest');
  });
});
