import { CircleGeometry } from 'three';

import type { Vector } from '@/utils/vector';

import { createCirclePath, getCirclePoints } from '../../geometry/curves';
import type { ProfilePoint } from '../../geometry/revolve';
import { AXIS_ALONG_Z } from '../../geometry/rotations';
import { ShapeBuilder, type Outline } from '../../geometry/shape-builder';
import { getSpacedValues } from '../../geometry/spacing';
import { materials } from '../../materials';

const SHROUD = { radius: 0.56, innerRadius: 0.52, depth: 0.26, backThickness: 0.03 };
const MOTOR_RADIUS = 0.11;
const BLADE = { count: 5, pitchDeg: 20, thickness: 0.012 };
const BLADE_OUTLINE: Outline = [
  [0.08, -0.04],
  [0.4, -0.16],
  [0.48, -0.08],
  [0.48, 0.08],
  [0.4, 0.16],
  [0.08, 0.04],
];
/** A single triangle. */
const COARSE_BLADE = { length: 0.5, sweepRad: 0.72 };
const GUARD = { ringRadii: getSpacedValues(0.2, 0.45, 3), spokeCount: 8, wireRadius: 0.005 };

export const FAN_MOTOR_DEPTH = SHROUD.depth + 0.08;

const { black, steel, tankPaint, yellow } = materials;

function addShroud(axial: ShapeBuilder): void {
  const { radius, innerRadius, depth, backThickness } = SHROUD;
  const outside: ProfilePoint[] = [
    [radius, 0],
    [radius, depth],
    [innerRadius, depth],
  ];
  const inside: ProfilePoint[] = [
    [innerRadius, depth],
    [innerRadius, backThickness],
    [0, backThickness],
  ];
  axial.addLathe({ profile: outside, hasSharpEdges: true, material: tankPaint });
  axial.addLathe({ profile: inside, hasSharpEdges: true, material: black });
}

/** Adds one blade along +X. */
function addBlade(blade: ShapeBuilder): void {
  if (!blade.isDetailed) {
    const { length, sweepRad } = COARSE_BLADE;
    blade.addGeometry(new CircleGeometry(length, 1, -sweepRad / 2, sweepRad), yellow);
    return;
  }
  const { pitchDeg, thickness } = BLADE;
  blade.withRotation([pitchDeg, 0, 0]).addPlate({ outline: BLADE_OUTLINE, thickness, material: yellow });
}

function addGuard(axial: ShapeBuilder): void {
  const center: Vector = [0, SHROUD.depth + 2 * GUARD.wireRadius, 0];
  const rings = GUARD.ringRadii.map((radius) => createCirclePath(center, radius, 16));
  const spokes = getCirclePoints(center, SHROUD.radius, GUARD.spokeCount).map((point) => [center, point]);
  for (const points of [...rings, ...spokes]) axial.addRibbon({ points, radius: GUARD.wireRadius, material: steel });
}

/** Adds a fan that faces +Z, with the origin at the back of its shroud. */
export function addFan(builder: ShapeBuilder): void {
  const axial = builder.withRotation(AXIS_ALONG_Z);
  addShroud(axial);
  for (let index = 0; index < BLADE.count; index++) {
    addBlade(builder.withTransform([0, 0, SHROUD.depth * 0.6], [0, 0, (index * 360) / BLADE.count]));
  }
  if (!builder.isDetailed) return;
  axial.addCylinder({
    from: [0, SHROUD.backThickness, 0],
    to: [0, FAN_MOTOR_DEPTH, 0],
    radius: MOTOR_RADIUS,
    material: tankPaint,
  });
  addGuard(axial);
}
