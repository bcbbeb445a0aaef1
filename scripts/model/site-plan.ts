import type { Vector } from '@/utils/vector';

import { getPhaseOffsets } from './geometry/spacing';

// Dimensions that more than one section of the station depends on. Line 1, T1, BUS-A and BUS-1 lie on the +Z side.

export const SLAB = { minX: -75, maxX: 73, halfWidth: 37, depth: 5 };
export const FENCE = { minX: -51, maxX: 56, halfWidth: 32 };
export const CROSS_ROAD = { centerX: 15, width: 5.4 };

export const HV_PHASE_SPACING = 3.6;
export const MV_PHASE_SPACING = 1.1;

export const TRANSFORMER_POSITIONS: Record<'T1' | 'T2', Vector> = { T1: [23.5, 0, 12], T2: [23.5, 0, -12] };

const SECONDARY_BUSHING_TIP = { x: 0.9, y: 5.85 };

/** Tips of a transformer's 34.5 kV bushings, relative to its position. */
export const TRANSFORMER_SECONDARY_TERMINALS = getPhaseOffsets(MV_PHASE_SPACING).map((z): Vector => [
  SECONDARY_BUSHING_TIP.x,
  SECONDARY_BUSHING_TIP.y,
  z,
]);
