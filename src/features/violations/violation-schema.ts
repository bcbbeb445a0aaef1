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
  /** Present only where a source in docs/content.md confirms it. */
  clause: textSchema.optional(),
  basis: z.enum(['mandatory', 'consensus']),
  /** What the document requires or recommends on this subject. */
  requirement: textSchema,
  componentId: textSchema,
});

const shapeSchema = z.strictObject({
  /** What the shape depicts. Unique within its list. */
  part: textSchema,
  /** SVG path data in a 160 × 112 view box. */
  path: textSchema,
  style: z.enum(['line', 'filled', 'dashed', 'faint']),
});

/** `equipment` is drawn in a neutral color, under either `wrong` or `right`. */
export const drawingSchema = z.strictObject({
  violationId: textSchema,
  equipment: z.array(shapeSchema).min(1),
  wrong: z.array(shapeSchema).min(1),
  right: z.array(shapeSchema).min(1),
});

export type Shape = z.infer<typeof shapeSchema>;
export type Drawing = z.infer<typeof drawingSchema>;
export type Violation = z.infer<typeof violationSchema>;
