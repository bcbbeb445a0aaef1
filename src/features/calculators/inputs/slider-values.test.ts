import { getScaleFraction } from '../scale';
import { getAdjacentValue, getSliderValue } from './slider-values';

const LINEAR_SCALE = { min: 0.3, max: 1, step: 0.01 };
const WIDE_SCALE = { min: 10, max: 100000, step: 10 };
const WIDE_SCALE_FROM_ZERO = { min: 0, max: 150000, step: 50 };

test('the middle of a narrow range is its arithmetic mean', () => {
  expect(getSliderValue(LINEAR_SCALE, 0.5)).toBe(0.65);
});

test('the middle of a wide range is its geometric mean', () => {
  expect(getSliderValue(WIDE_SCALE, 0.5)).toBe(1000);
});

test.each([0, 50, 1100, 24000, 150000])('the thumb position of %d selects that value', (value) => {
  expect(getSliderValue(WIDE_SCALE_FROM_ZERO, getScaleFraction(WIDE_SCALE_FROM_ZERO, value))).toBe(value);
});

test('a drag past either end selects the exact limit', () => {
  const scale = { min: 208, max: 8760, step: 1 };
  expect([getSliderValue(scale, -0.1), getSliderValue(scale, 1.1)]).toEqual([208, 8760]);
});

test.each([
  [0.56, 1, 0.57],
  [0.57, 1, 0.58],
  [0.56, -1, 0.55],
  [0.555, 1, 0.56],
  [0.555, -1, 0.55],
  [1, 1, 1],
  [0.3, -1, 0.3],
])('stepping from %d by %d gives %d', (value, direction, expected) => {
  expect(getAdjacentValue(LINEAR_SCALE, value, direction)).toBe(expected);
});
