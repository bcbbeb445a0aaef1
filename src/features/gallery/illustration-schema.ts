import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';

const partSchema = z.strictObject({
  /** As printed in the picture. */
  label: textSchema,
  description: textSchema,
  componentId: textSchema.optional(),
});

export const illustrationSchema = z.strictObject({
  id: textSchema,
  kind: z.enum(['render', 'drawing']),
  title: textSchema.max(24),
  /** File name in assets/gallery. */
  asset: textSchema,
  /** The related card. */
  componentId: textSchema,
  caption: textSchema,
  parts: z.array(partSchema).min(5),
});

export type Part = z.infer<typeof partSchema>;
export type Illustration = z.infer<typeof illustrationSchema>;
