import AsyncStorage from '@react-native-async-storage/async-storage';
import { unencryptedStorage } from '../../dev/fakes/unencryptedStorage';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildCluster, getTimeMinutesAgo } from '../../dev/inMemoryApi/builders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { hydrateStores } from '../../src/store/hydrateStores';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import {
  getSavedItemKey,
  selectSavedCluster,
  useSavedItemsStore,
} from '../../src/store/savedItemsStore';
import { selectIsAdFree, useSessionStore } from '../../src/store/sessionStore';
import { useSyncStore } from '../../src/store/syncStore';
import { signIn } from '../support/signIn';

const { arsenal } = sampleTopics;
const { touchline } = sampleSources;
const { saveCluster, refreshCluster, removeItem } = useSavedItemsStore.getState();

async function readStorage(): Promise<Record<string, string>> {
  return (await AsyncStorage.getMany(await AsyncStorage.getAllKeys())) as Record<string, string>;
}

/** Drops the stores' memory and loads them from storage, with `overrides` written over it. */
async function restartStores(
  overrides: Record<string, string> = {},
  secureStorage = unencryptedStorage,
) {
  const storedValues = await readStorage();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSavedItemsStore.setState(useSavedItemsStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useSyncStore.setState(useSyncStore.getInitialState());
  await AsyncStorage.setMany({ ...storedValues, ...overrides });
  await hydrateStores(secureStorage);
}

function listSavedIds(): string[] {
  return useSavedItemsStore.getState().items.map(item => item.itemId);
}

beforeEach(() => hydrateStores(unencryptedStorage));

describe('preferences', () => {
  it('drops only the damaged element of a list', async () => {
    const state = { followedTopics: [{ id: 7 }, arsenal, null] };

    await restartStores({ preferences: JSON.stringify({ version: 1, state }) });

    expect(usePreferencesStore.getState().followedTopics).toEqual([arsenal]);
  });

  it.each([1, 2])('resets only the invalid field of version %d', async version => {
    const state = { collapsedMode: 'yes', blockedSources: [touchline] };

    await restartStores({ preferences: JSON.stringify({ version, state }) });

    expect(usePreferencesStore.getState()).toMatchObject({
      collapsedMode: false,
      blockedSources: [touchline],
    });
  });

  it('loads when another key is not JSON', async () => {
    usePreferencesStore.getState().setTopicState(arsenal, 'follow');

    await restartStores({ sync: '{"state":' });

    expect(usePreferencesStore.getState().followedTopics).toEqual([arsenal]);
  });

  it('unfollows a topic that is blocked', () => {
    usePreferencesStore.getState().setTopicState(arsenal, 'follow');

    usePreferencesStore.getState().setTopicState(arsenal, 'block');

    expect(usePreferencesStore.getState()).toMatchObject({
      followedTopics: [],
      blockedTopics: [arsenal],
    });
  });
});

describe('saved items', () => {
  it('stores the refreshed payload', async () => {
    const cluster = buildCluster();
    saveCluster(cluster);

    refreshCluster({ ...cluster, commentCount: 9 });
    await restartStores();

    expect(selectSavedCluster(useSavedItemsStore.getState(), cluster.id)).toEqual({
      ...cluster,
      commentCount: 9,
    });
  });

  it('does not save a cluster by refreshing it', () => {
    refreshCluster(buildCluster());

    expect(listSavedIds()).toEqual([]);
  });

  it('deletes a removed item from storage', async () => {
    const cluster = buildCluster();
    saveCluster(cluster);

    removeItem('cluster', cluster.id);
    await restartStores();

    expect(listSavedIds()).toEqual([]);
  });

  it('keeps the other items when one is damaged', async () => {
    const [damaged, intact] = [buildCluster(), buildCluster()];
    [damaged, intact].forEach(saveCluster);

    await restartStores({
      [getSavedItemKey({ itemType: 'cluster', itemId: damaged.id })]: '{"itemType":',
    });

    expect(listSavedIds()).toEqual([intact.id]);
  });
});

describe('session', () => {
  it('survives a restart with its pending operations', async () => {
    const { token } = signIn(createInMemoryApi());
    usePreferencesStore.getState().setCollapsedMode(true);

    await restartStores();

    expect(useSessionStore.getState().token).toBe(token);
    expect(useSyncStore.getState().pendingOperations).toMatchObject([
      { action: 'enableCollapsedMode' },
    ]);
  });

  it('writes the token only to the keychain', async () => {
    const { token } = signIn(createInMemoryApi());

    const entries = Object.entries(await readStorage()).filter(([, value]) =>
      value.includes(token),
    );

    expect(entries.map(([key]) => key)).toEqual(['keychain:session']);
  });

  it('leaves the keychain untouched when it cannot be read', async () => {
    const lockedKeychain = {
      getItem: () => Promise.reject(new Error('locked')),
      setItem: jest.fn(),
      removeItem: jest.fn(),
    };

    await restartStores({}, lockedKeychain);

    expect(lockedKeychain.setItem).not.toHaveBeenCalled();
  });

  it.each([
    { adFreeUntil: getTimeMinutesAgo(-60), expected: true },
    { adFreeUntil: getTimeMinutesAgo(1), expected: false },
  ])('derives ad-free $expected from the cached expiry', ({ adFreeUntil, expected }) => {
    signIn(createInMemoryApi(), { adFree: true, adFreeUntil });

    expect(selectIsAdFree(useSessionStore.getState())).toBe(expected);
  });
});
