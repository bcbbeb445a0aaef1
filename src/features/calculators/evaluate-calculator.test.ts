import fc from 'fast-check';

import { createCalculatorRunner } from '@test/calculators';

import { findBand } from './bands';
import { calculators } from './calculators';
import { evaluateCalculator, substituteValues } from './evaluate-calculator';
import { getSliderValue } from './inputs/slider-values';

const { evaluateInputs } = createCalculatorRunner('transformer-loading');

test.each(calculators)('$id gives finite results in a band, or a reason, at any slider position', (calculator) => {
  const inputArbitraries = calculator.inputs.map((input) => [
    input.key,
    fc.integer({ min: 0, max: 1000 }).map((position) => getSliderValue(input, position / 1000)),
  ]);
  const property = fc.property(fc.record(Object.fromEntries(inputArbitraries)), (inputs) => {
    const evaluation = evaluateCalculator(calculator, inputs);
    if (!evaluation.isValid) return evaluation.reason !== '' && evaluation.inputKey in inputs;
    const shownBandValue = Number(evaluation.formattedValues[calculator.bandKey].replaceAll(',', '').replace('−', '-'));
    return (
      Object.values(evaluation.values).every(Number.isFinite) &&
      findBand(calculator.bands, shownBandValue) === evaluation.band
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [1100, '110', 'exceed'],
  [800, '80', 'caution'],
  [799.96, '79.996', 'ok'],
  [1000.04, '100.004', 'exceed'],
  [333.333, '33.33', 'ok'],
])('shows %d kVA of 1,000 as %s percent, which is %s', (loadKva, loadingPercent, level) => {
  expect(evaluateInputs({ ratedKva: 1000, loadKva })).toMatchObject({
    formattedValues: { loadingPercent },
    band: { level },
  });
});

test('does not round a result up to a requirement that it misses', () => {
  const inputs = { capacityAh: 199.999, depthOfDischargePercent: 100, loadA: 25, requiredHours: 8 };
  expect(createCalculatorRunner('battery-backup').evaluateInputs(inputs)).toMatchObject({
    formattedValues: { backupHours: '7.99996' },
    band: { level: 'exceed' },
  });
});

test('substitutes inputs as typed and results as rounded', () => {
  const evaluation = evaluateInputs({ ratedKva: 2000, loadKva: 1847.85 });
  expect(substituteValues('{loadKva} / {ratedKva} is {loadingPercent}', evaluation)).toBe('1,847.85 / 2,000 is 92.39');
});
