import { addVectors, type Vector } from '@/utils/vector';

import { AXIS_ALONG_Z, FACING_POSITIVE_X } from '../geometry/rotations';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addBolt, addBoltRectangle } from '../parts/bolts';
import { addControlCabinet, getCabinetFront } from '../parts/control-cabinet';
import { createOutdoorFace, FaceBuilder, type FacePoint } from '../parts/face-builder';
import { addPad } from '../parts/footing';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../parts/ground-pigtail';
import { addDangerLabel, addLabel, addNameplate } from '../parts/labels';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';
import { addBreakerBushings, getBushingRoots, getBushingTips } from './breaker-bushings';

const PAD_SIZE: Vector = [1.9, 0.18, 2.5];
const PAD_TOP_Y = PAD_SIZE[1];
const LEG = { x: 0.5, z: 0.8, width: 0.09 };
const FOOT_PLATE = { width: 0.24, thickness: 0.024, boltOffset: 0.08 };
const MECHANISM_HOUSING = { bottomY: 0.78, topY: 1.72, halfDepth: 0.56, halfWidth: 0.86 };
const INTERRUPTER_HOUSING = { bottomY: MECHANISM_HOUSING.topY, topY: 2.4, halfDepth: 0.68, halfWidth: 0.96 };
const ROOF = { overhang: 0.05, fasciaHeight: 0.05, rise: 0.2, ridgeHalfWidth: 0.12 };
const ACCESS_PANEL = { width: 1.72, height: 0.52, thickness: 0.016 };
const INTERRUPTER_CENTER_Y = (INTERRUPTER_HOUSING.bottomY + INTERRUPTER_HOUSING.topY) / 2;
const MECHANISM_CENTER_Y = (MECHANISM_HOUSING.bottomY + MECHANISM_HOUSING.topY) / 2;

/** Adds the leg at one corner, with its foot plate and a brace to the leg across X. */
function addLeg(stand: ShapeBuilder, xSide: number, zSide: number): void {
  const [x, z] = [xSide * LEG.x, zSide * LEG.z];
  const from: Vector = [x, PAD_TOP_Y, z];
  const to: Vector = [x, MECHANISM_HOUSING.bottomY, z];
  const material = materials.steel;
  if (!stand.isDetailed) {
    stand.addStraightRibbon({ from, to, radius: LEG.width * 0.6, material });
    return;
  }
  const { width, thickness, boltOffset } = FOOT_PLATE;
  const brace: Rod = { from: [x, PAD_TOP_Y + 0.08, z], to: [-x, MECHANISM_HOUSING.bottomY - 0.05, z], radius: 0.018 };
  stand.addBeam({ from, to, width: LEG.width, material });
  stand.addStandingBox({ base: from, size: [width, thickness, width], material });
  addBolt(stand, addVectors(from, [xSide * boltOffset, thickness, zSide * boltOffset]));
  stand.addRod({ ...brace, material });
}

function addHousingGround(stand: ShapeBuilder): void {
  const wallZ = MECHANISM_HOUSING.halfWidth + PIGTAIL_STANDOFF;
  const padEdgeZ = PAD_SIZE[2] / 2 + PIGTAIL_STANDOFF;
  addGroundPigtail(stand, [
    [LEG.x, MECHANISM_HOUSING.bottomY + 0.12, wallZ],
    [LEG.x, PAD_TOP_Y + 0.06, wallZ],
    [LEG.x, PAD_TOP_Y + PIGTAIL_STANDOFF, padEdgeZ],
    [LEG.x, 0, padEdgeZ + PIGTAIL_STANDOFF],
  ]);
}

function addStand(builder: ShapeBuilder): void {
  const stand = builder.withPart({ layer: 'structure' });
  addPad(stand, PAD_SIZE);
  for (const [xSide, zSide] of CORNERS) addLeg(stand, xSide, zSide);
  addHousingGround(stand);
}

function addVent(face: FaceBuilder, center: FacePoint): void {
  addLouver(face, { center, size: [0.34, 0.22], bladeCount: 5, material: materials.tankPaint });
}

function addOperationsCounter(face: FaceBuilder): void {
  const bezel = face.addBlock({ size: [0.24, 0.12, 0.02], material: materials.fastener });
  addNameplate(bezel, { text: '00412', textHeight: 0.04 });
}

function addEmergencyTrip(face: ShapeBuilder): void {
  const escutcheon: Rod = { from: [0, 0, 0], to: [0, 0, 0.015], radius: 0.085 };
  const knob: Rod = { from: [0, 0, 0], to: [0, 0, 0.09], radius: 0.02 };
  face.addRod({ ...escutcheon, sideCount: 16, material: materials.yellow });
  face.addCylinder({ ...knob, endRadius: 0.05, material: materials.red });
  addLabel(face, { text: 'PULL TO TRIP', center: [0, -0.15, 0], textHeight: 0.028 });
}

