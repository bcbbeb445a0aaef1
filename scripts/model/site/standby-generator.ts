import type { Vector } from '@/utils/vector';

import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { addButtonRow } from '../parts/button-row';
import { addDialGauge } from '../parts/dial-gauge';
import { createOutdoorFace, FaceBuilder, getGridPoints, type FacePoint } from '../parts/face-builder';
import { addPad } from '../parts/footing';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../parts/ground-pigtail';
import { addNameplate } from '../parts/labels';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';

const enclosurePaint: Material = { color: '#ADAA9C', gloss: 0.5, finish: 'paint' };

const PAD = { length: 4.4, width: 2.1, height: 0.15 };
const SKID = { xs: getSpacedValues(-1.65, 1.65, 4), width: 0.14, height: 0.08, overhang: 0.08 };
const TANK = { length: 3.7, width: 1.3, height: 0.5, bottomY: PAD.height + SKID.height };
const TANK_CENTER_Y = TANK.bottomY + TANK.height / 2;
const TANK_TOP_Y = TANK.bottomY + TANK.height;
/** Set back toward -X, which leaves the tank's fittings in the open. */
const ENCLOSURE = { length: 3.2, width: 1.22, height: 1.5, centerX: -0.22 };
const DOOR = { width: 0.9, height: 1.2, thickness: 0.016, gasketWidth: 0.015, pitch: 0.99 };
/** Relative to the center of the roof. */
const MUFFLER = { startX: -0.5, length: 1.2, coneLength: 0.06, radius: 0.19, axisY: 0.3, saddleXs: [-0.25, 0.45] };
const STACK = { x: 0.95, topY: MUFFLER.axisY + 0.55 };

const { black, fastener, red, steel, yellow } = materials;

/** The origin is on the part of the tank's top that the enclosure leaves open. */
function addFuelFittings(top: ShapeBuilder): void {
  const [ventZ, emergencyVentZ, fillZ] = [-0.55, -0.1, 0.4];
  const gooseneckVent: Vector[] = [
    [0, 0, ventZ],
    [0, 1.9, ventZ],
    [0.07, 1.98, ventZ],
    [0.14, 1.88, ventZ],
  ];
  top.addRibbon({ points: gooseneckVent, radius: 0.024, material: steel });
  if (!top.isDetailed) return;
  const fillNeck: Rod = { from: [0, 0, fillZ], to: [0, 0.14, fillZ], radius: 0.06 };
  const fillCap: Rod = { from: fillNeck.to, to: [0, 0.19, fillZ], radius: 0.09 };
  const emergencyVent: Rod = { from: [0, 0, emergencyVentZ], to: [0, 0.1, emergencyVentZ], radius: 0.08 };
  top.addRod({ ...fillNeck, material: steel });
  top.addRod({ ...fillCap, material: yellow });
  top.addRod({ ...emergencyVent, material: red });
}

function addTankGround(builder: ShapeBuilder): void {
  const x = -1.3;
  const padY = PAD.height + PIGTAIL_STANDOFF;
  const [wallZ, padEdgeZ] = [TANK.width / 2 + PIGTAIL_STANDOFF, PAD.width / 2 + PIGTAIL_STANDOFF];
  addGroundPigtail(builder, [
    [x, TANK_CENTER_Y, wallZ],
    [x, padY, wallZ + 0.05],
    [x, padY, padEdgeZ],
    [x, 0, padEdgeZ],
  ]);
}

function addSubBaseTank(builder: ShapeBuilder): void {
  const { length, height, width } = TANK;
  builder.addBox({ center: [0, TANK_CENTER_Y, 0], size: [length, height, width], material: black });
  addFuelFittings(builder.withTransform([length / 2 - 0.2, TANK_TOP_Y, 0]));
  if (!builder.isDetailed) return;

  const skidSize: Vector = [SKID.width, SKID.height, width + 2 * SKID.overhang];
  for (const x of SKID.xs) {
    builder.addStandingBox({ base: [x, PAD.height, 0], size: skidSize, material: materials.darkPaint });
  }
  const side = createOutdoorFace(builder, [0, TANK_CENTER_Y, width / 2]);
  addNameplate(side, { text: 'DIESEL', center: [0.6, 0], textHeight: 0.12, background: red });
  addDialGauge(side.builder, { center: [1.5, 0.04, 0], radius: 0.1, reading: 0.88, tickCount: 5 });
  addTankGround(builder);
}

/** Adds the mode display, above the stop, auto and run buttons. */
function addController(face: FaceBuilder): void {
  const controller = face.addBlock({ size: [0.5, 0.36, 0.015], material: black });
  controller.addText({ text: 'AUTO', center: [0, 0.06], height: 0.1, material: materials.greenLamp });
  addButtonRow(controller, {
    center: [0, -0.1],
    pitch: 0.13,
    radius: 0.035,
    buttonMaterials: [red, materials.white, materials.green],
  });
}

function addEmergencyStop(face: FaceBuilder): void {
  face.addDecal({ size: [0.14, 0.14], material: yellow }).addDisc({ radius: 0.042, depth: 0.04, material: red });
}

