import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('overcurrent-trip-time');

// GE Multilin 850 manual, Table 4-35, as transcribed in github.com/Skeeter-spec/power-service-toolbox.
test.each([
  [1, 3.377],
  [2, 2.616],
  [3, 2.593],
])('IEEE curve %d trips in %d s at dial 2 and 5 times pickup', (curveNumber, tripTimeS) => {
  expectResults({ curveNumber, timeDial: 2, pickupA: 400, faultCurrentA: 2000 }, { tripTimeS });
});

test.each([
  [4, 2.971],
  [5, 1.5],
  [6, 0.8081],
])('IEC curve %d trips in %d s at dial 1 and 10 times pickup', (curveNumber, tripTimeS) => {
  expectResults({ curveNumber, timeDial: 1, pickupA: 400, faultCurrentA: 4000 }, { tripTimeS });
});

test.each([720, 500])('gives no time for %d A on a 720 A pickup', (faultCurrentA) => {
  expect(evaluateInputs({ pickupA: 720, faultCurrentA })).toMatchObject({
    isValid: false,
    reason: expect.stringContaining('does not pick up'),
  });
});

test.each([
  [2, 150, undefined],
  [2, 2000, undefined],
  [2, 2010, 'Extrapolated outside 1.5 to 20 times pickup.'],
  [5, 150, 'Extrapolated outside 2 to 20 times pickup.'],
])('curve %d at %d A on a 100 A pickup has the warning %p', (curveNumber, faultCurrentA, warning) => {
  expect(evaluateInputs({ curveNumber, pickupA: 100, faultCurrentA })).toMatchObject({ isValid: true, warning });
});

test.each([
  [1.59, 'ok'],
  [1.6, 'caution'],
  [2, 'caution'],
  [2.01, 'exceed'],
])('%d s against 2 s allowed is %s', (timeDial, expectedLevel) => {
  expect(getBandLevel({ curveNumber: 6, pickupA: 100, faultCurrentA: 900, allowedTimeS: 2, timeDial })).toBe(
    expectedLevel,
  );
});
