import type { Page } from '@playwright/test';

import { createCollectionItem, createNotes, NOTES_KEY, VERSION_1_ITEMS } from '@test/stored-items';

import { writeNote } from '../../../e2e/support/saved';
import { failStorageWrites } from '../../../e2e/support/storage';
import type { ScreenshotCase } from '../screenshot-case';

const route = '/components/power-transformer';
const NOTE_BODY = 'Top oil read 62 °C at peak load, with both fan stages running. ';

async function saveNote(page: Page): Promise<void> {
  await writeNote(page, NOTE_BODY);
  await page.getByRole('button', { name: 'Save' }).click();
}

export const cases: ScreenshotCase[] = [
  { name: 'on-card', route, storage: VERSION_1_ITEMS },
  { name: 'editor-empty', route, runSteps: (page) => writeNote(page, '') },
  { name: 'editor-too-long', route, runSteps: (page) => writeNote(page, NOTE_BODY.repeat(33)) },
  {
    name: 'draft-on-card',
    route,
    runSteps: async (page) => {
      await writeNote(page, NOTE_BODY);
      await page.getByRole('button', { name: 'Cancel' }).click();
    },
  },
  {
    name: 'editor-resumed',
    route,
    runSteps: async (page) => {
      await writeNote(page, NOTE_BODY);
      await page.getByRole('button', { name: 'Cancel' }).click();
      await page.getByRole('button', { name: 'Add note' }).click();
    },
  },
  {
    name: 'editor-save-failed',
    route,
    runSteps: async (page) => {
      await failStorageWrites(page);
      await saveNote(page);
    },
  },
  {
    name: 'editor-storage-full',
    route,
    storage: createCollectionItem(
      NOTES_KEY,
      createNotes(500, () => NOTE_BODY.repeat(30)),
    ),
    runSteps: saveNote,
  },
];