function addControls(door: FaceBuilder): void {
  addController(door.withOrigin([-0.08, 0.25]));
  addEmergencyStop(door.withOrigin([0.3, 0.33]));
  addNameplate(door, { text: 'GEN-1', center: [-0.08, -0.2], textHeight: 0.1 });
}

/** Returns the face of the door, which has no shapes at the coarse level. */
function addServiceDoor(wall: FaceBuilder, center: FacePoint): FaceBuilder {
  if (!wall.isDetailed) return wall.withOrigin(center, 0.02);
  const { width, height, thickness, gasketWidth } = DOOR;
  const door = wall
    .addDecal({ center, size: [width + 2 * gasketWidth, height + 2 * gasketWidth], material: black })
    .addBlock({ size: [width, height, thickness], material: enclosurePaint });
  const [latchX, hingeX] = [width / 2 - 0.07, 0.02 - width / 2];
  door.addBlock({ center: [latchX, -0.05], size: [0.06, 0.15, 0.025], material: black });
  for (const side of SIDES) door.addDecal({ center: [hingeX, side * 0.42], size: [0.04, 0.11], material: fastener });
  return door;
}

/** Adds three service doors, two of them louvered, and returns the face of the plain one. */
function addServiceDoors(wall: FaceBuilder): FaceBuilder {
  const centers = getGridPoints({ center: [0, -0.03], columnCount: 3, pitch: [DOOR.pitch, 0] });
  const [plainDoor, ...louveredDoors] = centers.map((center) => addServiceDoor(wall, center));
  for (const door of louveredDoors) {
    addLouver(door, { center: [-0.03, 0], size: [0.62, 0.9], bladeCount: 10, material: enclosurePaint });
  }
  return plainDoor;
}

function addEndLouver(wall: FaceBuilder): void {
  const frame = wall.addBlock({ center: [0, 0.05], size: [1, 1.1, 0.03], material: enclosurePaint });
  addLouver(frame, { size: [0.9, 1], bladeCount: 10, material: enclosurePaint });
}

function addMuffler(roof: ShapeBuilder): void {
  const { startX, length, coneLength, radius, axisY, saddleXs } = MUFFLER;
  roof.withAxis([startX, axisY, 0], [startX + length, axisY, 0]).addLathe({
    profile: [
      [0, 0],
      [radius, coneLength],
      [radius, length - coneLength],
      [0, length],
    ],
    hasSharpEdges: true,
    material: fastener,
  });
  for (const x of saddleXs) roof.addStandingBox({ base: [x, 0, 0], size: [0.08, 0.18, 0.3], material: black });
}

function addExhaustPipes(roof: ShapeBuilder): void {
  const { startX, length, axisY } = MUFFLER;
  const [inletX, outletX] = [startX + 0.05, startX + length - 0.05];
  const pipe = { radius: 0.065, sideCount: 8, material: fastener };
  const stack: Vector[] = [
    [outletX, axisY, 0],
    [STACK.x - 0.08, axisY + 0.05, 0],
    [STACK.x, axisY + 0.25, 0],
    [STACK.x, STACK.topY, 0],
  ];
  roof.addPipe({ points: stack, ...pipe });
  if (!roof.isDetailed) return;
  const rainCap: Rod = {
    from: [STACK.x, STACK.topY + 0.005, 0],
    to: [STACK.x - 0.002, STACK.topY + 0.02, 0],
    radius: 0.09,
  };
  const inletElbow: Vector[] = [
    [inletX - 0.27, 0, 0],
    [inletX - 0.21, axisY - 0.06, 0],
    [inletX, axisY, 0],
  ];
  roof.addRod({ ...rainCap, material: black });
  roof.addPipe({ points: inletElbow, ...pipe });
}

function addEnclosure(builder: ShapeBuilder): void {
  const { length, width, height, centerX } = ENCLOSURE;
  const enclosure = builder.withTransform([centerX, TANK_TOP_Y + height / 2, 0]);
  const getWall = (angleDeg: number, distance: number): FaceBuilder =>
    createOutdoorFace(enclosure.withRotation([0, angleDeg, 0]), [0, 0, distance]);
  enclosure.addBox({ size: [length, height, width], bevel: 0.06, material: enclosurePaint });
  const controlDoor = addServiceDoors(getWall(0, width / 2));
  addServiceDoors(getWall(180, width / 2));
  for (const angleDeg of [90, 270]) addEndLouver(getWall(angleDeg, length / 2));
  const roof = enclosure.withTransform([0, height / 2, 0]);
  addMuffler(roof);
  addExhaustPipes(roof);
  if (builder.isDetailed) addControls(controlDoor);
}

export const standbyGenerator: Prototype = {
  name: 'standby-generator',
  triangleBudget: { coarse: 200, detailed: 1600 },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 58, elevationDeg: 24 } } },
  addShapes(builder) {
    addPad(builder, [PAD.length, PAD.height, PAD.width]);
    addSubBaseTank(builder);
    addEnclosure(builder);
  },
};
