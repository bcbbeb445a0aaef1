import { calculators } from '../calculators';
import { formatQuantity } from '../units';
import { parseInputText } from './parse-input-text';

function parseText(text, unit) {
  return parseInputText({ label: 'Value', unit, min: 0, max: 50000, step: 50 }, text, '.');
}

test.each([
  ['1100 kVA', 'kVA', 1100],
  ['1100kva', 'kVA', 1100],
  ['1.1 MVA', 'kVA', 1100],
  ['13,8 kV', 'V', 13800],
  ['18"', 'mm', 457.2],
  ['0.25 in', 'mm', 6.35],
  ['500 ft', 'km', 0.1524],
  ['5,75 %', '%', 5.75],
  ['95%', '', 0.95],
  ['400 ohm-m', 'Ω·m', 400],
  ['4900 m2', 'm²', 4900],
  ['5 kA/us', 'kA/µs', 5],
])('reads %p in a field of %p as %d', (text, unit, value) => {
  expect(parseText(text, unit)).toEqual({ value });
});

test.each([
  ['', 'kVA', 'Value must be a number from 0 to 50,000 kVA.'],
  ['-5', 'kVA', 'Value must be from 0 to 50,000 kVA.'],
  ['60 MVA', 'kVA', 'Value must be from 0 to 50,000 kVA.'],
  ['1100 kW', 'kVA', 'Value must be a number in kVA.'],
  ['11oo', 'kVA', 'Value must be a number in kVA.'],
  ['200 °F', '°C', 'Value must be a number in °C.'],
  ['5 V', '', 'Value must be a number without a unit.'],
])('rejects %p in a field of %p', (text, unit, error) => {
  expect(parseText(text, unit)).toEqual({ error });
});

test('explains how to retype an ambiguous number', () => {
  expect(parseInputText(calculators[0].inputs[0], '1,125', ',')).toEqual({
    error: 'Load can be read two ways. Type 1125 for the whole number or 1,1250 for the decimal.',
  });
});

test('every readout accepts its own limit and unit as displayed', () => {
  const inputs = calculators.flatMap((calculator) => calculator.inputs).filter((input) => !input.choices);
  for (const input of inputs) {
    expect(parseInputText(input, formatQuantity(input.max, input.unit), '.')).toEqual({ value: input.max });
  }
});
