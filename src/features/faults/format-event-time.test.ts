import { formatCycles, formatEventTime } from './format-event-time';

test.each([
  [0, '0 ms', '0 cycles'],
  [17, '17 ms', '1 cycle'],
  [25, '25 ms', '1.5 cycles'],
  [200, '200 ms', '12 cycles'],
  [2080, '2.08 s', undefined],
  [2_400_000, '40 min', undefined],
  [3_600_000, '1 h', undefined],
  [4_500_000, '1 h 15 min', undefined],
])('formats %i ms as %s and %s', (timeMs, expectedTime, expectedCycles) => {
  expect(formatEventTime(timeMs)).toBe(expectedTime);
  expect(formatCycles(timeMs)).toBe(expectedCycles);
});
