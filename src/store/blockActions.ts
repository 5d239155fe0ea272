import type { Source, Topic } from '../api';
import { selectTopicState, usePreferencesStore } from './preferencesStore';
import { showUndoToast } from './toastStore';

/** Undo restores the previous state, so a followed topic is followed again. */
export function blockTopicWithUndo(topic: Topic): void {
  const preferences = usePreferencesStore.getState();
  const previousState = selectTopicState(preferences, topic.id);
  preferences.setTopicState(topic, 'block');
  showUndoToast(`Blocked ${topic.name}`, () => preferences.setTopicState(topic, previousState));
}

export function unblockTopicWithUndo(topic: Topic): void {
  const { setTopicState } = usePreferencesStore.getState();
  setTopicState(topic, 'neutral');
  showUndoToast(`Unblocked ${topic.name}`, () => setTopicState(topic, 'block'));
}

export function blockSourceWithUndo(source: Source): void {
  const { setSourceBlocked } = usePreferencesStore.getState();
  setSourceBlocked(source, true);
  showUndoToast(`Blocked ${source.name}`, () => setSourceBlocked(source, false));
}

export function unblockSourceWithUndo(source: Source): void {
  const { setSourceBlocked } = usePreferencesStore.getState();
  setSourceBlocked(source, false);
  showUndoToast(`Unblocked ${source.name}`, () => setSourceBlocked(source, true));
}
