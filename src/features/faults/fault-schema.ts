import { z } from 'zod';

import { textSchema } from '@/features/catalog/catalog-schema';
import { cameraPresetSchema } from '@/features/lesson/camera-preset-schema';

const actionSchema = z.strictObject({
  /** `reclose` is automatic, while `open` and `close` are an operator's. */
  type: z.enum([
    'start-fault',
    'end-fault',
    'fail-breaker',
    'open',
    'close',
    'reclose',
    'trip-lockout',
    'reset-lockout',
    'apply-grounds',
    'remove-grounds',
    'block-reclosing',
    'enable-reclosing',
  ]),
  /** In switching order. */
  tags: z.array(textSchema).min(1),
});

const relayResponseSchema = z.strictObject({
  tag: textSchema,
  status: z.enum(['measuring', 'timing', 'operates', 'restrains', 'resets', 'blocks', 'permits', 'idle']),
  reason: textSchema.max(120),
});

const faultStepSchema = z.strictObject({
  order: z.int().positive(),
  stage: z.enum(['inception', 'pickup', 'trip', 'breaker-open', 'isolation', 'restoration']),
  /** Time since inception. */
  timeMs: z.int().nonnegative(),
  title: textSchema.max(36),
  text: textSchema.max(220),
  /** Tags of the breakers that protection opens in this step, before its `actions`. */
  trippedIds: z.array(textSchema),
  /** In switching order. */
  actions: z.array(actionSchema),
  /** The relay that acts, and those that do not. */
  relays: z.array(relayResponseSchema).min(1),
  highlightedTags: z.array(textSchema),
  cameraPreset: cameraPresetSchema,
});

export const faultScenarioSchema = z.strictObject({
  id: textSchema,
  title: textSchema,
  location: textSchema,
  /** Device numbers or tags of the protection that responds. */
  protection: z.array(textSchema).min(1),
  faultedComponentId: textSchema,
  faultedTag: textSchema,
  steps: z.array(faultStepSchema),
});

export type FaultAction = z.infer<typeof actionSchema>;
export type RelayResponse = z.infer<typeof relayResponseSchema>;
export type FaultStep = z.infer<typeof faultStepSchema>;
export type FaultScenario = z.infer<typeof faultScenarioSchema>;
