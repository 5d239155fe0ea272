import { createInMemoryApi, type InMemoryApi } from '../../dev/inMemoryApi';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { createSyncedData } from '../../dev/inMemoryApi/syncedData';
import type { SavedItemReference, SyncInput } from '../../src/api';
import { apiClient } from '../../src/api/client';
import { configureApiClient } from '../../src/app/configureApiClient';
import { completeSignIn, signOutDevice } from '../../src/store/accountActions';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { useSavedItemsStore } from '../../src/store/savedItemsStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { synchronizeDevice } from '../../src/store/syncActions';
import { useSyncStore } from '../../src/store/syncStore';
import { signIn } from '../support/signIn';

const { arsenal } = sampleTopics;
const { touchline } = sampleSources;
const { setTopicState, setSourceBlocked, setCollapsedMode } = usePreferencesStore.getState();
const { saveCluster } = useSavedItemsStore.getState();
const SERVER_TIME = '2027-01-15T12:00:00.000Z';

let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi();
  configureApiClient('');
  apiClient.defaults.adapter = api.adapter;
});

afterEach(() => jest.useRealTimers());

function listSentBatches() {
  return api.requests
    .filter(({ path }) => path === '/v1/me/sync')
    .map(({ body }) => (body as SyncInput).operations);
}

function signInWithSavedCluster(overrides: Partial<SavedItemReference> = {}) {
  const [cluster] = api.news.clusters;
  api.account.getSyncedData(signIn(api).profile.id).savedItems = [
    {
      itemType: 'cluster',
      itemId: cluster.id,
      savedAt: SERVER_TIME,
      isAvailable: true,
      ...overrides,
    },
  ];
  return cluster;
}

async function expireSessionWithPendingFollow() {
  const { token, profile } = signIn(api);
  setTopicState(arsenal, 'follow');
  api.account.profilesByToken.delete(token);
  await expect(synchronizeDevice()).rejects.toThrow();
  return profile;
}

describe('merge on sign-in', () => {
  it('sends the data that has no owner', async () => {
    const [cluster] = api.news.clusters;
    setTopicState(arsenal, 'follow');
    setSourceBlocked(touchline, true);
    saveCluster(cluster);
    setCollapsedMode(true);

    signIn(api);
    await synchronizeDevice();

    expect(listSentBatches()[0]).toMatchObject([
      { action: 'mergeFollowTopic', itemId: arsenal.id },
      { action: 'blockSource', itemId: touchline.id },
      { action: 'saveCluster', itemId: cluster.id },
      { action: 'enableCollapsedMode' },
    ]);
  });

  it("takes the account's settings over the device's defaults", async () => {
    api.account.getSyncedData(signIn(api).profile.id).collapsedMode = true;

    await synchronizeDevice();

    expect(usePreferencesStore.getState().collapsedMode).toBe(true);
  });
});

describe('operations', () => {
  it('are resent unchanged after a failure', async () => {
    signIn(api);
    setTopicState(arsenal, 'follow');
    const expected = useSyncStore.getState().pendingOperations;
    api.isReachable = false;
    await expect(synchronizeDevice()).rejects.toThrow();

    api.isReachable = true;
    await synchronizeDevice();

    expect(listSentBatches()).toEqual([expected]);
  });

  it('are sent at most 500 at a time', async () => {
    signIn(api);
    useSyncStore.getState().enqueueChanges(...Array(501).fill({ action: 'enablePush' }));

    await synchronizeDevice();

    expect(listSentBatches().map(batch => batch.length)).toEqual([500, 1]);
  });

  it('made during a request are not overwritten by its response', async () => {
    signIn(api);
    const sync = synchronizeDevice();

    setTopicState(arsenal, 'follow');
    await sync;

    expect(usePreferencesStore.getState().followedTopics).toEqual([arsenal]);
  });

  it.each([
    { name: 'is fast', deviceTime: '2031-01-01T00:01:00Z', expected: '2027-01-15T12:01:00.000Z' },
    { name: 'goes back', deviceTime: '2020-01-01T00:00:00Z', expected: '2027-01-15T12:00:00.001Z' },
  ])("follow the server's clock when the device's $name", ({ deviceTime, expected }) => {
    jest.useFakeTimers({ now: new Date('2031-01-01T00:00:00Z') });
    signIn(api);
    useSyncStore.getState().recordServerTime(SERVER_TIME);
    jest.setSystemTime(new Date(deviceTime));

    setCollapsedMode(true);

    expect(useSyncStore.getState().pendingOperations[0].changedAt).toBe(expected);
  });
});

