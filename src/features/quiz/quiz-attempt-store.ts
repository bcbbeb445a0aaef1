import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedCollection, type PersistedCollection } from '@/utils/storage/persisted-collection';
import type { SaveResult } from '@/utils/storage/save-result';

import { type QuizAttempt, quizAttemptSchema } from './quiz-attempt-record';

export type QuizAttemptStore = PersistedCollection<QuizAttempt>;

export function createQuizAttemptStore(storage: KeyValueStorage): Promise<QuizAttemptStore> {
  return createPersistedCollection(storage, {
    storageKey: 'switchyard.quiz-attempts',
    pluralName: 'quiz attempts',
    recordSchema: quizAttemptSchema,
    getTimestamp: ({ startedAt, finishedAt }) => finishedAt ?? startedAt,
  });
}

export const [useQuizAttemptStore, provideQuizAttemptStore] = createStoreContext<QuizAttemptStore>('quiz attempts');

/** Returns a record at least as long, when serialized, as `attempt` can become. */
function padToFinalSize(attempt: QuizAttempt): QuizAttempt {
  return {
    ...attempt,
    finishedAt: attempt.startedAt,
    answers: attempt.questions.map(({ questionId }) => ({ questionId, chosen: 0, correct: false })),
    score: attempt.questions.length,
  };
}

/** Saves `attempt` only if storage can hold all of its answers and those of every other unfinished attempt. */
export async function saveNewAttempt(store: QuizAttemptStore, attempt: QuizAttempt): Promise<SaveResult> {
  const unfinishedAttempts = store.getState().records.filter(({ finishedAt }) => finishedAt === null);
  // An unknown field counts toward a record's size, so this one probe also reserves the room of the other attempts.
  const capacityProbe = { ...padToFinalSize(attempt), padding: unfinishedAttempts.map(padToFinalSize) };
  const capacityResult = await store.checkCapacity(capacityProbe);
  return capacityResult.ok ? store.saveRecord(attempt) : capacityResult;
}
