import { render, screen } from '@testing-library/react-native';

import { Text } from './text';
import { fonts } from './theme';

test.each([
  { selectable: false, expected: 'Top oil at 62\u00a0°C' },
  { selectable: true, expected: 'Top oil at 62 °C' },
])('joins a number to its unit unless the text can be copied (selectable: $selectable)', ({ selectable, expected }) => {
  render(<Text selectable={selectable}>Top oil at 62 °C</Text>);

  expect(screen.getByText(expected, { normalizer: (text) => text })).toBeOnTheScreen();
});

test('monospaced text sets only its Greek letters in the sans-serif font', () => {
  render(<Text variant="mono">√3 × I cos φ</Text>);

  expect(screen.getByText('√3 × I cos φ')).toHaveStyle({ fontFamily: fonts.mono });
  expect(screen.getByText('φ')).toHaveStyle({ fontFamily: fonts.medium });
});
