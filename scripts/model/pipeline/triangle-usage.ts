import { groupBy } from '@/utils/group-by';

import type { Shapes } from '../model-types';
import { buildShapes, type DetailLevel, type Prototype, type StationSection } from '../placement';
import { getIndexCount } from './triangles';

/** The triangles of one placement at each level, before the bake subdivides any. */
interface TriangleUsage extends Record<DetailLevel, number> {
  prototype: Prototype;
  placementCount: number;
}

/** Counts two triangles for each ribbon segment. */
function countTriangles({ solids, ribbons }: Shapes): number {
  const counts = [
    ...solids.map(({ geometry }) => getIndexCount(geometry) / 3),
    ...ribbons.map(({ points }) => 2 * (points.length - 1)),
  ];
  return counts.reduce((sum, count) => sum + count, 0);
}

export function getTriangleUsage({ placements }: StationSection): TriangleUsage[] {
  return [...groupBy(placements, (placement) => placement.prototype)].map(([prototype, instances]) => ({
    prototype,
    placementCount: instances.length,
    coarse: countTriangles(buildShapes(prototype, 'coarse')),
    detailed: countTriangles(buildShapes(prototype, 'detailed')),
  }));
}

export function isOverBudget({ prototype: { triangleBudget }, coarse, detailed }: TriangleUsage): boolean {
  return coarse > triangleBudget.coarse || detailed > triangleBudget.detailed;
}
