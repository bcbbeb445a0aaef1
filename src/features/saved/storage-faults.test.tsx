import { screen, userEvent } from '@testing-library/react-native';

import { InMemoryStorage } from '@test/in-memory-storage';
import { renderWithProviders } from '@test/render';
import { BOOKMARKS_KEY, NOTES_KEY, VERSION_1_ITEMS } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { BookmarkButton } from '@/features/bookmarks/bookmark-button';
import { AddNoteButton } from '@/features/notes/add-note-button';
import { ComponentNotes } from '@/features/notes/component-notes';

// Each test starts with a stored bookmark and note on the transformer, and saves both on the recloser under a fault.

const OLD_NOTE = /Acetylene in the oil/;
const NEW_NOTE = 'Two fast trips, then two delayed';

let storage;

function launchCard(componentId) {
  return renderWithProviders(
    <>
      <BookmarkButton targetType="component" targetId={componentId} isIconOnly />
      <AddNoteButton componentId={componentId} />
      <ComponentNotes componentId={componentId} />
    </>,
    storage,
  );
}

async function saveBookmarkAndNote() {
  await pressButton('Bookmark');
  await pressButton('Add note');
  await userEvent.paste(screen.getByLabelText(/^Note on /), NEW_NOTE);
  await pressButton('Save');
}

async function expectSavedAfterRelaunch(componentId, expectedNote) {
  screen.unmount();
  await launchCard(componentId);
  expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
}

/** Returns the changed values. */
function changeStoredValues(changeValue) {
  return [BOOKMARKS_KEY, NOTES_KEY].map((key) => {
    storage.items.set(key, changeValue(storage.items.get(key)));
    return storage.items.get(key);
  });
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  storage = new InMemoryStorage(VERSION_1_ITEMS);
});

test.each(['shouldFailWrites', 'shouldFailReads'])('with %s, saving fails and a retry succeeds', async (flagName) => {
  storage[flagName] = true;
  await launchCard('recloser');
  await saveBookmarkAndNote();
  expect(screen.getAllByRole('alert', { name: "Couldn't save, try again" })).toHaveLength(2);

  storage[flagName] = false;
  await pressButton('Save');
  await pressButton('Bookmark');

  await expectSavedAfterRelaunch('recloser', NEW_NOTE);
  await expectSavedAfterRelaunch('power-transformer', OLD_NOTE);
});

test.each([
  ['an invalid record', '[404]'],
  ['an unknown content id', '"statcom"'],
])('%s is preserved and costs no other record', async (_, contentIdJson) => {
  changeStoredValues((value) => value.replace('"station-battery"', contentIdJson));
  await launchCard('recloser');

  await saveBookmarkAndNote();

  await expectSavedAfterRelaunch('recloser', NEW_NOTE);
  await expectSavedAfterRelaunch('power-transformer', OLD_NOTE);
  expect(storage.items.get(BOOKMARKS_KEY)).toContain(contentIdJson);
  expect(storage.items.get(NOTES_KEY)).toContain(contentIdJson);
});

test('corrupt values are copied, and saving continues', async () => {
  const corruptValues = changeStoredValues((value) => value.slice(0, -10));
  await launchCard('recloser');

  await saveBookmarkAndNote();

  await expectSavedAfterRelaunch('recloser', NEW_NOTE);
  expect([...storage.items.values()]).toEqual(expect.arrayContaining(corruptValues));
});

test('values of a newer format version are shown but never changed', async () => {
  const newerValues = changeStoredValues((value) => value.replace('"version":1', '"version":2'));
  await launchCard('recloser');

  await saveBookmarkAndNote();

  expect(screen.getAllByRole('alert', { name: /Update the app/ })).toHaveLength(2);
  expect([storage.items.get(BOOKMARKS_KEY), storage.items.get(NOTES_KEY)]).toEqual(newerValues);
  await expectSavedAfterRelaunch('power-transformer', OLD_NOTE);
});
