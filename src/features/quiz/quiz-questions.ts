import { createLookup } from '@/utils/create-lookup';

import questionRecords from './content/questions.json';
import type { QuizQuestion } from './quiz-schema';

/** Grouped by topic, in the topics' display order. */
export const quizQuestions = questionRecords as readonly QuizQuestion[];

export const { find: findQuestion, get: getQuestion } = createLookup(
  quizQuestions,
  (question) => question.id,
  'question id',
);
