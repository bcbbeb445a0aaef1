import type { Calculator, CalculatorInput } from '../calculator-schema';
import type { Values } from '../formulas/calculation';
import { clampInput } from '../input-values';
import { formatQuantity } from '../units';

export interface RestoredInputs {
  inputs: Values;
  /** One sentence for the user on each input that differs from what was saved. */
  adjustments: string[];
}

/** Fits saved inputs to the current definition: clamps those out of range, and defaults those that are missing. */
export function restoreInputs(calculator: Calculator, savedInputs: Partial<Values>): RestoredInputs {
  const inputs: Values = {};
  const adjustments: string[] = [];
  for (const input of calculator.inputs) {
    const savedValue = savedInputs[input.key];
    const value = clampInput(input, savedValue ?? input.default);
    inputs[input.key] = value;
    if (value === savedValue) continue;
    const savedText = savedValue === undefined ? 'not saved' : formatInputValue(input, savedValue);
    adjustments.push(`${input.label} was ${savedText} and is now ${formatInputValue(input, value)}.`);
  }
  return { inputs, adjustments };
}

function formatInputValue({ choices, unit }: CalculatorInput, value: number): string {
  return choices?.find((choice) => choice.value === value)?.label ?? formatQuantity(value, unit);
}
