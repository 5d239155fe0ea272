import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { TopicsScreen } from '../../src/screens/topics/TopicsScreen';
import { selectTopicState, usePreferencesStore } from '../../src/store/preferencesStore';
import { renderScreen } from '../support/render';
import { pressButton, pressControl } from '../support/interactions';

const { setTopicState } = usePreferencesStore.getState();

describe('TopicsScreen', () => {
  it.each([
    ['neutral', 'Follow Arsenal', 'follow'],
    ['follow', 'Block Arsenal', 'block'],
    ['block', 'Neutral on Arsenal', 'neutral'],
  ] as const)('changes state %s with "%s" to %s', async (initialState, label, expected) => {
    setTopicState(sampleTopics.arsenal, initialState);
    await renderScreen(<TopicsScreen />);

    await pressControl('radio', label);

    expect(selectTopicState(usePreferencesStore.getState(), 'arsenal')).toBe(expected);
  });

  it('follows a topic again when its block is undone', async () => {
    setTopicState(sampleTopics.arsenal, 'follow');
    await renderScreen(<TopicsScreen />);
    await pressControl('radio', 'Block Arsenal');

    await pressButton('Undo');

    expect(screen.getByRole('radio', { name: 'Follow Arsenal' })).toBeChecked();
  });

  it('lists only leagues under Leagues', async () => {
    await renderScreen(<TopicsScreen />);

    await pressControl('tab', 'Leagues');

    expect(await screen.findByRole('button', { name: 'Premier League, England' })).toBeVisible();
    expect(screen.queryByText('Arsenal')).toBeNull();
  });

  it('lists followed topics offline', async () => {
    setTopicState(sampleTopics.napoli, 'follow');
    await renderScreen(<TopicsScreen />, { isOnline: false });

    await pressControl('tab', 'Following');

    expect(screen.getByText('Napoli')).toBeVisible();
  });

  it('finds a player from the Clubs segment', async () => {
    await renderScreen(<TopicsScreen />);

    await userEvent.paste(screen.getByRole('searchbox'), ' varela ');

    expect(await screen.findByText('Tiago Varela')).toBeVisible();
  });

  it('loads the topics on Try again', async () => {
    const api = createInMemoryApi();
    api.isReachable = false;
    await renderScreen(<TopicsScreen />, { api });
    await screen.findByText("Couldn't reach the server");
    api.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText('Arsenal')).toBeVisible();
  });
});
