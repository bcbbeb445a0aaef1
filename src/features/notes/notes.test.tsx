import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { InMemoryStorage } from '@test/in-memory-storage';
import { advanceTime, renderWithProviders, setScreenSize } from '@test/render';
import { createCollectionItem, createNotes, getStoredRecords, NOTE_DRAFTS_KEY, NOTES_KEY } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { AddNoteButton } from './add-note-button';
import { ComponentNotes } from './component-notes';

function launchCard(storage) {
  return renderWithProviders(
    <>
      <AddNoteButton componentId="power-transformer" />
      <ComponentNotes componentId="power-transformer" />
    </>,
    storage,
  );
}

function renderCard(notes = []) {
  return launchCard(new InMemoryStorage(createCollectionItem(NOTES_KEY, notes)));
}

async function relaunchCard(storage) {
  await advanceTime(0);
  screen.unmount();
  await launchCard(storage);
}

function queryInput() {
  return screen.queryByLabelText(/^Note on /);
}

async function writeNote(body) {
  await pressButton('Add note');
  await userEvent.paste(queryInput(), body);
}

describe('the editor', () => {
  test('a saved note appears on the card, without its outer white space', async () => {
    const { storage } = await renderCard();
    await writeNote('  Oil at 25 °C <b>\n');

    await pressButton('Save');

    expect(queryInput()).not.toBeOnTheScreen();
    expect(screen.getByText('Oil at 25 °C <b>')).toBeOnTheScreen();
    expect(getStoredRecords(storage, NOTES_KEY)).toMatchObject([
      { componentId: 'power-transformer', body: 'Oil at 25 °C <b>' },
    ]);
  });

  test('a double press on Save creates one note', async () => {
    const { storage } = await renderCard();
    await writeNote('Once');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime(0);

    expect(getStoredRecords(storage, NOTES_KEY)).toHaveLength(1);
  });

  test('a blank note is refused', async () => {
    const { storage } = await renderCard();
    await writeNote(' \n ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Write something before saving.');
    expect(getStoredRecords(storage, NOTES_KEY)).toEqual([]);
  });

  test('2000 characters are accepted, and an emoji counts as one', async () => {
    const { storage } = await renderCard();
    await writeNote('🔌'.repeat(2000));
    expect(screen.getByText('2000 / 2000')).toBeOnTheScreen();

    await pressButton('Save');

    expect(getStoredRecords(storage, NOTES_KEY)).toHaveLength(1);
  });

  test('pasted text above the limit is refused but not truncated', async () => {
    const { storage } = await renderCard();
    await writeNote('x'.repeat(2012));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Too long. Remove 12 characters to save.');
    expect(queryInput()).toHaveDisplayValue('x'.repeat(2012));
    expect(getStoredRecords(storage, NOTES_KEY)).toEqual([]);
  });

  test('full storage says what to delete and keeps the draft', async () => {
    await renderCard(createNotes(500, () => 'x'.repeat(2000)));
    await writeNote('One too many');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Delete some notes in Saved/);
    expect(queryInput()).toHaveDisplayValue('One too many');
  });

  test('the draft survives rotation', async () => {
    await renderCard();
    await writeNote('Half a thought');

    setScreenSize('phoneLandscape');
    expect(queryInput()).toHaveDisplayValue('Half a thought');
  });

  test('the draft survives dismissal', async () => {
    await renderCard();
    await writeNote('Half a thought');
    await pressButton('Cancel');
    await pressButton('Add note');
    expect(queryInput()).toHaveDisplayValue('Half a thought');
  });

  test('discarding a resumed draft returns to the saved text', async () => {
    await renderCard(createNotes(1));
    await pressButton('Edit note');
    await userEvent.paste(queryInput(), 'Mistake');
    await pressButton('Cancel');
    await pressButton('Edit note');

    await pressButton('Discard');

    expect(queryInput()).toHaveDisplayValue('Note 0');
  });

  test('an edit changes only the body and the update time', async () => {
    const [note] = createNotes(1);
    const { storage } = await renderCard([note]);
    await pressButton('Edit note');
    await userEvent.paste(queryInput(), 'Corrected');

    await pressButton('Save');

    expect(getStoredRecords(storage, NOTES_KEY)).toEqual([
      { ...note, body: 'Corrected', updatedAt: expect.not.stringMatching(note.updatedAt) },
    ]);
  });
});

