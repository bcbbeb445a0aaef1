import { screen } from '@testing-library/react-native';

import { InMemoryStorage } from '@test/in-memory-storage';
import { advanceTime, renderRoute, renderWithProviders } from '@test/render';
import { BOOKMARKS_KEY, getStoredRecords, NOTES_KEY, VERSION_1_ITEMS } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { Button } from '@/components/button';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';
import { DISCLAIMER } from '@/features/catalog/disclaimer';
import { useViewState } from '@/features/explore/view-store';

import { dependencies } from '../../../package.json';
import licenses from './content/licenses.json';
import { DeleteAllDataButton } from './delete-all-data-button';

async function deleteAllData() {
  await pressButton('Delete all my data');
  await pressButton('Delete all');
}

test('About states the disclaimer, the origin of the content and its version', async () => {
  await renderRoute('/about');

  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  expect(screen.getByText(/not been reviewed by a licensed engineer/)).toBeOnTheScreen();
  expect(screen.getByText(/^Content \d{4}\.\d+$/)).toBeOnTheScreen();
});

describe('credits', () => {
  test('a license expands to its attributions and text', async () => {
    await renderRoute('/about');

    await pressButton('SIL Open Font License 1.1');

    expect(screen.getByText(/© 2017 IBM Corp/)).toBeOnTheScreen();
    expect(screen.getByText(/PERMISSION & CONDITIONS/)).toBeOnTheScreen();
  });

  test('every runtime dependency is credited', () => {
    const creditedPackages = licenses.flatMap(({ projects }) => projects.flatMap(({ packages }) => packages));

    expect(creditedPackages.sort()).toEqual(Object.keys(dependencies).sort());
  });
});

describe('Delete all my data', () => {
  test('Cancel keeps everything', async () => {
    const { storage } = await renderRoute('/about', new InMemoryStorage(VERSION_1_ITEMS));

    await pressButton('Delete all my data');
    await pressButton('Cancel');

    expect(Object.fromEntries(storage.items)).toEqual(VERSION_1_ITEMS);
  });

  test('it removes every key, empties Saved and withdraws a pending undo', async () => {
    const items = { ...VERSION_1_ITEMS, [`${NOTES_KEY}.recovery.1`]: 'corrupt' };
    const { storage } = await renderRoute('/saved', new InMemoryStorage(items));
    await pressButton('Edit');
    await pressButton('Delete Station Battery');
    await pressButton('About');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await deleteAllData();

    expect(screen.getByRole('heading', { name: 'All data deleted' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
    await pressButton('Go back');
    expect(screen.getByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen();
    await advanceTime(10_000);
    expect([...storage.items.keys()]).toEqual([]);
  });

  test('a later save stores only the new record', async () => {
    const { storage } = await renderWithProviders(
      <>
        <DeleteAllDataButton />
        <BookmarkButton targetType="component" targetId="line-trap" />
      </>,
      new InMemoryStorage(VERSION_1_ITEMS),
    );
    await deleteAllData();

    await pressButton('Bookmark');

    expect(getStoredRecords(storage, BOOKMARKS_KEY)).toMatchObject([{ targetId: 'line-trap' }]);
  });

  test('it resets the view state, which is not stored again', async () => {
    function XrayButton() {
      const { xray, toggleXray } = useViewState((state) => state);
      return <Button label={xray ? 'X-Ray on' : 'X-Ray off'} onPress={toggleXray} />;
    }
    const { storage } = await renderWithProviders(
      <>
        <DeleteAllDataButton />
        <XrayButton />
      </>,
    );
    await pressButton('X-Ray off');
    expect(storage.items.size).toBe(1);

    await deleteAllData();

    expect(screen.getByRole('button', { name: 'X-Ray off' })).toBeOnTheScreen();
    expect(storage.items.size).toBe(0);
  });

  test('a failure is reported and can be retried', async () => {
    const { storage } = await renderRoute('/about', new InMemoryStorage(VERSION_1_ITEMS));

    storage.shouldFailWrites = true;
    await deleteAllData();
    expect(screen.getByRole('heading', { name: "Couldn't delete, try again" })).toBeOnTheScreen();

    storage.shouldFailWrites = false;
    await deleteAllData();
    expect(storage.items.size).toBe(0);
  });
});
