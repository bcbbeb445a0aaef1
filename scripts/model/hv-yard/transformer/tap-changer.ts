import type { Vector } from '@/utils/vector';

import { AXIS_ALONG_Z, FACING_POSITIVE_X } from '../../geometry/rotations';
import type { Box, ShapeBuilder } from '../../geometry/shape-builder';
import { materials } from '../../materials';
import { addBoltRectangle } from '../../parts/bolts';
import { addControlCabinet, getCabinetFront } from '../../parts/control-cabinet';
import { addDialGauge } from '../../parts/dial-gauge';
import { createOutdoorFace, FaceBuilder } from '../../parts/face-builder';
import { addNameplate } from '../../parts/labels';
import { addTubing } from '../fittings';
import { addWallValve } from '../valves';
import { PAD_TOP_Y, TANK } from './dimensions';
import { addBreather, addPressureReliefDevice } from './oil-accessories';

const COMPARTMENT = { width: 2.1, height: 1.65, depth: 1, centerY: 3.2, bevel: 0.05 };
const DOOR = { width: 1.8, height: 1.35, thickness: 0.04, gasketWidth: 0.02, boltInset: 0.06 };
const DRIVE: Box = { center: [0.1, 1.42, TANK.halfZ + 0.3], size: [0.86, 1, 0.6] };
/** The plane of the drive shaft and the hand crank, relative to the center of the drive. */
const SHAFT_Z = 0.1;
const HAND_CRANK = { hubLength: 0.1, armLength: 0.25, gripLength: 0.14 };

const { black, darkPaint, steel, tankPaint } = materials;

/** Adds the dial that shows the tap in service, from 16 lower through neutral to 16 raise. */
function addPositionIndicator(face: FaceBuilder): void {
  addDialGauge(face.builder, { center: [0, 0, 0], radius: 0.24, reading: 0.59, tickCount: 17 });
  const legend = { height: 0.06, material: black };
  face.addText({ text: '16L', center: [-0.3, -0.26], ...legend });
  face.addText({ text: 'N', center: [0, 0.32], ...legend });
  face.addText({ text: '16R', center: [0.3, -0.26], ...legend });
}

function addInspectionDoor(front: FaceBuilder): void {
  const { width, height, thickness, gasketWidth, boltInset } = DOOR;
  addPositionIndicator(front.withOrigin([0.33, 0], thickness));
  if (!front.isDetailed) return;
  front.addDecal({ size: [width + 2 * gasketWidth, height + 2 * gasketWidth], material: darkPaint });
  const door = front.addBlock({ size: [width, height, thickness], material: tankPaint });
  addNameplate(door, { text: 'LTC', center: [-0.44, 0.2], textHeight: 0.12, background: materials.blue });
  addBoltRectangle(door.builder.withRotation(AXIS_ALONG_Z), {
    halfX: width / 2 - boltInset,
    halfZ: height / 2 - boltInset,
    countAlongX: 9,
    countAlongZ: 7,
  });
}

/** Adds the oil level gauge, breather and drain valve, with the origin at the center of the compartment's side. */
function addOilFittings(wall: ShapeBuilder): void {
  const [portY, ventX, breatherZ] = [0.66, 0.2, 0.12];
  const breatherTop: Vector = [ventX, 0, breatherZ];
  addDialGauge(wall, { center: [-0.16, 0.42, 0], radius: 0.12, reading: 0.5, tickCount: 5 });
  addTubing(wall, {
    points: [[ventX, portY, 0], [ventX, portY, breatherZ], breatherTop],
    radius: 0.014,
    material: steel,
  });
  addBreather(wall.withTransform(breatherTop), 0.34);
  addWallValve(wall, { position: [-0.18, -portY, 0], pipeRadius: 0.032, stubLength: 0.24, valveDistance: 0.14 });
}

/** Adds the crank for manual operation, with the origin at its socket in a wall that faces +X. */
function addHandCrank(socket: ShapeBuilder): void {
  const { hubLength, armLength, gripLength } = HAND_CRANK;
  const points: Vector[] = [
    [0, 0, 0],
    [hubLength, 0, 0],
    [hubLength, -armLength, 0],
    [hubLength + gripLength, -armLength, 0],
  ];
  addTubing(socket, { points, radius: 0.014, material: black });
}

function addMotorDrive(builder: ShapeBuilder): void {
  const [width, height] = DRIVE.size;
  addControlCabinet(builder, { ...DRIVE, conduitBottomY: PAD_TOP_Y });
  const drive = builder.withTransform(DRIVE.center);
  const shaftTopY = COMPARTMENT.centerY - COMPARTMENT.height / 2 - DRIVE.center[1];
  drive.addRod({ from: [0, height / 2, SHAFT_Z], to: [0, shaftTopY, SHAFT_Z], radius: 0.05, material: darkPaint });
  const door = createOutdoorFace(builder, getCabinetFront(DRIVE));
  addNameplate(door, { text: 'TAP 3R', center: [0, 0.22], textHeight: 0.055, foreground: materials.amberLamp });
  addHandCrank(drive.withTransform([width / 2, 0.05, SHAFT_Z]));
}

/** Adds a load tap changer in its own oil compartment on the +Z wall, above its motor drive. */
export function addTapChanger(builder: ShapeBuilder): void {
  const { width, height, depth, centerY, bevel } = COMPARTMENT;
  const compartment = builder.withTransform([0, centerY, TANK.halfZ + depth / 2 - bevel]);
  compartment.addBox({ size: [width, height, depth], bevel, material: tankPaint });
  addInspectionDoor(createOutdoorFace(compartment, [0, 0, depth / 2]));
  addMotorDrive(builder);
  if (!builder.isDetailed) return;
  addPressureReliefDevice(compartment.withTransform([-0.5, height / 2, 0.1]), 0.16);
  addOilFittings(compartment.withTransform([width / 2, 0, 0], FACING_POSITIVE_X));
}
