import { createUnshuffledAttempt } from '@test/quiz-attempts';

import {
  applyAnswer,
  createAttempt,
  findLastFullAttempt,
  findResumableAttempt,
  getAttemptQuestion,
} from './quiz-attempt';
import { getQuestion, quizQuestions } from './quiz-questions';

const twoQuestions = quizQuestions.slice(0, 2);

describe('createAttempt', () => {
  test('shuffles the questions', () => {
    const attempt = createAttempt('full', twoQuestions, () => 0);

    expect(attempt.questions.map(({ questionId }) => questionId)).toEqual([twoQuestions[1].id, twoQuestions[0].id]);
  });

  test('shuffles the options and remaps correctIndex', () => {
    const attempt = createAttempt('full', [getQuestion('loading-without-fans')], () => 0);

    expect(getAttemptQuestion(attempt, 0)).toMatchObject({ options: ['100%', '133%', '75%', '80%'], correctIndex: 1 });
  });
});

describe('applyAnswer', () => {
  test('ignores a second answer to the same question', () => {
    const attempt = applyAnswer(createUnshuffledAttempt({ answerCount: 0 }), 0, 1);

    expect(applyAnswer(attempt, 0, 2)).toBe(attempt);
  });

  test('finishes the attempt with its last answer', () => {
    const afterFirst = applyAnswer(createUnshuffledAttempt({ questions: twoQuestions, answerCount: 0 }), 0, 0);

    expect(afterFirst.finishedAt).toBeNull();
    expect(applyAnswer(afterFirst, 1, 0).finishedAt).toEqual(expect.any(String));
  });
});

describe('findResumableAttempt', () => {
  const unfinishedAttempt = createUnshuffledAttempt({ answerCount: 5 });

  test('returns the newest of several unfinished attempts', () => {
    const newerAttempt = createUnshuffledAttempt({ questions: twoQuestions, answerCount: 1 });

    expect(findResumableAttempt([newerAttempt, unfinishedAttempt])).toBe(newerAttempt);
  });

  test('skips a finished retry of missed questions', () => {
    const finishedRetry = createUnshuffledAttempt({ questions: twoQuestions });

    expect(findResumableAttempt([finishedRetry, unfinishedAttempt])).toBe(unfinishedAttempt);
  });

  test('returns nothing once a newer full attempt has been finished', () => {
    expect(findResumableAttempt([createUnshuffledAttempt(), unfinishedAttempt])).toBeUndefined();
  });

  test('returns nothing for an attempt with an unknown question', () => {
    const questions = [{ ...quizQuestions[0], id: 'unknown' }];

    expect(findResumableAttempt([createUnshuffledAttempt({ questions, answerCount: 0 })])).toBeUndefined();
  });
});

test('findLastFullAttempt skips unfinished attempts and retries of missed questions', () => {
  const fullAttempt = createUnshuffledAttempt();
  const newerAttempts = [
    createUnshuffledAttempt({ answerCount: 5 }),
    createUnshuffledAttempt({ questions: twoQuestions }),
  ];

  expect(findLastFullAttempt([...newerAttempts, fullAttempt])).toBe(fullAttempt);
});
