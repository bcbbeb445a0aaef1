import type { Vector } from '@/utils/vector';

import { createBentPath, createCirclePath, getCirclePoints } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material, Tube } from '../model-types';
import { addBoltCircle } from '../parts/bolts';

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
  if (!builder.isDetailed && Math.abs(hubY - y) < 0.2) return;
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

/** Adds a flanged valve on a pipe along the X axis, with its handwheel up, at the detailed level only. */
export function addGateValve(builder: ShapeBuilder, pipeRadius: number): void {
  if (!builder.isDetailed) return;
  const scaleRadius = (multiple: number): number => multiple * pipeRadius;
  const material = materials.brass;
  builder.addLathe({
    profile: [
      [0, scaleRadius(-1.6)],
      [scaleRadius(1.4), scaleRadius(-1)],
      [scaleRadius(1.4), scaleRadius(1.6)],
      [scaleRadius(0.4), scaleRadius(2.8)],
      [scaleRadius(0.25), scaleRadius(4.4)],
    ],
    sideCount: 8,
    material,
  });
  for (const side of SIDES) {
    builder.addCylinder({
      from: [side * scaleRadius(1.4), 0, 0],
      to: [side * scaleRadius(1.9), 0, 0],
      radius: scaleRadius(1.8),
      sideCount: 10,
      material,
    });
  }
  addSpokedRing(builder, {
    y: scaleRadius(4.4),
    hubY: scaleRadius(4.3),
    radius: scaleRadius(2),
    tubeRadius: scaleRadius(0.28),
    material: materials.red,
  });
}
