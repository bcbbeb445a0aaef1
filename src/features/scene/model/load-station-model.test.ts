import { Asset } from 'expo-asset';

import { readModelBytes } from '@test/station-model';

import { loadStationModel } from './load-station-model';

// The shared Jest setup replaces this module for the screen tests.
jest.unmock('./load-station-model');

test('a failed load can be retried, and a successful one is never repeated', async () => {
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///model.glb' }) });
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ ok: false, status: 404 })
    .mockResolvedValue({ ok: true, arrayBuffer: async () => readModelBytes() });

  await expect(loadStationModel()).rejects.toThrow('status 404');
  const model = await loadStationModel();

  expect(model.manifest.devicesByTag.T1.layers).toContain('equipment');
  expect(await loadStationModel()).toBe(model);
  expect(fetchMock.mock.calls).toEqual([['file:///model.glb'], ['file:///model.glb']]);
});
