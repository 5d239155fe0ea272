import { screen } from '@testing-library/react-native';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { renderApp } from '../support/render';
import { pressButton, pressControl } from '../support/interactions';

const route = { name: 'Settings' } as const;

describe('SettingsScreen', () => {
  it.each([
    ['Collapsed mode', 'collapsedMode'],
    ['Hide stories in other languages', 'hideOtherLanguages'],
  ] as const)('turns on "%s"', async (label, preferenceName) => {
    await renderApp({ route });

    await pressControl('switch', label);

    expect(usePreferencesStore.getState()[preferenceName]).toBe(true);
  });

  it('shows the version', async () => {
    await renderApp({ route });

    expect(await screen.findByText(/^Swoop \d+\.\d+\.\d+$/)).toBeVisible();
  });

  it("opens the mail app with the operator's address", async () => {
    const { services } = await renderApp({ route });

    await pressButton(/Contact us/);

    expect(services.openExternalUrl).toHaveBeenCalledWith('mailto:team@swoop.example');
  });

  it("copies the operator's address when no mail app is installed", async () => {
    const openExternalUrl = jest.fn().mockRejectedValue(new Error('no handler for mailto'));
    const { services } = await renderApp({ route, services: { openExternalUrl } });

    await pressButton(/Contact us/);

    expect(services.clipboard.setString).toHaveBeenCalledWith('team@swoop.example');
  });

  it('opens the privacy notice', async () => {
    await renderApp({ route });

    await pressButton('Privacy and community rules');

    expect(screen.getByRole('header', { name: 'On your phone' })).toBeVisible();
  });
});

describe('LegalScreen', () => {
  it('opens on the document that the route names', async () => {
    await renderApp({ route: { name: 'Legal', params: { document: 'rules' } } });

    expect(await screen.findByRole('header', { name: 'No abuse' })).toBeVisible();
  });
});
