import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import type { Cluster, Post, SavedItemType } from '../api';
import { deviceStorage } from './deviceStorage';
import { clusterSchema, postSchema, timestampSchema } from './schemas';
import { useSyncStore, type SyncChange } from './syncStore';

const referenceSchema = z.object({ itemId: z.string(), savedAt: timestampSchema });
const savedItemSchema = z.discriminatedUnion('itemType', [
  referenceSchema.extend({ itemType: z.literal('cluster'), cluster: clusterSchema }),
  referenceSchema.extend({ itemType: z.literal('post'), post: postSchema }),
]);

export type SavedItem = z.infer<typeof savedItemSchema>;

interface SavedItemsState {
  /** Newest first. */
  items: SavedItem[];
  saveCluster: (cluster: Cluster) => void;
  savePost: (post: Post) => void;
  removeItem: (itemType: SavedItemType, itemId: string) => void;
  /** Puts a removed item back at its former position. */
  restoreItem: (item: SavedItem) => void;
  /** Replaces the payload of a saved cluster; does nothing when it is not saved. */
  refreshCluster: (cluster: Cluster) => void;
  /** Replaces the payload of a saved post; does nothing when it is not saved. */
  refreshPost: (post: Post) => void;
  /** Replaces the list without enqueueing sync operations. */
  replaceItems: (items: SavedItem[]) => void;
}

// Each item has its own key: Android cannot read a value above 2 MB, and a damaged value then
// costs one item.
const STORAGE_KEY_PREFIX = 'savedItems:v1:';

export function getSavedItemKey({
  itemType,
  itemId,
}: Pick<SavedItem, 'itemType' | 'itemId'>): string {
  return `${STORAGE_KEY_PREFIX}${itemType}:${itemId}`;
}

export function buildSaveChange({ itemType, itemId, savedAt }: SavedItem): SyncChange {
  return { action: itemType === 'cluster' ? 'saveCluster' : 'savePost', itemId, savedAt };
}

function writeChangedItems(previousItems: SavedItem[], items: SavedItem[]): void {
  const storedItems = new Set(previousItems);
  const keys = new Set(items.map(getSavedItemKey));
  const changedItems = items.filter(item => !storedItems.has(item));
  const removedKeys = previousItems.map(getSavedItemKey).filter(key => !keys.has(key));
  changedItems.forEach(item => deviceStorage.setItem(getSavedItemKey(item), JSON.stringify(item)));
  removedKeys.forEach(key => deviceStorage.removeItem(key));
}

function sortNewestFirst(items: SavedItem[]): SavedItem[] {
  return [...items].sort((first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt));
}

const { enqueueChanges } = useSyncStore.getState();

export const useSavedItemsStore = create<SavedItemsState>()((set, get) => {
  function replaceItems(items: SavedItem[]) {
    writeChangedItems(get().items, items);
    set({ items: sortNewestFirst(items) });
  }

  function replaceItem(previousItem: SavedItem, nextItem: SavedItem) {
    replaceItems(get().items.map(item => (item === previousItem ? nextItem : item)));
  }

  function addItem(item: SavedItem) {
    if (!selectIsSaved(get(), item.itemType, item.itemId)) {
      enqueueChanges(buildSaveChange(item));
      replaceItems([item, ...get().items]);
    }
  }

  return {
    items: [],
    saveCluster: cluster =>
      addItem({
        itemType: 'cluster',
        itemId: cluster.id,
        savedAt: new Date().toISOString(),
        cluster,
      }),
    savePost: post =>
      addItem({ itemType: 'post', itemId: post.id, savedAt: new Date().toISOString(), post }),
    removeItem: (itemType, itemId) => {
      const savedItem = selectSavedItem(get(), itemType, itemId);
      if (savedItem) {
        enqueueChanges({ action: itemType === 'cluster' ? 'unsaveCluster' : 'unsavePost', itemId });
        replaceItems(get().items.filter(item => item !== savedItem));
      }
    },
    restoreItem: addItem,
    refreshCluster: cluster => {
      const item = selectSavedItem(get(), 'cluster', cluster.id);
      if (item?.itemType === 'cluster' && item.cluster !== cluster) {
        replaceItem(item, { ...item, cluster });
      }
    },
    refreshPost: post => {
      const item = selectSavedItem(get(), 'post', post.id);
      if (item?.itemType === 'post' && item.post !== post) {
        replaceItem(item, { ...item, post });
      }
    },
    replaceItems,
  };
});

async function readItem(key: string): Promise<SavedItem> {
  return savedItemSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));
}

export async function hydrateSavedItemsStore(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(STORAGE_KEY_PREFIX));
  const results = await Promise.allSettled(keys.map(readItem));
  const items = results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
  useSavedItemsStore.setState({ items: sortNewestFirst(items) });
}

function selectSavedItem({ items }: SavedItemsState, itemType: SavedItemType, itemId: string) {
  return items.find(item => item.itemType === itemType && item.itemId === itemId);
}

export function selectIsSaved(
  state: SavedItemsState,
  itemType: SavedItemType,
  itemId: string,
): boolean {
  return selectSavedItem(state, itemType, itemId) !== undefined;
}

export function selectSavedCluster(state: SavedItemsState, clusterId: string): Cluster | undefined {
  const item = selectSavedItem(state, 'cluster', clusterId);
  return item?.itemType === 'cluster' ? item.cluster : undefined;
}

export function selectSavedPost(state: SavedItemsState, postId: string): Post | undefined {
  const item = selectSavedItem(state, 'post', postId);
  return item?.itemType === 'post' ? item.post : undefined;
}
