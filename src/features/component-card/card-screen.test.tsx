import { renderRoute } from '@test/render';

import { screen, userEvent } from '@testing-library/react-native';

import { components } from '@/features/catalog/components';
import { DISCLAIMER } from '@/features/catalog/disclaimer';
import { pressButton } from '@test/user-actions';

test('the list has every component', async () => {
  await renderRoute('/components');
  expect(components.filter(({ name }) => !screen.queryByText(name))).toEqual([]);
});

test('a card ends with the disclaimer', async () => {
  await renderRoute('/components/recloser');
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('a mandatory task names its rule', async () => {
  await renderRoute('/components/station-battery');
  expect(screen.getAllByText(/^Mandatory, NERC PRC-005/)).not.toHaveLength(0);
});

test('a prohibition keeps its lead word in the same text', async () => {
  await renderRoute('/components/power-transformer');
  expect(screen.getByText(/^Never\b.*re-energize/i)).toBeOnTheScreen();
});

test('the route selects a device', async () => {
  await renderRoute('/components/surge-arrester?deviceTag=SA-T1X');
  expect(screen.getByText('24.4 kV MCOV, station class')).toBeOnTheScreen();
});

test('a tag shows the rating of its device', async () => {
  await renderRoute('/components/surge-arrester');
  await userEvent.press(screen.getByRole('radio', { name: 'SA-T2X' }));
  expect(screen.getByText('24.4 kV MCOV, station class')).toBeOnTheScreen();
});

test('a new note belongs to the selected device', async () => {
  await renderRoute('/components/surge-arrester?deviceTag=SA-T1X');
  await pressButton('Add note');
  expect(screen.getByLabelText('Note on Surge Arrester SA-T1X')).toBeOnTheScreen();
});

test('an unknown id shows the not-found screen', async () => {
  await renderRoute('/components/cooling-tower');
  expect(screen.getByRole('heading', { name: 'Component not found' })).toBeOnTheScreen();
});
