import { createCalculatorRunner } from '@test/calculators';

const { expectResults, getBandLevel } = createCalculatorRunner('touch-step-voltage');

// IEEE 80-2000, Annex B.1, as transcribed in github.com/manuvarkey/Earthing. The annex rounds Cs before use.
test('reproduces the limits for 70 kg on crushed rock', () => {
  expectResults(
    {
      soilResistivityOhmM: 400,
      surfaceResistivityOhmM: 2500,
      surfaceThicknessM: 0.102,
      shockDurationS: 0.5,
      bodyWeightKg: 70,
    },
    { tolerableTouchV: 838.2, tolerableStepV: 2686.6, surfaceDeratingFactor: 0.74 },
    0.005,
  );
});

// The limits on this soil are 290 V touch and 812 V step.
test.each([
  [231, 0, 'ok'],
  [232, 0, 'caution'],
  [290, 0, 'caution'],
  [291, 0, 'exceed'],
  [0, 812, 'caution'],
  [0, 813, 'exceed'],
])('%d V mesh and %d V step on bare soil is %s', (meshVoltageV, stepVoltageV, expectedLevel) => {
  const inputs = { soilResistivityOhmM: 1000, surfaceThicknessM: 0, shockDurationS: 1, bodyWeightKg: 50 };
  expect(getBandLevel({ ...inputs, meshVoltageV, stepVoltageV })).toBe(expectedLevel);
});
