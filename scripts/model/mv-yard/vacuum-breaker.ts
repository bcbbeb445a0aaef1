import { getDistance, type Vector } from '@/utils/vector';

import { FACING_POSITIVE_X } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getPhaseOffsets, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addBolt } from '../parts/bolts';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../parts/control-cabinet';
import { createOutdoorFace } from '../parts/face-builder';
import { addGroundPigtail } from '../parts/footing';
import { addInsulator } from '../parts/insulator';
import { addDangerLabel, addLabel } from '../parts/labels';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';

const PAD_SIZE: Vector = [1.9, 0.18, 2.5];
const PAD_TOP_Y = PAD_SIZE[1];
const LEG = { x: 0.5, z: 0.8, width: 0.09 };
const MECHANISM_HOUSING = { bottomY: 0.78, topY: 1.72, halfDepth: 0.56, halfWidth: 0.86 };
const INTERRUPTER_HOUSING = { bottomY: MECHANISM_HOUSING.topY, topY: 2.4, halfDepth: 0.68, halfWidth: 0.96 };
const ROOF = { overhang: 0.05, fasciaHeight: 0.05, rise: 0.2, ridgeHalfWidth: 0.12 };
const INTERRUPTER_CENTER_Y = (INTERRUPTER_HOUSING.bottomY + INTERRUPTER_HOUSING.topY) / 2;
const MECHANISM_CENTER_Y = (MECHANISM_HOUSING.bottomY + MECHANISM_HOUSING.topY) / 2;

/** Measured along the bushing from its root inside the roof. */
const CT_HOUSING = { bottomY: 0.14, topY: 0.42, radius: 0.225 };
const STUD_LENGTH = 0.16;

function getBushingRoots(side: number): Vector[] {
  return getPhaseOffsets(0.62).map((z) => [side * 0.38, 2.46, z]);
}

function getBushingTips(side: number): Vector[] {
  return getPhaseOffsets(0.93).map((z) => [side * 0.76, 3.68, z]);
}

function addStand(builder: ShapeBuilder): void {
  const stand = builder.withPart({ layer: 'structure' });
  const material = materials.steel;
  stand.addBox({ center: [0, PAD_TOP_Y / 2, 0], size: PAD_SIZE, material: materials.concrete });
  for (const [xSide, zSide] of CORNERS) {
    const [x, z] = [xSide * LEG.x, zSide * LEG.z];
    const from: Vector = [x, PAD_TOP_Y, z];
    const to: Vector = [x, MECHANISM_HOUSING.bottomY, z];
    if (!builder.isDetailed) {
      stand.addRibbon({ points: [from, to], radius: LEG.width * 0.6, material });
      continue;
    }
    stand.addBeam({ from, to, width: LEG.width, material });
    stand.addBox({ center: [x, PAD_TOP_Y + 0.012, z], size: [0.24, 0.024, 0.24], material });
    addBolt(stand, [x + xSide * 0.08, PAD_TOP_Y + 0.024, z + zSide * 0.08]);
    stand.addRod({
      from: [x, PAD_TOP_Y + 0.08, z],
      to: [-x, MECHANISM_HOUSING.bottomY - 0.05, z],
      radius: 0.018,
      material,
    });
  }
  const padEdgeZ = PAD_SIZE[2] / 2 + 0.02;
  addGroundPigtail(stand, [
    [LEG.x, MECHANISM_HOUSING.bottomY + 0.12, MECHANISM_HOUSING.halfWidth + 0.02],
    [LEG.x, PAD_TOP_Y + 0.06, MECHANISM_HOUSING.halfWidth + 0.02],
    [LEG.x, PAD_TOP_Y + 0.02, padEdgeZ],
    [LEG.x, 0, padEdgeZ + 0.02],
  ]);
}

function addVent(wall: ShapeBuilder, center: Vector): void {
  const face = createOutdoorFace(wall, center);
  addLouver(face, { center: [0, 0], size: [0.34, 0.22], bladeCount: 5, material: materials.tankPaint });
}

/** Adds the rating plate, operations counter, emergency trip handle and vent to the +Z face. */
function addMechanismFittings(face: ShapeBuilder): void {
  addLabel(face, {
    text: 'VACUUM\n38 kV 25 kA\n200 kV BIL',
    center: [-0.22, 0.2, 0],
    textHeight: 0.04,
    background: materials.blue,
    foreground: materials.white,
  });
  face.addBox({ center: [0.26, 0.24, 0.01], size: [0.24, 0.12, 0.02], material: materials.fastener });
  addLabel(face, {
    text: '00412',
    center: [0.26, 0.24, 0.02],
    textHeight: 0.04,
    background: materials.black,
    foreground: materials.white,
  });
  face.addRod({
    from: [0.26, -0.04, 0],
    to: [0.26, -0.04, 0.015],
    radius: 0.085,
    sideCount: 16,
    material: materials.yellow,
  });
  face.addCylinder({
    from: [0.26, -0.04, 0],
    to: [0.26, -0.04, 0.09],
    radius: 0.02,
    endRadius: 0.05,
    material: materials.red,
  });
  addLabel(face, { text: 'PULL TO TRIP', center: [0.26, -0.19, 0], textHeight: 0.028 });
  addVent(face, [-0.22, -0.2, 0]);
}

