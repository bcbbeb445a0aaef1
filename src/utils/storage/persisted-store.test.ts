import { z } from 'zod/v3';

import { InMemoryStorage } from '@test/in-memory-storage';

import { createPersistedStore } from './persisted-store';

function openSettings(storage) {
  return createPersistedStore(storage, {
    storageKey: 'settings',
    schema: z.object({ isEnabled: z.boolean() }),
    createState: () => ({ isEnabled: false, selectedId: 'none' }),
  });
}

test('opening the store writes nothing', async () => {
  const storage = new InMemoryStorage();

  await openSettings(storage);

  expect(storage.items.size).toBe(0);
});

test('only the fields of the schema survive a relaunch', async () => {
  const storage = new InMemoryStorage();
  (await openSettings(storage)).setState({ isEnabled: true, selectedId: 'T1' });

  expect((await openSettings(storage)).getState()).toEqual({ isEnabled: true, selectedId: 'none' });
});

test.each(['{corrupt', '{"version":1,"state":{"isEnabled":"yes"}}'])('%s gives the defaults', async (text) => {
  const settings = await openSettings(new InMemoryStorage({ settings: text }));

  expect(settings.getState().isEnabled).toBe(false);
});

test('the store works while storage fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = Object.assign(new InMemoryStorage(), { shouldFailReads: true, shouldFailWrites: true });
  const settings = await openSettings(storage);

  await settings.setState({ isEnabled: true });

  expect(settings.getState().isEnabled).toBe(true);
});
