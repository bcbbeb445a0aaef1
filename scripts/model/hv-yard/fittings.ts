import type { Vector } from '@/utils/vector';

import { createBentPath, createCirclePath, getCirclePoints } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material, Tube } from '../model-types';
import { addBoltCircle } from '../parts/bolts';

/** The spokes of a flatter ring cannot be told from the ring at the coarse level. */
const MIN_COARSE_SPOKE_RISE = 0.2;

/** Adds a flange around the Y axis, with its bolted face at `y`, at the detailed level only. */
export function addFlange(
  builder: ShapeBuilder,
  options: { y: number; radius: number; boltCount?: number; material?: Material },
): void {
  if (!builder.isDetailed) return;
  const { y, radius, boltCount, material = materials.tankPaint } = options;
  const thickness = Math.min(0.05, radius * 0.22);
  builder.addCylinder({ from: [0, y - thickness, 0], to: [0, y, 0], radius, material });
  if (!boltCount) return;
  const headRadius = thickness * 0.45;
  addBoltCircle(builder, { center: [0, y, 0], radius: radius - 1.7 * headRadius, count: boltCount, headRadius });
}

/** Adds a ring around the Y axis with three spokes to `hubY`: a corona ring, grading ring or handwheel. */
export function addSpokedRing(
  builder: ShapeBuilder,
  options: { y: number; hubY: number; radius: number; tubeRadius: number; material?: Material },
): void {
  const { y, hubY, radius, tubeRadius, material = materials.aluminum } = options;
  const center: Vector = [0, y, 0];
  builder.addRibbon({
    points: createCirclePath(center, radius, builder.isDetailed ? 20 : 7),
    radius: tubeRadius,
    material,
  });
  if (!builder.isDetailed && Math.abs(hubY - y) < MIN_COARSE_SPOKE_RISE) return;
  for (const point of getCirclePoints(center, radius, 3)) {
    builder.addRibbon({ points: [point, [0, hubY, 0]], radius: tubeRadius * 0.45, material });
  }
}

/** Adds a stud along the Y axis that ends in a flat terminal pad at `tipY`. */
export function addTerminalStud(builder: ShapeBuilder, baseY: number, tipY: number): void {
  const padHeight = 0.14;
  const material = materials.aluminum;
  builder.addRod({
    from: [0, baseY, 0],
    to: [0, builder.isDetailed ? tipY - padHeight / 2 : tipY, 0],
    radius: 0.035,
    material,
  });
  if (builder.isDetailed) builder.addBox({ center: [0, tipY - 0.04, 0], size: [0.11, padHeight, 0.05], material });
}

/** Adds small-bore tubing or flexible conduit with rounded corners, at the detailed level only. */
export function addTubing(builder: ShapeBuilder, { points, radius, material }: Tube & { material: Material }): void {
  if (builder.isDetailed) builder.addRibbon({ points: createBentPath(points, radius * 6), radius, material });
}
