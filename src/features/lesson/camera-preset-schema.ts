import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';

/** A `Framing`. It names devices instead of a camera position, so that it fits a view of any shape. */
export const cameraPresetSchema = z.strictObject({
  tags: z.array(textSchema).min(1),
  direction: z.strictObject({ azimuthDeg: z.number(), elevationDeg: z.number() }),
});