describe("the account's state", () => {
  it('removes an item that another device deleted', async () => {
    const { profile } = signIn(api);
    saveCluster(api.news.clusters[0]);
    await synchronizeDevice();

    api.account.getSyncedData(profile.id).savedItems = [];
    await synchronizeDevice();

    expect(useSavedItemsStore.getState().items).toEqual([]);
  });

  it('does not notify subscribers when it is unchanged', async () => {
    signIn(api);
    setTopicState(arsenal, 'follow');
    const expected = usePreferencesStore.getState();

    await synchronizeDevice();

    expect(usePreferencesStore.getState()).toBe(expected);
  });

  it('downloads the payload of a cluster that another device saved', async () => {
    const cluster = signInWithSavedCluster();

    await synchronizeDevice();

    expect(useSavedItemsStore.getState().items).toEqual([
      { itemType: 'cluster', itemId: cluster.id, savedAt: SERVER_TIME, cluster },
    ]);
  });

  it.each([{ itemId: '999999' }, { isAvailable: false }])(
    'skips a saved cluster with %j',
    async overrides => {
      signInWithSavedCluster(overrides);

      await synchronizeDevice();

      expect(useSavedItemsStore.getState().items).toEqual([]);
    },
  );

  it("keeps the device's copy of a cluster that the server no longer has", async () => {
    const cluster = signInWithSavedCluster({ isAvailable: false });
    useSavedItemsStore
      .getState()
      .replaceItems([{ itemType: 'cluster', itemId: cluster.id, savedAt: SERVER_TIME, cluster }]);

    await synchronizeDevice();

    expect(useSavedItemsStore.getState().items).toHaveLength(1);
  });
});

describe('an expired session', () => {
  it("returns to signed-out use with the device's data", async () => {
    await expireSessionWithPendingFollow();

    expect(useSessionStore.getState().token).toBeNull();
    expect(usePreferencesStore.getState().followedTopics).toEqual([arsenal]);
  });

  it('sends every unsynced change when its owner signs in again', async () => {
    const profile = await expireSessionWithPendingFollow();
    setSourceBlocked(touchline, true);

    completeSignIn(api.account.createSession(profile));
    await synchronizeDevice();

    expect(api.account.getSyncedData(profile.id)).toMatchObject({
      followedTopics: [arsenal],
      blockedSources: [touchline],
    });
  });

  it('passes nothing to another account', async () => {
    await expireSessionWithPendingFollow();
    saveCluster(api.news.clusters[0]);

    const { profile } = signIn(api, { email: 'tom@example.com' });
    await synchronizeDevice();

    expect(api.account.getSyncedData(profile.id)).toEqual(createSyncedData());
  });
});

describe('after a sign-out', () => {
  it('ignores a sync response', async () => {
    signIn(api);
    setTopicState(arsenal, 'follow');
    const sync = synchronizeDevice();

    signOutDevice();

    await expect(sync).rejects.toThrow('The session changed');
    expect(usePreferencesStore.getState().followedTopics).toEqual([]);
  });

  it('ignores a downloaded payload', async () => {
    const cluster = signInWithSavedCluster();
    api.get('/v1/clusters/:clusterId', () => {
      signOutDevice();
      return cluster;
    });

    await expect(synchronizeDevice()).rejects.toThrow('The session changed');

    expect(useSavedItemsStore.getState().items).toEqual([]);
  });
});
