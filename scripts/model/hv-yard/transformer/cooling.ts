import { CircleGeometry } from 'three';

import type { Vector } from '@/utils/vector';

import { createCirclePath, getCirclePoints } from '../../geometry/curves';
import type { ShapeBuilder } from '../../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addTubing } from '../fittings';
import { TANK } from './dimensions';

const RADIATOR = {
  innerX: 1.92,
  outerX: 3.3,
  bottomY: 1.3,
  topY: 3.95,
  width: 0.6,
  plateCount: 13,
  plateThickness: 0.04,
};
const HEADER = { radius: 0.085, ys: [RADIATOR.bottomY - 0.04, RADIATOR.topY + 0.04] };
const RADIATOR_CENTER_X = (RADIATOR.innerX + RADIATOR.outerX) / 2;
const FAN = { radius: 0.56, depth: 0.26, bladeCount: 5, centerYs: [2, 3.25] };

/** Radiators stand between the stiffeners. The 34.5 kV side leaves room for the control cabinet. */
const RADIATOR_ZS_BY_SIDE = { [-1]: getSpacedValues(-2.44, 2.44, 7), 1: getSpacedValues(-2.44, -0.81, 3) };

const { black, darkPaint, steel, tankPaint, yellow } = materials;

/** Adds one radiator on the X side `side` of the tank, centered on Z = 0. */
function addRadiator(builder: ShapeBuilder, side: number): void {
  const { innerX, outerX, bottomY, topY, width, plateCount, plateThickness } = RADIATOR;
  const [centerY, height] = [(bottomY + topY) / 2, topY - bottomY];
  for (const y of HEADER.ys) {
    builder.addRod({
      from: [side * TANK.halfX, y, 0],
      to: [side * (outerX + 0.06), y, 0],
      radius: HEADER.radius,
      material: tankPaint,
    });
    if (!builder.isDetailed) continue;
    const valveX = side * (TANK.halfX + 0.24);
    builder.addRod({ from: [valveX - 0.04, y, 0], to: [valveX + 0.04, y, 0], radius: 0.15, material: darkPaint });
  }
  if (builder.isDetailed) {
    for (const x of getSpacedValues(innerX, outerX, plateCount)) {
      builder.addBox({ center: [side * x, centerY, 0], size: [plateThickness, height, width], material: tankPaint });
    }
    return;
  }
  builder.addBox({
    center: [side * RADIATOR_CENTER_X, centerY, 0],
    size: [outerX - innerX, height, width],
    material: tankPaint,
  });
  for (const x of getSpacedValues(side * (innerX + 0.14), side * (outerX - 0.14), 6)) {
    const plateGap: Vector[] = [
      [x, bottomY, width / 2],
      [x, topY, width / 2],
      [x, topY, -width / 2],
      [x, bottomY, -width / 2],
    ];
    builder.addRibbon({ points: plateGap, radius: 0.035, material: darkPaint });
  }
}

/** Adds the wire guard of a fan whose axis is Y. */
function addFanGuard(builder: ShapeBuilder): void {
  const center: Vector = [0, FAN.depth + 0.01, 0];
  const wire = { radius: 0.005, material: steel };
  for (const radius of getSpacedValues(0.2, FAN.radius - 0.11, 3)) {
    builder.addRibbon({ points: createCirclePath(center, radius, 16), ...wire });
  }
  for (const point of getCirclePoints(center, FAN.radius, 8)) builder.addRibbon({ points: [center, point], ...wire });
}

/** Adds a fan that faces +Z, with the origin at the back of its shroud. */
function addFan(builder: ShapeBuilder): void {
  const { radius, depth, bladeCount } = FAN;
  const innerRadius = radius - 0.04;
  const axial = builder.withTransform([0, 0, 0], [90, 0, 0]);
  axial.addLathe({
    profile: [
      [radius, 0],
      [radius, depth],
      [innerRadius, depth],
    ],
    hasSharpEdges: true,
    material: tankPaint,
  });
  axial.addLathe({
    profile: [
      [innerRadius, depth],
      [innerRadius, 0.03],
      [0, 0.03],
    ],
    hasSharpEdges: true,
    material: black,
  });
  for (let index = 0; index < bladeCount; index++) {
    const blade = builder.withTransform([0, 0, depth * 0.6], [0, 0, (index * 360) / bladeCount]);
    if (builder.isDetailed) {
      blade.withTransform([0, 0, 0], [20, 0, 0]).addPlate({
        outline: [
          [0.08, -0.04],
          [0.4, -0.16],
          [0.48, -0.08],
          [0.48, 0.08],
          [0.4, 0.16],
          [0.08, 0.04],
        ],
        thickness: 0.012,
        material: yellow,
      });
    } else {
      blade.addGeometry(new CircleGeometry(0.5, 1, -0.36, 0.72), yellow);
    }
  }
  if (!builder.isDetailed) return;
  axial.addCylinder({ from: [0, 0.03, 0], to: [0, depth + 0.08, 0], radius: 0.11, material: tankPaint });
  addFanGuard(axial);
}

/** Adds two fans on rails, which blow along Z between the plates. The origin is under them, on the radiator's face. */
function addFanStack(builder: ShapeBuilder): void {
  for (const y of FAN.centerYs) addFan(builder.withTransform([0, y, 0.04]));
  if (!builder.isDetailed) return;
  for (const y of FAN.centerYs) {
    builder.addBox({
      center: [0, y, 0.02],
      size: [RADIATOR.outerX - RADIATOR.innerX + 0.06, 0.1, 0.04],
      material: steel,
    });
    const motor: Vector = [0, y, FAN.depth + 0.08];
    addTubing(builder, {
      points: [motor, [-0.64, y - 0.2, motor[2]], [-0.64, y - 0.2, 0.03], [-0.64, RADIATOR.bottomY, 0.03]],
      radius: 0.012,
      material: black,
    });
  }
}

export function addCooling(builder: ShapeBuilder): void {
  for (const side of SIDES) {
    const radiatorZs = RADIATOR_ZS_BY_SIDE[side];
    for (const z of radiatorZs) addRadiator(builder.withTransform([0, 0, z]), side);
    const [minZ, maxZ] = [Math.min(...radiatorZs) - RADIATOR.width / 2, Math.max(...radiatorZs) + RADIATOR.width / 2];
    addFanStack(builder.withTransform([side * RADIATOR_CENTER_X, 0, maxZ]));
    const tieBarX = side * (RADIATOR.outerX + 0.035);
    for (const y of FAN.centerYs) {
      builder.addRod({ from: [tieBarX, y, minZ], to: [tieBarX, y, maxZ], radius: 0.02, material: steel });
    }
  }
}
