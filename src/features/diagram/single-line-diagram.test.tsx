import { fireEvent, screen } from '@testing-library/react-native';

import { layOutDiagram } from '@test/diagram';
import { advanceTime, renderRoute, renderWithProviders } from '@test/render';
import { pressButton } from '@test/user-actions';

import { createDiagramLayout } from './layout/diagram-layout';
import { SingleLineDiagram } from './single-line-diagram';

test('reports the open, faulted and de-energized devices of a cleared bus fault', async () => {
  await renderWithProviders(
    <SingleLineDiagram openTags={['52-MT', '52-L1', '52-BT', '52-T1']} faultedTags={['BUS-A']} />,
  );
  await layOutDiagram();

  for (const name of [
    'BUS-A, 230 kV Bus A, faulted',
    '52-BT, 230 kV tie breaker, open',
    'F2, Feeder 2, de-energized',
    'F3, Feeder 3, energized',
  ]) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});

test('gives a screen reader one button for each device, from the sources to the loads', async () => {
  await renderWithProviders(<SingleLineDiagram onPressDevice={jest.fn()} />);
  await layOutDiagram();

  const buttonTags = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel.split(',')[0]);

  expect(buttonTags).toEqual([...new Set(createDiagramLayout('portrait').symbols.map(({ tag }) => tag))]);
});

test('lets a screen reader open the card of a relay that is not drawn yet', async () => {
  const app = await renderRoute('/library/diagram');
  await layOutDiagram();

  fireEvent(screen.getByLabelText('87T-T2, T2 differential relay'), 'accessibilityTap');
  await advanceTime(0);

  expect(app.getPathnameWithParams()).toBe('/components/transformer-differential-relay?deviceTag=87T-T2');
});

test('opens a card from the symbol key', async () => {
  const app = await renderRoute('/library/diagram');

  await pressButton('Symbol key');
  await pressButton(/Line trap/);

  expect(app.getPathname()).toBe('/components/line-trap');
});
