import type { Vector } from '@/utils/vector';

import { createBentPath } from '../../geometry/curves';
import type { ProfilePoint } from '../../geometry/revolve';
import { FACING_POSITIVE_X } from '../../geometry/rotations';
import type { ShapeBuilder } from '../../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addDialGauge } from '../../parts/dial-gauge';
import { addFlange, addGateValve, addTubing } from '../fittings';
import { COVER_TOP_Y, TANK } from './dimensions';

const CENTER: Vector = [0.4, 6.25, -4.45];
const DRUM = { radius: 0.7, halfLength: 1.6, headDepth: 0.28 };
const SUPPORT_XS = [-0.6, 1.3];
const PIPE = { x: 0.9, y: 5.1, radius: 0.055, coverZ: -2.2 };

/** On the pipe between the tank and the conservator. */
export const BUCHHOLZ_POSITION: Vector = [PIPE.x, PIPE.y, -2.85];

export const CONSERVATOR_FRONT: Vector = [CENTER[0], CENTER[1], CENTER[2] + DRUM.radius];

const { darkPaint, steel, tankPaint } = materials;

function addDrum(builder: ShapeBuilder): void {
  const { radius, halfLength, headDepth } = DRUM;
  const head = getSpacedValues(0, Math.PI / 2, builder.isDetailed ? 5 : 3).map((angleRad): ProfilePoint => [
    radius * Math.cos(angleRad),
    halfLength + headDepth * Math.sin(angleRad),
  ]);
  const oppositeHead = head.map(([headRadius, y]): ProfilePoint => [headRadius, -y]).reverse();
  const sideCount = builder.isDetailed ? 28 : 12;
  builder
    .withTransform(CENTER, [0, 0, -90])
    .addLathe({ profile: [...oppositeHead, ...head], sideCount, material: tankPaint });
  const drum = builder.withTransform(CENTER);
  const oilLevelZones = [{ from: 0, to: 0.18, material: materials.red }];
  addDialGauge(drum.withTransform([halfLength + headDepth - 0.03, 0, 0], FACING_POSITIVE_X), {
    center: [0, 0, 0],
    radius: 0.21,
    reading: 0.55,
    zones: oilLevelZones,
  });
  if (!builder.isDetailed) return;

  for (const x of SUPPORT_XS.map((supportX) => supportX - CENTER[0])) {
    drum.addCylinder({
      from: [x - 0.05, 0, 0],
      to: [x + 0.05, 0, 0],
      radius: radius + 0.015,
      sideCount,
      isOpenEnded: true,
      material: darkPaint,
    });
  }
  drum.addCylinder({
    from: [0, radius - 0.05, 0],
    to: [0, radius + 0.1, 0],
    radius: 0.18,
    isOpenEnded: true,
    material: tankPaint,
  });
  addFlange(drum, { y: radius + 0.14, radius: 0.24, boltCount: 8 });
}

/** Adds one bracket on the -Z wall of the tank, in the plane X = 0. */
function addBracket(builder: ShapeBuilder): void {
  const [, centerY, centerZ] = CENTER;
  const armY = TANK.topY - 0.25;
  const postOffset = 0.45;
  const member = { width: 0.14, material: tankPaint };
  builder.addBeam({ from: [0, armY, -TANK.halfZ], to: [0, armY, centerZ - postOffset - 0.1], ...member, width: 0.16 });
  builder.addBeam({ from: [0, armY - 1.8, -TANK.halfZ + 0.05], to: [0, armY, centerZ - postOffset + 0.1], ...member });
  for (const z of SIDES.map((side) => centerZ + side * postOffset)) {
    builder.addBeam({ from: [0, armY, z], to: [0, centerY - 0.42, z], ...member });
  }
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

/** Adds a silica gel breather that hangs from the origin. */
export function addBreather(builder: ShapeBuilder, height: number): void {
  if (!builder.isDetailed) return;
  const radius = height * 0.2;
  builder.addCylinder({ from: [0, -height, 0], to: [0, 0, 0], radius, isOpenEnded: true, material: materials.oil });
  for (const y of [-height, 0]) {
    builder.addCylinder({
      from: [0, y - 0.03, 0],
      to: [0, y + 0.03, 0],
      radius: radius * 1.15,
      material: materials.aluminum,
    });
  }
}

export function addConservator(builder: ShapeBuilder): void {
  addDrum(builder);
  for (const x of SUPPORT_XS) addBracket(builder.withTransform([x, 0, 0]));
  addOilPipe(builder);

  const breatherTop: Vector = [1, 2.1, -TANK.halfZ - 0.22];
  const ventX = CENTER[0] + DRUM.halfLength - 0.3;
  addTubing(builder, {
    points: [
      [ventX, CENTER[1] - DRUM.radius, CENTER[2]],
      [ventX, 4, CENTER[2]],
      [breatherTop[0], 2.5, breatherTop[2]],
      breatherTop,
    ],
    radius: 0.02,
    material: steel,
  });
  addBreather(builder.withTransform(breatherTop), 0.55);
}
