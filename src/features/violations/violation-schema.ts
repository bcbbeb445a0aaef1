import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';

export const violationSchema = z.strictObject({
  id: textSchema,
  /** Headline of `issue`. */
  title: textSchema.max(40),
  /** Headline of `correctPractice`. */
  remedy: textSchema.max(40),
  issue: textSchema,
  risk: textSchema,
  correctPractice: textSchema,
  /** Citation of a document in the standards register, as in "IEEE 80". */
  ref: textSchema,
  /** Present only where it was confirmed in the text of the document. */
  clause: textSchema.optional(),
  basis: z.enum(['mandatory', 'consensus']),
  /** What the document requires or recommends on this subject. */
  requirement: textSchema,
  componentId: textSchema,
});

export type Violation = z.infer<typeof violationSchema>;
