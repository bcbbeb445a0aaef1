import { createCalculatorRunner } from '@test/calculators';

import { computeTripCurve, getDecades } from './trip-curve';

const { evaluateInputs } = createCalculatorRunner('overcurrent-trip-time');

function computeCurve(inputs) {
  return computeTripCurve(evaluateInputs(inputs).values);
}

test('the axes span whole decades around the curve', () => {
  const { currentAxis, timeAxis } = computeCurve({});
  expect(getDecades(currentAxis)).toEqual([100, 1000, 10000, 100000]);
  expect(getDecades(timeAxis)).toEqual([0.1, 1, 10, 100]);
});

test('the operating point is placed logarithmically on both axes', () => {
  const { operatingPoint } = computeCurve({ faultCurrentA: 6000 });
  expect(operatingPoint.x).toBeCloseTo(Math.log10(6000 / 100) / 3);
  expect(operatingPoint.y).toBeCloseTo(Math.log10(0.7775 / 0.1) / 3);
});

test('nothing is extrapolated for a point on the defined curve', () => {
  expect(computeCurve({}).extrapolatedPoints).toEqual([]);
});

test.each([730, 63000])('the extrapolated part ends at the operating point for %d A', (faultCurrentA) => {
  const { extrapolatedPoints, operatingPoint } = computeCurve({ faultCurrentA });
  expect(extrapolatedPoints.at(-1)).toEqual({
    x: expect.closeTo(operatingPoint.x),
    y: expect.closeTo(operatingPoint.y),
  });
});
