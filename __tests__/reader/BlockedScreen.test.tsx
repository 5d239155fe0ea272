import { screen } from '@testing-library/react-native';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { renderApp } from '../support/render';
import { pressButton } from '../support/interactions';

describe('BlockedScreen, offline', () => {
  beforeEach(async () => {
    const { setSourceBlocked, setTopicState } = usePreferencesStore.getState();
    setSourceBlocked(sampleSources.dailyWhistle, true);
    setTopicState(sampleTopics.chelsea, 'block');
    await renderApp({ route: { name: 'Blocked' }, isOnline: false });
  });

  it('unblocks a source', async () => {
    await pressButton('Unblock Daily Whistle');

    expect(usePreferencesStore.getState().blockedSources).toEqual([]);
  });

  it('unblocks a topic', async () => {
    await pressButton('Unblock Chelsea');

    expect(usePreferencesStore.getState().blockedTopics).toEqual([]);
  });

  it.each(['Daily Whistle', 'Chelsea'])('blocks %s again on Undo', async name => {
    await pressButton(`Unblock ${name}`);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: `Unblock ${name}` })).toBeVisible();
  });
});
