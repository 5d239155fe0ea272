import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { getSavedItemKey, useSavedItemsStore } from '../../src/store/savedItemsStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { renderScreen } from '../support/render';

const cluster = buildCluster();
const storageKey = getSavedItemKey({ itemType: 'cluster', itemId: cluster.id });
const saveCluster = () => useSavedItemsStore.getState().saveCluster(cluster);

async function failWrite(changeStore: () => void) {
  await renderScreen(<View />);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await act(async () => changeStore());
}

describe('a failed write to device storage', () => {
  it.each([
    ['a saved item', saveCluster],
    ['a preference', () => usePreferencesStore.getState().setCollapsedMode(true)],
    ['the session', () => useSessionStore.getState().endSession()],
  ])('is reported for %s', async (_name, changeStore) => {
    await failWrite(changeStore);

    expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  });

  it('is repeated on Try again', async () => {
    await failWrite(saveCluster);

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await AsyncStorage.getItem(storageKey)).toContain(cluster.id);
  });

  it('is not repeated after a newer write of its key', async () => {
    await failWrite(saveCluster);
    useSavedItemsStore.getState().removeItem('cluster', cluster.id);

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await AsyncStorage.getItem(storageKey)).toBeNull();
  });
});
