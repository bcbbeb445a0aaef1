import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('bus-force');

// RUS Bulletin 1724E-300, 4.11.3, as transcribed in github.com/geographybuff/substation-designer. `flexibilityFactor`
// is chosen so that Df² × Kf equals the factor of 0.67 that the bulletin uses.
test('reproduces the force of a 24 kA fault at 2.74 m spacing', () => {
  expectResults(
    { faultCurrentKa: 24, phaseSpacingM: 2.74, xOverR: 20, faultCase: 1, flexibilityFactor: 0.7791 },
    { forceNPerM: 195.8 },
    0.005,
  );
});

test.each([
  [40, 'ok'],
  [40.1, 'caution'],
  [50, 'caution'],
  [50.1, 'exceed'],
])('%d percent of the cantilever rating is %s', (utilizationPercent, expectedLevel) => {
  const { spanForceN } = evaluateInputs().values;
  expect(getBandLevel({ cantileverRatingN: (100 * spanForceN) / utilizationPercent })).toBe(expectedLevel);
});
