import type { Vector } from '@/utils/vector';

import { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';

export const PIGTAIL_RADIUS = 0.011;
/** Distance from a surface to the axis of a pigtail that follows it. */
export const PIGTAIL_STANDOFF = 0.02;

/** Adds a bare copper conductor, at the detailed level only. The ground grid joins each one that ends at grade. */
export function addGroundPigtail(builder: ShapeBuilder, points: readonly Vector[]): void {
  if (builder.isDetailed) builder.addRibbon({ points, radius: PIGTAIL_RADIUS, material: materials.copper });
}
