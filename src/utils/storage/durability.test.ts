import fc from 'fast-check';

import { createEntry, openEntries } from '@test/entry-collection';
import { InMemoryStorage } from '@test/in-memory-storage';

import { createErasableStorage } from './erasable-storage';

const entryArbitrary = fc.tuple(fc.nat(5), fc.string({ unit: 'binary' })).map((values) => createEntry(...values));

/** The edits of a step run concurrently, and so does its erasure. */
const stepArbitrary = fc.record({
  fault: fc.constantFrom('none', 'none', 'read', 'write'),
  shouldRelaunch: fc.boolean(),
  edits: fc.array(fc.record({ type: fc.constantFrom('save', 'append', 'delete', 'restore'), entry: entryArbitrary }), {
    maxLength: 5,
  }),
  shouldErase: fc.nat(7).map((value) => value === 7),
});

/** Each edit as an operation on the collection, and as its effect on a map of the acknowledged entries. */
const EDITS = {
  save: {
    run: (entries, entry) => entries.saveRecord(entry),
    apply: (model, entry) => model.set(entry.id, entry),
  },
  append: {
    run: (entries, { id, text }) => entries.updateRecord(id, (entry) => ({ ...entry, text: entry.text + text })),
    apply: (model, entry) => model.set(entry.id, { ...entry, text: model.get(entry.id).text + entry.text }),
  },
  delete: {
    run: (entries, { id }) => entries.deleteRecord(id),
    apply: (model, { id }) => model.delete(id),
  },
  restore: {
    run: (entries, entry) => entries.restoreRecord(entry),
    apply: (model, entry) => model.set(entry.id, entry),
  },
};

/** Delays each call to `storage` until `scheduler` releases it, so that overlapping calls complete in random order. */
function createScheduledStorage(storage, scheduler) {
  const methodNames = ['getItem', 'setItem', 'removeItem', 'getAllKeys'];
  return Object.fromEntries(
    methodNames.map((name) => [
      name,
      (...parameters) => scheduler.schedule(Promise.resolve(), name).then(() => storage[name](...parameters)),
    ]),
  );
}

test('random edits, faults, erasures and relaunches leave exactly the acknowledged saves', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  async function runSteps(steps, scheduler) {
    const device = new InMemoryStorage();
    const model = new Map();
    let app;

    for (const { fault, shouldRelaunch, edits, shouldErase } of steps) {
      device.shouldFailReads = fault === 'read';
      device.shouldFailWrites = fault === 'write';
      if (shouldRelaunch || !app) {
        const storage = createErasableStorage(createScheduledStorage(device, scheduler));
        app = { storage, entries: await openEntries(storage) };
      }

      const pendingResults = edits.map(({ type, entry }) => EDITS[type].run(app.entries, entry));
      if (shouldErase && fault === 'none') {
        await pendingResults[0];
        await Promise.all([app.storage.eraseAllItems(), ...pendingResults]);
        expect(device.items.size).toBe(0);
        model.clear();
        app = undefined;
      } else {
        const results = await Promise.all(pendingResults);
        edits.forEach(({ type, entry }, index) => {
          if (fault === 'none') expect(results[index].ok).toBe(type !== 'append' || model.has(entry.id));
          if (results[index].ok) EDITS[type].apply(model, entry);
        });
      }

      const reopenedEntries = await openEntries(new InMemoryStorage(Object.fromEntries(device.items)));
      expect(reopenedEntries.getState().records).toEqual([...model.values()].sort((a, b) => b.id - a.id));
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }), fc.scheduler(), (steps, scheduler) =>
      scheduler.waitFor(runSteps(steps, scheduler)),
    ),
    { seed: 4, numRuns: 200 },
  );
});
