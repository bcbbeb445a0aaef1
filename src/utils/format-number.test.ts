import { formatNumber } from './format-number';

test.each([
  [0, '0'],
  [1100, '1,100'],
  [1234567.891, '1,234,567.891'],
  [0.1 + 0.2, '0.3'],
  [(1100 / 1000) * 100, '110'],
  [-100, '−100'],
  [-1e-15, '0'],
  [0.0000001, '0.0000001'],
])('formats %d as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [35853.45, '35,853'],
  [680.802, '680.8'],
  [0.202628, '0.2026'],
  [63.0005, '63'],
  [999.96, '1,000'],
])('formats %d to four digits as %s', (value, expected) => {
  expect(formatNumber(value, 4)).toBe(expected);
});
