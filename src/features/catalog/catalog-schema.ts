import { z } from 'zod';

// Tests validate the bundled content against these schemas. The app imports only the types, so launch parses nothing.

export const textSchema = z.string().trim().min(1);

const standardsBodySchema = z.enum(['IEEE', 'IEC', 'NFPA', 'NERC', 'OSHA', 'EPA', 'NETA', 'ANSI']);

export const standardSchema = z.strictObject({ body: standardsBodySchema, ref: textSchema, title: textSchema });

export const categorySchema = z.strictObject({ id: textSchema, name: textSchema, order: z.int().min(1).max(8) });

const codeReferenceSchema = z.strictObject({
  body: standardsBodySchema,
  ref: textSchema,
  /** What the document governs for this component. */
  governs: textSchema,
});

const taskFields = { task: textSchema, interval: textSchema.max(22) };

const maintenanceTaskSchema = z.discriminatedUnion('basis', [
  /** `source` names the rule, and `note` states when it applies. */
  z.strictObject({ ...taskFields, basis: z.literal('mandatory'), source: textSchema, note: textSchema }),
  /** `source` names the standard that gives the interval. */
  z.strictObject({ ...taskFields, basis: z.literal('consensus'), source: textSchema, note: textSchema.optional() }),
  /** No standard sets the interval, so there is no `source`. */
  z.strictObject({ ...taskFields, basis: z.literal('practice'), note: textSchema.optional() }),
]);

const failureModeSchema = z.strictObject({
  name: textSchema,
  cause: textSchema,
  symptom: textSchema,
  consequence: textSchema,
});

export const componentSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  categoryId: textSchema,
  /** Tag of the device that "Locate in 3D" and the thumbnail show. */
  tag: textSchema,
  /** Abbreviations and other names that search accepts. */
  aliases: z.array(textSchema),
  function: textSchema,
  voltageLevel: textSchema.max(24),
  classification: textSchema.max(48),
  codeRefs: z.array(codeReferenceSchema).min(2),
  maintenance: z.array(maintenanceTaskSchema).min(4),
  failureModes: z.array(failureModeSchema).min(4),
  safety: z.array(textSchema).min(3),
  /** Paragraphs separated by a blank line. */
  operatorNotes: textSchema,
  relatedIds: z.array(textSchema).min(2),
  glossaryIds: z.array(textSchema),
});

export type Standard = z.infer<typeof standardSchema>;
export type Category = z.infer<typeof categorySchema>;
export type CodeReference = z.infer<typeof codeReferenceSchema>;
export type MaintenanceTask = z.infer<typeof maintenanceTaskSchema>;
export type FailureMode = z.infer<typeof failureModeSchema>;
export type CatalogComponent = z.infer<typeof componentSchema>;
