import { InMemoryStorage } from '@test/in-memory-storage';
import { createEntry, ENTRIES_KEY, openEntries } from '@test/entry-collection';
import { getStoredRecords } from '@test/stored-items';

import { MAX_COLLECTION_BYTES } from './persisted-collection';

const SUCCESS = { ok: true };
const ERROR = { ok: false, reason: 'error', message: "Couldn't save, try again" };

function createStorage(records) {
  return new InMemoryStorage({ [ENTRIES_KEY]: JSON.stringify({ version: 1, records }) });
}

function getRecoveryCopies(storage) {
  return [...storage.items].filter(([key]) => key.startsWith(`${ENTRIES_KEY}.recovery.`)).map(([, text]) => text);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
});

describe('saving', () => {
  test('opening a collection writes nothing', async () => {
    const storage = new InMemoryStorage();

    await openEntries(storage);

    expect(storage.items.size).toBe(0);
  });

  test('records are stored newest first in one versioned value', async () => {
    const storage = new InMemoryStorage();
    const entries = await openEntries(storage);

    await Promise.all([2, 3, 1].map((index) => entries.saveRecord(createEntry(index))));

    expect(JSON.parse(storage.items.get(ENTRIES_KEY))).toEqual({
      version: 1,
      records: [createEntry(3), createEntry(2), createEntry(1)],
    });
  });

  test('subscribers see a record only after it is stored', async () => {
    const storage = createStorage([]);
    const entries = await openEntries(storage);
    const storedAtNotification = [];
    entries.subscribe(() => storedAtNotification.push(getStoredRecords(storage, ENTRIES_KEY)));

    await entries.saveRecord(createEntry(1));

    expect(storedAtNotification).toEqual([[createEntry(1)]]);
  });

  test('concurrent updates each build on the previous one', async () => {
    const entries = await openEntries(createStorage([createEntry(1, '')]));

    await Promise.all(
      ['a', 'b', 'c'].map((suffix) => entries.updateRecord('1', (entry) => ({ ...entry, text: entry.text + suffix }))),
    );

    expect(entries.getState().records).toEqual([createEntry(1, 'abc')]);
  });

  test('an update does not bring back a deleted record', async () => {
    const entries = await openEntries(createStorage([createEntry(1)]));
    await entries.deleteRecord('1');

    expect(await entries.updateRecord('1', () => createEntry(1))).toEqual(ERROR);
    expect(entries.getState().records).toEqual([]);
  });

  test('an invalid record is refused, and logged without its content', async () => {
    const entries = await openEntries(new InMemoryStorage());

    expect(await entries.saveRecord({ ...createEntry(1), createdAt: 'private' })).toEqual(ERROR);
    expect(console.warn.mock.calls).toEqual([['Invalid record in "entries", field paths: ["createdAt"]']]);
  });

  test('a failed write changes nothing and can be retried', async () => {
    const storage = createStorage([createEntry(1)]);
    const entries = await openEntries(storage);

    storage.shouldFailWrites = true;
    expect(await entries.saveRecord(createEntry(2))).toEqual(ERROR);
    expect(await entries.deleteRecord('1')).toEqual(ERROR);
    expect(entries.getState().records).toEqual([createEntry(1)]);

    storage.shouldFailWrites = false;
    expect(await entries.saveRecord(createEntry(2))).toEqual(SUCCESS);
  });

  test('records with the same timestamp are restored to their former order', async () => {
    const records = [3, 2, 1].map((index) => ({ ...createEntry(0), id: String(index) }));
    const entries = await openEntries(createStorage(records));

    await Promise.all(records.map(({ id }) => entries.deleteRecord(id)));
    await Promise.all([1, 2, 0].map((index) => entries.restoreRecord(records[index])));

    expect(entries.getState().records).toEqual(records);
  });
});

describe('after a failed read', () => {
  async function openUnread() {
    const storage = createStorage([createEntry(1)]);
    storage.shouldFailReads = true;
    return { storage, entries: await openEntries(storage) };
  }

  test('the collection is empty and refuses to write', async () => {
    const { storage, entries } = await openUnread();

    expect(entries.getState()).toMatchObject({ status: 'unread', records: [] });
    expect(await entries.saveRecord(createEntry(2))).toEqual(ERROR);
    expect(getStoredRecords(storage, ENTRIES_KEY)).toEqual([createEntry(1)]);
  });

  test('a save reads again and adds to the stored records', async () => {
    const { storage, entries } = await openUnread();
    storage.shouldFailReads = false;

    await entries.saveRecord(createEntry(2));

    expect(getStoredRecords(storage, ENTRIES_KEY)).toEqual([createEntry(2), createEntry(1)]);
  });
});

