import { createCalculatorRunner } from '@test/calculators';

const { expectResults, getBandLevel } = createCalculatorRunner('short-circuit-current');

// Phillips, "Infinite Bus Method" (brainfiller.com).
test('reproduces the fault current of a 1,500 kVA, 480 V unit', () => {
  expectResults(
    { ratedKva: 1500, voltageV: 480, impedancePercent: 5.75 },
    { faultCurrentA: 31374, fullLoadCurrentA: 1804 },
  );
});

test.each([
  [25.1, 'ok'],
  [25, 'caution'],
  [20, 'caution'],
  [19.9, 'exceed'],
])('a 20 kA fault on a %d kA breaker is %s', (interruptingRatingKa, expectedLevel) => {
  expect(
    getBandLevel({ ratedKva: Math.sqrt(3) * 1000, voltageV: 1000, impedancePercent: 5, interruptingRatingKa }),
  ).toBe(expectedLevel);
});
