import fc from 'fast-check';

import { computePowerFlow } from './compute-power-flow';
import { devices, normallyOpenTags } from './devices';

const switchingTags = devices.filter(({ role }) => role === 'breaker' || role === 'switch').map(({ tag }) => tag);

function computeFlowAfter({ opened = [], closed = [] }: { opened?: string[]; closed?: string[] }) {
  return computePowerFlow([...normallyOpenTags.filter((tag) => !closed.includes(tag)), ...opened]);
}

test('in the normal state only the normally open devices are de-energized', () => {
  const { energizedTags } = computeFlowAfter({});
  const deEnergizedDevices = devices.filter(({ tag, role }) => role && !energizedTags.has(tag));
  expect(deEnergizedDevices.map(({ tag }) => tag)).toEqual(['52-MT', '57-L1', '57-L2']);
});

test('power flows from a source toward a feeder', () => {
  const { directionByConnectionId } = computeFlowAfter({});
  expect(['L1>89-L1A', '52-T1>T1', '89-F2B>F2'].map((id) => directionByConnectionId.get(id))).toEqual([1, 1, 1]);
});

test('both sides of the open tie are energized without flow', () => {
  const { directionByConnectionId } = computeFlowAfter({});
  expect(['89-MTA>52-MT', '52-MT>89-MTB'].map((id) => directionByConnectionId.get(id))).toEqual([0, 0]);
});

test('an arrester draws no load', () => {
  expect(computeFlowAfter({}).directionByConnectionId.get('L1>SA-L1')).toBe(0);
});

test.each([
  ['52-L1', -1],
  ['52-L2', 1],
])('with %s open, the 230 kV tie carries power from the other line', (tag, expectedDirection) => {
  expect(computeFlowAfter({ opened: [tag] }).directionByConnectionId.get('89-BTA>52-BT')).toBe(expectedDirection);
});

test('a connection beyond an open breaker has no entry', () => {
  expect(computeFlowAfter({ opened: ['52-F2'] }).directionByConnectionId.has('89-F2B>F2')).toBe(false);
});

test('the closed 34.5 kV tie back-feeds a transformer that is open on its high side', () => {
  expect(computeFlowAfter({ opened: ['52-T1'], closed: ['52-MT'] }).energizedTags).toContain('T1');
});

test('a switch beside an open breaker carries no load', () => {
  expect(computeFlowAfter({ opened: ['52-F2'] }).loadCarryingTags).not.toContain('89-F2A');
});

test('opening one more device never energizes anything', () => {
  const property = fc.property(
    fc.subarray(switchingTags, { maxLength: 6 }),
    fc.constantFrom(...switchingTags),
    (openTags, tag) => {
      const expectedSuperset = computePowerFlow(openTags).energizedTags;
      const { energizedTags } = computePowerFlow([...openTags, tag]);
      expect([...energizedTags].filter((energizedTag) => !expectedSuperset.has(energizedTag))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1 });
});
