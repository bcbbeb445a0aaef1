import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '../create-id';
import { createTaskQueue } from '../create-task-queue';
import {
  createRecordComparator,
  EMPTY_CONTENTS,
  isValidRecord,
  parseCollection,
  serializeCollection,
  type CollectionContents,
  type CollectionDefinition,
  type ParsedCollection,
  type StoredRecord,
} from './collection-format';
import type { KeyValueStorage } from './key-value-storage';
import { createSaveFailure, type SaveResult } from './save-result';

/** Android can write a value of more than about 2 MB but cannot read it back. */
export const MAX_COLLECTION_BYTES = 1_000_000;

/** The status is `unread` while every read of the stored value has failed. */
export type CollectionState<Item> = ParsedCollection<Item> | (CollectionContents<Item> & { status: 'unread' });

/**
 * A read-only zustand store of records, with the operations that change it. Operations run one at a time, never reject,
 * and change the state only after the write has succeeded.
 */
export interface PersistedCollection<Item extends StoredRecord> extends Omit<
  StoreApi<CollectionState<Item>>,
  'setState'
> {
  definition: CollectionDefinition<Item>;
  /** Adds `record`, or replaces the record with the same unique key. */
  saveRecord: (record: Item) => Promise<SaveResult>;
  /** Applies `update` to the record as all earlier operations have left it. Fails if no record has `id`. */
  updateRecord: (id: string, update: (record: Item) => Item) => Promise<SaveResult>;
  deleteRecord: (id: string) => Promise<SaveResult>;
  /** Puts a deleted record back. Exempt from `MAX_COLLECTION_BYTES`, since a refused undo would lose the record. */
  restoreRecord: (record: Item) => Promise<SaveResult>;
  /** Reports whether `saveRecord(record)` would be accepted, and writes nothing. */
  checkCapacity: (record: Item) => Promise<SaveResult>;
  /** Reads the stored value again if the status is `unread`. */
  retryRead: () => Promise<void>;
  /** Clears `hasCorruptionNotice`. The recovery copy stays. */
  dismissCorruptionNotice: () => Promise<SaveResult>;
}

/** Resolves once the stored value has been read, or the read has failed. */
export async function createPersistedCollection<Item extends StoredRecord>(
  storage: KeyValueStorage,
  definition: CollectionDefinition<Item>,
): Promise<PersistedCollection<Item>> {
  const { storageKey, pluralName } = definition;
  // Unique per launch, so that a later corruption does not overwrite the copy of an earlier one.
  const recoveryKey = `${storageKey}.recovery.${createId()}`;
  const { setState, ...store } = createStore<CollectionState<Item>>(() => ({ status: 'unread', ...EMPTY_CONTENTS }));
  const enqueueTask = createTaskQueue();

  /** Runs `operation` on the stored records, which it first reads if no read has succeeded yet. */
  function enqueueOperation(operation: (records: readonly Item[]) => Promise<SaveResult>): Promise<SaveResult> {
    return enqueueTask(async () => {
      try {
        if (store.getState().status === 'unread') {
          setState(parseCollection(await storage.getItem(storageKey), definition), true);
        }
        const { status, records } = store.getState();
        return status === 'newerVersion' ? createSaveFailure('newerVersion', pluralName) : await operation(records);
      } catch (error) {
        console.warn(`Operation on "${storageKey}" failed: ${String(error)}`);
        return createSaveFailure('error', pluralName);
      }
    });
  }

  function serializeRecords(records: readonly Item[]): string {
    return serializeCollection({ ...store.getState(), records });
  }

  /** A value that is already above the limit may still shrink. */
  function exceedsCapacity(text: string): boolean {
    const byteCount = countUtf8Bytes(text);
    return byteCount > MAX_COLLECTION_BYTES && byteCount > countUtf8Bytes(serializeRecords(store.getState().records));
  }

  /** `text` is the serialized result of `changes`, for a caller that has already computed it. */
  async function writeChanges(changes: Partial<CollectionContents<Item>>, text?: string): Promise<SaveResult> {
    const state = store.getState();
    const { records, invalidRecords, hasCorruptionNotice } = state;
    const contents = { records, invalidRecords, hasCorruptionNotice, ...changes };
    if (state.status === 'corrupt') await storage.setItem(recoveryKey, state.corruptText);
    await storage.setItem(storageKey, text ?? serializeCollection(contents));
    setState({ status: 'ready', ...contents }, true);
    return { ok: true };
  }

  async function writeRecord(records: readonly Item[], record: Item): Promise<SaveResult> {
    if (!isValidRecord(record, definition)) return createSaveFailure('error', pluralName);
    const nextRecords = upsertRecord(records, record, definition);
    const text = serializeRecords(nextRecords);
    return exceedsCapacity(text) ? createSaveFailure('full', pluralName) : writeChanges({ records: nextRecords }, text);
  }

  const collection: PersistedCollection<Item> = {
    ...store,
    definition,
    saveRecord: (record) => enqueueOperation((records) => writeRecord(records, record)),
    updateRecord: (id, update) =>
      enqueueOperation((records) => {
        const record = records.find((candidate) => candidate.id === id);
        if (!record) throw new Error(`No record has id "${id}"`);
        return writeRecord(records, update(record));
      }),
    deleteRecord: (id) =>
      enqueueOperation((records) => writeChanges({ records: records.filter((record) => record.id !== id) })),
    restoreRecord: (record) =>
      enqueueOperation((records) => writeChanges({ records: upsertRecord(records, record, definition) })),
    checkCapacity: (record) =>
      enqueueOperation(async (records) => {
        const text = serializeRecords(upsertRecord(records, record, definition));
        return exceedsCapacity(text) ? createSaveFailure('full', pluralName) : { ok: true };
      }),
    retryRead: async () => {
      await enqueueOperation(async () => ({ ok: true }));
    },
    dismissCorruptionNotice: () => enqueueOperation(() => writeChanges({ hasCorruptionNotice: undefined })),
  };

  await collection.retryRead();
  return collection;
}

function upsertRecord<Item extends StoredRecord>(
  records: readonly Item[],
  record: Item,
  definition: CollectionDefinition<Item>,
): readonly Item[] {
  const { getUniqueKey = ({ id }) => id } = definition;
  const compareRecords = createRecordComparator(definition);
  const uniqueKey = getUniqueKey(record);
  const otherRecords = records.filter((other) => getUniqueKey(other) !== uniqueKey);
  const index = otherRecords.findIndex((other) => compareRecords(record, other) < 0);
  return otherRecords.toSpliced(index === -1 ? otherRecords.length : index, 0, record);
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