function addSideFittings(side: FaceBuilder): void {
  const [leftX, rightX] = [-0.22, 0.26];
  addNameplate(side, {
    text: 'VACUUM\n38 kV 25 kA\n200 kV BIL',
    center: [leftX, 0.2],
    textHeight: 0.04,
    background: materials.blue,
  });
  addOperationsCounter(side.withOrigin([rightX, 0.24]));
  addEmergencyTrip(side.withOrigin([rightX, -0.04]).builder);
  addVent(side, [leftX, -0.2]);
}

/** Adds the window through which the spring charge indicator shows. */
function addIndicatorWindow(door: FaceBuilder): void {
  const frame = door.withOrigin([0, 0], -0.025).addBlock({ size: [0.42, 0.28, 0.04], material: materials.black });
  if (!door.isDetailed) return;
  const pane = frame.addDecal({ size: [0.36, 0.22], material: materials.darkPaint });
  addNameplate(pane, {
    text: 'SPRING\nCHARGED',
    textHeight: 0.034,
    background: materials.yellow,
    foreground: materials.black,
  });
}

function addMechanismHousing(builder: ShapeBuilder): void {
  const { bottomY, topY, halfDepth, halfWidth } = MECHANISM_HOUSING;
  const cabinet: Box = { center: [0, MECHANISM_CENTER_Y, 0], size: [2 * halfWidth, topY - bottomY, 2 * halfDepth] };
  const front = builder.withRotation(FACING_POSITIVE_X);
  addControlCabinet(front, { ...cabinet, conduitBottomY: PAD_TOP_Y });
  const doors = createOutdoorFace(front, getCabinetFront(cabinet));
  addIndicatorWindow(doors.withOrigin([0.42, 0.14]));
  if (!builder.isDetailed) return;
  addDangerLabel(doors.builder, [-0.42, 0.17, 0]);
  addSideFittings(createOutdoorFace(builder, [0, MECHANISM_CENTER_Y, halfWidth]));
}

function addAccessPanel(wall: FaceBuilder): void {
  const { width, height, thickness } = ACCESS_PANEL;
  const panel = wall.addBlock({ size: [width, height, thickness], material: materials.tankPaint });
  addBoltRectangle(panel.builder.withRotation(AXIS_ALONG_Z), {
    halfX: width / 2 - 0.05,
    halfZ: height / 2 - 0.04,
    countAlongX: 6,
    headRadius: 0.016,
  });
  for (const side of SIDES) addVent(panel, [side * 0.6, 0]);
}

function addRoof(builder: ShapeBuilder): void {
  const { topY, halfDepth, halfWidth } = INTERRUPTER_HOUSING;
  const { overhang, fasciaHeight, rise, ridgeHalfWidth } = ROOF;
  const eaveX = halfDepth + overhang;
  builder.withTransform([0, topY, 0]).addPlate({
    outline: [
      [-eaveX, 0],
      [eaveX, 0],
      [eaveX, fasciaHeight],
      [ridgeHalfWidth, rise],
      [-ridgeHalfWidth, rise],
      [-eaveX, fasciaHeight],
    ],
    thickness: 2 * (halfWidth + overhang),
    material: materials.tankPaint,
  });
}

function addInterrupterHousing(builder: ShapeBuilder): void {
  const { bottomY, topY, halfDepth, halfWidth } = INTERRUPTER_HOUSING;
  const housing = builder.withTransform([0, INTERRUPTER_CENTER_Y, 0]);
  housing.addBox({ size: [2 * halfDepth, topY - bottomY, 2 * halfWidth], bevel: 0.03, material: materials.tankPaint });
  addRoof(builder);
  if (!builder.isDetailed) return;
  for (const side of SIDES)
    addAccessPanel(createOutdoorFace(housing.withRotation([0, side * 90, 0]), [0, 0, halfDepth]));
}

/** An outdoor dead-tank vacuum breaker whose doors face +X. */
export const vacuumBreaker: Prototype = {
  name: 'vacuum-breaker',
  triangleBudget: { coarse: 380, detailed: 5200 },
  addShapes(builder) {
    addStand(builder);
    addMechanismHousing(builder);
    addInterrupterHousing(builder);
    addBreakerBushings(builder);
  },
  terminals: {
    input: { slot: 'main', points: getBushingTips(-1) },
    inputRoot: { slot: 'main', points: getBushingRoots(-1) },
    outputRoot: { slot: 'main', points: getBushingRoots(1) },
    output: { slot: 'main', points: getBushingTips(1) },
  },
  tagPlate: { center: [0, INTERRUPTER_CENTER_Y, INTERRUPTER_HOUSING.halfWidth], textHeight: 0.15 },
  viewHintsBySlot: {
    main: { direction: { azimuthDeg: 58, elevationDeg: 20 } },
    currentTransformer: {
      direction: { azimuthDeg: 64, elevationDeg: 22 },
      focusBounds: { min: [-0.8, 1.8, -1], max: [0.8, 3.6, 1] },
    },
  },
};
