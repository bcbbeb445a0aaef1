import { addVectors, type Vector } from '@/utils/vector';

import { createBentPath } from '../../geometry/curves';
import type { ProfilePoint } from '../../geometry/revolve';
import { FACING_POSITIVE_X } from '../../geometry/rotations';
import type { ShapeBuilder } from '../../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addDialGauge } from '../../parts/dial-gauge';
import { addFlange, addTubing } from '../fittings';
import { addGateValve } from '../valves';
import { COVER_TOP_Y, TANK } from './dimensions';
import { addBreather } from './oil-accessories';

const CENTER: Vector = [0.4, 6.25, -4.45];
const DRUM = { radius: 0.7, halfLength: 1.6, headDepth: 0.28 };
const SUPPORT_XS = [-0.6, 1.3];
const PIPE = { x: 0.9, y: 5.1, radius: 0.055, coverZ: -2.2 };
const BREATHER = { top: [1, 2.1, -TANK.halfZ - 0.22], height: 0.55 } as const;
const DRUM_SIDE_COUNTS = { coarse: 12, detailed: 28 };

/** On the pipe between the tank and the conservator. */
export const BUCHHOLZ_POSITION: Vector = [PIPE.x, PIPE.y, -2.85];

export const CONSERVATOR_FRONT: Vector = [CENTER[0], CENTER[1], CENTER[2] + DRUM.radius];

const { darkPaint, steel, tankPaint } = materials;

/** Adds the cylinder with its two dished heads, along X. */
function addDrumShell(drum: ShapeBuilder): void {
  const { radius, halfLength, headDepth } = DRUM;
  const head = getSpacedValues(0, Math.PI / 2, drum.isDetailed ? 5 : 3).map((angleRad): ProfilePoint => [
    radius * Math.cos(angleRad),
    halfLength + headDepth * Math.sin(angleRad),
  ]);
  const oppositeHead = head.map(([headRadius, y]): ProfilePoint => [headRadius, -y]).reverse();
  const sideCount = drum.isDetailed ? DRUM_SIDE_COUNTS.detailed : DRUM_SIDE_COUNTS.coarse;
  drum.withRotation([0, 0, -90]).addLathe({ profile: [...oppositeHead, ...head], sideCount, material: tankPaint });
}

function addOilLevelGauge(drum: ShapeBuilder): void {
  const lowLevelZone = { from: 0, to: 0.18, material: materials.red };
  addDialGauge(drum.withRotation(FACING_POSITIVE_X), {
    center: [0, 0, DRUM.halfLength + DRUM.headDepth - 0.03],
    radius: 0.21,
    reading: 0.55,
    zones: [lowLevelZone],
  });
}

function addHoldDownStrap(drum: ShapeBuilder, x: number): void {
  const [halfWidth, thickness] = [0.05, 0.015];
  drum.addCylinder({
    from: [x - halfWidth, 0, 0],
    to: [x + halfWidth, 0, 0],
    radius: DRUM.radius + thickness,
    sideCount: DRUM_SIDE_COUNTS.detailed,
    isOpenEnded: true,
    material: darkPaint,
  });
}

/** The origin is on top of the drum. */
function addAirCellPort(port: ShapeBuilder): void {
  port.addCylinder({ from: [0, -0.05, 0], to: [0, 0.1, 0], radius: 0.18, isOpenEnded: true, material: tankPaint });
  addFlange(port, { y: 0.14, radius: 0.24, boltCount: 8 });
}

function addDrum(drum: ShapeBuilder): void {
  addDrumShell(drum);
  addOilLevelGauge(drum);
  if (!drum.isDetailed) return;
  for (const x of SUPPORT_XS) addHoldDownStrap(drum, x - CENTER[0]);
  addAirCellPort(drum.withTransform([0, DRUM.radius, 0]));
}

/** Adds one bracket on the -Z wall of the tank, in the plane X = 0: an arm, the strut under it and two posts. */
function addBracket(builder: ShapeBuilder): void {
  const [, centerY, centerZ] = CENTER;
  const armY = TANK.topY - 0.25;
  const postTopY = centerY - 0.42;
  const postZs = SIDES.map((side) => centerZ + side * 0.45);
  const [outerPostZ] = postZs;
  const strutRoot: Vector = [0, armY - 1.8, -TANK.halfZ + 0.05];
  const member = { width: 0.14, material: tankPaint };
  builder.addBeam({ from: [0, armY, -TANK.halfZ], to: [0, armY, outerPostZ - 0.1], ...member, width: 0.16 });
  builder.addBeam({ from: strutRoot, to: [0, armY, outerPostZ + 0.1], ...member });
  for (const z of postZs) builder.addBeam({ from: [0, armY, z], to: [0, postTopY, z], ...member });
}

function addOilPipe(builder: ShapeBuilder): void {
  const { x, y, radius, coverZ } = PIPE;
  const corners: Vector[] = [
    [x, COVER_TOP_Y, coverZ],
    [x, y, coverZ],
    [x, y, (coverZ + CENTER[2]) / 2],
    [x, y, CENTER[2]],
    [x, CENTER[1] - DRUM.radius + 0.03, CENTER[2]],
  ];
  if (!builder.isDetailed) {
    builder.addRibbon({ points: corners, radius, material: tankPaint });
    return;
  }
  builder.addPipe({ points: createBentPath(corners, 0.22), radius, sideCount: 10, material: tankPaint });
  addFlange(builder.withTransform(corners[0]), { y: 0.04, radius: 0.13, boltCount: 6 });
  addGateValve(builder.withTransform([x, y, BUCHHOLZ_POSITION[2] - 0.55], FACING_POSITIVE_X), radius);
}

/** Adds the vent pipe from the drum, down to a breather that can be serviced from grade. */
function addVent(builder: ShapeBuilder): void {
  const [breatherX, breatherY, breatherZ] = BREATHER.top;
  const outlet = addVectors(CENTER, [DRUM.halfLength - 0.3, -DRUM.radius, 0]);
  addTubing(builder, {
    points: [outlet, [outlet[0], TANK.topY - 0.5, outlet[2]], [breatherX, breatherY + 0.4, breatherZ], BREATHER.top],
    radius: 0.02,
    material: steel,
  });
  addBreather(builder.withTransform(BREATHER.top), BREATHER.height);
}

export function addConservator(builder: ShapeBuilder): void {
  addDrum(builder.withTransform(CENTER));
  for (const x of SUPPORT_XS) addBracket(builder.withTransform([x, 0, 0]));
  addOilPipe(builder);
  addVent(builder);
}
