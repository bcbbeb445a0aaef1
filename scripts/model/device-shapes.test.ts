import { onSiteDevices } from '@/features/station/devices';

import { createStation } from './create-station';
import { buildShapes } from './placement';

const { placements } = createStation();
const prototypes = [...new Set(placements.map(({ prototype }) => prototype))];
const onSiteTags = onSiteDevices.map(({ tag }) => tag).sort();

function getSlots(prototype, level) {
  const { solids, ribbons } = buildShapes(prototype, level);
  return new Set([...solids, ...ribbons].map(({ part }) => part.slot));
}

test('the placements use the tag of every on-site device, and no other tag', () => {
  const placedTags = new Set(placements.flatMap(({ tags }) => Object.values(tags)));

  expect([...placedTags].sort()).toEqual(onSiteTags);
});

test.each(['coarse', 'detailed'])('every tagged slot has shapes at the %s level', (level) => {
  const slotsByPrototype = new Map(prototypes.map((prototype) => [prototype, getSlots(prototype, level)]));

  const emptySlots = placements.flatMap(({ prototype, tags }) =>
    Object.keys(tags)
      .filter((slot) => !slotsByPrototype.get(prototype).has(slot))
      .map((slot) => `${prototype.name}: ${slot}`),
  );

  expect(emptySlots).toEqual([]);
});

test('a breaker is the main device of only one placement, so that no support is tinted with it', () => {
  const breakerTags = onSiteDevices.filter(({ role }) => role === 'breaker').map(({ tag }) => tag);

  const mainTags = placements.map(({ tags }) => tags.main);

  expect(mainTags.filter((tag) => breakerTags.includes(tag)).sort()).toEqual(breakerTags.sort());
});

test('no two prototypes share a name', () => {
  const names = prototypes.map(({ name }) => name);

  expect(names).toEqual([...new Set(names)]);
});
