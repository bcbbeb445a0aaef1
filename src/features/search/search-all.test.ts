import { components } from '@/features/catalog/components';
import { getCardHref } from '@/features/catalog/get-card-href';
import { devices } from '@/features/station/devices';

import exampleGroups from './content/examples.json';
import { searchAll } from './search-all';

function getFirstHref(query: string) {
  return searchAll(query)[0].results[0].href;
}

function getResults(query: string, groupTitle: string) {
  return searchAll(query).find(({ title }) => title === groupTitle)?.results ?? [];
}

test.each([
  ['52l1', '/components/hv-circuit-breaker?deviceTag=52-L1'],
  ['52-L1', '/components/hv-circuit-breaker?deviceTag=52-L1'],
  ['SF₆', '/components/sf6-density-monitor'],
  ['SF₆ breaker', '/components/hv-circuit-breaker'],
  ['xfmr', '/components/power-transformer'],
  ['xfmr diff', '/components/transformer-differential-relay'],
  ['PT', '/components/voltage-transformer'],
  ['CTs', '/components/current-transformer'],
  ['LTC', '/components/load-tap-changer'],
  ['cap bank', '/components/capacitor-bank'],
  ['Disconnector', '/components/disconnect-switch'],
  ['earthing switch', '/components/grounding-switch'],
  ['Búchholz', '/components/buchholz-relay'],
  ['ampacity', '/learn/glossary/ampacity'],
  ['81u', '/library/device-numbers?query=81U'],
  ['device 40', '/library/device-numbers?query=40'],
  ['voltage drop', '/tools/voltage-drop'],
  ['modem', '/learn/violations/firewall-bypass'],
])('puts the right result first for "%s"', (query, expectedHref) => {
  expect(getFirstHref(query)).toBe(expectedHref);
});

test('finds every device first by its tag in lowercase without separators', () => {
  for (const { tag, componentId } of devices) {
    expect(getResults(tag.toLowerCase().replace('-', ''), 'Devices')[0].href).toBe(getCardHref(componentId, tag));
  }
});

test('finds every component first by its name', () => {
  for (const { id, name } of components) expect(getFirstHref(name)).toBe(getCardHref(id));
});

test('shows the maintenance task that matched', () => {
  expect(getResults('trip coil', 'Components')).toContainEqual(
    expect.objectContaining({ title: '230 kV Circuit Breaker', subtitle: expect.stringContaining('trip coil') }),
  );
});

test('finds every component that cites a standard', () => {
  const citingComponents = components.filter(({ codeRefs }) => codeRefs.some(({ ref }) => ref === 'PRC-005'));
  const titles = getResults('prc005', 'Components').map(({ title }) => title);

  expect(titles).toEqual(expect.arrayContaining(['Station Battery', ...citingComponents.map(({ name }) => name)]));
});

test('ranks components that match by name above those that match by task or reference', () => {
  const titles = getResults('battery', 'Components').map(({ title }) => title);

  expect(titles.slice(0, 2)).toEqual(['Station Battery', 'Battery Charger']);
  expect(titles).toContain('Standby Generator');
});

test.each(exampleGroups.flatMap(({ queries }) => queries))('has results for the suggested query "%s"', (query) => {
  expect(searchAll(query)).not.toEqual([]);
});
