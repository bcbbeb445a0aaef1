import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';
import { cameraPresetSchema } from '@/features/lesson/camera-preset-schema';

export const tourStageSchema = z.strictObject({
  id: textSchema,
  order: z.int().positive(),
  title: textSchema.max(36),
  shortTitle: textSchema.max(14),
  caption: textSchema.max(240),
  /** This station's voltage, current and ratings at the stage. */
  readings: z.array(z.strictObject({ value: textSchema, label: textSchema.max(16) })).length(3),
  /** The cards that the stage links to. */
  componentIds: z.array(textSchema).min(1),
  /** The outlined devices. Where labels compete for room, the earlier one wins. */
  highlights: z.array(z.strictObject({ tag: textSchema, label: textSchema.optional() })).min(1),
  /** The first devices that the drawn flow has not reached. Empty once it reaches every load. */
  flowEndTags: z.array(textSchema),
  cameraPreset: cameraPresetSchema,
});

export type TourStage = z.infer<typeof tourStageSchema>;
