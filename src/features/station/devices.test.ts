import { components } from '@/features/catalog/components';

import { connections, getNeighborTags } from './connections';
import { devices, onSiteDevices } from './devices';

test('tags are unique', () => {
  expect(new Set(devices.map(({ tag }) => tag)).size).toBe(devices.length);
});

test('the on-site devices cover exactly the catalog components', () => {
  expect(new Set(onSiteDevices.map(({ componentId }) => componentId))).toEqual(new Set(components.map(({ id }) => id)));
});

test('exactly the devices with a role are connected', () => {
  expect(devices.filter(({ tag }) => getNeighborTags(tag).length > 0)).toEqual(devices.filter(({ role }) => role));
});

test('a breaker has two connections', () => {
  const breakers = devices.filter(({ role }) => role === 'breaker');
  expect(breakers.filter(({ tag }) => getNeighborTags(tag).length !== 2)).toEqual([]);
});

test.each([
  ['52-T1>T1', 230],
  ['T1>89-M1A', 34.5],
])('connection %s has the voltage of its transformer winding', (connectionId, expectedKv) => {
  expect(connections.find(({ id }) => id === connectionId)?.voltageKv).toBe(expectedKv);
});
