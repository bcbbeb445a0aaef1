import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';

export const glossaryTermSchema = z.strictObject({
  id: textSchema,
  term: textSchema,
  /** Abbreviations, synonyms and narrower terms that search accepts. */
  aliases: z.array(textSchema),
  /** Its first sentence stands alone as the summary in lists. */
  definition: textSchema,
  /** How the term applies to the modeled station. */
  example: textSchema,
  relatedIds: z.array(textSchema).min(1),
});

export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
