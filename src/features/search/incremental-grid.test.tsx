import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';

import { renderWithProviders } from '@test/render';

import { IncrementalGrid } from './incremental-grid';

const VIEW_HEIGHT = 500;
const CELL_COUNT = 5;

async function renderGrid() {
  await renderWithProviders(
    <IncrementalGrid contentKey="query" columnCount={1} initialRowCount={1}>
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <Text key={index}>Cell</Text>
      ))}
    </IncrementalGrid>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: VIEW_HEIGHT } } });
  return scrollView;
}

test.each([
  [VIEW_HEIGHT - 100, 2],
  [VIEW_HEIGHT + 100, 1],
])('a first row that ends at y = %i leaves %i rendered', async (y, expectedCount) => {
  const scrollView = await renderGrid();

  fireEvent(scrollView.findAllByType(View).at(-1), 'layout', { nativeEvent: { layout: { y } } });

  expect(screen.getAllByText('Cell')).toHaveLength(expectedCount);
});

test('scrolling renders every row', async () => {
  fireEvent.scroll(await renderGrid(), { nativeEvent: { contentOffset: { y: 1 } } });

  expect(screen.getAllByText('Cell')).toHaveLength(CELL_COUNT);
});
