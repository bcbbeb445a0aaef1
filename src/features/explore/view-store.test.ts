import { InMemoryStorage } from '@test/in-memory-storage';

import { createViewStore, VIEW_STATE_KEY } from './view-store';

test('a relaunch restores the filters and modes', async () => {
  const storage = new InMemoryStorage();
  const { setComponentsVisible, toggleXray, toggleEnergized } = (await createViewStore(storage)).getState();
  setComponentsVisible(['recloser'], false);
  toggleXray();
  toggleEnergized();

  const relaunchedStore = await createViewStore(storage);
  expect(relaunchedStore.getState()).toMatchObject({ hiddenComponentIds: ['recloser'], xray: true, energized: true });
});

test('hydration writes nothing', async () => {
  const storage = new InMemoryStorage();
  await createViewStore(storage);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('an unknown stored id is ignored', async () => {
  const state = { hiddenComponentIds: ['recloser', 'unknown-component'], xray: false, energized: false };
  const store = await createViewStore(new InMemoryStorage({ [VIEW_STATE_KEY]: JSON.stringify({ version: 1, state }) }));
  expect(store.getState().hiddenComponentIds).toEqual(['recloser']);
});
