import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('battery-backup');

// Worked example of the battery discharge time calculator at calculatorlib.com.
test('reproduces the runtime of a 100 Ah battery', () => {
  expectResults({ capacityAh: 100, depthOfDischargePercent: 80, loadA: 5 }, { backupHours: 16, usableAh: 80 });
});

test.each([
  [50, undefined],
  [50.5, 'Above the 8-hour rate, the real time is shorter.'],
])('%d A from 400 Ah gives the warning %p', (loadA, expectedWarning) => {
  expect(evaluateInputs({ capacityAh: 400, loadA }).warning).toBe(expectedWarning);
});

test.each([
  [8, 'ok'],
  [8.1, 'caution'],
  [10, 'caution'],
  [10.1, 'exceed'],
])('%d h required of 10 h available is %s', (requiredHours, expectedLevel) => {
  expect(getBandLevel({ capacityAh: 250, depthOfDischargePercent: 80, loadA: 20, requiredHours })).toBe(expectedLevel);
});
