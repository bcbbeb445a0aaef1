import version1Values from './fixtures/storage-v1.json';
import type { InMemoryStorage } from './in-memory-storage';

export const SCENARIOS_KEY = 'switchyard.scenarios';
export const BOOKMARKS_KEY = 'switchyard.bookmarks';
export const NOTES_KEY = 'switchyard.notes';
export const NOTE_DRAFTS_KEY = 'switchyard.note-drafts';

/** The storage of a device that has used format version 1. Every later release must open it. */
export const VERSION_1_ITEMS: Record<string, string> = Object.fromEntries(
  Object.entries(version1Values).map(([key, value]) => [key, JSON.stringify(value)]),
);

export const OVERLOAD_SCENARIO = {
  id: 'scenario-1',
  calculatorId: 'transformer-loading',
  name: 'Summer peak',
  inputs: { loadKva: 1100, ratedKva: 1000 },
  result: 110,
  createdAt: '2026-03-02T10:00:00.000Z',
};

export function createCollectionItem(storageKey: string, records: unknown[], version = 1): Record<string, string> {
  return { [storageKey]: JSON.stringify({ version, records }) };
}

/** Creates notes on the power transformer, oldest first and one minute apart. */
export function createNotes(noteCount: number, getBody = (index: number) => `Note ${index}`) {
  return Array.from({ length: noteCount }, (_, index) => {
    const createdAt = new Date(Date.UTC(2026, 2, 1, 12, index)).toISOString();
    return {
      id: `note-${index}`,
      componentId: 'power-transformer',
      body: getBody(index),
      createdAt,
      updatedAt: createdAt,
    };
  });
}

export function getStoredRecords(storage: InMemoryStorage, storageKey: string) {
  return JSON.parse(storage.items.get(storageKey)!).records;
}
