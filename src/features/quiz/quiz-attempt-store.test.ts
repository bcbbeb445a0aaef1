import fc from 'fast-check';

import { MAX_COLLECTION_BYTES } from '@/utils/storage/persisted-collection';
import { InMemoryStorage } from '@test/in-memory-storage';
import { createUnshuffledAttempt, QUIZ_ATTEMPTS_KEY } from '@test/quiz-attempts';
import { createCollectionItem } from '@test/stored-items';

import { getMissedQuestions } from './attempt-results';
import { applyAnswer, createAttempt, findResumableAttempt, getAttemptQuestion } from './quiz-attempt';
import { createQuizAttemptStore, saveNewAttempt } from './quiz-attempt-store';
import { getQuestion, quizQuestions } from './quiz-questions';
import type { QuizAttempt } from './quiz-attempt-record';

/** Answers every question of `newAttempt`, checks each against the bundled answer key, and returns the stored result. */
async function completeAttempt(
  storage: InMemoryStorage,
  newAttempt: QuizAttempt,
  steps: { chosen: number; shouldRelaunch: boolean }[],
) {
  let store = await createQuizAttemptStore(storage);
  await saveNewAttempt(store, newAttempt);
  const expectedVerdicts: boolean[] = [];

  for (const index of newAttempt.questions.keys()) {
    const { chosen, shouldRelaunch } = steps[index];
    if (shouldRelaunch) store = await createQuizAttemptStore(storage);
    const resumedAttempt = findResumableAttempt(store.getState().records)!;
    const displayed = getAttemptQuestion(resumedAttempt, resumedAttempt.answers.length);
    const bundled = getQuestion(displayed.id);
    const correctOption = bundled.options[bundled.correctIndex];

    expect(displayed).toEqual(getAttemptQuestion(newAttempt, index));
    expect([...displayed.options].sort()).toEqual([...bundled.options].sort());
    expect(displayed.options[displayed.correctIndex]).toBe(correctOption);

    expectedVerdicts.push(displayed.options[chosen] === correctOption);
    await store.updateRecord(newAttempt.id, (stored) => applyAnswer(stored, index, chosen));
  }

  const finishedAttempt = store.getState().records.find(({ id }) => id === newAttempt.id)!;
  expect(finishedAttempt.answers.map(({ correct }) => correct)).toEqual(expectedVerdicts);
  expect(finishedAttempt.score).toBe(expectedVerdicts.filter(Boolean).length);
  return finishedAttempt;
}

function createStoreWithFreeBytes(freeByteCount: number, attempts: QuizAttempt[] = []) {
  function createItem(padding: string) {
    return createCollectionItem(QUIZ_ATTEMPTS_KEY, [...attempts, { ...createUnshuffledAttempt(), padding }]);
  }
  const paddingLength = MAX_COLLECTION_BYTES - freeByteCount - createItem('')[QUIZ_ATTEMPTS_KEY].length;
  return createQuizAttemptStore(new InMemoryStorage(createItem('x'.repeat(paddingLength))));
}

test('shuffling and resuming never change which answer is correct, in a full attempt or its retry', async () => {
  const randomNumbers = fc.infiniteStream(fc.nat(999).map((value) => value / 1000));
  const stepList = fc.array(fc.record({ chosen: fc.nat(3), shouldRelaunch: fc.boolean() }), {
    minLength: quizQuestions.length,
    maxLength: quizQuestions.length,
  });

  await fc.assert(
    fc.asyncProperty(randomNumbers, stepList, async (randomStream, steps) => {
      const getRandom = () => randomStream.next().value;
      const storage = new InMemoryStorage();

      const fullAttempt = await completeAttempt(storage, createAttempt('full', quizQuestions, getRandom), steps);
      const missedQuestions = getMissedQuestions(fullAttempt).map(({ question }) => question);
      fc.pre(missedQuestions.length > 0);
      await completeAttempt(storage, createAttempt('missedOnly', missedQuestions, getRandom), steps);
    }),
    { seed: 28, numRuns: 50 },
  );
});

describe('saveNewAttempt', () => {
  const newAttempt = createUnshuffledAttempt({ answerCount: 0, dayOfMonth: 3 });
  const allMissedAttempt = createUnshuffledAttempt({ missedIndexes: [...quizQuestions.keys()], dayOfMonth: 3 });
  const finalByteCount = JSON.stringify(allMissedAttempt).length;

  test('refuses an attempt that fits now but would not fit with all of its answers', async () => {
    const store = await createStoreWithFreeBytes(finalByteCount - 1);

    expect(await saveNewAttempt(store, newAttempt)).toMatchObject({ ok: false, reason: 'full' });
    expect(store.getState().records).toHaveLength(1);
  });

  test('accepts an attempt whose answers fit with 20 bytes to spare', async () => {
    const store = await createStoreWithFreeBytes(finalByteCount + 20);

    expect(await saveNewAttempt(store, newAttempt)).toEqual({ ok: true });
    expect(await store.saveRecord(allMissedAttempt)).toEqual({ ok: true });
  });

  test('leaves room for the answers of another unfinished attempt', async () => {
    const unfinishedAttempt = createUnshuffledAttempt({ answerCount: 1, dayOfMonth: 2 });
    const store = await createStoreWithFreeBytes(finalByteCount + 20, [unfinishedAttempt]);

    expect(await saveNewAttempt(store, newAttempt)).toMatchObject({ ok: false, reason: 'full' });
  });
});

test.each([
  [
    'an option order that repeats an index',
    { questions: [{ questionId: quizQuestions[0].id, optionOrder: [0, 0, 1, 2] }] },
  ],
  ['an answer to another question', { answers: [{ questionId: 'other', chosen: 0, correct: true }] }],
  ['every answer but no finishedAt', { finishedAt: null }],
])('does not load a stored attempt with %s', async (_, invalidFields) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const attempt = { ...createUnshuffledAttempt({ questions: quizQuestions.slice(0, 1) }), ...invalidFields };

  const store = await createQuizAttemptStore(new InMemoryStorage(createCollectionItem(QUIZ_ATTEMPTS_KEY, [attempt])));

  expect(store.getState()).toMatchObject({ records: [], invalidRecords: [attempt] });
});
