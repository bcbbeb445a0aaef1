import type { Vector } from '@/utils/vector';

// Euler angles, in degrees, that turn a part which is built facing +Z.

/** The part's own +X then points along -Z. */
export const FACING_POSITIVE_X: Vector = [0, 90, 0];
/** The part's own +Y then points along -Z. */
export const FACING_UP: Vector = [-90, 0, 0];
