import { createId } from '@/utils/create-id';
import { shuffleItems } from '@/utils/shuffle-items';

import { findQuestion, getQuestion } from './quiz-questions';
import type { QuizAttempt, QuizMode } from './quiz-attempt-record';
import type { QuizQuestion } from './quiz-schema';

export function createAttempt(
  mode: QuizMode,
  questions: readonly QuizQuestion[],
  getRandom: () => number = Math.random,
): QuizAttempt {
  return {
    id: createId(),
    mode,
    startedAt: new Date().toISOString(),
    finishedAt: null,
    questions: shuffleItems(questions, getRandom).map(({ id, options }) => ({
      questionId: id,
      optionOrder: shuffleItems([...options.keys()], getRandom),
    })),
    answers: [],
    score: 0,
  };
}

/** False for an attempt from a release whose questions this one lacks. It can be neither resumed nor reviewed. */
export function hasKnownQuestions(attempt: QuizAttempt): boolean {
  return attempt.questions.every(({ questionId }) => findQuestion(questionId));
}

/** Returns the question as the attempt displays it: options reordered and `correctIndex` remapped. */
export function getAttemptQuestion(attempt: QuizAttempt, questionIndex: number): QuizQuestion {
  const { questionId, optionOrder } = attempt.questions[questionIndex];
  const question = getQuestion(questionId);
  return {
    ...question,
    options: optionOrder.map((optionIndex) => question.options[optionIndex]),
    correctIndex: optionOrder.indexOf(question.correctIndex),
  };
}

/** Returns `attempt` unchanged unless `questionIndex` is its first unanswered question, so a repeated call is harmless. */
export function applyAnswer(attempt: QuizAttempt, questionIndex: number, chosen: number): QuizAttempt {
  if (questionIndex !== attempt.answers.length) return attempt;
  const { id: questionId, correctIndex } = getAttemptQuestion(attempt, questionIndex);
  const answers = [...attempt.answers, { questionId, chosen, correct: chosen === correctIndex }];
  return {
    ...attempt,
    finishedAt: answers.length === attempt.questions.length ? new Date().toISOString() : null,
    answers,
    score: answers.filter(({ correct }) => correct).length,
  };
}

/** Returns the newest unfinished attempt, unless the user has since started over. `attempts` is newest first. */
export function findResumableAttempt(attempts: readonly QuizAttempt[]): QuizAttempt | undefined {
  const attempt = attempts.find(({ finishedAt, mode }) => finishedAt === null || mode === 'full');
  return attempt?.finishedAt === null && hasKnownQuestions(attempt) ? attempt : undefined;
}

/** Returns the newest finished attempt at the whole quiz. `attempts` is newest first. */
export function findLastFullAttempt(attempts: readonly QuizAttempt[]): QuizAttempt | undefined {
  return attempts.find(({ finishedAt, mode }) => finishedAt !== null && mode === 'full');
}
