import { z } from 'zod/v3';
import { createStore, useStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedCollection } from '@/utils/storage/persisted-collection';
import type { SaveResult } from '@/utils/storage/save-result';

import { noteSchema, type NoteStore } from './note-store';

/** `id` is that of the note. A new note gets it before its first save, so a repeated save creates no second note. */
const noteDraftSchema = noteSchema.omit({ updatedAt: true }).extend({ body: z.string() });

export type NoteDraft = z.infer<typeof noteDraftSchema>;

interface NoteDraftActions {
  /** Opens the editor on `draft`, which may be a saved note, or on an earlier draft with the same `id`. */
  openEditor: (draft: NoteDraft) => void;
  closeEditor: () => void;
  /** Changes the state at once, so that the draft stays in memory when the write fails. */
  saveDraft: (draft: NoteDraft) => Promise<SaveResult>;
  deleteDraft: (id: string) => void;
}

/** Drafts live outside the editor and the card, so that they outlast both. */
export type NoteDraftStore = StoreApi<{
  /** The drafts whose text differs from their saved note, or from a blank one. */
  drafts: readonly NoteDraft[];
  /** The draft as it was when the editor opened. Undefined while the editor is closed. */
  openedDraft?: NoteDraft;
  actions: NoteDraftActions;
}>;

/** Deleting a note from `noteStore` also deletes the draft of its edit. */
export async function createNoteDraftStore(storage: KeyValueStorage, noteStore: NoteStore): Promise<NoteDraftStore> {
  const collection = await createPersistedCollection(storage, {
    storageKey: 'switchyard.note-drafts',
    pluralName: 'drafts',
    recordSchema: noteDraftSchema,
    getTimestamp: (draft) => draft.createdAt,
  });

  const draftStore: NoteDraftStore = createStore((set, get) => {
    const findDraft = (id: string): NoteDraft | undefined => get().drafts.find((draft) => draft.id === id);
    const omitDraft = (id: string): NoteDraft[] => get().drafts.filter((draft) => draft.id !== id);
    return {
      drafts: collection.getState().records,
      actions: {
        openEditor: (draft) => set({ openedDraft: findDraft(draft.id) ?? draft }),
        closeEditor: () => set({ openedDraft: undefined }),
        saveDraft: (draft) => {
          set({ drafts: [draft, ...omitDraft(draft.id)] });
          return collection.saveRecord(draft);
        },
        deleteDraft: (id) => {
          if (!findDraft(id)) return;
          set({ drafts: omitDraft(id) });
          void collection.deleteRecord(id);
        },
      },
    };
  });

  noteStore.subscribe(({ records }, { records: previousRecords }) => {
    const { drafts, actions } = draftStore.getState();
    for (const { id } of drafts) {
      const wasSaved = previousRecords.some((note) => note.id === id);
      if (wasSaved && !records.some((note) => note.id === id)) actions.deleteDraft(id);
    }
  });
  return draftStore;
}

export const [useNoteDraftStore, provideNoteDraftStore] = createStoreContext<NoteDraftStore>('note drafts');

export function useNoteDraftActions(): NoteDraftActions {
  return useStore(useNoteDraftStore(), (state) => state.actions);
}
