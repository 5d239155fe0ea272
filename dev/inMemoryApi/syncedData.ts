import type { SyncOperation, SyncState } from '../../src/api';
import type { NewsState } from './newsRoutes';

export type SyncedData = Omit<SyncState, 'serverTime'>;

export function createSyncedData(): SyncedData {
  return {
    followedTopics: [],
    blockedTopics: [],
    blockedSources: [],
    savedItems: [],
    collapsedMode: false,
    pushThreshold: 'prominent',
  };
}

/** Writes in arrival order. Conflicts between devices are resolved only by the real server. */
export function applySyncOperation(data: SyncedData, operation: SyncOperation, news: NewsState) {
  const { action, itemId = '', savedAt = operation.changedAt } = operation;

  function updateList<Item extends { id: string }>(
    list: Item[],
    catalog: Item[],
    isMember: boolean,
  ) {
    return [
      ...list.filter(item => item.id !== itemId),
      ...catalog.filter(item => isMember && item.id === itemId),
    ];
  }

  if (action.endsWith('Topic')) {
    const isFollow = action === 'followTopic' || action === 'mergeFollowTopic';
    data.followedTopics = updateList(data.followedTopics, news.topics, isFollow);
    data.blockedTopics = updateList(data.blockedTopics, news.topics, action === 'blockTopic');
  } else if (action.endsWith('Source')) {
    data.blockedSources = updateList(data.blockedSources, news.sources, action === 'blockSource');
  } else if (action.endsWith('CollapsedMode')) {
    data.collapsedMode = action === 'enableCollapsedMode';
  } else if (action.endsWith('Push')) {
    data.pushThreshold = action === 'enablePush' ? 'prominent' : 'off';
  } else {
    data.savedItems = data.savedItems.filter(item => item.itemId !== itemId);
    if (action.startsWith('save')) {
      const itemType = action === 'saveCluster' ? 'cluster' : 'post';
      data.savedItems.unshift({ itemType, itemId, savedAt, isAvailable: true });
    }
  }
}
