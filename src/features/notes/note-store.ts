import { z } from 'zod/v3';

import { countTrimmedCharacters } from '@/utils/count-trimmed-characters';
import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedCollection, type PersistedCollection } from '@/utils/storage/persisted-collection';

export const MAX_NOTE_LENGTH = 2000;

/** Returns the message that tells the user why `body` cannot be saved, or undefined if it is valid. */
export function getNoteBodyError(body: string): string | undefined {
  const length = countTrimmedCharacters(body);
  if (length === 0) return 'Write something before saving.';
  const excessLength = length - MAX_NOTE_LENGTH;
  if (excessLength <= 0) return undefined;
  return `Too long. Remove ${excessLength} ${excessLength === 1 ? 'character' : 'characters'} to save.`;
}

export const noteSchema = z.object({
  id: z.string().min(1),
  componentId: z.string().min(1),
  /** The device that the card showed when the note was written. */
  deviceTag: z.string().optional(),
  body: z.string().refine((body) => getNoteBodyError(body) === undefined),
  createdAt: z.string().datetime(),
  updatedAt: z.string().datetime(),
});

export type Note = z.infer<typeof noteSchema>;
export type NoteStore = PersistedCollection<Note>;

export function createNoteStore(storage: KeyValueStorage): Promise<NoteStore> {
  return createPersistedCollection(storage, {
    storageKey: 'switchyard.notes',
    pluralName: 'notes',
    recordSchema: noteSchema,
    getTimestamp: (note) => note.createdAt,
  });
}

export const [useNoteStore, provideNoteStore] = createStoreContext<NoteStore>('notes');
