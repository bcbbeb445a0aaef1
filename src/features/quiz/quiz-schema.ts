import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';

const OPTION_COUNT = 4;

const optionIndexSchema = z.int().min(0).lt(OPTION_COUNT);

export const quizQuestionSchema = z.strictObject({
  id: textSchema,
  topic: z.enum(['operations', 'protection', 'switching', 'safety']),
  prompt: textSchema,
  /** Stored attempts refer to options by index, so a question whose options change needs a new `id`. */
  options: z.array(textSchema).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
  explanation: textSchema,
  componentId: textSchema,
  /** Pictured with the prompt instead of `componentId`, whose nameplate would reveal the answer. */
  pictureComponentId: textSchema.optional(),
});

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
    startedAt: z.iso.datetime(),
    finishedAt: z.iso.datetime().nullable(),
    questions: z.array(attemptQuestionSchema).min(1),
    /** In the order of `questions`. */
    answers: z.array(answerSchema),
    score: z.int().min(0),
  })
  .refine(
    ({ questions, answers }) => answers.every(({ questionId }, index) => questionId === questions[index]?.questionId),
    { path: ['answers'] },
  )
  .refine(({ questions, answers, finishedAt }) => (finishedAt !== null) === (answers.length === questions.length), {
    path: ['finishedAt'],
  });

export type QuizQuestion = z.infer<typeof quizQuestionSchema>;
export type QuizTopic = QuizQuestion['topic'];
export type QuizAnswer = z.infer<typeof answerSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export type QuizMode = QuizAttempt['mode'];
