import { formatCustomaryQuantity } from './units';

test.each([
  [610, 'mm', '24 in'],
  [2669, 'mm', '8.76 ft'],
  [0.1, 'm', '3.94 in'],
  [2800, 'm', '9,186 ft'],
  [0.05, 'km', '164 ft'],
  [93, 'km', '57.8 mi'],
  [4900, 'm²', '52,743 ft²'],
  [6450, 'N', '1,450 lbf'],
  [0.13, 'Ω/km', '0.0396 Ω/kft'],
  [480, 'V', undefined],
])('%d %s in customary units is %p', (value, symbol, expected) => {
  expect(formatCustomaryQuantity(value, symbol)).toBe(expected);
});
