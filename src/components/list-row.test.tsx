import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

import { SCREEN_SIZES } from '@test/screen-sizes';

import { ListRow } from './list-row';

function renderRow(fontScale: number) {
  Dimensions.set({ window: { ...SCREEN_SIZES.small, scale: 2, fontScale } });
  render(<ListRow title="Recloser" subtitle="Pole mounted" image={{ uri: 'recloser.webp' }} isSelected />);
}

test('a selected row reports its state to screen readers', () => {
  renderRow(1);

  expect(screen.getByRole('button', { name: 'Recloser' })).toBeSelected();
});

test.each([
  [1, 1],
  [2, 0],
])('at font scale %d the thumbnail count is %d', (fontScale, expectedCount) => {
  renderRow(fontScale);

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(expectedCount);
});

test('the subtitle gets twice as many lines at 200% text', () => {
  renderRow(2);

  expect(screen.getByText('Pole mounted')).toHaveProp('numberOfLines', 4);
});
