import { createCalculatorRunner } from '@test/calculators';

const { expectResults, getBandLevel } = createCalculatorRunner('transformer-loading');

// Example 1 of the transformer load calculator at novacalculator.com.
test('reproduces the loading of a 750 kVA unit', () => {
  expectResults({ ratedKva: 750, loadKva: 517.2 }, { loadingPercent: 68.97, spareKva: 232.8 });
});

test.each([
  [799, 'ok'],
  [800, 'caution'],
  [1000, 'caution'],
  [1001, 'exceed'],
])('%d kVA on a 1,000 kVA unit is %s', (loadKva, expectedLevel) => {
  expect(getBandLevel({ ratedKva: 1000, loadKva })).toBe(expectedLevel);
});
