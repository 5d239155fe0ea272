import uuid from 'react-native-uuid';
import { z } from 'zod';
import { createLenientArraySchema, createPersistedStore } from './createPersistedStore';

// The server lists at most 5 notifications at a time.
const MAX_DISPLAYED_CLUSTER_IDS = 20;

// React Native's types omit this global; installSecureRandom defines it.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

/** Without `random`, react-native-uuid uses Math.random, which is predictable. */
function generateDeviceToken(): string {
  return uuid.v4({ random: [...crypto.getRandomValues(new Uint8Array(16))] });
}

const schema = z.object({
  /** The secret that identifies this device to the server. */
  deviceToken: z.uuid().catch(generateDeviceToken),
  /** The user's choice on this device. Delivery also needs the OS permission. */
  isPushEnabled: z.boolean().catch(false),
  /** True from the first registration attempt until the server confirms the removal. */
  mayBeRegistered: z.boolean().catch(false),
  /** Newest first. Prevents a second display when an acknowledgement is lost. */
  displayedClusterIds: createLenientArraySchema(z.string()),
});

export const usePushStore = createPersistedStore({ name: 'push', version: 1, schema }, set => ({
  setPushEnabled: (isPushEnabled: boolean) => set({ isPushEnabled }),
  setMayBeRegistered: (mayBeRegistered: boolean) => set({ mayBeRegistered }),
  addDisplayedCluster: (clusterId: string) =>
    set(({ displayedClusterIds }) => ({
      displayedClusterIds: [clusterId, ...displayedClusterIds].slice(0, MAX_DISPLAYED_CLUSTER_IDS),
    })),
}));
