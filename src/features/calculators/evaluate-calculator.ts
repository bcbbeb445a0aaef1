import { formatNumber } from '@/utils/format-number';

import { findBand, getResultDigitCount } from './bands';
import type { Band, Calculator, Quantity } from './calculator-schema';
import { computeCalculatorResults } from './compute-calculator-results';
import type { InvalidCalculation, Values } from './formulas/calculation';
import { formatCustomaryQuantity, formatUnitSuffix } from './units';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export interface ValidEvaluation {
  isValid: true;
  /** Inputs and results. */
  values: Values;
  /** `values` as shown: inputs exact, and results rounded so as not to contradict `band`. */
  formattedValues: Record<string, string>;
  band: Band;
  warning?: string;
}

export type Evaluation = ValidEvaluation | InvalidCalculation;

/** Computes the results, selects their band and formats them. */
export function evaluateCalculator(calculator: Calculator, inputs: Values): Evaluation {
  const calculation = computeCalculatorResults(calculator.id, inputs);
  if (!calculation.isValid) return calculation;

  const values = { ...inputs, ...calculation.results };
  const bandValue = values[calculator.bandKey];
  const digitCount = getResultDigitCount(calculator.bands, bandValue);
  const formattedValues = Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, formatNumber(value, key in inputs ? undefined : digitCount)]),
  );
  return {
    isValid: true,
    values,
    formattedValues,
    band: findBand(calculator.bands, bandValue),
    warning: calculation.warning,
  };
}

/** Replaces each `{key}` in `template` with that input or result. */
export function substituteValues(template: string, { formattedValues }: ValidEvaluation): string {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, key: string) => formattedValues[key]);
}

/** Returns a result with its unit, or a dash if the input is invalid. */
export function formatResult(evaluation: Evaluation, { key, unit }: Pick<Quantity, 'key' | 'unit'>): string {
  return evaluation.isValid ? evaluation.formattedValues[key] + formatUnitSuffix(unit) : '—';
}

/** Returns a result in US customary units, if it is valid and has such units. */
export function formatCustomaryResult(
  evaluation: Evaluation,
  { key, unit }: Pick<Quantity, 'key' | 'unit'>,
): string | undefined {
  return evaluation.isValid ? formatCustomaryQuantity(evaluation.values[key], unit) : undefined;
}
