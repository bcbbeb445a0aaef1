import { formatNumber } from '@/utils/format-number';
import { clamp } from '@/utils/math';

import type { Calculator, CalculatorInput } from './calculator-schema';
import type { Values } from './formulas/calculation';
import { formatQuantity } from './units';

export function getDefaultInputs(calculator: Calculator): Values {
  return Object.fromEntries(calculator.inputs.map((input) => [input.key, input.default]));
}

/** Returns the valid value nearest to `value`. */
export function clampInput({ min, max, choices }: CalculatorInput, value: number): number {
  const clampedValue = clamp(value, min, max);
  if (!choices) return clampedValue;
  return choices
    .map((choice) => choice.value)
    .reduce((nearest, other) => (Math.abs(other - clampedValue) < Math.abs(nearest - clampedValue) ? other : nearest));
}

/** Returns a message that names the valid range, or undefined if `value` is in it. */
export function getRangeError(input: CalculatorInput, value: number): string | undefined {
  const { label, choices } = input;
  if (clampInput(input, value) === value) return undefined;
  return choices
    ? `${label} must be one of: ${choices.map((choice) => choice.label).join('; ')}.`
    : `${label} must be from ${formatRange(input)}.`;
}

export function formatRange({ min, max, unit }: CalculatorInput): string {
  return `${formatNumber(min)} to ${formatQuantity(max, unit)}`;
}
