import { z } from 'zod';
import { SyncAction, type SyncOperation } from '../api';
import { createLenientArraySchema, createPersistedStore } from './createPersistedStore';
import { timestampSchema } from './schemas';

export type SyncChange = Omit<SyncOperation, 'changedAt'>;

const operationSchema: z.ZodType<SyncOperation> = z.object({
  action: z.enum(SyncAction),
  itemId: z.string().optional(),
  changedAt: timestampSchema,
  savedAt: timestampSchema.optional(),
});

const schema = z.object({
  /** The account that the preferences and saved items belong to. Outlives an expired session. */
  ownerUserId: z.string().nullable().catch(null),
  /** Operations that the server has not confirmed, oldest first. */
  pendingOperations: createLenientArraySchema(operationSchema),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number().catch(0),
  /** The latest server time seen or issued. New operations follow it even if the clock goes back. */
  latestTimestampMs: z.number().catch(0),
});

export const useSyncStore = createPersistedStore(
  { name: 'sync', version: 1, schema },
  (set, get) => ({
    /** Does nothing for data with no owner, which is merged whole on sign-in. */
    enqueueChanges: (...changes: SyncChange[]) => {
      const { ownerUserId, pendingOperations, clockOffsetMs, latestTimestampMs } = get();
      if (ownerUserId === null) {
        return;
      }
      const timestampMs = Math.max(Date.now() + clockOffsetMs, latestTimestampMs + 1);
      const changedAt = new Date(timestampMs).toISOString();
      set({
        pendingOperations: [
          ...pendingOperations,
          ...changes.map(change => ({ ...change, changedAt })),
        ],
        latestTimestampMs: timestampMs,
      });
    },
    confirmOperations: (confirmedOperations: SyncOperation[]) =>
      set(({ pendingOperations }) => ({
        pendingOperations: pendingOperations.filter(
          operation => !confirmedOperations.includes(operation),
        ),
      })),
    recordServerTime: (serverTime: string) => {
      const serverTimeMs = Date.parse(serverTime);
      const lastOperation = get().pendingOperations.at(-1);
      set({
        clockOffsetMs: serverTimeMs - Date.now(),
        latestTimestampMs: Math.max(
          serverTimeMs,
          Date.parse(lastOperation?.changedAt ?? serverTime),
        ),
      });
    },
    /** Discards the previous owner's pending operations. */
    setOwner: (ownerUserId: string | null) => set({ ownerUserId, pendingOperations: [] }),
  }),
);
