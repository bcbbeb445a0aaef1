import { createTaskQueue } from '../create-task-queue';
import type { KeyValueStorage } from './key-value-storage';

export interface ErasableStorage extends KeyValueStorage {
  /**
   * Waits for the write in progress, then removes every key. All other writes through this object, queued or future,
   * reject, even if the removal fails: the stores that hold it must be replaced.
   */
  eraseAllItems: () => Promise<void>;
}

/** Wraps `storage` so that its writes are serialized and none of them can follow the deletion of all data. */
export function createErasableStorage(storage: KeyValueStorage): ErasableStorage {
  const enqueueTask = createTaskQueue();
  let isErased = false;

  function enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      if (isErased) throw new Error(`Write to "${key}" rejected: the storage has been erased`);
      await write();
    });
  }

  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => enqueueWrite(key, () => storage.setItem(key, value)),
    removeItem: (key) => enqueueWrite(key, () => storage.removeItem(key)),
    eraseAllItems: () => {
      isErased = true;
      return enqueueTask(async () => {
        for (const key of await storage.getAllKeys()) await storage.removeItem(key);
      });
    },
  };
}
