import type { z } from 'zod/v3';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StateCreator, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './key-value-storage';

interface PersistedStoreOptions<State> {
  storageKey: string;
  /** Selects the fields that are stored, and validates them when they are read. */
  schema: z.ZodType<Partial<State>>;
  createState: StateCreator<State>;
}

/**
 * Creates a hydrated zustand store for settings. Unlike a persisted collection, it changes at once, only logs a failed
 * write, and starts from its defaults when the stored value is unreadable. It writes nothing until its state is set.
 */
export async function createPersistedStore<State>(
  storage: KeyValueStorage,
  { storageKey, schema, createState }: PersistedStoreOptions<State>,
): Promise<StoreApi<State>> {
  const logFailure = (error: unknown): void => console.warn(`Write to "${storageKey}" failed: ${String(error)}`);
  const store = createStore<State>()(
    persist(createState, {
      name: storageKey,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value).catch(logFailure),
        removeItem: (key) => storage.removeItem(key).catch(logFailure),
      })),
      partialize: (state) => schema.parse(state),
      merge: (storedState, defaultState) => ({ ...defaultState, ...schema.safeParse(storedState).data }),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
