import { screen } from '@testing-library/react-native';

import { InMemoryStorage } from '@test/in-memory-storage';
import { renderWithProviders } from '@test/render';
import { BOOKMARKS_KEY, getStoredRecords, VERSION_1_ITEMS } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { BookmarkButton } from './bookmark-button';

const button = <BookmarkButton targetType="component" targetId="power-transformer" />;

function getStoredTargetIds(storage) {
  return getStoredRecords(storage, BOOKMARKS_KEY).map(({ targetId }) => targetId);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test('a bookmark survives a relaunch, and a second press removes it', async () => {
  const app = await renderWithProviders(button);
  await pressButton('Bookmark');
  app.unmount();
  await renderWithProviders(button, app.storage);

  await pressButton('Remove bookmark');

  expect(getStoredTargetIds(app.storage)).toEqual([]);
});

test('a term and a component with the same id have separate bookmarks', async () => {
  const termButton = <BookmarkButton targetType="term" targetId="power-transformer" isIconOnly />;
  const { storage } = await renderWithProviders(termButton, new InMemoryStorage(VERSION_1_ITEMS));
  const initialTargetIds = getStoredTargetIds(storage);

  await pressButton('Bookmark');

  expect(getStoredTargetIds(storage)).toEqual(['power-transformer', ...initialTargetIds]);
});

test('a failed write is reported and leaves the button unmarked', async () => {
  const { storage } = await renderWithProviders(button);
  storage.shouldFailWrites = true;

  await pressButton('Bookmark');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");
  expect(screen.queryByRole('button', { name: 'Remove bookmark' })).not.toBeOnTheScreen();
});

test('bookmarking a target again after a failed read neither duplicates nor loses a bookmark', async () => {
  const storage = Object.assign(new InMemoryStorage(VERSION_1_ITEMS), { shouldFailReads: true });
  const expectedTargetIds = getStoredTargetIds(storage).sort();
  await renderWithProviders(button, storage);
  storage.shouldFailReads = false;

  await pressButton('Bookmark');

  expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  expect(getStoredTargetIds(storage).sort()).toEqual(expectedTargetIds);
});
