import { FENCE } from '../site-plan';

// Positions that more than one part of the site depends on.

export type PlanPoint = readonly [x: number, z: number];

/** Enters from the transmission corridor along Z = 0 and ends in front of the 230 kV tie breaker. */
export const ACCESS_ROAD = { endX: -16, width: 4.4 };

/** Opens off the +X side of the cross road. */
export const PARKING_APRON = { maxX: 27, minZ: 21, maxZ: 29 };

/** Returns the rectangle that lies `margin` outside the fence. */
export function getFenceExtent(margin: number): typeof FENCE {
  return { minX: FENCE.minX - margin, maxX: FENCE.maxX + margin, halfWidth: FENCE.halfWidth + margin };
}
