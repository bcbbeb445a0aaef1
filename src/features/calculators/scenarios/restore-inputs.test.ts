import { getCalculator } from '../calculators';
import { getDefaultInputs } from '../input-values';
import { restoreInputs } from './restore-inputs';

const calculator = getCalculator('transformer-loading');

test('restores valid inputs exactly, and ignores unknown keys', () => {
  expect(restoreInputs(calculator, { loadKva: 1847.8, ratedKva: 2000, ambientC: 30 })).toEqual({
    inputs: { loadKva: 1847.8, ratedKva: 2000 },
    adjustments: [],
  });
});

test('clamps a value outside the range and says so', () => {
  expect(restoreInputs(calculator, { loadKva: 200000, ratedKva: 2000 })).toEqual({
    inputs: { loadKva: 150000, ratedKva: 2000 },
    adjustments: ['Load was 200,000 kVA and is now 150,000 kVA.'],
  });
});

test('defaults a missing input and says so', () => {
  expect(restoreInputs(calculator, { loadKva: 0 }).adjustments).toEqual([
    'Rated capacity was not saved and is now 60,000 kVA.',
  ]);
});

test('moves a value between two choices to the nearer one', () => {
  const reactorSizing = getCalculator('reactor-sizing');
  expect(restoreInputs(reactorSizing, { ...getDefaultInputs(reactorSizing), frequencyHz: 52 }).inputs.frequencyHz).toBe(
    50,
  );
});
