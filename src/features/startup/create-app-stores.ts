import { createSuspendedStackStore, provideSuspendedStackStore } from '@/components/navigation/suspended-stack';
import { createToastStore, provideToastStore } from '@/components/toast/toast-store';
import { createBookmarkStore, provideBookmarkStore } from '@/features/bookmarks/bookmark-store';
import { createViewStore, provideViewStore } from '@/features/explore/view-store';
import { createScenarioStore, provideScenarioStore } from '@/features/calculators/scenarios/scenario-store';
import { createNoteDraftStore, provideNoteDraftStore } from '@/features/notes/note-draft-store';
import { createNoteStore, provideNoteStore } from '@/features/notes/note-store';
import { createSceneStatusStore, provideSceneStatusStore } from '@/features/scene/scene-status-store';
import { createQuizAttemptStore, provideQuizAttemptStore } from '@/features/quiz/quiz-attempt-store';
import { createTourProgressStore, provideTourProgressStore } from '@/features/tour/tour-progress-store';
import type { StoreProvider } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';

/**
 * Creates every store, and resolves to their providers once all have hydrated from `storage`. It runs again when the
 * user deletes all data, so a store keeps no module-level state, uses no other storage and writes nothing on creation.
 */
export function createAppStores(storage: KeyValueStorage): Promise<StoreProvider[]> {
  const noteStorePromise = createNoteStore(storage);
  return Promise.all([
    provideToastStore(createToastStore()),
    provideSuspendedStackStore(createSuspendedStackStore()),
    provideSceneStatusStore(createSceneStatusStore(storage)),
    provideViewStore(createViewStore(storage)),
    provideBookmarkStore(createBookmarkStore(storage)),
    provideScenarioStore(createScenarioStore(storage)),
    provideQuizAttemptStore(createQuizAttemptStore(storage)),
    provideNoteStore(noteStorePromise),
    provideNoteDraftStore(noteStorePromise.then((noteStore) => createNoteDraftStore(storage, noteStore))),
    provideTourProgressStore(createTourProgressStore(storage)),
  ]);
}
