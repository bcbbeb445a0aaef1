import { createCalculatorRunner } from '@test/calculators';

const { expectResults, getBandLevel } = createCalculatorRunner('transformer-aging');

// IEEE C57.91-2011, Table 1, as quoted in github.com/AnirudhKatoch/TrafoAge-HF.
test('reproduces the tabulated factor at 105 °C', () => {
  expectResults({ hottestSpotC: 105 }, { agingFactor: 0.5957 });
});

test('uses 1% of normal life in 1,800 hours at 110 °C', () => {
  expectResults({ hottestSpotC: 110, durationHours: 1800 }, { equivalentAgingHours: 1800, lossOfLifePercent: 1 });
});

test.each([
  [110, 'ok'],
  [110.1, 'caution'],
  [140, 'caution'],
  [140.1, 'exceed'],
])('%d °C is %s', (hottestSpotC, expectedLevel) => {
  expect(getBandLevel({ hottestSpotC })).toBe(expectedLevel);
});