describe('a draft', () => {
  test('is offered on the card after the app was killed with the editor open', async () => {
    const { storage } = await renderCard();
    await writeNote('Half a thought');

    await relaunchCard(storage);
    await pressButton(/^Unsaved draft/);

    expect(queryInput()).toHaveDisplayValue('Half a thought');
  });

  test('of an edit replaces its note when it is saved after a relaunch', async () => {
    const { storage } = await renderCard(createNotes(1));
    await pressButton('Edit note');
    await userEvent.paste(queryInput(), 'Corrected');

    await relaunchCard(storage);
    await pressButton('Edit note');
    await pressButton('Save');

    expect(getStoredRecords(storage, NOTES_KEY)).toMatchObject([{ id: 'note-0', body: 'Corrected' }]);
  });

  test('of an edit is not resumed as a new note', async () => {
    await renderCard(createNotes(1));
    await pressButton('Edit note');
    await userEvent.paste(queryInput(), 'Corrected');
    await pressButton('Cancel');

    await pressButton('Add note');

    expect(queryInput()).toHaveDisplayValue('');
  });

  test('of an edit is deleted with its note', async () => {
    const { storage } = await renderCard(createNotes(1));
    await pressButton('Edit note');
    await userEvent.paste(queryInput(), 'Corrected');
    await pressButton('Cancel');

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(getStoredRecords(storage, NOTE_DRAFTS_KEY)).toEqual([]);
  });

  test('of a new note survives the deletion of another note', async () => {
    const { storage } = await renderCard(createNotes(1));
    await writeNote('Half a thought');
    await pressButton('Cancel');

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(getStoredRecords(storage, NOTE_DRAFTS_KEY)).toMatchObject([{ body: 'Half a thought' }]);
  });

  test.each(['Save', 'Discard'])('is removed from storage by %s', async (buttonName) => {
    const { storage } = await renderCard();
    await writeNote('Half a thought');
    await pressButton('Cancel');
    await pressButton('Add note');

    await pressButton(buttonName);

    expect(getStoredRecords(storage, NOTE_DRAFTS_KEY)).toEqual([]);
  });

  test('that cannot be stored is reported and stays in memory', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { storage } = await renderCard();
    storage.shouldFailWrites = true;
    await writeNote('Half a thought');

    await pressButton('Cancel');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't store the draft/);
    expect(screen.getByRole('button', { name: /Half a thought/ })).toBeOnTheScreen();
  });
});

describe("the card's section", () => {
  test('it is absent when only other components have notes', async () => {
    await renderCard([{ ...createNotes(1)[0], componentId: 'recloser' }]);

    expect(screen.queryByRole('heading', { name: 'Your notes' })).not.toBeOnTheScreen();
  });

  test('older notes are shown on request', async () => {
    await renderCard(createNotes(5));
    expect(screen.queryByText('Note 0')).not.toBeOnTheScreen();

    await pressButton('Show older notes (2)');

    expect(screen.getByText('Note 0')).toBeOnTheScreen();
  });

  test('deleting asks first and can be undone', async () => {
    const { storage } = await renderCard(createNotes(1));

    await pressButton('Delete note');
    expect(getStoredRecords(storage, NOTES_KEY)).toHaveLength(1);
    await pressButton('Delete');
    expect(getStoredRecords(storage, NOTES_KEY)).toEqual([]);
    await pressButton('Undo');

    expect(getStoredRecords(storage, NOTES_KEY)).toEqual(createNotes(1));
  });
});
