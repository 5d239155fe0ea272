import { fireEvent, screen } from '@testing-library/react-native';
import { buildArticle, buildCluster, getTimeMinutesAgo } from '../../dev/inMemoryApi/builders';
import { buildPost } from '../../dev/inMemoryApi/communityBuilders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { ReadLaterScreen } from '../../src/screens/readLater/ReadLaterScreen';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { useSavedItemsStore } from '../../src/store/savedItemsStore';
import { renderScreen } from '../support/render';
import { pressButton } from '../support/interactions';

const preferences = usePreferencesStore.getState();
const savedItems = useSavedItemsStore.getState();

function saveCluster(title: string, minutesAgo = 0) {
  const cluster = buildCluster({ title });
  savedItems.restoreItem({
    itemType: 'cluster',
    itemId: cluster.id,
    savedAt: getTimeMinutesAgo(minutesAgo),
    cluster,
  });
}

function deleteRow(title: string) {
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

function getTitles(): string[] {
  return screen.getAllByText(/ deal$/).map(title => title.props.children);
}

describe('ReadLaterScreen', () => {
  it('explains how to save when it is empty', async () => {
    await renderScreen(<ReadLaterScreen />);

    expect(screen.getByText(/Press and hold a story to save it/)).toBeVisible();
  });

  it('lists the newest item first', async () => {
    saveCluster('Newer deal', 5);
    saveCluster('Older deal', 60);

    await renderScreen(<ReadLaterScreen />);

    expect(getTitles()).toEqual(['Newer deal', 'Older deal']);
  });

  it('lists a saved post', async () => {
    savedItems.savePost(buildPost({ title: 'Who should we sign?' }));

    await renderScreen(<ReadLaterScreen />);

    expect(screen.getByText('Who should we sign?')).toBeVisible();
  });

  it('opens a saved post while offline', async () => {
    savedItems.savePost(
      buildPost({ title: 'Our window so far', body: 'We still need a striker.' }),
    );
    await renderScreen(<ReadLaterScreen />, { isOnline: false });

    await pressButton('Our window so far');

    expect(await screen.findByText('We still need a striker.')).toBeVisible();
  });

  it('opens a cluster that is absent from the feed while offline', async () => {
    saveCluster('Older deal');
    await renderScreen(<ReadLaterScreen />, { isOnline: false });

    await pressButton('Older deal');

    expect(await screen.findByRole('header', { name: '1 source' })).toBeVisible();
  });

  it('deletes an item through its accessibility action', async () => {
    saveCluster('Newer deal', 5);
    saveCluster('Older deal', 60);
    await renderScreen(<ReadLaterScreen />);

    deleteRow('Newer deal');

    expect(getTitles()).toEqual(['Older deal']);
  });

  it('restores a deleted item with its original time on Undo', async () => {
    saveCluster('Older deal', 60);
    await renderScreen(<ReadLaterScreen />);
    deleteRow('Older deal');

    await pressButton('Undo');

    expect(screen.getByText(/Saved 1h ago/)).toBeVisible();
  });

  it("replaces a blocked source's headline", async () => {
    const articles = [
      buildArticle({ source: sampleSources.dailyWhistle, title: 'Blocked deal' }),
      buildArticle({ source: sampleSources.touchline, title: 'Unblocked deal' }),
    ];
    savedItems.saveCluster(buildCluster({ articles }));
    preferences.setSourceBlocked(sampleSources.dailyWhistle, true);

    await renderScreen(<ReadLaterScreen />);

    expect(getTitles()).toEqual(['Unblocked deal']);
  });

  it('masks an item whose every source is blocked', async () => {
    saveCluster('Blocked deal');
    preferences.setSourceBlocked(sampleSources.touchline, true);

    await renderScreen(<ReadLaterScreen />);

    expect(screen.getByText('A story from a source you blocked')).toBeVisible();
  });

  it('keeps an item whose topic is blocked', async () => {
    saveCluster('Arsenal deal');
    preferences.setTopicState(sampleTopics.arsenal, 'block');

    await renderScreen(<ReadLaterScreen />);

    expect(getTitles()).toEqual(['Arsenal deal']);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with collapsedMode %s shows %i thumbnails', async (collapsedMode, expectedCount) => {
    saveCluster('Arsenal deal');
    preferences.setCollapsedMode(collapsedMode);

    await renderScreen(<ReadLaterScreen />);

    expect(screen.queryAllByTestId('cluster-cover')).toHaveLength(expectedCount);
  });
});
