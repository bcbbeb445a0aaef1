import { getSpokenFormula, parseFormula } from './parse-formula';

test('splits a line into words, and a subscript from its symbol', () => {
  expect(parseFormula('(S_load) ×')).toEqual([
    [
      { text: '(S', position: 'baseline' },
      { text: 'load', position: 'subscript' },
      { text: ')', position: 'baseline' },
    ],
    [{ text: '×', position: 'baseline' }],
  ]);
});

test('braces extend a superscript over an operator', () => {
  expect(parseFormula('E^{1/k}')).toEqual([
    [
      { text: 'E', position: 'baseline' },
      { text: '1/k', position: 'superscript' },
    ],
  ]);
});

test('speaks scripts as words', () => {
  expect(getSpokenFormula('I_f × M^p')).toBe('I sub f × M to the power p');
});
