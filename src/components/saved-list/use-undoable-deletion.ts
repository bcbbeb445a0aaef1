import { useCallback } from 'react';

import type { StoredRecord } from '@/utils/storage/collection-format';
import type { PersistedCollection } from '@/utils/storage/persisted-collection';

import { useToast } from '../toast/toast-store';

/** Returns a function that deletes a record, then shows `deletedMessage` with Undo, or the failure, in a toast. */
export function useUndoableDeletion<Item extends StoredRecord>(
  collection: PersistedCollection<Item>,
): (record: Item, deletedMessage: string) => Promise<void> {
  const { showToast } = useToast();

  return useCallback(
    async (record, deletedMessage) => {
      async function restoreRecord(): Promise<void> {
        const result = await collection.restoreRecord(record);
        // This closure holds the only copy of the record, so a failed undo stays available.
        if (!result.ok) showToast({ message: result.message, tone: 'danger', action: undoAction });
      }
      const undoAction = { label: 'Undo', onPress: restoreRecord };

      const result = await collection.deleteRecord(record.id);
      if (result.ok) showToast({ message: deletedMessage, action: undoAction });
      else showToast({ message: result.message, tone: 'danger' });
    },
    [collection, showToast],
  );
}
