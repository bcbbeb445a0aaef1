import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('ct-saturation');

// RUS Bulletin 1724E-300, 5.10, as transcribed in github.com/geographybuff/substation-designer.
test('reproduces the definition of class C400: 20 times rated current into 4 Ω', () => {
  expectResults(
    { faultCurrentA: 40000, ctPrimaryA: 2000, classVoltageV: 400, burdenOhm: 4, xOverR: 0 },
    { requiredVoltageV: 400, maxBurdenOhm: 4, maxFaultCurrentA: 40000 },
  );
});

test('50% remanence doubles the index', () => {
  expectResults({ remanencePercent: 50 }, { saturationIndex: 2 * evaluateInputs().values.saturationIndex });
});

test.each([
  [15900, 'ok'],
  [16000, 'caution'],
  [20000, 'caution'],
  [20100, 'exceed'],
])('%d A is %s', (faultCurrentA, expectedLevel) => {
  expect(getBandLevel({ ctPrimaryA: 2000, classVoltageV: 800, burdenOhm: 1, xOverR: 15, faultCurrentA })).toBe(
    expectedLevel,
  );
});
