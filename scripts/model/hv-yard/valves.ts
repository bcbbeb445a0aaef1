import type { Vector } from '@/utils/vector';

import type { ProfilePoint } from '../geometry/revolve';
import { FACING_NEGATIVE_X } from '../geometry/rotations';
import { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addSpokedRing } from './fittings';

// Multiples of the pipe's radius.
const FLANGE = { innerX: 1.4, outerX: 1.9, radius: 1.8 };
const HANDWHEEL = { y: 4.4, hubY: 4.3, radius: 2, tubeRadius: 0.28 };
/** The body, the bonnet and the stem. */
const BODY_PROFILE: ProfilePoint[] = [
  [0, -1.6],
  [FLANGE.innerX, -1],
  [FLANGE.innerX, 1.6],
  [0.4, 2.8],
  [0.25, HANDWHEEL.y],
];

/** Adds a flanged valve on a pipe along the X axis, with its handwheel up, at the detailed level only. */
export function addGateValve(builder: ShapeBuilder, pipeRadius: number): void {
  if (!builder.isDetailed) return;
  const material = materials.brass;
  const profile = BODY_PROFILE.map(([radius, y]): ProfilePoint => [radius * pipeRadius, y * pipeRadius]);
  builder.addLathe({ profile, sideCount: 8, material });
  for (const side of SIDES) {
    builder.addCylinder({
      from: [side * FLANGE.innerX * pipeRadius, 0, 0],
      to: [side * FLANGE.outerX * pipeRadius, 0, 0],
      radius: FLANGE.radius * pipeRadius,
      sideCount: 10,
      material,
    });
  }
  addSpokedRing(builder, {
    y: HANDWHEEL.y * pipeRadius,
    hubY: HANDWHEEL.hubY * pipeRadius,
    radius: HANDWHEEL.radius * pipeRadius,
    tubeRadius: HANDWHEEL.tubeRadius * pipeRadius,
    material: materials.red,
  });
}

/** Adds a pipe stub at `position` on a tank wall that faces +Z, with a gate valve `valveDistance` from the wall. */
export function addWallValve(
  wall: ShapeBuilder,
  options: { position: Vector; pipeRadius: number; stubLength: number; valveDistance: number },
): void {
  const { position, pipeRadius, stubLength, valveDistance } = options;
  const stub = wall.withTransform(position, FACING_NEGATIVE_X);
  stub.addRod({ from: [0, 0, 0], to: [stubLength, 0, 0], radius: pipeRadius, material: materials.tankPaint });
  addGateValve(stub.withTransform([valveDistance, 0, 0]), pipeRadius);
}
