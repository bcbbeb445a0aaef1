import type { Vector } from '@/utils/vector';

import { getCirclePoints } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';

const DEFAULT_HEAD_RADIUS = 0.022;

/** Adds a hex head that stands on `position` along +Y, for 18 triangles at the detailed level only. */
export function addBolt(builder: ShapeBuilder, position: Vector, headRadius = DEFAULT_HEAD_RADIUS): void {
  if (!builder.isDetailed) return;
  const height = headRadius * 1.2;
  builder.withTransform(position).addLathe({
    profile: [
      [headRadius, 0],
      [headRadius, height],
      [0, height],
    ],
    sideCount: 6,
    hasSharpEdges: true,
    material: materials.fastener,
  });
}

/** Adds a circle of bolts on a flange that faces +Y. Use `builder.withAxis` for another direction. */
export function addBoltCircle(
  builder: ShapeBuilder,
  { center, radius, count, headRadius }: { center: Vector; radius: number; count: number; headRadius?: number },
): void {
  for (const position of getCirclePoints(center, radius, count)) addBolt(builder, position, headRadius);
}
