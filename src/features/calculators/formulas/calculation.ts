/** Inputs or results by key. A key ends in its unit. */
export type Values<Key extends string = string> = Record<Key, number>;

export interface ValidCalculation<ResultKey extends string = string> {
  isValid: true;
  results: Values<ResultKey>;
  /** A caveat on these particular results, shown to the user. */
  warning?: string;
}

export interface InvalidCalculation {
  isValid: false;
  /** The input to correct. */
  inputKey: string;
  /** Shown to the user. */
  reason: string;
}

/** A formula may assume that each input is within its own range, and rejects combinations outside its model. */
export type Calculation<ResultKey extends string = string> = ValidCalculation<ResultKey> | InvalidCalculation;

export function rejectInput(inputKey: string, reason: string): InvalidCalculation {
  return { isValid: false, inputKey, reason };
}
