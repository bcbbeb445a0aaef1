import type { Href } from 'expo-router';

import type { QuizAttempt } from './quiz-attempt-record';

export function getAttemptHref({ id }: QuizAttempt): Href {
  return `/learn/quiz/attempts/${id}`;
}
