import { quizQuestions } from '@/features/quiz/quiz-questions';
import type { QuizAttempt } from '@/features/quiz/quiz-attempt-record';

import { InMemoryStorage } from './in-memory-storage';
import { createCollectionItem } from './stored-items';

export const QUIZ_ATTEMPTS_KEY = 'switchyard.quiz-attempts';

/** Creates an attempt whose questions and options are in bundled order. A later `dayOfMonth` makes it newer. */
export function createUnshuffledAttempt({
  questions = quizQuestions,
  answerCount = questions.length,
  missedIndexes = [],
  dayOfMonth = 1,
}: {
  questions?: typeof quizQuestions;
  answerCount?: number;
  missedIndexes?: number[];
  dayOfMonth?: number;
} = {}): QuizAttempt {
  const startedAt = new Date(Date.UTC(2026, 2, dayOfMonth, 12)).toISOString();
  return {
    id: `attempt-${dayOfMonth}`,
    mode: questions.length === quizQuestions.length ? 'full' : 'missedOnly',
    startedAt,
    finishedAt: answerCount === questions.length ? startedAt : null,
    questions: questions.map(({ id }) => ({ questionId: id, optionOrder: [0, 1, 2, 3] })),
    answers: questions.slice(0, answerCount).map(({ id, correctIndex }, index) => {
      const correct = !missedIndexes.includes(index);
      return { questionId: id, chosen: correct ? correctIndex : (correctIndex + 1) % 4, correct };
    }),
    score: answerCount - missedIndexes.length,
  };
}

export function createAttemptStorage(...attempts: QuizAttempt[]) {
  return new InMemoryStorage(createCollectionItem(QUIZ_ATTEMPTS_KEY, attempts));
}
