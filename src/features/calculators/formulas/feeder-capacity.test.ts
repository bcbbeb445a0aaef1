import { createCalculatorRunner } from '@test/calculators';

const { expectResults, getBandLevel } = createCalculatorRunner('feeder-capacity');

// Phillips, "Infinite Bus Method" (brainfiller.com), step 1 in reverse.
test('reproduces the rating that corresponds to 1,804 A at 480 V', () => {
  expectResults({ voltageV: 480, ampacityA: 1804, loadKva: 1500 }, { capacityKva: 1500, loadCurrentA: 1804 });
});

test.each([
  [79.9, 'ok'],
  [80, 'caution'],
  [100, 'caution'],
  [100.1, 'exceed'],
])('%d A on a 100 A feeder is %s', (currentA, expectedLevel) => {
  expect(getBandLevel({ voltageV: 1000, ampacityA: 100, loadKva: Math.sqrt(3) * currentA })).toBe(expectedLevel);
});
