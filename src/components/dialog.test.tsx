import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders, setScreenSize } from '@test/render';
import { pressButton } from '@test/user-actions';

import { Dialog } from './dialog';
import { TextField } from './text-field';

async function renderDialog(isOpen = true) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithProviders(
    <Dialog isOpen={isOpen} title="Save scenario" confirmLabel="Save" {...handlers}>
      <TextField label="Name" value="" />
    </Dialog>,
  );
  return handlers;
}

test('a closed dialog shows nothing', async () => {
  await renderDialog(false);

  expect(screen.queryByText('Save scenario')).not.toBeOnTheScreen();
});

test.each([
  ['Save', 'onConfirm'],
  ['Cancel', 'onCancel'],
] as const)('the %s button calls %s', async (name, handlerName) => {
  const handlers = await renderDialog();

  await pressButton(name);

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test("Android's back button cancels the dialog", async () => {
  const { onCancel } = await renderDialog();

  fireEvent(screen.getByText('Save scenario'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('rotation keeps the fields mounted', async () => {
  await renderDialog();
  const field = screen.getByLabelText('Name');

  setScreenSize('phoneLandscape');

  expect(field).toBeOnTheScreen();
});
