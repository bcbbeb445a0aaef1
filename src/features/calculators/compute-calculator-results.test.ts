import { getCalculator } from './calculators';
import { computeCalculatorResults } from './compute-calculator-results';
import { getDefaultInputs } from './input-values';

test('returns results by key, without snapping inputs to their step', () => {
  expect(computeCalculatorResults('transformer-loading', { ratedKva: 1000, loadKva: 1112.5 })).toMatchObject({
    isValid: true,
    results: { loadingPercent: 111.25, spareKva: -112.5 },
  });
});

test.each([0, 49.9, 100001, NaN, Infinity, undefined])('rejects a rating of %p and names the range', (ratedKva) => {
  expect(computeCalculatorResults('transformer-loading', { ratedKva, loadKva: 100 })).toEqual({
    isValid: false,
    inputKey: 'ratedKva',
    reason: 'Rated capacity must be from 50 to 100,000 kVA.',
  });
});

test('rejects a value between two choices', () => {
  const inputs = { ...getDefaultInputs(getCalculator('reactor-sizing')), frequencyHz: 55 };
  expect(computeCalculatorResults('reactor-sizing', inputs)).toMatchObject({
    isValid: false,
    reason: 'Frequency must be one of: 50 Hz; 60 Hz.',
  });
});

test('throws on an unknown calculator', () => {
  expect(() => computeCalculatorResults('unknown', {})).toThrow('Unknown calculator id "unknown"');
});
