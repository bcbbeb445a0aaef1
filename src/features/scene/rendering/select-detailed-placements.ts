import type { Bounds } from '@/utils/bounds';
import type { Vector } from '@/utils/vector';

import type { PlacementRecord } from '../model/model-format';
import type { DrawCost } from './solid-passes';

/** From this orbit distance on, in meters, the view is an overview and everything is coarse. */
const OVERVIEW_DISTANCE = 135;
/** Below this scale the detailed level's small solids are thinner than a pixel. */
const MIN_POINTS_PER_METER = 11;

export interface DetailRequest {
  placements: readonly PlacementRecord[];
  /** The cost of one placement, by prototype index. Null for a prototype of which nothing is drawn. */
  prototypeCosts: readonly (DrawCost | null)[];
  budget: DrawCost;
  highlightedTags: readonly string[];
  target: Vector;
  distance: number;
  focalLength: number;
  /** Placements farther than this from `target`, in meters, stay coarse. */
  maxGap: number;
}

function getGap({ min, max }: Bounds, point: Vector): number {
  return Math.hypot(
    Math.max(min[0] - point[0], point[0] - max[0], 0),
    Math.max(min[1] - point[1], point[1] - max[1], 0),
    Math.max(min[2] - point[2], point[2] - max[2], 0),
  );
}

/**
 * Returns the ascending indices of the placements to draw in detail: highlighted ones first, then those nearest the
 * target. The view direction has no effect, so orbiting never swaps a level.
 */
export function selectDetailedPlacements(request: DetailRequest): number[] {
  const { placements, prototypeCosts, highlightedTags, target, distance, focalLength } = request;
  const maxDepth = focalLength / MIN_POINTS_PER_METER;
  if (distance >= Math.min(OVERVIEW_DISTANCE, maxDepth)) return [];
  const maxGap = Math.min(request.maxGap, Math.sqrt(maxDepth ** 2 - distance ** 2));

  const candidates: { index: number; prototypeIndex: number; cost: DrawCost; rank: number }[] = [];
  placements.forEach(({ prototypeIndex, bounds, tags }, index) => {
    const cost = prototypeCosts[prototypeIndex];
    const gap = cost ? getGap(bounds, target) : Infinity;
    if (!cost || gap > maxGap) return;
    const isHighlighted = highlightedTags.some((tag) => tags.includes(tag));
    candidates.push({ index, prototypeIndex, cost, rank: isHighlighted ? gap - maxGap - 1 : gap });
  });

  let { drawCallCount, triangleCount } = request.budget;
  const prototypeIndices = new Set<number>();
  const selectedIndices: number[] = [];
  for (const { index, prototypeIndex, cost } of candidates.sort((a, b) => a.rank - b.rank)) {
    // Placements of one prototype are instances within the same draw calls.
    const addedDrawCallCount = prototypeIndices.has(prototypeIndex) ? 0 : cost.drawCallCount;
    if (addedDrawCallCount > drawCallCount || cost.triangleCount > triangleCount) continue;
    drawCallCount -= addedDrawCallCount;
    triangleCount -= cost.triangleCount;
    prototypeIndices.add(prototypeIndex);
    selectedIndices.push(index);
  }
  return selectedIndices.sort((a, b) => a - b);
}
