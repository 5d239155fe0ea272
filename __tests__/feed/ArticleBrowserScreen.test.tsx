import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/render';

const article = { url: 'https://www.the-touchline.example/varela', title: 'Arsenal agree deal' };

function renderBrowser({ url = article.url, isOnline = true } = {}) {
  return renderApp({ route: { name: 'ArticleBrowser', params: { ...article, url } }, isOnline });
}

describe('ArticleBrowserScreen', () => {
  it('loads the article', async () => {
    await renderBrowser();

    expect(screen.getByTestId('web-view')).toHaveProp('url', article.url);
  });

  it('loads an HTTP article over HTTPS', async () => {
    await renderBrowser({ url: 'http://news.example/varela' });

    expect(screen.getByTestId('web-view')).toHaveProp('url', 'https://news.example/varela');
  });

  it('offers the original URL in the system browser after an error', async () => {
    const { services } = await renderBrowser({ url: 'http://news.example/varela' });
    fireEvent(screen.getByTestId('web-view'), 'urlChange', 'https://news.example/varela');
    fireEvent(screen.getByTestId('web-view'), 'error');

    await userEvent.press(screen.getByRole('button', { name: 'Try in your browser' }));

    expect(services.openExternalUrl).toHaveBeenCalledWith('http://news.example/varela');
  });

  it('shows the loading progress', async () => {
    await renderBrowser();

    fireEvent(screen.getByTestId('web-view'), 'progress', 0.6);

    expect(screen.getByRole('progressbar', { name: 'Loading page' })).toHaveAccessibilityValue({
      now: 60,
    });
  });

  it.each([
    ['HTTPS://WWW.Calcio-Wire.example:8443/a?b#c', 'calcio-wire.example'],
    ['https://the-touchline.example@other.example/', 'other.example'],
  ])('shows the host of %s after a redirect', async (url, expected) => {
    await renderBrowser();

    fireEvent(screen.getByTestId('web-view'), 'urlChange', url);

    expect(screen.getByRole('header', { name: expected })).toBeVisible();
  });

  it('shares the article', async () => {
    const { services } = await renderBrowser();

    await userEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(services.share.shareLink).toHaveBeenCalledWith(article);
  });

  it('opens the page in the system browser', async () => {
    const { services } = await renderBrowser();

    await userEvent.press(screen.getByRole('button', { name: 'Open in browser' }));

    expect(services.openExternalUrl).toHaveBeenCalledWith(article.url);
  });

  it('loads the page again on Try again after an error', async () => {
    await renderBrowser();
    fireEvent(screen.getByTestId('web-view'), 'error');

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    await renderBrowser({ isOnline: false });

    expect(screen.getByText(/Connect to read the full article/)).toBeVisible();
  });

  it.each(['file:///data/notes.txt', 'swoop://sign-in', 'data:text/html,hello'])(
    'refuses to load %s',
    async url => {
      await renderBrowser({ url });

      expect(screen.getByText("Can't open this link")).toBeVisible();
    },
  );
});
