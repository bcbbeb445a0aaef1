import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDeviceDecimalSeparator } from '@/utils/parse-number';

import type { Calculator, CalculatorInput } from './calculator-schema';
import { evaluateCalculator, type Evaluation } from './evaluate-calculator';
import { rejectInput, type Values } from './formulas/calculation';
import { getDefaultInputs } from './input-values';
import { parseInputText } from './inputs/parse-input-text';

export interface FieldState {
  /** The latest valid value. */
  value: number;
  /** The text as typed. It remains after editing only if it has an `error`. */
  typedText?: string;
  error?: string;
}

interface CalculatorFormState {
  /** By input key. An unchanged field keeps its identity, so that only the changed one renders again. */
  fields: Record<string, FieldState>;
  evaluation: Evaluation;
}

/** The live inputs of one open calculator. */
export interface CalculatorForm extends StoreApi<CalculatorFormState> {
  calculator: Calculator;
  setValue: (input: CalculatorInput, value: number) => void;
  setText: (input: CalculatorInput, text: string) => void;
  /** Replaces valid typed text with its value. */
  commitText: (input: CalculatorInput) => void;
  resetInputs: () => void;
}

export function createCalculatorForm(
  calculator: Calculator,
  initialInputs = getDefaultInputs(calculator),
): CalculatorForm {
  const store = createStore(() => createFormState(calculator, createFields(initialInputs)));

  function setField(key: string, field: FieldState): void {
    store.setState(({ fields }) => createFormState(calculator, { ...fields, [key]: field }));
  }

  return {
    ...store,
    calculator,
    setValue: ({ key }, value) => {
      const field = store.getState().fields[key];
      if (value !== field.value || field.typedText !== undefined) setField(key, { value });
    },
    setText: (input, typedText) => {
      const { value } = store.getState().fields[input.key];
      setField(input.key, { value, typedText, ...parseInputText(input, typedText, getDeviceDecimalSeparator()) });
    },
    commitText: ({ key }) => {
      const { value, error } = store.getState().fields[key];
      if (!error) setField(key, { value });
    },
    resetInputs: () => store.setState(createFormState(calculator, createFields(getDefaultInputs(calculator)))),
  };
}

function createFields(inputs: Values): Record<string, FieldState> {
  return Object.fromEntries(Object.entries(inputs).map(([key, value]) => [key, { value }]));
}

/** While any typed text is in error there is no result, since it would belong to a value that is no longer shown. */
function createFormState(calculator: Calculator, fields: Record<string, FieldState>): CalculatorFormState {
  const inputs: Values = {};
  for (const [key, { value, error }] of Object.entries(fields)) {
    if (error) return { fields, evaluation: rejectInput(key, error) };
    inputs[key] = value;
  }
  return { fields, evaluation: evaluateCalculator(calculator, inputs) };
}
