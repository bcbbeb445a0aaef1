import { findComponent } from '@/features/catalog/components';

import { calculatorSchema } from './calculator-schema';
import { calculators, loadHubCalculators } from './calculators';
import { evaluateCalculator } from './evaluate-calculator';
import { getCalculatorIconProps } from './hub/appearances';
import { getDefaultInputs, getRangeError } from './input-values';

test('lists 15 calculators with unique ids', () => {
  expect(new Set(calculators.map((calculator) => calculator.id)).size).toBe(15);
});

test('every calculator has an icon and the color of its section', () => {
  const iconProps = calculators.map(getCalculatorIconProps);
  expect(iconProps.filter(({ icon, iconColor }) => !icon || !iconColor)).toEqual([]);
});

test('the calculators fill five sections', () => {
  expect(new Set(calculators.map((calculator) => calculator.section)).size).toBe(5);
});

test('the Load Calculator has its five tools', () => {
  expect(loadHubCalculators.map((calculator) => calculator.id)).toEqual([
    'transformer-loading',
    'feeder-capacity',
    'short-circuit-current',
    'voltage-drop',
    'battery-backup',
  ]);
});

describe.each(calculators)('$id', (calculator) => {
  test('matches the schema', () => {
    expect(calculatorSchema.parse(calculator)).toEqual(calculator);
  });

  test('links to a component', () => {
    expect(findComponent(calculator.componentId)).toBeDefined();
  });

  test('has valid defaults', () => {
    expect(evaluateCalculator(calculator, getDefaultInputs(calculator))).toMatchObject({ isValid: true });
  });

  test('refers only to values that it computes', () => {
    const { resultKey, bandKey, secondaryResults, bands, substitutionText } = calculator;
    const templates = [substitutionText, ...bands.map((band) => band.text)].join(' ');
    const placeholderKeys = [...templates.matchAll(/\{(\w+)\}/g)].map(([, key]) => key);
    const { values } = evaluateCalculator(calculator, getDefaultInputs(calculator));
    expect(Object.keys(values)).toEqual(
      expect.arrayContaining([resultKey, bandKey, ...secondaryResults.map(({ key }) => key), ...placeholderKeys]),
    );
  });

  test('has ascending band limits inside its gauge, and an open last band', () => {
    const { bands, gauge } = calculator;
    const limits = [gauge.min, ...bands.slice(0, -1).map((band) => band.max), gauge.max];
    expect(limits).toEqual([...new Set(limits)].sort((a, b) => a - b));
    expect(bands.at(-1).max).toBeNull();
  });

  test('offers only presets that are in range', () => {
    const errors = calculator.inputs.flatMap((input) =>
      (input.presets ?? []).flatMap((preset) => getRangeError(input, preset) ?? []),
    );
    expect(errors).toEqual([]);
  });
});
