import { BATCHES, LAYERS, type Batch, type SolidRange } from '../model/model-format';
import type { Layer } from '../scene-manifest';
import { getLayerState } from './state-tables';

/** `selection` adds translucent solids to the selection mask. Opaque solids write it themselves. */
export const SOLID_PASSES = ['terrain', 'opaque', 'translucent', 'selection'] as const;
export type SolidPass = (typeof SOLID_PASSES)[number];

/** Ascending indices into `BATCHES` that each pass draws. */
export type PassPlan = Record<SolidPass, number[]>;

export interface DrawCost {
  drawCallCount: number;
  triangleCount: number;
}

export function planPasses(
  layerStates: Float32Array,
  highlightedLayers: readonly Layer[],
  hasTranslucentCover: boolean,
): PassPlan {
  const layers = LAYERS.filter((layer) => layer !== 'terrain' && getLayerState(layerStates, layer).presence > 0);
  const opaqueLayers = layers.filter((layer) => getLayerState(layerStates, layer).translucency === 0);
  const translucentLayers = layers.filter(
    (layer) => !opaqueLayers.includes(layer) || (layer === 'structure' && hasTranslucentCover),
  );
  const getIndices = (batches: Batch[]): number[] => batches.map((batch) => BATCHES.indexOf(batch));
  return {
    terrain: getIndices(['terrain']),
    opaque: getIndices(opaqueLayers),
    translucent: getIndices([...translucentLayers, 'chain-link']),
    selection: getIndices(translucentLayers.filter((layer) => highlightedLayers.includes(layer))),
  };
}

/** Returns the shortest index range that covers the batches. The vertex shader culls any others within it. */
export function getIndexRange(
  { batchOffsets }: SolidRange,
  batchIndices: readonly number[],
): { start: number; count: number } {
  const usedIndices = batchIndices.filter((index) => batchOffsets[index + 1] > batchOffsets[index]);
  if (usedIndices.length === 0) return { start: 0, count: 0 };
  const start = batchOffsets[usedIndices[0]];
  return { start, count: batchOffsets[usedIndices[usedIndices.length - 1] + 1] - start };
}

export function getDrawCost(ranges: readonly SolidRange[], quadCount: number, plan: PassPlan): DrawCost {
  const indexCounts = ranges.flatMap((range) => SOLID_PASSES.map((pass) => getIndexRange(range, plan[pass]).count));
  return {
    drawCallCount: indexCounts.filter((count) => count > 0).length,
    triangleCount: indexCounts.reduce((sum, count) => sum + count / 3, 2 * quadCount),
  };
}