function addMechanismHousing(builder: ShapeBuilder): void {
  const { bottomY, topY, halfDepth, halfWidth } = MECHANISM_HOUSING;
  const doorSide = builder.withTransform([0, 0, 0], FACING_POSITIVE_X);
  addControlCabinet(doorSide, {
    center: [0, MECHANISM_CENTER_Y, 0],
    size: [2 * halfWidth, topY - bottomY, 2 * halfDepth],
    conduitBottomY: PAD_TOP_Y,
  });
  const doors = doorSide.withTransform([0, MECHANISM_CENTER_Y, halfDepth + CABINET_DOOR_THICKNESS]);
  doors.addBox({ center: [0.42, 0.14, -0.005], size: [0.42, 0.28, 0.04], material: materials.black });
  if (!builder.isDetailed) return;
  doors.addQuad({ center: [0.42, 0.14, 0.021], width: 0.36, height: 0.22, material: materials.darkPaint });
  addLabel(doors, {
    text: 'SPRING\nCHARGED',
    center: [0.42, 0.14, 0.021],
    textHeight: 0.034,
    background: materials.yellow,
  });
  addDangerLabel(doors, [-0.42, 0.17, 0]);
  addMechanismFittings(builder.withTransform([0, MECHANISM_CENTER_Y, halfWidth]));
}

function addAccessPanel(face: ShapeBuilder): void {
  face.addBox({ center: [0, 0, 0.008], size: [1.72, 0.52, 0.016], material: materials.tankPaint });
  const boltPlane = face.withTransform([0, 0, 0.016], [90, 0, 0]);
  for (const x of getSpacedValues(-0.81, 0.81, 6)) {
    for (const side of SIDES) addBolt(boltPlane, [x, 0, side * 0.22], 0.016);
  }
  for (const side of SIDES) addVent(face, [side * 0.6, 0, 0.016]);
}

function addInterrupterHousing(builder: ShapeBuilder): void {
  const { bottomY, topY, halfDepth, halfWidth } = INTERRUPTER_HOUSING;
  builder.addBox({
    center: [0, INTERRUPTER_CENTER_Y, 0],
    size: [2 * halfDepth, topY - bottomY, 2 * halfWidth],
    bevel: 0.03,
    material: materials.tankPaint,
  });
  const eaveX = halfDepth + ROOF.overhang;
  builder.withTransform([0, topY, 0]).addPlate({
    outline: [
      [-eaveX, 0],
      [eaveX, 0],
      [eaveX, ROOF.fasciaHeight],
      [ROOF.ridgeHalfWidth, ROOF.rise],
      [-ROOF.ridgeHalfWidth, ROOF.rise],
      [-eaveX, ROOF.fasciaHeight],
    ],
    thickness: 2 * (halfWidth + ROOF.overhang),
    material: materials.tankPaint,
  });
  if (!builder.isDetailed) return;
  for (const side of SIDES) {
    addAccessPanel(builder.withTransform([side * halfDepth, INTERRUPTER_CENTER_Y, 0], [0, side * 90, 0]));
  }
}

function addCurrentTransformer(axial: ShapeBuilder): void {
  const { bottomY, topY, radius } = CT_HOUSING;
  const housing = axial.withPart({ slot: 'currentTransformer' });
  const material = materials.aluminum;
  if (!axial.isDetailed) {
    housing.addLathe({
      profile: [
        [radius, 0],
        [radius, topY],
        [0, topY],
      ],
      sideCount: 6,
      hasSharpEdges: true,
      material,
    });
    return;
  }
  housing.addLathe({
    profile: [
      [radius, bottomY],
      [radius, topY - 0.04],
      [radius - 0.035, topY],
      [0, topY],
    ],
    sideCount: 16,
    hasSharpEdges: true,
    material,
  });
  housing.addLathe({
    profile: [
      [radius - 0.06, 0],
      [radius + 0.018, bottomY - 0.03],
      [radius + 0.018, bottomY],
      [0, bottomY],
    ],
    sideCount: 16,
    hasSharpEdges: true,
    material: materials.darkPaint,
  });
}

function addBushing(builder: ShapeBuilder, root: Vector, tip: Vector): void {
  const length = getDistance(root, tip);
  const axial = builder.withAxis(root, tip);
  const cap: Vector = [0, length - STUD_LENGTH, 0];
  addCurrentTransformer(axial);
  addInsulator(axial, {
    from: [0, CT_HOUSING.topY, 0],
    to: cap,
    radius: 0.15,
    endRadius: 0.12,
    shedCount: 8,
    fittingLength: 0.06,
  });
  axial.addRod({ from: cap, to: [0, length, 0], radius: 0.034, material: materials.copper });
}

/** An outdoor dead-tank vacuum breaker with a CT housing at the base of each roof bushing. Its doors face +X. */
export const vacuumBreaker: Prototype = {
  name: 'vacuum-breaker',
  triangleBudget: { coarse: 380, detailed: 5200 },
  addShapes(builder) {
    addStand(builder);
    addMechanismHousing(builder);
    addInterrupterHousing(builder);
    for (const side of SIDES) {
      const tips = getBushingTips(side);
      getBushingRoots(side).forEach((root, phaseIndex) => addBushing(builder, root, tips[phaseIndex]));
    }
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
