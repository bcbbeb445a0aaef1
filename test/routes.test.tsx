import { readdirSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { createAttemptStorage, createUnshuffledAttempt } from './quiz-attempts';
import { renderRoute } from './render';

const NOT_FOUND_HEADING = { name: /not found$/ };
const attempt = createUnshuffledAttempt();

const KNOWN_IDS = {
  '/components/[id]': 'power-transformer',
  '/learn/faults/[id]': 'bus-fault',
  '/learn/glossary/[id]': 'ampacity',
  '/learn/quiz/attempts/[id]': attempt.id,
  '/learn/violations/[id]': 'missing-ground-lead',
  '/library/gallery/[id]': 'yard',
  '/tools/[id]': 'transformer-loading',
};

const routes = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /^[^_+].*\.tsx$/.test(path.basename(filePath)))
  .map((filePath) => filePath.replace('.tsx', '').split(path.sep))
  .map((segments) => `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`);
const dynamicRoutes = routes.filter((route) => route.includes('['));

test('KNOWN_IDS lists every dynamic route', () => {
  expect(new Set(Object.keys(KNOWN_IDS))).toEqual(new Set(dynamicRoutes));
});

test.each(routes)('%s opens from a cold start', async (route) => {
  const url = route.replace('[id]', KNOWN_IDS[route]);

  const app = await renderRoute(url, createAttemptStorage(attempt));

  expect(app.getPathname()).toBe(url);
  expect(screen.queryAllByRole('button')).not.toHaveLength(0);
  expect(screen.queryByRole('heading', NOT_FOUND_HEADING)).not.toBeOnTheScreen();
});

describe.each(dynamicRoutes)('%s', (route) => {
  // A lookup in a plain object would find `constructor`.
  test.each(['unknown', 'constructor'])('shows a not-found screen for the id "%s"', async (id) => {
    await renderRoute(route.replace('[id]', id));

    expect(screen.getByRole('heading', NOT_FOUND_HEADING)).toBeOnTheScreen();
  });
});
