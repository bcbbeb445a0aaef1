import { z } from 'zod/v3';

import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedCollection } from '@/utils/storage/persisted-collection';

export const ENTRIES_KEY = 'entries';

/** A greater `index` gives a newer entry. */
export function createEntry(index: number, text = `Entry ${index}`) {
  return { id: String(index), text, createdAt: new Date(index).toISOString() };
}

/** Opens a minimal collection, for tests of the storage mechanism. */
export function openEntries(storage: KeyValueStorage) {
  return createPersistedCollection(storage, {
    storageKey: ENTRIES_KEY,
    pluralName: 'entries',
    recordSchema: z.object({ id: z.string(), text: z.string(), createdAt: z.string().datetime() }),
    getTimestamp: (entry) => entry.createdAt,
  });
}
