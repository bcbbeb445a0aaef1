import { useStore } from 'zustand';

import type { StoredRecord } from './collection-format';
import type { PersistedCollection } from './persisted-collection';

/** Subscribes to the records of `collection`, newest first. */
export function useRecords<Item extends StoredRecord>(collection: PersistedCollection<Item>): readonly Item[] {
  return useStore(collection, (state) => state.records);
}
