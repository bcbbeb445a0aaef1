import { fireEvent, screen } from '@testing-library/react-native';

import { renderRoute, setScreenSize } from '@test/render';
import { BOOKMARKS_KEY, getStoredRecords } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { getTerm } from './glossary-terms';

test('lists the terms under letter headers', async () => {
  await renderRoute('/learn/glossary');

  const letters = screen.getAllByRole('heading', { name: /^[A-Z]$/ }).map(({ props }) => props.children);

  expect(letters.join('')).toBe('ABCDEFGHILMPRSTZ');
});

test.each(['ReCLosEr', '  récloser ', 'ACR'])('the query "%s" finds Recloser and opens it', async (query) => {
  const app = await renderRoute('/learn/glossary');

  fireEvent.changeText(screen.getByRole('searchbox'), query);

  expect(screen.queryByText('Ampacity')).not.toBeOnTheScreen();
  await pressButton(/^Recloser/);
  expect(app.getPathname()).toBe('/learn/glossary/recloser');
});

test('a query that matches no term shows "No matches"', async () => {
  await renderRoute('/learn/glossary');

  fireEvent.changeText(screen.getByRole('searchbox'), 'turbine');

  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
});

test('a wide screen shows and bookmarks the best match beside the list', async () => {
  setScreenSize('tabletLandscape');
  const { storage } = await renderRoute('/learn/glossary');

  fireEvent.changeText(screen.getByRole('searchbox'), 'burden');
  await pressButton('Bookmark');

  expect(screen.getByText(getTerm('burden').definition)).toBeOnTheScreen();
  expect(getStoredRecords(storage, BOOKMARKS_KEY)).toMatchObject([{ targetType: 'term', targetId: 'burden' }]);
});

test('until a term is pressed, a wide screen shows the best match even if the first term also matches', async () => {
  setScreenSize('tabletLandscape');
  await renderRoute('/learn/glossary');
  fireEvent.changeText(screen.getByRole('searchbox'), 'current');
  expect(screen.getByRole('button', { name: /^Ampacity/ })).not.toBeSelected();
});

test.each([
  [/^Overhead Feeder/, '/components/overhead-feeder'],
  ['Lockout', '/learn/glossary/lockout'],
])('on the term Recloser, %s opens %s', async (name, expectedPathname) => {
  const app = await renderRoute('/learn/glossary/recloser');

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('an unknown term id is not found', async () => {
  await renderRoute('/learn/glossary/unknown');

  expect(screen.getByRole('heading', { name: 'Term not found' })).toBeOnTheScreen();
});
