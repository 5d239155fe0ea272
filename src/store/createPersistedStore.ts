import { z } from 'zod';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './deviceStorage';

interface PersistedStoreOptions<Data> {
  /** The AsyncStorage key. */
  name: string;
  version: number;
  /** Each field declares its default with `.catch()`, so an invalid field resets alone. */
  schema: z.ZodType<Data>;
}

/**
 * Creates a zustand store that is written to AsyncStorage and validated when it is read back.
 * List the store in `hydrateStores`, so that it is loaded before its first use.
 */
export function createPersistedStore<Data extends object, Actions extends object>(
  { name, version, schema }: PersistedStoreOptions<Data>,
  createActions: (
    set: (update: Partial<Data> | ((data: Data) => Partial<Data>)) => void,
    get: StoreApi<Data>['getState'],
  ) => Actions,
) {
  return create<Data & Actions>()(
    persist(
      (set, get) => ({
        ...schema.parse({}),
        ...createActions(update => {
          set(state => ({ ...state, ...(typeof update === 'function' ? update(state) : update) }));
        }, get),
      }),
      {
        name,
        version,
        storage: createJSONStorage<unknown>(() => deviceStorage),
        // Data of another version keeps every field that the current schema accepts.
        migrate: storedData => storedData,
        merge: (storedData, state) => ({ ...state, ...schema.safeParse(storedData).data }),
      },
    ),
  );
}

/** Returns an array schema that drops invalid elements and defaults to an empty array. */
export function createLenientArraySchema<Element>(elementSchema: z.ZodType<Element>) {
  return z
    .array(z.unknown())
    .catch([])
    .transform(elements =>
      elements.flatMap(element => {
        const result = elementSchema.safeParse(element);
        return result.success ? [result.data] : [];
      }),
    );
}
