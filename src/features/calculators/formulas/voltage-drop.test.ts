import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('voltage-drop');

// Mehta, "Principles of Power System", Example 10.7, as solved in github.com/FOSSEE/Scilab-TBC-Uploads.
test('reproduces the drop of an 11 kV line at 0.8 power factor', () => {
  expectResults(
    {
      voltageV: 11000,
      currentA: 262.43,
      resistanceOhmPerKm: 0.15,
      reactanceOhmPerKm: 0.4,
      lengthKm: 10,
      powerFactor: 0.8,
    },
    { voltageDropPercent: 14.88 },
  );
});

test('warns where the approximation degrades', () => {
  expect(evaluateInputs({ lengthKm: 50 })).toMatchObject({ warning: 'The formula loses accuracy above 10%.' });
});

test('rejects a drop of the whole voltage', () => {
  expect(evaluateInputs({ voltageV: 480 })).toMatchObject({ isValid: false });
});

test.each([
  [2.99, 'ok'],
  [3, 'caution'],
  [5, 'caution'],
  [5.01, 'exceed'],
])('a drop of %d percent is %s', (lengthKm, expectedLevel) => {
  expect(
    getBandLevel({ voltageV: Math.sqrt(3) * 1000, currentA: 10, resistanceOhmPerKm: 1, powerFactor: 1, lengthKm }),
  ).toBe(expectedLevel);
});
