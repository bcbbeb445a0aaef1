import { createUnshuffledAttempt, QUIZ_ATTEMPTS_KEY } from '@test/quiz-attempts';
import { createCollectionItem } from '@test/stored-items';

import type { ScreenshotCase } from '../screenshot-case';

export const cases: ScreenshotCase[] = [
  { name: 'hub', route: '/learn' },
  {
    name: 'hub-resume',
    route: '/learn',
    storage: createCollectionItem(QUIZ_ATTEMPTS_KEY, [createUnshuffledAttempt({ answerCount: 11 })]),
  },
  {
    name: 'hub-last-score',
    route: '/learn',
    storage: createCollectionItem(QUIZ_ATTEMPTS_KEY, [createUnshuffledAttempt({ missedIndexes: [2, 7, 9, 12] })]),
  },
];
