import type { Vector } from '@/utils/vector';

// Euler angles, in degrees, that turn a part which is built facing +Z.

/** The part's own +X then points along -Z. */
export const FACING_POSITIVE_X: Vector = [0, 90, 0];
/** The part's own +X then points along +Z. */
export const FACING_NEGATIVE_X: Vector = [0, -90, 0];
export const FACING_NEGATIVE_Z: Vector = [0, 180, 0];
/** The part's own +Y then points along -Z. */
export const FACING_UP: Vector = [-90, 0, 0];

/** Turns a part that is built standing on the Y axis, such as a bolt, onto a surface that faces +Z. */
export const AXIS_ALONG_Z: Vector = [90, 0, 0];
