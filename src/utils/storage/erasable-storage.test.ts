import { InMemoryStorage } from '@test/in-memory-storage';

import { createErasableStorage } from './erasable-storage';

test('erasing removes every key', async () => {
  const device = new InMemoryStorage({ first: '1', second: '2' });

  await createErasableStorage(device).eraseAllItems();

  expect(device.items.size).toBe(0);
});

test('erasing waits for the write in progress, and rejects queued and later writes', async () => {
  const device = new InMemoryStorage();
  const storage = createErasableStorage(device);
  jest.spyOn(device, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve));
    device.items.set(key, value);
  });
  const earlierWrites = [storage.setItem('started', '1'), storage.setItem('queued', '2')];
  await Promise.resolve();

  const results = await Promise.allSettled([...earlierWrites, storage.eraseAllItems(), storage.setItem('later', '3')]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'rejected']);
  expect(device.items.size).toBe(0);
});
