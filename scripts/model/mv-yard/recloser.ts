import { addVectors, type Vector } from '@/utils/vector';

import { createCubicPath } from '../geometry/curves';
import { FACING_POSITIVE_X } from '../geometry/rotations';
import { ShapeBuilder, type Box, type Rod } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, getCabinetFront } from '../parts/control-cabinet';
import { createOutdoorFace } from '../parts/face-builder';
import { addInsulator, type InsulatorOptions } from '../parts/insulator';
import { addLabel, addNameplate } from '../parts/labels';
import { MV_PHASE_SPACING } from '../site-plan';
import { PHASE_ZS } from './phases';

const TANK = { x: 0.55, bottomY: 5.9, height: 0.44, depth: 0.5, length: 2.76 };
const TANK_CENTER_Y = TANK.bottomY + TANK.height / 2;
const TANK_TOP_Y = TANK.bottomY + TANK.height;
const STUD = { length: 0.12, radius: 0.03 };
const CONTROL_CABINET: Box = { center: [0, 1.55, 0.35], size: [0.6, 0.8, 0.36] };

export const TOP_TERMINAL = { x: TANK.x, y: TANK_TOP_Y + 1.3 };
export const SIDE_TERMINAL = { x: TANK.x + 0.85, y: TANK_TOP_Y + 0.5 };

/** Adds one epoxy pole on the Y axis. Its collar holds the CT. */
function addInterrupterModule(pole: ShapeBuilder): void {
  const material = materials.polymer;
  const fittingLength = 0.03;
  const [collarBottomY, collarTopY] = SIDES.map((side) => SIDE_TERMINAL.y + side * 0.14);
  const topTip: Vector = [0, TOP_TERMINAL.y, 0];
  const topCap = addVectors(topTip, [0, -STUD.length, 0]);
  const sideTip: Vector = [SIDE_TERMINAL.x - TANK.x, SIDE_TERMINAL.y, 0];
  const sideCap = addVectors(sideTip, [-STUD.length, 0, 0]);
  const housings: Record<string, InsulatorOptions> = {
    driveRod: { from: [0, TANK_TOP_Y, 0], to: [0, collarBottomY + fittingLength, 0], radius: 0.2, shedCount: 4 },
    interrupter: { from: [0, collarTopY - fittingLength, 0], to: topCap, radius: 0.2, endRadius: 0.17, shedCount: 6 },
    sideBushing: { from: [0.12, SIDE_TERMINAL.y, 0], to: sideCap, radius: 0.12, endRadius: 0.095, shedCount: 6 },
  };
  for (const housing of Object.values(housings)) addInsulator(pole, { ...housing, fittingLength, material });
  pole.addCylinder({ from: [0, collarBottomY, 0], to: [0, collarTopY, 0], radius: 0.155, material });
  pole.addRod({ from: topCap, to: topTip, radius: STUD.radius, material: materials.copper });
  pole.addRod({ from: sideCap, to: sideTip, radius: STUD.radius, material: materials.copper });
}

function addTripHandle(wall: ShapeBuilder): void {
  const sleetHood: Box = { center: [-0.6, 0.08, 0.07], size: [0.42, 0.14, 0.14] };
  const lever: Rod = { from: [-0.52, 0.04, 0.08], to: [-0.66, -0.2, 0.1], radius: 0.02 };
  const ringCenter = addVectors(lever.to, [-0.03, -0.055, 0]);
  const material = materials.yellow;
  wall.addBox({ ...sleetHood, material: materials.darkPaint });
  wall.addRod({ ...lever, material });
  wall.addTorus({ center: ringCenter, axis: [0, 0, 1], radius: 0.06, tubeRadius: 0.016, sideCount: 10, material });
}

/** Adds the mechanism tank along Z, around the origin. */
function addTank(tank: ShapeBuilder): void {
  const { height, depth, length } = TANK;
  const material = materials.tankPaint;
  tank.addBox({ size: [depth, height, length], bevel: 0.06, material });
  if (!tank.isDetailed) return;
  const cover: Box = { center: [0, height / 2 - 0.01, 0], size: [depth + 0.05, 0.035, length + 0.05] };
  tank.addBox({ ...cover, material });
  const front = tank.withTransform([depth / 2, -0.01, 0], FACING_POSITIVE_X);
  addTripHandle(front);
  addNameplate(createOutdoorFace(front), { text: 'REC-1', center: [0.5, 0], textHeight: 0.14 });
}

/** Adds the channel on the pole at `poleZ`, and its two struts to the underside of the tank. */
function addHanger(hanger: ShapeBuilder, poleZ: number): void {
  const channel: Box = { center: [0.22, TANK.bottomY - 0.15, poleZ], size: [0.17, 1.1, 0.2] };
  const strutRoot: Vector = [0.25, TANK.bottomY - 0.62, poleZ];
  const material = materials.steel;
  hanger.addBox({ ...channel, material });
  for (const z of [-MV_PHASE_SPACING, MV_PHASE_SPACING * 0.8]) {
    hanger.addRod({ from: strutRoot, to: [TANK.x, TANK.bottomY + 0.02, z], radius: 0.035, material });
  }
}

/** Adds a three-phase vacuum recloser, centered on Z = 0, on the +X side of the pole at `poleZ`. */
export function addRecloser(builder: ShapeBuilder, poleZ: number): void {
  addTank(builder.withTransform([TANK.x, TANK_CENTER_Y, 0]));
  for (const z of PHASE_ZS) addInterrupterModule(builder.withTransform([TANK.x, 0, z]));
  addHanger(builder.withPart({ layer: 'structure' }), poleZ);
}

/** Adds the control cabinet at working height on the +Z side of the pole, and its cable up to the tank. */
export function addRecloserControl(pole: ShapeBuilder): void {
  addControlCabinet(pole, CONTROL_CABINET);
  addLabel(pole, {
    text: 'RECLOSER\nCONTROL',
    center: addVectors(getCabinetFront(CONTROL_CABINET), [-0.02, 0.2, 0]),
    textHeight: 0.045,
    background: materials.yellow,
  });
  const receptacle: Vector = [TANK.x, TANK.bottomY, 0.4];
  const poleClamp: Vector = [0, TANK.bottomY - 1.3, 0.19];
  const cabinetGland = addVectors(CONTROL_CABINET.center, [0, CONTROL_CABINET.size[1] / 2, -0.13]);
  const dripLoop = createCubicPath({
    from: receptacle,
    fromHandle: [0, -0.9, 0],
    to: poleClamp,
    toHandle: [0, 1, 0],
    segmentCount: 6,
  });
  pole.addRibbon({ points: [...dripLoop, cabinetGland], radius: 0.02, material: materials.black });
}
