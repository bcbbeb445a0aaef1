import { z } from 'zod/v3';

export const OPTION_COUNT = 4;

const optionIndexSchema = z.number().int().min(0).lt(OPTION_COUNT);

const attemptQuestionSchema = z.object({
  questionId: z.string(),
  /** For each displayed option, its index in the bundled question. */
  optionOrder: z
    .array(optionIndexSchema)
    .length(OPTION_COUNT)
    .refine((indexes) => new Set(indexes).size === OPTION_COUNT),
});

const answerSchema = z.object({
  questionId: z.string(),
  /** Index among the options as displayed. */
  chosen: optionIndexSchema,
  correct: z.boolean(),
});

export const quizAttemptSchema = z
  .object({
    id: z.string(),
    mode: z.enum(['full', 'missedOnly']),
    startedAt: z.string().datetime(),
    finishedAt: z.string().datetime().nullable(),
    questions: z.array(attemptQuestionSchema).min(1),
    /** In the order of `questions`. */
    answers: z.array(answerSchema),
    score: z.number().int().min(0),
  })
  .refine(
    ({ questions, answers }) => answers.every(({ questionId }, index) => questionId === questions[index]?.questionId),
    { path: ['answers'] },
  )
  .refine(({ questions, answers, finishedAt }) => (finishedAt !== null) === (answers.length === questions.length), {
    path: ['finishedAt'],
  });

export type QuizAnswer = z.infer<typeof answerSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export type QuizMode = QuizAttempt['mode'];
