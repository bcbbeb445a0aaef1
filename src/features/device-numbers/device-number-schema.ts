import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';

export const deviceNumberSchema = z.strictObject({
  /** A base number, a suffixed form or an acronym. */
  number: textSchema,
  name: textSchema,
  description: textSchema,
  /** One device of each component that has this function in the station. */
  deviceTags: z.array(textSchema).min(1).optional(),
});

export const groundingTopicSchema = z.strictObject({
  title: textSchema,
  text: textSchema,
  steps: z.array(textSchema).optional(),
  /** Citation of a document in the standards register, as in "IEEE 80". */
  citation: textSchema,
  componentId: textSchema.optional(),
  calculatorId: textSchema.optional(),
});

export type DeviceNumber = z.infer<typeof deviceNumberSchema>;
export type GroundingTopic = z.infer<typeof groundingTopicSchema>;
