import { parseNumber, type DecimalSeparator } from '@/utils/parse-number';

import type { CalculatorInput } from '../calculator-schema';
import { formatRange, getRangeError } from '../input-values';
import { convertUnit, findUnitSymbol } from '../units';

/** Returns the typed value in the unit of `input`, neither clamped nor snapped, or the message to show. */
export function parseInputText(
  input: CalculatorInput,
  text: string,
  decimalSeparator: DecimalSeparator,
): { value: number } | { error: string } {
  const { label, unit } = input;
  const parsed = parseNumber(text, decimalSeparator);
  if (parsed.status === 'invalid') return { error: `${label} must be a number from ${formatRange(input)}.` };
  if (parsed.status === 'ambiguous') {
    return {
      error: `${label} can be read two ways. Type ${parsed.integerText} for the whole number or ${parsed.decimalText} for the decimal.`,
    };
  }

  const typedUnit = parsed.suffix ? findUnitSymbol(parsed.suffix) : unit;
  const value = typedUnit === undefined ? undefined : convertUnit(parsed.value, typedUnit, unit);
  if (value === undefined)
    return { error: unit ? `${label} must be a number in ${unit}.` : `${label} must be a number without a unit.` };
  const error = getRangeError(input, value);
  return error ? { error } : { value };
}
