import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, renderWithProviders } from '@test/render';
import { pressButton } from '@test/user-actions';

import { Button } from '../button';
import { Dialog } from '../dialog';
import { useToast, type ToastOptions } from './toast-store';

function ShowToastsButton({ toasts }: { toasts: ToastOptions[] }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => toasts.forEach(showToast)} />;
}

async function showToasts(...toasts: ToastOptions[]) {
  await renderWithProviders(<ShowToastsButton toasts={toasts} />);
  await pressButton('Show');
}

function createUndoableToast(message: string) {
  return { message, action: { label: 'Undo', onPress: jest.fn() } };
}

test('a toast stays for 5 seconds', async () => {
  await showToasts({ message: 'Saved' });

  await advanceTime(4800);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a toast with an action stays for 30 seconds while a screen reader is on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await showToasts(createUndoableToast('Note deleted'));

  await advanceTime(29_000);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('a toast is announced with its action', async () => {
  await showToasts(createUndoableToast('Note deleted'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Note deleted. Undo available.');
});

test('the action runs once and dismisses its toast', async () => {
  const toast = createUndoableToast('Note deleted');
  await showToasts(toast);

  await pressButton('Undo');

  expect(toast.action.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a toast without an action is replaced by the next', async () => {
  await showToasts({ message: 'First' }, { message: 'Second' });

  expect(screen.getByRole('alert')).toHaveTextContent('Second');
});

test('an undoable toast that does not fit is shown after the newer ones time out', async () => {
  await showToasts(...['First', 'Second', 'Third', 'Fourth'].map(createUndoableToast));
  expect(screen.queryByText('First')).not.toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.getByRole('alert')).toHaveTextContent('First');
});

test('a toast is shown only inside the dialog while one is open', async () => {
  await renderWithProviders(
    <Dialog isOpen title="Add note" confirmLabel="Save" onConfirm={jest.fn()} onCancel={jest.fn()}>
      <ShowToastsButton toasts={[{ message: "Couldn't save, try again" }]} />
    </Dialog>,
  );

  await pressButton('Show');

  expect(screen.getAllByRole('alert')).toHaveLength(1);
  expect(within(screen.getByLabelText('Add note')).getByRole('alert')).toBeOnTheScreen();
});
