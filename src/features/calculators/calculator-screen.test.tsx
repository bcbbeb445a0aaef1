import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { DISCLAIMER } from '@/features/catalog/disclaimer';
import { renderRoute, setScreenSize } from '@test/render';
import { pressButton } from '@test/user-actions';

import { calculators, getCalculator, loadHubCalculators } from './calculators';

function getResultCard() {
  return within(screen.getByLabelText('Result'));
}

async function typeInput(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

test.each([
  ['transformer-loading', 'OK'],
  ['arc-flash-boundary', 'Caution'],
])('%s opens in band %s, with its inputs, standard and the disclaimer', async (id, bandLabel) => {
  const { inputs, standard } = getCalculator(id);
  await renderRoute(`/tools/${id}`);

  expect(getResultCard().getByText(bandLabel)).toBeOnTheScreen();
  expect(screen.getAllByRole('adjustable')).toHaveLength(inputs.filter((input) => !input.choices).length);
  expect(screen.getByText(standard)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('a typed value is not snapped, and appears in the formula', async () => {
  await renderRoute('/tools/transformer-loading');

  await typeInput('Rated capacity, kVA', '2 MVA');
  await typeInput('Load, kVA', '1847,8');

  expect(screen.getByLabelText('Load, kVA')).toHaveDisplayValue('1,847.8');
  expect(screen.getByText('= 1,847.8 / 2,000 × 100 = 92.39%')).toBeOnTheScreen();
  expect(getResultCard().getByText('Caution')).toBeOnTheScreen();
});

test('a value outside the range gives no result, names the range and cannot be saved', async () => {
  await renderRoute('/tools/arc-flash-boundary');

  await typeInput('Voltage, V', '34,500');

  expect(screen.getByLabelText('Voltage, V')).toHaveDisplayValue('34,500');
  expect(getResultCard().getByText('Input out of valid range')).toBeOnTheScreen();
  expect(getResultCard().getByText('Voltage must be from 208 to 15,000 V.')).toBeOnTheScreen();
  expect(getResultCard().getAllByText('—')).toHaveLength(2);
  expect(screen.queryByText(/^[\d.,]+ (cal|J)\/cm²$/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Save scenario' })).toBeDisabled();
});

test('the step buttons and the screen reader actions move by one step', async () => {
  await renderRoute('/tools/voltage-drop');

  await pressButton('Increase Reactance');
  fireEvent(screen.getByRole('adjustable', { name: 'Power factor' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByLabelText('Reactance, Ω/km')).toHaveDisplayValue('0.405');
  expect(screen.getByRole('adjustable', { name: 'Power factor' })).toHaveAccessibilityValue({ text: '0.94' });
});

test('choosing a curve moves the operating point', async () => {
  await renderRoute('/tools/overcurrent-trip-time');

  await userEvent.press(screen.getByRole('radio', { name: 'IEC B very inverse' }));

  expect(screen.getByRole('radio', { name: 'IEC B very inverse' })).toBeChecked();
  expect(screen.getByRole('img', { name: /operates in 1.841 s at 6,000 A/ })).toBeOnTheScreen();
});

test('resetting the inputs can be undone', async () => {
  await renderRoute('/tools/transformer-loading');
  await typeInput('Load, kVA', '1100');

  await pressButton('Reset inputs');
  expect(screen.getByLabelText('Load, kVA')).toHaveDisplayValue('24,000');

  await pressButton(/Undo/);
  expect(screen.getByLabelText('Load, kVA')).toHaveDisplayValue('1,100');
});

test.each([
  ['/tools/unknown', 'Calculator not found'],
  ['/tools/voltage-drop?scenarioId=unknown', 'Scenario not found'],
])('%s shows "%s"', async (url, title) => {
  await renderRoute(url);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['/tools', calculators],
  ['/learn/load', loadHubCalculators],
])('%s lists its calculators and opens one', async (url, expectedCalculators) => {
  const app = await renderRoute(url);
  expect(calculators.filter(({ title }) => screen.queryByText(title))).toEqual(expectedCalculators);

  await pressButton(/^Voltage drop/);

  expect(app.getPathname()).toBe('/tools/voltage-drop');
});

test('a tablet shows the calculator beside the list, and keeps its inputs through a rotation', async () => {
  setScreenSize('tablet');
  const app = await renderRoute('/tools');

  await pressButton(/^Battery backup/);
  await typeInput('DC load, A', '32');
  setScreenSize('tabletLandscape');

  expect(app.getPathname()).toBe('/tools');
  expect(getResultCard().getByText('10 h')).toBeOnTheScreen();
});
