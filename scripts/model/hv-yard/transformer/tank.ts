import type { Vector } from '@/utils/vector';

import type { Outline, ShapeBuilder } from '../../geometry/shape-builder';
import { CORNERS, getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addBoltRectangle } from '../../parts/bolts';
import { addPad } from '../../parts/footing';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../../parts/ground-pigtail';
import { addLadder } from '../../parts/ladder';
import { addFlange } from '../fittings';
import { addWallValve } from '../valves';
import {
  COVER_OVERHANG,
  COVER_THICKNESS,
  COVER_TOP_Y,
  END_STIFFENER_Z,
  PAD_HALF_X,
  PAD_TOP_Y,
  STIFFENER_DEPTH,
  TANK,
} from './dimensions';
import { addPressureReliefDevice } from './oil-accessories';

const PAD_HALF_Z = 4.4;
const SKID = { zs: getSpacedValues(-2.6, 2.6, 4), overhang: 0.25, width: 0.3 };
const STIFFENER = {
  zs: getSpacedValues(-END_STIFFENER_Z, END_STIFFENER_Z, 8),
  width: 0.18,
  bottomY: TANK.bottomY + COVER_THICKNESS,
  topY: TANK.topY - 0.12,
  chamferHeight: 0.18,
};
const JACKING_PAD = {
  x: TANK.halfX - 0.2,
  y: TANK.bottomY + 0.45,
  reach: 0.32,
  height: 0.4,
  toeHeight: 0.06,
  width: 0.2,
};
const GROUND_PAD = { x: 0.95, y: 1, size: [0.12, 0.12, 0.04] } as const;
const COVER_BOLT_INSET = 0.07;
const DRAIN_VALVE = {
  position: [-0.85, TANK.bottomY + 0.28, TANK.halfZ],
  pipeRadius: 0.055,
  stubLength: 0.46,
  valveDistance: 0.3,
} as const;

const { darkPaint, steel, tankPaint } = materials;

function addSkids(builder: ShapeBuilder): void {
  const size: Vector = [2 * (TANK.halfX + SKID.overhang), TANK.bottomY - PAD_TOP_Y, SKID.width];
  for (const z of SKID.zs) builder.addStandingBox({ base: [0, PAD_TOP_Y, z], size, material: darkPaint });
}

/** Adds the walls, between a base plate and a cover of the same size. */
function addShell(builder: ShapeBuilder): void {
  const { halfX, halfZ, bottomY, topY } = TANK;
  builder.addStandingBox({
    base: [0, bottomY, 0],
    size: [2 * halfX, topY - bottomY, 2 * halfZ],
    bevel: 0.07,
    material: tankPaint,
  });
  const plateSize: Vector = [2 * (halfX + COVER_OVERHANG), COVER_THICKNESS, 2 * (halfZ + COVER_OVERHANG)];
  for (const y of [bottomY, topY]) builder.addStandingBox({ base: [0, y, 0], size: plateSize, material: tankPaint });
}

function addStiffeners(builder: ShapeBuilder): void {
  const { zs, width, bottomY, topY, chamferHeight } = STIFFENER;
  const outline: Outline = [
    [0, bottomY],
    [STIFFENER_DEPTH, bottomY],
    [STIFFENER_DEPTH, topY - chamferHeight],
    [0, topY],
  ];
  for (const side of SIDES) {
    for (const z of zs) {
      const stiffener = builder.withTransform([side * TANK.halfX, 0, z], [0, side > 0 ? 0 : 180, 0]);
      stiffener.addPlate({ outline, thickness: width, material: tankPaint });
    }
  }
}

function addJackingPads(builder: ShapeBuilder): void {
  const { x, y, reach, height, toeHeight, width } = JACKING_PAD;
  const outline: Outline = [
    [0, 0],
    [reach, 0],
    [reach, toeHeight],
    [0, height],
  ];
  for (const [xSide, zSide] of CORNERS) {
    const pad = builder.withTransform([xSide * x, y, zSide * TANK.halfZ], [0, -zSide * 90, 0]);
    pad.addPlate({ outline, thickness: width, material: tankPaint });
  }
}

/** Adds the ground pad on the end wall at the Z side `side`, with its lead. The two are at opposite corners. */
function addTankGround(builder: ShapeBuilder, side: number): void {
  const x = side * GROUND_PAD.x;
  const wallZ = side * (TANK.halfZ + PIGTAIL_STANDOFF);
  const [padY, padEdgeZ] = [PAD_TOP_Y + PIGTAIL_STANDOFF, side * (PAD_HALF_Z + PIGTAIL_STANDOFF)];
  const center: Vector = [x, GROUND_PAD.y, wallZ];
  builder.addBox({ center, size: GROUND_PAD.size, material: materials.copper });
  addGroundPigtail(builder, [
    center,
    [x, TANK.bottomY + 0.15, wallZ + side * 0.2],
    [x, padY, wallZ + side * 0.3],
    [x, padY, padEdgeZ],
    [x, 0, padEdgeZ],
  ]);
}

function addLiftingEyes(cover: ShapeBuilder): void {
  for (const [xSide, zSide] of CORNERS) {
    const center: Vector = [xSide * (TANK.halfX - 0.14), 0.08, zSide * (TANK.halfZ - 0.16)];
    cover.addTorus({ center, axis: [1, 0, 0], radius: 0.085, tubeRadius: 0.028, sideCount: 10, material: tankPaint });
  }
}

function addManhole(manhole: ShapeBuilder): void {
  manhole.addCylinder({ from: [0, 0, 0], to: [0, 0.08, 0], radius: 0.3, isOpenEnded: true, material: tankPaint });
  addFlange(manhole, { y: 0.12, radius: 0.37, boltCount: 10 });
}

function addCoverFittings(cover: ShapeBuilder): void {
  const [halfX, halfZ] = [TANK.halfX, TANK.halfZ].map((half) => half + COVER_OVERHANG - COVER_BOLT_INSET);
  addBoltRectangle(cover, { halfX, halfZ, countAlongX: 8, countAlongZ: 15, headRadius: 0.028 });
  addLiftingEyes(cover);
  addManhole(cover.withTransform([0.1, 0, 2.62]));
  addPressureReliefDevice(cover.withTransform([-0.75, 0, 2.8]), 0.2);
}

function addAccessLadder(builder: ShapeBuilder): void {
  addLadder(builder.withTransform([0.1, 0, -TANK.halfZ - COVER_OVERHANG - 0.03]), {
    width: 0.44,
    bottomY: TANK.bottomY,
    topY: COVER_TOP_Y,
    rungYs: getSpacedValues(TANK.bottomY + 0.3, TANK.topY - 0.15, 12),
    railRadius: 0.022,
    rungRadius: 0.014,
    material: steel,
  });
}

export function addTank(builder: ShapeBuilder): void {
  addPad(builder, [2 * PAD_HALF_X, PAD_TOP_Y, 2 * PAD_HALF_Z]);
  addSkids(builder);
  addShell(builder);
  addStiffeners(builder);
  if (!builder.isDetailed) return;
  addJackingPads(builder);
  for (const side of SIDES) addTankGround(builder, side);
  addCoverFittings(builder.withTransform([0, COVER_TOP_Y, 0]));
  addWallValve(builder, DRAIN_VALVE);
  addAccessLadder(builder);
}
