import type { Vector } from '@/utils/vector';

import { getCirclePoints } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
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

/** Adds bolts around a rectangle that is centered on the origin and faces +Y. Each count includes the corners. */
export function addBoltRectangle(
  builder: ShapeBuilder,
  options: { halfX: number; halfZ: number; countAlongX?: number; countAlongZ?: number; headRadius?: number },
): void {
  const { halfX, halfZ, countAlongX = 2, countAlongZ = 2, headRadius } = options;
  for (const side of SIDES) {
    for (const x of getSpacedValues(-halfX, halfX, countAlongX)) addBolt(builder, [x, 0, side * halfZ], headRadius);
    for (const z of getSpacedValues(-halfZ, halfZ, countAlongZ).slice(1, -1)) {
      addBolt(builder, [side * halfX, 0, z], headRadius);
    }
  }
}
