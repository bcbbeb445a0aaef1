import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { InMemoryStorage } from '@test/in-memory-storage';
import { advanceTime, renderRoute, setScreenSize } from '@test/render';
import {
  BOOKMARKS_KEY,
  createCollectionItem,
  createNotes,
  getStoredRecords,
  NOTE_DRAFTS_KEY,
  NOTES_KEY,
  VERSION_1_ITEMS,
} from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/double-tap-guard';
import { getComponent } from '@/features/catalog/components';

const [BATTERY, BREAKER, TRANSFORMER] = ['station-battery', 'hv-circuit-breaker', 'power-transformer'].map(
  (componentId) => getComponent(componentId).name,
);

function renderSaved(segment, items = VERSION_1_ITEMS) {
  return renderRoute(`/saved?segment=${segment}`, new InMemoryStorage(items));
}

function getListedComponentNames() {
  const namePattern = new RegExp(`^(${[BATTERY, BREAKER, TRANSFORMER].join('|')})$`);
  return screen.queryAllByText(namePattern).map(({ props }) => props.children.replace(/\s/g, ' '));
}

async function runDeleteAction(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime(0);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
});

test.each([
  ['Bookmarks', /Tap Bookmark/],
  ['Notes', /Tap Note/],
  ['Scenarios', /Tap Save scenario/],
  ['Quiz history', /quiz attempt/],
])('the empty %s segment has its own hint', async (name, expectedHint) => {
  await renderRoute('/saved');

  await userEvent.press(screen.getByRole('tab', { name }));

  expect(screen.getByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen();
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('the segment stays selected across a rotation and a tab switch', async () => {
  await renderSaved('notes');

  setScreenSize('phoneLandscape');
  await userEvent.press(screen.getByRole('tab', { name: 'Tools' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Saved' }));

  expect(screen.getByRole('tab', { name: 'Notes' })).toBeSelected();
});

test('Saved opens on the first segment that has records', async () => {
  await renderRoute('/saved', new InMemoryStorage(createCollectionItem(NOTES_KEY, createNotes(1))));

  expect(screen.getByRole('tab', { name: 'Notes' })).toBeSelected();
});

test('Saved opens on Notes when there is only a draft', async () => {
  await renderRoute('/saved', new InMemoryStorage(createCollectionItem(NOTE_DRAFTS_KEY, createNotes(1))));

  expect(screen.getByRole('tab', { name: 'Notes' })).toBeSelected();
});

test('Saved does not skip a segment that reports corrupt data', async () => {
  await renderRoute('/saved', new InMemoryStorage({ ...VERSION_1_ITEMS, [BOOKMARKS_KEY]: '{' }));

  expect(screen.getByText("Your earlier bookmarks can't be opened")).toBeOnTheScreen();
});

describe('the version 1 fixture', () => {
  test('every record is valid, and opening it changes nothing', async () => {
    const { storage } = await renderSaved('bookmarks');

    expect(console.warn).not.toHaveBeenCalled();
    expect(Object.fromEntries(storage.items)).toEqual(VERSION_1_ITEMS);
  });

  test.each([
    ['bookmarks', BREAKER, '/components/hv-circuit-breaker'],
    ['scenarios', /T1 summer peak/, '/tools/transformer-loading'],
    ['bookmarks', /Back-feed/, '/learn/glossary/back-feed'],
    ['bookmarks', /CT circuit grounded twice/, '/learn/violations/double-grounded-ct'],
    ['quiz-history', /1 of 3 correct/, '/learn/quiz/attempts/019cba4a-d080-76c9-b7e4-1a5f92d3c06e'],
    ['quiz-history', /1 of 2 answered/, '/learn/quiz/attempts/019cba4e-7a00-7d52-9b13-e6a40c7f58d1'],
    ['notes', /Acetylene in the oil/, '/components/power-transformer'],
  ])('in %s, the row of %s is dated and opens %s', async (segment, name, expectedPathname) => {
    const app = await renderSaved(segment);
    expect(screen.getByRole('button', { name })).toHaveTextContent(/Mar \d, 2026, \d+:\d\d [AP]M/);

    await pressButton(name);

    expect(app.getPathname()).toBe(expectedPathname);
  });
});

test('2,000 notes are listed newest first, and only the first rows are mounted', async () => {
  await renderSaved('notes', createCollectionItem(NOTES_KEY, createNotes(2000)));

  const bodies = screen.getAllByText(/^Note \d+$/);

  expect(bodies[0]).toHaveTextContent('Note 1999');
  expect(bodies.length).toBeLessThan(50);
});

test('a rotation does not remount the list, which would reset its scroll offset', async () => {
  await renderSaved('bookmarks');
  const row = screen.getByRole('button', { name: BREAKER });

  setScreenSize('phoneLandscape');

  expect(row).toBeOnTheScreen();
});

test('the row of an old note opens a card that shows that note', async () => {
  await renderSaved('notes', createCollectionItem(NOTES_KEY, createNotes(5)));

  await pressButton('Note 0');

  expect(screen.getAllByText(/^Note \d$/)[0]).toHaveTextContent('Note 0');
});

test('the row of a note opens the card at the device on which it was written', async () => {
  const app = await renderSaved('notes', createCollectionItem(NOTES_KEY, [{ ...createNotes(1)[0], deviceTag: 'T2' }]));

  await pressButton(/T2 · Primary Equipment/);

  expect(app.getSearchParams()).toMatchObject({ id: 'power-transformer', deviceTag: 'T2' });
});

describe('on a tablet', () => {
  beforeEach(() => setScreenSize('tablet'));

  test.each([
    ['bookmarks', /Back-feed/, 'At Cedar Ridge'],
    ['notes', /Acetylene in the oil/, 'Edit note'],
    ['scenarios', /T1 summer peak/, 'Opened from “T1 summer peak”'],
    ['quiz-history', /1 of 3 correct/, 'What you missed'],
  ])('in %s, the row of %s opens beside the list', async (segment, name, expectedText) => {
    const app = await renderSaved(segment);

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/saved');
  });

  test('a double tap on Remove bookmark leaves the next bookmark', async () => {
    const { storage } = await renderSaved('bookmarks');
    const initialCount = getStoredRecords(storage, BOOKMARKS_KEY).length;
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Remove bookmark');
    await pressButton('Remove bookmark');

    expect(getStoredRecords(storage, BOOKMARKS_KEY)).toHaveLength(initialCount - 1);
  });

  test('closing an attempt that was resumed from the history returns to Saved', async () => {
    const app = await renderSaved('quiz-history');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Resume at 2 of 2');
    await pressButton('Close');

    expect(app.getPathname()).toBe('/saved');
  });
});

describe('deleting', () => {
  test('several quick deletions can each be undone, in any order', async () => {
    const { storage } = await renderSaved('bookmarks');
    for (const name of [BREAKER, BATTERY, TRANSFORMER]) await runDeleteAction(name);
    expect(getListedComponentNames()).toEqual([]);

    for (const toastIndex of [1, 1, 0]) {
      fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[toastIndex]);
      await advanceTime(0);
    }

    expect(getListedComponentNames()).toEqual([BATTERY, BREAKER, TRANSFORMER]);
    expect(Object.fromEntries(storage.items)).toEqual(VERSION_1_ITEMS);
  });

  test('Edit gives each row a delete button', async () => {
    await renderSaved('bookmarks');

    await pressButton('Edit');
    await pressButton(`Delete ${BREAKER}`);

    expect(getListedComponentNames()).toEqual([BATTERY, TRANSFORMER]);
  });

  test.each([
    ['Cancel', [BATTERY, TRANSFORMER]],
    ['Delete', [TRANSFORMER]],
  ])('a note asks first, and %s leaves %j', async (buttonName, expectedNames) => {
    await renderSaved('notes');

    await runDeleteAction(BATTERY);
    await pressButton(buttonName);

    expect(getListedComponentNames()).toEqual(expectedNames);
  });

  test('all data removes the note drafts too', async () => {
    const { storage } = await renderSaved('notes', createCollectionItem(NOTE_DRAFTS_KEY, createNotes(1)));
    const draftRow = screen.getByRole('button', { name: /^Draft on/ });

    for (const buttonName of ['About', 'Delete all my data', 'Delete all']) await pressButton(buttonName);

    expect(draftRow).not.toBeOnTheScreen();
    expect(storage.items.size).toBe(0);
  });

  test('a failed deletion is reported and keeps the row', async () => {
    const { storage } = await renderSaved('bookmarks');
    storage.shouldFailWrites = true;

    await runDeleteAction(BREAKER);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(getListedComponentNames()).toContain(BREAKER);
  });

  test('a failed undo is reported and can be repeated', async () => {
    const { storage } = await renderSaved('bookmarks');
    await runDeleteAction(BREAKER);

    storage.shouldFailWrites = true;
    await pressButton('Undo');
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");

    storage.shouldFailWrites = false;
    await pressButton('Undo');
    expect(getListedComponentNames()).toContain(BREAKER);
  });
});

describe('stored data that cannot be used', () => {
  test('a failed read is reported and can be retried', async () => {
    const storage = Object.assign(new InMemoryStorage(VERSION_1_ITEMS), { shouldFailReads: true });
    await renderRoute('/saved', storage);
    expect(screen.getByRole('heading', { name: "Couldn't load your bookmarks" })).toBeOnTheScreen();

    storage.shouldFailReads = false;
    await pressButton('Try again');

    expect(getListedComponentNames()).toEqual([BATTERY, BREAKER, TRANSFORMER]);
  });

  test.each([
    ["1 of your notes can't be opened", createCollectionItem(NOTES_KEY, [{ id: 'no other field' }, ...createNotes(1)])],
    ['Update needed', createCollectionItem(NOTES_KEY, createNotes(1), 2)],
  ])('the valid records are listed below "%s"', async (name, items) => {
    await renderSaved('notes', items);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByText('Note 0')).toBeOnTheScreen();
  });

  test('a corrupt value is explained until the user acknowledges it', async () => {
    await renderSaved('notes', { [NOTES_KEY]: '{"version":1,"rec' });
    const notice = screen.getByRole('heading', { name: "Your earlier notes can't be opened" });

    await pressButton('Got it');

    expect(notice).not.toBeOnTheScreen();
  });

  test('a note on an unknown component stays readable', async () => {
    await renderSaved('notes', createCollectionItem(NOTES_KEY, [{ ...createNotes(1)[0], componentId: 'statcom' }]));

    expect(screen.getByRole('button', { name: 'Note 0' })).toHaveTextContent(/Not in this version/);
  });
});
