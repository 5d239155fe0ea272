import { replaceEqualDeep } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import {
  describeError,
  getCluster,
  getPost,
  syncAccount,
  type SavedItemReference,
  type SyncState,
} from '../api';
import { claimDeviceData } from './accountActions';
import { usePreferencesStore } from './preferencesStore';
import {
  getSavedItemKey,
  selectIsSaved,
  useSavedItemsStore,
  type SavedItem,
} from './savedItemsStore';
import { useSessionStore } from './sessionStore';
import { useSyncStore } from './syncStore';

const MAX_OPERATIONS_PER_REQUEST = 500;
const DOWNLOAD_BATCH_SIZE = 5;

/** Sends the pending operations, then makes the device's data equal to the account's. */
export async function synchronizeDevice(): Promise<void> {
  const { token, profile } = useSessionStore.getState();
  if (!profile) {
    return;
  }
  // The iOS keychain outlives a reinstall, so a session can exist without an owner on record.
  claimDeviceData(profile.id);
  do {
    const state = await sendPendingOperations();
    applyState(state);
    await downloadMissingItems(state.savedItems, token);
  } while (hasPendingOperations());
}

/** Resolves once the queue is empty, so the returned state includes every change of this device. */
export async function sendPendingOperations(): Promise<SyncState> {
  const { token } = useSessionStore.getState();
  const { pendingOperations, confirmOperations, recordServerTime } = useSyncStore.getState();
  const operations = pendingOperations.slice(0, MAX_OPERATIONS_PER_REQUEST);
  const state = await syncAccount({ operations });
  assertSameSession(token);
  confirmOperations(operations);
  recordServerTime(state.serverTime);
  return hasPendingOperations() ? sendPendingOperations() : state;
}

export function hasPendingOperations(): boolean {
  return useSyncStore.getState().pendingOperations.length > 0;
}

/** Keeps a response that arrives after a sign-out away from the device's next user. */
function assertSameSession(token: string | null): void {
  if (useSessionStore.getState().token !== token) {
    throw new Error('The session changed during sync');
  }
}

function applyState(state: SyncState): void {
  const { followedTopics, blockedTopics, blockedSources, collapsedMode, pushThreshold } = state;
  // Unchanged lists keep their identity, so that a sync does not re-render the feed.
  usePreferencesStore.setState(preferences =>
    replaceEqualDeep(preferences, {
      ...preferences,
      followedTopics,
      blockedTopics,
      blockedSources,
      collapsedMode,
      pushThreshold,
    }),
  );

  const { items, replaceItems } = useSavedItemsStore.getState();
  const accountKeys = new Set(state.savedItems.map(getSavedItemKey));
  const keptItems = items.filter(item => accountKeys.has(getSavedItemKey(item)));
  if (keptItems.length < items.length) {
    replaceItems(keptItems);
  }
}

async function downloadMissingItems(references: SavedItemReference[], token: string | null) {
  const missingReferences = references.filter(
    reference => reference.isAvailable && isMissing(reference),
  );
  for (let start = 0; start < missingReferences.length; start += DOWNLOAD_BATCH_SIZE) {
    const batch = missingReferences.slice(start, start + DOWNLOAD_BATCH_SIZE);
    const downloadedItems = await Promise.all(batch.map(downloadItem));
    assertSameSession(token);
    const { items, replaceItems } = useSavedItemsStore.getState();
    replaceItems([...items, ...downloadedItems.filter(item => item !== null).filter(isMissing)]);
  }
}

/** False also for an item that the reader removed after the server listed it. */
function isMissing({ itemType, itemId }: Pick<SavedItem, 'itemType' | 'itemId'>): boolean {
  return (
    !selectIsSaved(useSavedItemsStore.getState(), itemType, itemId) &&
    !useSyncStore.getState().pendingOperations.some(operation => operation.itemId === itemId)
  );
}

/** Returns null when the item no longer exists. */
async function downloadItem({
  itemType,
  itemId,
  savedAt,
}: SavedItemReference): Promise<SavedItem | null> {
  try {
    return itemType === 'cluster'
      ? { itemType, itemId, savedAt, cluster: await getCluster(itemId) }
      : { itemType, itemId, savedAt, post: await getPost(itemId) };
  } catch (error) {
    if (describeError(error).status === HttpStatusCode.NotFound) {
      return null;
    }
    throw error;
  }
}
