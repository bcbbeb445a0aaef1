import { getDeviceDecimalSeparator, parseNumber } from './parse-number';

describe.each(['.', ','])('where the decimal separator is %p', (decimalSeparator) => {
  test.each([
    ['1100', 1100],
    [' 1 100 ', 1100],
    ['1\u202f100', 1100],
    ["1'100", 1100],
    ['5.75', 5.75],
    ['5,75', 5.75],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['.5', 0.5],
    ['5,', 5],
    ['1,100.5', 1100.5],
    ['1.100,5', 1100.5],
    ['1 100,125', 1100.125],
    ['1,100,000', 1100000],
    ['1,00,000', 100000],
    ['1,1250', 1.125],
    ['1.1e3', 1100],
    ['−5', -5],
    ['٥٫٧٥', 5.75],
    ['１１００', 1100],
  ])('reads %p as %d', (text, value) => {
    expect(parseNumber(text, decimalSeparator)).toEqual({ status: 'parsed', value, suffix: '' });
  });

  test.each(['', ' ', 'abc', '.', '-', '1.2.3', '1,,100', '1,100,5', '11 00', '1, 5', '5-3', '1e999', 'Infinity'])(
    'rejects %p',
    (text) => {
      expect(parseNumber(text, decimalSeparator)).toEqual({ status: 'invalid' });
    },
  );
});

test.each([
  ['1,100', 1100],
  ['1.100', 1.1],
])('%p is %d with a decimal point, and ambiguous with a decimal comma', (text, value) => {
  expect(parseNumber(text, '.')).toMatchObject({ value });
  expect(parseNumber(text, ',')).toEqual({ status: 'ambiguous', integerText: '1100', decimalText: `${text}0` });
});

test('returns the text after the number', () => {
  expect(parseNumber('1 100 kVA', '.')).toEqual({ status: 'parsed', value: 1100, suffix: 'kVA' });
});

test.each([
  ['en-US', '.'],
  ['de-DE', ','],
])('the decimal separator of a device in %s is %p', (locale, expected) => {
  jest.spyOn(Number.prototype, 'toLocaleString').mockImplementationOnce(function () {
    return new Intl.NumberFormat(locale).format(this);
  });
  expect(getDeviceDecimalSeparator()).toBe(expected);
});
