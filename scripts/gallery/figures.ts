import type { AnnotatedRender } from './annotated-render';
import { busArrangements } from './drawings/bus-arrangements';
import { protectionZones } from './drawings/protection-zones';
import { sf6Interrupter } from './drawings/sf6-interrupter';
import { stepTouchVoltage } from './drawings/step-touch-voltage';
import { transformerCutaway } from './drawings/transformer-cutaway';
import { tripCircuit } from './drawings/trip-circuit';
import type { Figure } from './figure';
import { breaker, controlRoom, groundGrid, lineEntrance, transformer, yard } from './renders';

// The keys are illustration ids.

export const rendersById: Record<string, AnnotatedRender> = {
  yard,
  'line-entrance': lineEntrance,
  breaker,
  transformer,
  'control-room': controlRoom,
  'ground-grid': groundGrid,
};

export const drawingsById: Record<string, Figure> = {
  'transformer-cutaway': transformerCutaway,
  'sf6-interrupter': sf6Interrupter,
  'protection-zones': protectionZones,
  'bus-arrangements': busArrangements,
  'step-touch-voltage': stepTouchVoltage,
  'trip-circuit': tripCircuit,
};
