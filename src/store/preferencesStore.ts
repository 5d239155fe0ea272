import { z } from 'zod';
import { PushThreshold, type Source, type SyncAction, type Topic } from '../api';
import { createLenientArraySchema, createPersistedStore } from './createPersistedStore';
import { sourceSchema, topicSchema } from './schemas';
import { useSyncStore } from './syncStore';

export type TopicState = 'follow' | 'neutral' | 'block';

const schema = z.object({
  followedTopics: createLenientArraySchema(topicSchema),
  blockedTopics: createLenientArraySchema(topicSchema),
  blockedSources: createLenientArraySchema(sourceSchema),
  collapsedMode: z.boolean().catch(false),
  pushThreshold: z.enum(PushThreshold).catch('prominent'),
  /** Belongs to the device: it is not synced, and stays after a sign-out. */
  hideOtherLanguages: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof schema>;

const TOPIC_ACTIONS: Record<TopicState, SyncAction> = {
  follow: 'followTopic',
  neutral: 'clearTopic',
  block: 'blockTopic',
};

const { enqueueChanges } = useSyncStore.getState();

/** Adds or removes `item`. Returns `items` itself when nothing changes, to spare subscribers. */
function setMembership<Item extends { id: string }>(items: Item[], item: Item, isMember: boolean) {
  if (items.some(({ id }) => id === item.id) === isMember) {
    return items;
  }
  return isMember ? [...items, item] : items.filter(({ id }) => id !== item.id);
}

export const usePreferencesStore = createPersistedStore(
  { name: 'preferences', version: 1, schema },
  set => ({
    setTopicState: (topic: Topic, state: TopicState) => {
      enqueueChanges({ action: TOPIC_ACTIONS[state], itemId: topic.id });
      set(({ followedTopics, blockedTopics }) => ({
        followedTopics: setMembership(followedTopics, topic, state === 'follow'),
        blockedTopics: setMembership(blockedTopics, topic, state === 'block'),
      }));
    },
    setSourceBlocked: (source: Source, isBlocked: boolean) => {
      enqueueChanges({ action: isBlocked ? 'blockSource' : 'unblockSource', itemId: source.id });
      set(({ blockedSources }) => ({
        blockedSources: setMembership(blockedSources, source, isBlocked),
      }));
    },
    setCollapsedMode: (collapsedMode: boolean) => {
      enqueueChanges({ action: collapsedMode ? 'enableCollapsedMode' : 'disableCollapsedMode' });
      set({ collapsedMode });
    },
    setPushThreshold: (pushThreshold: PushThreshold) => {
      enqueueChanges({ action: pushThreshold === 'off' ? 'disablePush' : 'enablePush' });
      set({ pushThreshold });
    },
    setHideOtherLanguages: (hideOtherLanguages: boolean) => set({ hideOtherLanguages }),
  }),
);

export function selectTopicState(preferences: Preferences, topicId: string): TopicState {
  if (preferences.blockedTopics.some(({ id }) => id === topicId)) {
    return 'block';
  }
  return preferences.followedTopics.some(({ id }) => id === topicId) ? 'follow' : 'neutral';
}
