import { getCalculator } from '@/features/calculators/calculators';
import { evaluateCalculator } from '@/features/calculators/evaluate-calculator';
import { getDefaultInputs } from '@/features/calculators/input-values';

/** Returns functions that run one calculator. Inputs that a test omits take their defaults. */
export function createCalculatorRunner(calculatorId: string) {
  const calculator = getCalculator(calculatorId);

  function evaluateInputs(inputs = {}) {
    return evaluateCalculator(calculator, { ...getDefaultInputs(calculator), ...inputs });
  }

  function evaluateValidInputs(inputs) {
    const evaluation = evaluateInputs(inputs);
    if (!evaluation.isValid) throw new Error(`Input "${evaluation.inputKey}" is invalid: ${evaluation.reason}`);
    return evaluation;
  }

  function getBandLevel(inputs) {
    return evaluateValidInputs(inputs).band.level;
  }

  /** The default tolerance allows for a source that rounds to four digits. */
  function expectResults(inputs, expectedResults: Record<string, number>, relativeTolerance = 0.0005) {
    const { values } = evaluateValidInputs(inputs);
    const matchers = Object.entries(expectedResults).map(([key, expected]) => {
      const decimalCount = -Math.log10(2 * relativeTolerance * Math.abs(expected));
      return [key, expected === 0 ? 0 : expect.closeTo(expected, decimalCount)];
    });
    expect(values).toMatchObject(Object.fromEntries(matchers));
  }

  return { evaluateInputs, getBandLevel, expectResults };
}
