import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('grid-resistance');

// IEEE 80-2000, Annex B.1, as transcribed in github.com/manuvarkey/Earthing.
test('reproduces the square grid without rods', () => {
  expectResults(
    { soilResistivityOhmM: 400, gridAreaM2: 4900, buriedLengthM: 1540, burialDepthM: 0.5, gridCurrentA: 1908 },
    { gridResistanceOhm: 2.78, groundPotentialRiseV: 2.78 * 1908 },
    0.002,
  );
});

test('rejects a conductor too short to enclose the area', () => {
  expect(evaluateInputs({ gridAreaM2: 10000, buriedLengthM: 399 })).toMatchObject({
    isValid: false,
    reason: expect.stringContaining('at least 400 m'),
  });
});

test.each([
  [1, 'ok'],
  [1.01, 'caution'],
  [5, 'caution'],
  [5.01, 'exceed'],
])('%d Ω is %s', (resistanceOhm, expectedLevel) => {
  const { soilResistivityOhmM, gridResistanceOhm } = evaluateInputs().values;
  expect(getBandLevel({ soilResistivityOhmM: (soilResistivityOhmM * resistanceOhm) / gridResistanceOhm })).toBe(
    expectedLevel,
  );
});
