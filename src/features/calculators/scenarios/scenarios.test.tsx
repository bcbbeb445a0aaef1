import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { InMemoryStorage } from '@test/in-memory-storage';
import { advanceTime, renderRoute } from '@test/render';
import { createCollectionItem, getStoredRecords, OVERLOAD_SCENARIO, SCENARIOS_KEY } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

function renderSavedScenario(overrides) {
  const storage = new InMemoryStorage(createCollectionItem(SCENARIOS_KEY, [{ ...OVERLOAD_SCENARIO, ...overrides }]));
  return renderRoute('/saved?segment=scenarios', storage);
}

async function typeName(name) {
  await pressButton('Save scenario');
  await userEvent.paste(screen.getByLabelText('Scenario name'), name);
}

async function saveScenario(name) {
  await typeName(name);
  await pressButton('Save');
}

test('saves the inputs and result under a trimmed name, which need not be unique', async () => {
  const { storage } = await renderRoute('/tools/transformer-loading');

  await saveScenario(' Peak ');
  await saveScenario('Peak');

  const expectedScenario = {
    calculatorId: 'transformer-loading',
    name: 'Peak',
    inputs: { loadKva: 24000, ratedKva: 60000 },
    result: 40,
  };
  expect(getStoredRecords(storage, SCENARIOS_KEY)).toMatchObject([expectedScenario, expectedScenario]);
});

test.each([
  ['  ', 'Give the scenario a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the name %p', async (name, message) => {
  const { storage } = await renderRoute('/tools/transformer-loading');

  await saveScenario(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(storage.items.has(SCENARIOS_KEY)).toBe(false);
});

test('counts an emoji as one of the 60 characters', async () => {
  const { storage } = await renderRoute('/tools/transformer-loading');

  await saveScenario('🔌'.repeat(60));

  expect(getStoredRecords(storage, SCENARIOS_KEY)).toHaveLength(1);
});

test('a double tap on Save stores one scenario', async () => {
  const { storage } = await renderRoute('/tools/transformer-loading');
  await typeName('Peak');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(getStoredRecords(storage, SCENARIOS_KEY)).toHaveLength(1);
});

test('a failed save says so, and keeps the name for another try', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { storage } = await renderRoute('/tools/transformer-loading');

  storage.shouldFailWrites = true;
  await saveScenario('Peak');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();

  storage.shouldFailWrites = false;
  await pressButton('Save');
  expect(getStoredRecords(storage, SCENARIOS_KEY)).toMatchObject([{ name: 'Peak' }]);
});

test('Saved shows the result and band of a scenario', async () => {
  await renderSavedScenario();

  expect(screen.getByRole('button', { name: /^Summer peak/ })).toHaveTextContent(/110%Exceed/);
});

test('opening a scenario clamps an input outside the range, with a notice', async () => {
  await renderSavedScenario({ inputs: { loadKva: 1100, ratedKva: 250000 } });

  await pressButton(/^Summer peak/);

  expect(screen.getByLabelText('Rated capacity, kVA')).toHaveDisplayValue('100,000');
  expect(screen.getByText('Rated capacity was 250,000 kVA and is now 100,000 kVA.')).toBeOnTheScreen();
});

test('a scenario of an unknown calculator stays listed', async () => {
  await renderSavedScenario({ calculatorId: 'sag-tension' });

  expect(screen.getByRole('button', { name: /^Summer peak/ })).toHaveTextContent(/Not in this version/);
});
