import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';

import { OPTION_COUNT } from './quiz-attempt-record';

export const quizQuestionSchema = z.strictObject({
  id: textSchema,
  topic: z.enum(['operations', 'protection', 'switching', 'safety']),
  prompt: textSchema,
  /** Stored attempts refer to options by index, so a question whose options change needs a new `id`. */
  options: z.array(textSchema).length(OPTION_COUNT),
  correctIndex: z.int().min(0).lt(OPTION_COUNT),
  explanation: textSchema,
  componentId: textSchema,
  /** Pictured with the prompt instead of `componentId`, whose nameplate would reveal the answer. */
  pictureComponentId: textSchema.optional(),
});

export type QuizQuestion = z.infer<typeof quizQuestionSchema>;
export type QuizTopic = QuizQuestion['topic'];
