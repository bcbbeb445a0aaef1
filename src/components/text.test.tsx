import { render, screen } from '@testing-library/react-native';

import { Text } from './text';
import { fonts } from './theme';

test('monospaced text sets only its Greek letters in the sans-serif font', () => {
  render(<Text variant="mono">√3 × I cos φ</Text>);

  expect(screen.getByText('√3 × I cos φ')).toHaveStyle({ fontFamily: fonts.mono });
  expect(screen.getByText('φ')).toHaveStyle({ fontFamily: fonts.medium });
});
