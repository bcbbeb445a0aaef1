import { createCalculatorRunner } from '@test/calculators';

const { expectResults, getBandLevel } = createCalculatorRunner('arrester-margin');

// Chakrabarti et al., "Power System Engineering", Example 2.15.1, as solved in
// github.com/FOSSEE/Python-Textbook-Companions.
test('reproduces the voltage 30 m from an arrester', () => {
  expectResults(
    { dischargeVoltageKv: 400, leadLengthM: 0, separationM: 30, surgeSteepnessKvPerUs: 1000 },
    { equipmentVoltageKv: 600 },
  );
});

// Hubbell bulletin EU 1202-H, "Arrester Lead Length".
test('reproduces the voltage of one foot of lead', () => {
  expectResults({ leadLengthM: 0.3048, currentRiseKaPerUs: 10 }, { leadVoltageKv: 4 });
});

test('limits the reflection to a doubling, and reports a negative margin', () => {
  expectResults(
    { bilKv: 600, dischargeVoltageKv: 400, leadLengthM: 0, separationM: 100 },
    { equipmentVoltageKv: 800, protectiveMarginPercent: -25 },
  );
});

test.each([
  [899, 'exceed'],
  [900, 'caution'],
  [974, 'caution'],
  [975, 'ok'],
])('%d kV BIL against 750 kV is %s', (bilKv, expectedLevel) => {
  expect(getBandLevel({ dischargeVoltageKv: 750, leadLengthM: 0, separationM: 0, bilKv })).toBe(expectedLevel);
});
