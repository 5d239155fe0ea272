import { screen, userEvent } from '@testing-library/react-native';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { shouldShowOnboarding } from '../../src/store/onboardingStore';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { renderApp } from '../support/render';
import { pressButton, pressControl } from '../support/interactions';

async function openChooseClubs() {
  await renderApp({ isFirstStart: true });
  await pressButton('Get started');
}

describe('onboarding', () => {
  it('opens the feed when Welcome is skipped', async () => {
    await renderApp({ isFirstStart: true });

    await pressButton('Skip');

    expect(await screen.findByRole('tab', { name: 'Top' })).toBeVisible();
  });

  it('is not shown again after a skip', async () => {
    await renderApp({ isFirstStart: true });

    await pressButton('Skip');

    expect(shouldShowOnboarding()).toBe(false);
  });

  it('opens the feed directly on an offline first start', async () => {
    await renderApp({ isFirstStart: true, isOnline: false });

    expect(await screen.findByText('No stories yet — connect to load news')).toBeVisible();
  });

  it('follows the selected clubs', async () => {
    await openChooseClubs();
    await pressControl('checkbox', 'Arsenal');
    await pressControl('checkbox', 'Napoli');

    await pressButton('Follow 2 clubs');

    expect(usePreferencesStore.getState().followedTopics).toEqual([
      sampleTopics.arsenal,
      sampleTopics.napoli,
    ]);
  });

  it('deselects a club on a second tap', async () => {
    await openChooseClubs();
    await pressControl('checkbox', 'Arsenal');

    await pressControl('checkbox', 'Arsenal');

    expect(screen.getByRole('checkbox', { name: 'Arsenal' })).not.toBeChecked();
  });

  it('keeps the selection during a search', async () => {
    await openChooseClubs();
    await pressControl('checkbox', 'Arsenal');

    await userEvent.paste(screen.getByRole('searchbox'), 'zzz');
    await screen.findByText('No results for “zzz”');

    expect(screen.getByRole('button', { name: 'Follow 1 club' })).toBeEnabled();
  });

  it('follows nothing when Choose clubs is skipped', async () => {
    await openChooseClubs();
    await pressControl('checkbox', 'Arsenal');

    await pressButton('Skip');

    expect(usePreferencesStore.getState().followedTopics).toEqual([]);
  });
});