describe('stored data that this release cannot use', () => {
  test.each(['{"version":1,"records":[{"id', '', 'null', '[]', '{"version":1}', '{"version":0,"records":[]}'])(
    'corrupt text %j is copied before it is replaced',
    async (corruptText) => {
      const storage = new InMemoryStorage({ [ENTRIES_KEY]: corruptText });
      const entries = await openEntries(storage);

      await entries.saveRecord(createEntry(1));

      expect(getRecoveryCopies(storage)).toEqual([corruptText]);
      expect(getStoredRecords(storage, ENTRIES_KEY)).toEqual([createEntry(1)]);
    },
  );

  test('corrupt text stays if its copy cannot be written', async () => {
    const storage = new InMemoryStorage({ [ENTRIES_KEY]: 'corrupt' });
    const entries = await openEntries(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Simulated failure'));

    expect(await entries.saveRecord(createEntry(1))).toEqual(ERROR);
    expect(storage.items.get(ENTRIES_KEY)).toBe('corrupt');
  });

  test('the notice of a corruption outlasts a save and a relaunch', async () => {
    const storage = new InMemoryStorage({ [ENTRIES_KEY]: 'corrupt' });

    await (await openEntries(storage)).saveRecord(createEntry(1));

    expect((await openEntries(storage)).getState().hasCorruptionNotice).toBe(true);
  });

  test('dismissing the notice of a corruption is permanent and keeps the copy', async () => {
    const storage = new InMemoryStorage({ [ENTRIES_KEY]: 'corrupt' });

    await (await openEntries(storage)).dismissCorruptionNotice();

    expect((await openEntries(storage)).getState().hasCorruptionNotice).toBeUndefined();
    expect(getRecoveryCopies(storage)).toEqual(['corrupt']);
  });

  test('a second corruption keeps the first copy', async () => {
    const storage = new InMemoryStorage();

    for (const corruptText of ['first', 'second']) {
      storage.items.set(ENTRIES_KEY, corruptText);
      await (await openEntries(storage)).saveRecord(createEntry(1));
    }

    expect(getRecoveryCopies(storage)).toEqual(['first', 'second']);
  });

  test('invalid and duplicate records are hidden and written back', async () => {
    const invalidRecords = [null, { id: 7 }, createEntry(1, 'same id')];
    const storage = createStorage([createEntry(1), ...invalidRecords]);
    const entries = await openEntries(storage);

    await entries.saveRecord(createEntry(2));

    expect(entries.getState().records).toEqual([createEntry(2), createEntry(1)]);
    expect(getStoredRecords(storage, ENTRIES_KEY)).toEqual([createEntry(2), createEntry(1), ...invalidRecords]);
  });

  test('an unknown field survives an update', async () => {
    const storage = createStorage([{ ...createEntry(1), color: 'red' }]);
    const entries = await openEntries(storage);

    await entries.updateRecord('1', (entry) => ({ ...entry, text: 'edited' }));

    expect(getStoredRecords(storage, ENTRIES_KEY)).toEqual([{ ...createEntry(1, 'edited'), color: 'red' }]);
  });

  test.each([
    [{ version: 2, records: [createEntry(1), { shape: 'new' }] }, [createEntry(1)]],
    [{ version: 2, pages: {} }, []],
  ])('a newer format version is read-only: %j', async (value, expectedRecords) => {
    const storage = new InMemoryStorage({ [ENTRIES_KEY]: JSON.stringify(value) });
    const entries = await openEntries(storage);

    expect(await entries.saveRecord(createEntry(2))).toMatchObject({ ok: false, reason: 'newerVersion' });
    expect(entries.getState().records).toEqual(expectedRecords);
    expect([...storage.items.values()]).toEqual([JSON.stringify(value)]);
  });
});

describe('capacity', () => {
  const overheadBytes = JSON.stringify({ version: 1, records: [createEntry(1, '')] }).length;
  const availableBytes = MAX_COLLECTION_BYTES - overheadBytes;

  test('a value may reach the limit but not pass it', async () => {
    const entries = await openEntries(new InMemoryStorage());

    expect(await entries.saveRecord(createEntry(1, 'x'.repeat(availableBytes)))).toEqual(SUCCESS);
    expect(await entries.saveRecord(createEntry(1, 'x'.repeat(availableBytes + 1)))).toEqual({
      ok: false,
      reason: 'full',
      message: 'Storage for entries is full. Delete some entries in Saved to make room.',
    });
  });

  test('the limit counts UTF-8 bytes, not characters', async () => {
    const entries = await openEntries(new InMemoryStorage());

    const result = await entries.saveRecord(createEntry(1, 'Ω'.repeat(MAX_COLLECTION_BYTES / 2)));

    expect(result).toMatchObject({ reason: 'full' });
  });

  test('a value above the limit can shrink, and a deletion from it can be undone', async () => {
    const oversizedEntry = createEntry(1, 'x'.repeat(MAX_COLLECTION_BYTES));
    const entries = await openEntries(createStorage([createEntry(2, 'long text'), oversizedEntry]));

    expect(await entries.saveRecord(createEntry(2, 'short'))).toEqual(SUCCESS);
    expect(await entries.deleteRecord('1')).toEqual(SUCCESS);
    expect(await entries.restoreRecord(oversizedEntry)).toEqual(SUCCESS);
  });

  test('checkCapacity predicts a save without writing', async () => {
    const storage = new InMemoryStorage();
    const entries = await openEntries(storage);

    expect(await entries.checkCapacity(createEntry(1, 'x'.repeat(availableBytes)))).toEqual(SUCCESS);
    expect(await entries.checkCapacity(createEntry(1, 'x'.repeat(availableBytes + 1)))).toMatchObject({
      reason: 'full',
    });
    expect(storage.items.size).toBe(0);
  });
});
