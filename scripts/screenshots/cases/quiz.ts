import { quizQuestions } from '@/features/quiz/quiz-questions';
import type { QuizAttempt } from '@/features/quiz/quiz-attempt-record';
import { createUnshuffledAttempt, QUIZ_ATTEMPTS_KEY } from '@test/quiz-attempts';
import { createCollectionItem } from '@test/stored-items';

import type { ScreenshotCase } from '../screenshot-case';

const finishedAttempt = createUnshuffledAttempt({ missedIndexes: [2, 7, 9, 12, 16, 25] });
const retryAttempt = createUnshuffledAttempt({
  questions: quizQuestions.slice(5, 11),
  missedIndexes: [1],
  dayOfMonth: 2,
});
const unfinishedAttempt = createUnshuffledAttempt({ answerCount: 7, missedIndexes: [3], dayOfMonth: 3 });
const history = createCollectionItem(QUIZ_ATTEMPTS_KEY, [finishedAttempt, retryAttempt, unfinishedAttempt]);

function createAttemptCase(name: string, attempt: QuizAttempt): ScreenshotCase {
  return {
    name,
    route: `/learn/quiz/attempts/${attempt.id}`,
    storage: createCollectionItem(QUIZ_ATTEMPTS_KEY, [attempt]),
  };
}

export const cases: ScreenshotCase[] = [
  { name: 'start', route: '/learn/quiz' },
  { name: 'resume', route: '/learn/quiz', storage: history },
  createAttemptCase('question', createUnshuffledAttempt({ answerCount: 15 })),
  {
    ...createAttemptCase('feedback', unfinishedAttempt),
    runSteps: async (page) => {
      await page.getByRole('button', { name: /87B/ }).tap();
      await page.getByRole('heading', { name: 'Not quite' }).waitFor();
    },
  },
  createAttemptCase('results', finishedAttempt),
  createAttemptCase('results-missed-only', retryAttempt),
  createAttemptCase('results-perfect', createUnshuffledAttempt()),
  { name: 'history', route: '/saved?segment=quiz-history', storage: history },
];
