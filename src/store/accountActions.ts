import { signOut, type Session } from '../api';
import { usePreferencesStore } from './preferencesStore';
import { buildSaveChange, useSavedItemsStore } from './savedItemsStore';
import { useSessionStore } from './sessionStore';
import { useCodeRequestStore } from './signInStore';
import { useSyncStore, type SyncChange } from './syncStore';

export function completeSignIn(session: Session): void {
  claimDeviceData(session.profile.id, session.issuedAt);
  useSessionStore.getState().startSession(session);
}

/** Ends the session and discards any operations that have not been sent. */
export function signOutDevice(): void {
  // Offline the request fails, and the session, whose token is gone, expires on the server.
  const headers = { Authorization: `Bearer ${useSessionStore.getState().token}` };
  signOut({ headers }).catch(() => {});
  removeAccountFromDevice();
}

export function removeAccountFromDevice(): void {
  useSessionStore.getState().endSession();
  useCodeRequestStore.getState().setCodeRequest(null);
  clearSyncedData();
  useSyncStore.getState().setOwner(null);
}

/** Gives the device's data to `userId`: data with no owner merges, and another account's is removed. */
export function claimDeviceData(userId: string, serverTime?: string): void {
  const { ownerUserId, setOwner, recordServerTime, enqueueChanges } = useSyncStore.getState();
  if (ownerUserId === userId) {
    return;
  }
  if (ownerUserId !== null) {
    clearSyncedData();
  }
  setOwner(userId);
  if (serverTime) {
    recordServerTime(serverTime);
  }
  enqueueChanges(...listMergeChanges());
}

/** A setting at its default is left out, so that it does not override the account's. */
function listMergeChanges(): SyncChange[] {
  const preferences = usePreferencesStore.getState();
  const buildChanges = (action: SyncChange['action'], items: { id: string }[]) =>
    items.map(({ id }) => ({ action, itemId: id }));
  const changes: SyncChange[] = [
    ...buildChanges('mergeFollowTopic', preferences.followedTopics),
    ...buildChanges('blockTopic', preferences.blockedTopics),
    ...buildChanges('blockSource', preferences.blockedSources),
    ...useSavedItemsStore.getState().items.map(buildSaveChange),
  ];
  if (preferences.collapsedMode) {
    changes.push({ action: 'enableCollapsedMode' });
  }
  if (preferences.pushThreshold === 'off') {
    changes.push({ action: 'disablePush' });
  }
  return changes;
}

function clearSyncedData(): void {
  const { hideOtherLanguages } = usePreferencesStore.getState();
  usePreferencesStore.setState({ ...usePreferencesStore.getInitialState(), hideOtherLanguages });
  useSavedItemsStore.getState().replaceItems([]);
}
