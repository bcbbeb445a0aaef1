import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addTubing } from '../fittings';
import { TANK } from './dimensions';
import { addFan, FAN_MOTOR_DEPTH } from './fan';

const RADIATOR = {
  innerX: 1.92,
  outerX: 3.3,
  bottomY: 1.3,
  topY: 3.95,
  width: 0.6,
  plateCount: 13,
  plateThickness: 0.04,
};
const HEADER = { radius: 0.085, overhang: 0.06, ys: [RADIATOR.bottomY - 0.04, RADIATOR.topY + 0.04] };
const HEADER_VALVE = { x: TANK.halfX + 0.24, halfLength: 0.04, radius: 0.15 };
const RADIATOR_CENTER_X = (RADIATOR.innerX + RADIATOR.outerX) / 2;
const RADIATOR_HEIGHT = RADIATOR.topY - RADIATOR.bottomY;
const FAN_YS = [2, 3.25];
const FAN_RAIL_SIZE: Vector = [RADIATOR.outerX - RADIATOR.innerX + 0.06, 0.1, 0.04];

/** Radiators stand between the stiffeners. The 34.5 kV side leaves room for the control cabinet. */
const RADIATOR_ZS_BY_SIDE = { [-1]: getSpacedValues(-2.44, 2.44, 7), 1: getSpacedValues(-2.44, -0.81, 3) };

const { black, darkPaint, steel, tankPaint } = materials;

/** Adds the pipe that joins one end of a radiator's plates to the tank, with its shutoff valve. */
function addHeader(radiator: ShapeBuilder, side: number, y: number): void {
  const endX = side * (RADIATOR.outerX + HEADER.overhang);
  radiator.addRod({ from: [side * TANK.halfX, y, 0], to: [endX, y, 0], radius: HEADER.radius, material: tankPaint });
  if (!radiator.isDetailed) return;
  const { x, halfLength, radius } = HEADER_VALVE;
  const valve = radiator.withTransform([side * x, y, 0]);
  valve.addRod({ from: [-halfLength, 0, 0], to: [halfLength, 0, 0], radius, material: darkPaint });
}

function addPlates(radiator: ShapeBuilder, side: number): void {
  const { innerX, outerX, bottomY, width, plateCount, plateThickness } = RADIATOR;
  const size: Vector = [plateThickness, RADIATOR_HEIGHT, width];
  for (const x of getSpacedValues(innerX, outerX, plateCount)) {
    radiator.addStandingBox({ base: [side * x, bottomY, 0], size, material: tankPaint });
  }
}

/** Adds the plates as one block, with dark ribbons for the gaps between them. */
function addCoarsePlates(radiator: ShapeBuilder, side: number): void {
  const { innerX, outerX, bottomY, topY, width } = RADIATOR;
  const size: Vector = [outerX - innerX, RADIATOR_HEIGHT, width];
  const endMargin = 0.14;
  radiator.addStandingBox({ base: [side * RADIATOR_CENTER_X, bottomY, 0], size, material: tankPaint });
  for (const x of getSpacedValues(side * (innerX + endMargin), side * (outerX - endMargin), 6)) {
    const plateGap: Vector[] = [
      [x, bottomY, width / 2],
      [x, topY, width / 2],
      [x, topY, -width / 2],
      [x, bottomY, -width / 2],
    ];
    radiator.addRibbon({ points: plateGap, radius: 0.035, material: darkPaint });
  }
}

/** Adds one radiator on the X side `side` of the tank, centered on Z = 0. */
function addRadiator(radiator: ShapeBuilder, side: number): void {
  for (const y of HEADER.ys) addHeader(radiator, side, y);
  if (radiator.isDetailed) addPlates(radiator, side);
  else addCoarsePlates(radiator, side);
}

/** Adds a fan on its rail, with its power cord. The origin is at grade, in the plane of the radiator's +Z face. */
function addMountedFan(face: ShapeBuilder, y: number): void {
  const railDepth = FAN_RAIL_SIZE[2];
  addFan(face.withTransform([0, y, railDepth]));
  if (!face.isDetailed) return;
  face.addBox({ center: [0, y, railDepth / 2], size: FAN_RAIL_SIZE, material: steel });
  const [cordX, cordY, cordZ] = [-0.64, y - 0.2, 0.03];
  addTubing(face, {
    points: [
      [0, y, FAN_MOTOR_DEPTH],
      [cordX, cordY, FAN_MOTOR_DEPTH],
      [cordX, cordY, cordZ],
      [cordX, RADIATOR.bottomY, cordZ],
    ],
    radius: 0.012,
    material: black,
  });
}

/** Adds the radiators on the X side `side` of the tank, their tie bars, and the fans that blow between their plates. */
function addRadiatorBank(builder: ShapeBuilder, side: (typeof SIDES)[number]): void {
  const radiatorZs = RADIATOR_ZS_BY_SIDE[side];
  const [minZ, maxZ] = [Math.min(...radiatorZs) - RADIATOR.width / 2, Math.max(...radiatorZs) + RADIATOR.width / 2];
  const tieBarX = side * (RADIATOR.outerX + 0.035);
  for (const z of radiatorZs) addRadiator(builder.withTransform([0, 0, z]), side);
  for (const y of FAN_YS) {
    addMountedFan(builder.withTransform([side * RADIATOR_CENTER_X, 0, maxZ]), y);
    builder.addRod({ from: [tieBarX, y, minZ], to: [tieBarX, y, maxZ], radius: 0.02, material: steel });
  }
}

export function addCooling(builder: ShapeBuilder): void {
  for (const side of SIDES) addRadiatorBank(builder, side);
}
