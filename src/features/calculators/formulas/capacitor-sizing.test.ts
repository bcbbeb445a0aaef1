import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('capacitor-sizing');

// Mehta, "Principles of Power System", Example 6.6, as solved in github.com/FOSSEE/Scilab-TBC-Uploads.
test('reproduces the correction of 800 kW from 0.8 to 0.9', () => {
  expectResults({ loadKw: 800, existingPowerFactor: 0.8, targetPowerFactor: 0.9 }, { requiredKvar: 212.54 });
});

test('requires nothing when the target is already met', () => {
  expectResults({ existingPowerFactor: 0.99, targetPowerFactor: 0.95 }, { requiredKvar: 0 });
});

test('warns of resonance at a characteristic harmonic', () => {
  expect(evaluateInputs({ loadKw: 43200, bankKvar: 16000, shortCircuitMva: 400 })).toMatchObject({
    values: { resonantHarmonic: 5, voltageRisePercent: 4 },
    warning: 'Resonance near harmonic 5 needs a study.',
  });
});

test.each([
  [1, 800, undefined],
  [1, 1400, 'Overcorrects to a leading power factor below the target.'],
  [0.95, 1050, undefined],
  [0.95, 1100, 'Overcorrects to a leading power factor below the target.'],
])(
  'a target of %d and a %d kvar bank on a 750 kvar load give the warning %p',
  (targetPowerFactor, bankKvar, expectedWarning) => {
    const inputs = { loadKw: 1000, existingPowerFactor: 0.8, targetPowerFactor, bankKvar };
    expect(evaluateInputs(inputs).warning).toBe(expectedWarning);
  },
);

test.each([
  [1501, 'caution'],
  [1500, 'ok'],
  [750, 'ok'],
  [749, 'exceed'],
])('a %d kvar bank for 750 kvar is %s', (bankKvar, expectedLevel) => {
  expect(getBandLevel({ loadKw: 1000, existingPowerFactor: 0.8, targetPowerFactor: 1, bankKvar })).toBe(expectedLevel);
});
