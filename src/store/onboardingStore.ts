import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';
import { usePreferencesStore } from './preferencesStore';

const schema = z.object({ isCompleted: z.boolean().catch(false) });

export const useOnboardingStore = createPersistedStore(
  { name: 'onboarding', version: 1, schema },
  set => ({
    completeOnboarding: () => set({ isCompleted: true }),
  }),
);

/** The club list needs a connection, so an offline start postpones onboarding to a later start. */
export function shouldShowOnboarding(): boolean {
  const hasFollows = usePreferencesStore.getState().followedTopics.length > 0;
  return !useOnboardingStore.getState().isCompleted && !hasFollows && onlineManager.isOnline();
}
