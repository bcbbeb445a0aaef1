import { z } from 'zod';

// Tests validate the bundled definitions against this schema. The app imports only the types.

const textSchema = z.string().trim().min(1);

/** `unit` is empty for a dimensionless quantity. */
const quantitySchema = z.strictObject({ key: textSchema, label: textSchema, unit: z.string() });

const inputSchema = quantitySchema.extend({
  min: z.number(),
  max: z.number(),
  step: z.number().positive(),
  default: z.number(),
  hint: textSchema.optional(),
  /** Common values, offered beside the slider. */
  presets: z.array(z.number()).optional(),
  /** The only valid values. They replace the slider. */
  choices: z.array(z.strictObject({ value: z.number(), label: textSchema, hint: textSchema.optional() })).optional(),
});

const bandSchema = z.strictObject({
  /** Null in the last band, which has no upper limit. */
  max: z.number().nullable(),
  isMaxExclusive: z.boolean().optional(),
  level: z.enum(['ok', 'caution', 'exceed']),
  /** `{key}` stands for the value of an input or result. */
  text: textSchema,
});

export const calculatorSchema = z.strictObject({
  id: textSchema,
  section: textSchema,
  title: textSchema,
  summary: textSchema,
  /** Abbreviations and other names that search accepts. */
  aliases: z.array(textSchema),
  componentId: textSchema,
  inLoadHub: z.boolean(),
  inputs: z.array(inputSchema).min(2),
  resultKey: textSchema,
  resultLabel: textSchema,
  resultUnit: z.string(),
  secondaryResults: z.array(quantitySchema).min(1),
  /** The input or result that the bands test. */
  bandKey: textSchema,
  /** The range of band values that the gauge spans. */
  gauge: z.strictObject({ min: z.number(), max: z.number() }),
  /** In ascending order of `max`. */
  bands: z.array(bandSchema).min(3),
  /** Says which band limits come from a standard and which are conventions of the app. */
  bandBasis: textSchema,
  /** One equation per line, the primary result's first. `_` starts a subscript and `^` a superscript. */
  formulaText: textSchema,
  /** The right side of the first equation, with `{key}` placeholders. Omitted where it would be long. */
  substitutionText: textSchema.optional(),
  symbols: z.array(z.strictObject({ symbol: textSchema, meaning: textSchema })).min(1),
  assumptions: z.array(textSchema).min(1),
  standard: textSchema,
  /** Citations carry the edition that the equations follow. */
  references: z.array(z.strictObject({ citation: textSchema, scope: textSchema })).min(1),
});

export type Quantity = z.infer<typeof quantitySchema>;
export type CalculatorInput = z.infer<typeof inputSchema>;
export type Band = z.infer<typeof bandSchema>;
export type Calculator = z.infer<typeof calculatorSchema>;
