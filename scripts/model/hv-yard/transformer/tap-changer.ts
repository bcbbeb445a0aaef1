import type { Vector } from '@/utils/vector';

import { FACING_POSITIVE_X } from '../../geometry/rotations';
import type { ShapeBuilder } from '../../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addBolt } from '../../parts/bolts';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../../parts/control-cabinet';
import { addDialGauge } from '../../parts/dial-gauge';
import { DECAL_LIFT } from '../../parts/face-builder';
import { addLabel } from '../../parts/labels';
import { addText } from '../../parts/text';
import { addGateValve, addTubing } from '../fittings';
import { addBreather } from './conservator';
import { PAD_TOP_Y, TANK } from './dimensions';
import { addPressureReliefDevice } from './tank';

const COMPARTMENT = { width: 2.1, height: 1.65, depth: 1, centerY: 3.2 };
const DOOR = { width: 1.8, height: 1.35, thickness: 0.04 };
const DRIVE = { center: [0.1, 1.42, TANK.halfZ + 0.3] as Vector, size: [0.86, 1, 0.6] as Vector };

const { black, darkPaint, steel, tankPaint } = materials;

/** Adds the dial that shows the tap in service, from 16 lower through neutral to 16 raise. */
function addPositionIndicator(builder: ShapeBuilder): void {
  addDialGauge(builder, { center: [0, 0, 0], radius: 0.24, reading: 0.59, tickCount: 17 });
  const legend = { height: 0.06, material: black };
  addText(builder, { text: '16L', center: [-0.3, -0.26, DECAL_LIFT.outdoor], ...legend });
  addText(builder, { text: 'N', center: [0, 0.32, DECAL_LIFT.outdoor], ...legend });
  addText(builder, { text: '16R', center: [0.3, -0.26, DECAL_LIFT.outdoor], ...legend });
}

/** Adds the bolted inspection door, with the origin on the face of the compartment. */
function addInspectionDoor(builder: ShapeBuilder): void {
  const { width, height, thickness } = DOOR;
  const face = builder.withTransform([0, 0, thickness]);
  addPositionIndicator(face.withTransform([0.33, 0, 0]));
  if (!builder.isDetailed) return;
  builder.addQuad({
    center: [0, 0, DECAL_LIFT.outdoor],
    width: width + 0.04,
    height: height + 0.04,
    material: darkPaint,
  });
  builder.addBox({ center: [0, 0, thickness / 2], size: [width, height, thickness], material: tankPaint });
  addLabel(face, {
    center: [-0.44, 0.2, 0],
    text: 'LTC',
    textHeight: 0.12,
    background: materials.blue,
    foreground: materials.white,
  });
  const boltPlane = face.withTransform([0, 0, 0], [90, 0, 0]);
  const [boltX, boltY] = [width / 2 - 0.06, height / 2 - 0.06];
  for (const side of SIDES) {
    for (const x of getSpacedValues(-boltX, boltX, 9)) addBolt(boltPlane, [x, 0, side * boltY]);
    for (const y of getSpacedValues(-boltY, boltY, 7).slice(1, -1)) addBolt(boltPlane, [side * boltX, 0, y]);
  }
}

/** Adds the oil level gauge, breather and drain valve, with the origin at the center of the compartment's side. */
function addOilFittings(builder: ShapeBuilder): void {
  addDialGauge(builder, { center: [-0.16, 0.42, 0], radius: 0.12, reading: 0.5, tickCount: 5 });
  const breatherTop: Vector = [0.2, 0, 0.12];
  addTubing(builder, { points: [[0.2, 0.66, 0], [0.2, 0.66, 0.12], breatherTop], radius: 0.014, material: steel });
  addBreather(builder.withTransform(breatherTop), 0.34);
  const drain = builder.withTransform([-0.18, -0.66, 0], [0, -90, 0]);
  drain.addRod({ from: [0, 0, 0], to: [0.24, 0, 0], radius: 0.032, material: tankPaint });
  addGateValve(drain.withTransform([0.14, 0, 0]), 0.032);
}

function addMotorDrive(builder: ShapeBuilder): void {
  const [width, height, depth] = DRIVE.size;
  addControlCabinet(builder, { ...DRIVE, conduitBottomY: PAD_TOP_Y });
  const drive = builder.withTransform(DRIVE.center);
  const shaftTopY = COMPARTMENT.centerY - COMPARTMENT.height / 2 - DRIVE.center[1];
  drive.addRod({ from: [0, height / 2, 0.1], to: [0, shaftTopY, 0.1], radius: 0.05, material: darkPaint });
  if (!builder.isDetailed) return;
  addLabel(drive, {
    center: [0, 0.22, depth / 2 + CABINET_DOOR_THICKNESS],
    text: 'TAP 3R',
    textHeight: 0.055,
    background: black,
    foreground: materials.amberLamp,
  });
  const handCrank: Vector[] = [
    [width / 2, 0.05, 0.1],
    [width / 2 + 0.1, 0.05, 0.1],
    [width / 2 + 0.1, -0.2, 0.1],
    [width / 2 + 0.24, -0.2, 0.1],
  ];
  addTubing(drive, { points: handCrank, radius: 0.014, material: black });
}

/** Adds a load tap changer in its own oil compartment on the +Z wall, above its motor drive. */
export function addTapChanger(builder: ShapeBuilder): void {
  const { width, height, depth, centerY } = COMPARTMENT;
  const compartment = builder.withTransform([0, centerY, TANK.halfZ + depth / 2 - 0.05]);
  compartment.addBox({ center: [0, 0, 0], size: [width, height, depth], bevel: 0.05, material: tankPaint });
  addInspectionDoor(compartment.withTransform([0, 0, depth / 2]));
  addMotorDrive(builder);
  if (!builder.isDetailed) return;
  addPressureReliefDevice(compartment.withTransform([-0.5, height / 2, 0.1]), 0.16);
  addOilFittings(compartment.withTransform([width / 2, 0, 0], FACING_POSITIVE_X));
}
