import {
  createCollectionItem,
  createNotes,
  NOTES_KEY,
  OVERLOAD_SCENARIO,
  SCENARIOS_KEY,
  VERSION_1_ITEMS,
} from '@test/stored-items';

import { swipeRow } from '../../../e2e/support/saved';
import { getCenter, TouchGesture } from '../../../e2e/support/touch';
import type { ScreenshotCase } from '../screenshot-case';

const ROW = { name: /2026/ };
const NOTE_BODIES = ['Check the breather.', 'W'.repeat(2000), 'Top oil read 62 °C at peak load. '.repeat(60)];
const SCENARIO_NAMES = ['W'.repeat(60), 'T1 summer peak with T2 out of service and the bus tie closed'];

export const cases: ScreenshotCase[] = [
  ...['bookmarks', 'notes', 'scenarios', 'quiz-history'].flatMap((segment) => [
    { name: `${segment}-empty`, route: `/saved?segment=${segment}` },
    { name: `${segment}-filled`, route: `/saved?segment=${segment}`, storage: VERSION_1_ITEMS },
  ]),
  {
    name: 'longest-notes',
    route: '/saved?segment=notes',
    storage: createCollectionItem(
      NOTES_KEY,
      createNotes(300, (index) => NOTE_BODIES[index % NOTE_BODIES.length]),
    ),
    runSteps: (page) => page.getByRole('button', { name: 'Edit' }).click(),
  },
  {
    name: 'longest-scenarios',
    route: '/saved?segment=scenarios',
    storage: createCollectionItem(
      SCENARIOS_KEY,
      SCENARIO_NAMES.map((name, index) => ({ ...OVERLOAD_SCENARIO, id: `scenario-${index}`, name })),
    ),
  },
  {
    name: 'swipe-and-undo',
    route: '/saved',
    storage: VERSION_1_ITEMS,
    runSteps: async (page) => {
      const firstRow = page.getByRole('button', ROW).first();
      await swipeRow(firstRow);
      await page.getByRole('button', { name: 'Undo' }).waitFor();
      const center = await getCenter(firstRow);
      const gesture = await TouchGesture.start(page, center);
      await gesture.moveTo({ x: center.x - 100, y: center.y });
    },
  },
  {
    name: 'confirm-note-deletion',
    route: '/saved?segment=notes',
    storage: VERSION_1_ITEMS,
    runSteps: (page) => swipeRow(page.getByRole('button', ROW).first()),
  },
  { name: 'corrupt', route: '/saved?segment=notes', storage: { [NOTES_KEY]: '{"version":1,"rec' } },
  {
    name: 'newer-version',
    route: '/saved?segment=notes',
    storage: createCollectionItem(NOTES_KEY, [{ ...createNotes(1)[0], componentId: 'statcom' }], 2),
  },
];
