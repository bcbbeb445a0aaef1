import { createStore, useStore, type StoreApi } from 'zustand';

import { createId } from '@/utils/create-id';
import { createStoreContext } from '@/utils/create-store-context';

import type { Note } from './note-store';

export interface NoteDraft {
  /** Assigned before the first save, so that a repeated save cannot create a second note. */
  noteId: string;
  componentId: string;
  body: string;
  /** The note being edited. Undefined for a new note. */
  savedNote?: Note;
}

interface NoteDraftActions {
  /** Opens the editor on `savedNote`, or on a new note. An earlier draft of either is resumed. */
  openEditor: (componentId: string, savedNote?: Note) => void;
  /** Closes the editor and keeps its draft. */
  closeEditor: () => void;
  setDraftBody: (noteId: string, body: string) => void;
  /** Also closes the editor if it shows this draft. */
  removeDraft: (noteId: string) => void;
}

/** Drafts live outside the editor and the card, so that they outlast both. They are kept in memory only. */
export type NoteDraftStore = StoreApi<{
  drafts: readonly NoteDraft[];
  openNoteId: string | null;
  actions: NoteDraftActions;
}>;

export function createNoteDraftStore(): NoteDraftStore {
  return createStore((set) => ({
    drafts: [],
    openNoteId: null,
    actions: {
      openEditor: (componentId, savedNote) =>
        set(({ drafts }) => {
          const draft = drafts.find(
            (other) => other.componentId === componentId && other.savedNote?.id === savedNote?.id,
          );
          if (draft) return { openNoteId: draft.noteId };
          const noteId = savedNote?.id ?? createId();
          return {
            openNoteId: noteId,
            drafts: [...drafts, { noteId, componentId, body: savedNote?.body ?? '', savedNote }],
          };
        }),
      closeEditor: () => set({ openNoteId: null }),
      setDraftBody: (noteId, body) =>
        set(({ drafts }) => ({
          drafts: drafts.map((draft) => (draft.noteId === noteId ? { ...draft, body } : draft)),
        })),
      removeDraft: (noteId) => set(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.noteId !== noteId) })),
    },
  }));
}

export const [useNoteDraftStore, provideNoteDraftStore] = createStoreContext<NoteDraftStore>('note drafts');

export function useNoteDraftActions(): NoteDraftActions {
  return useStore(useNoteDraftStore(), (state) => state.actions);
}
