import { createCalculatorForm } from './calculator-form';
import { getCalculator } from './calculators';

const calculator = getCalculator('transformer-loading');
const [loadInput, ratedInput] = calculator.inputs;

test('evaluates text as it is typed', () => {
  const form = createCalculatorForm(calculator);
  form.setText(loadInput, '30 MVA');
  expect(form.getState().evaluation.values.loadingPercent).toBe(50);
});

test('committing valid text leaves only its value', () => {
  const form = createCalculatorForm(calculator);
  form.setText(loadInput, '30 MVA');
  form.commitText(loadInput);
  expect(form.getState().fields.loadKva).toEqual({ value: 30000 });
});

test('invalid text stays, and withholds the result while other inputs change', () => {
  const form = createCalculatorForm(calculator);
  form.setText(loadInput, '999999');
  form.commitText(loadInput);
  form.setValue(ratedInput, 1000);
  expect(form.getState()).toMatchObject({
    fields: { loadKva: { typedText: '999999' } },
    evaluation: { isValid: false, inputKey: 'loadKva' },
  });
});

test('setting the previous value again replaces invalid text', () => {
  const form = createCalculatorForm(calculator);
  form.setText(loadInput, 'abc');
  form.setValue(loadInput, loadInput.default);
  expect(form.getState().evaluation.isValid).toBe(true);
});

test('a slider move within one step notifies no subscriber', () => {
  const form = createCalculatorForm(calculator);
  const listener = jest.fn();
  form.subscribe(listener);
  form.setValue(loadInput, loadInput.default);
  expect(listener).not.toHaveBeenCalled();
});

test('a change keeps the identity of the other fields', () => {
  const form = createCalculatorForm(calculator);
  const ratedField = form.getState().fields.ratedKva;
  form.setValue(loadInput, 1000);
  expect(form.getState().fields.ratedKva).toBe(ratedField);
});
