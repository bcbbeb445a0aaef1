import { createCalculatorRunner } from '@test/calculators';

const { expectResults, getBandLevel } = createCalculatorRunner('reactor-sizing');

// Gönen, "Electric Power Transmission System Engineering", Example 4.14, as solved in
// github.com/FOSSEE/Python-Textbook-Companions.
test('reproduces 60% compensation of a 200-mile, 345 kV line', () => {
  expectResults(
    { voltageKv: 345, frequencyHz: 60, capacitanceNfPerKm: 11.8673, lengthKm: 321.869, compensationPercent: 60 },
    { reactorMvar: 102.84 },
  );
});

// Chakrabarti et al., "Power System Engineering", Example 2.7.16, as solved in
// github.com/FOSSEE/Python-Textbook-Companions.
test('reproduces the charging of a 33 kV cable at 50 Hz', () => {
  expectResults(
    { voltageKv: 33, frequencyHz: 50, capacitanceNfPerKm: 495.75, lengthKm: 4 },
    { chargingMvar: 0.67847, chargingCurrentA: 11.87 },
  );
});

test.each([
  [39, 'caution'],
  [40, 'ok'],
  [70, 'ok'],
  [71, 'caution'],
  [100, 'caution'],
  [101, 'exceed'],
])('%d percent compensation is %s', (compensationPercent, expectedLevel) => {
  expect(getBandLevel({ compensationPercent })).toBe(expectedLevel);
});
