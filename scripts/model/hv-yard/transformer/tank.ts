import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../../geometry/shape-builder';
import { CORNERS, getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addBolt } from '../../parts/bolts';
import { addGroundPigtail } from '../../parts/footing';
import { addLadder } from '../../parts/ladder';
import { addFlange, addGateValve } from '../fittings';
import { COVER_TOP_Y, PAD_HALF_X, PAD_TOP_Y, STIFFENER_DEPTH, TANK } from './dimensions';

const PAD_SIZE: Vector = [2 * PAD_HALF_X, PAD_TOP_Y, 8.8];
const COVER_OVERHANG = 0.17;
const STIFFENER_ZS = getSpacedValues(-2.85, 2.85, 8);
const TANK_HEIGHT = TANK.topY - TANK.bottomY;
const TANK_CENTER_Y = TANK.bottomY + TANK_HEIGHT / 2;

const { darkPaint, steel, tankPaint } = materials;

function addBase(builder: ShapeBuilder): void {
  builder
    .withPart({ layer: 'structure' })
    .addBox({ center: [0, PAD_TOP_Y / 2, 0], size: PAD_SIZE, material: materials.concrete });
  const skidHeight = TANK.bottomY - PAD_TOP_Y;
  for (const z of getSpacedValues(-2.6, 2.6, 4)) {
    builder.addBox({
      center: [0, PAD_TOP_Y + skidHeight / 2, z],
      size: [2 * TANK.halfX + 0.5, skidHeight, 0.3],
      material: darkPaint,
    });
  }
  if (!builder.isDetailed) return;
  for (const [xSide, zSide] of CORNERS) {
    const jackingPad = builder.withTransform(
      [xSide * (TANK.halfX - 0.2), TANK.bottomY + 0.45, zSide * TANK.halfZ],
      [0, -zSide * 90, 0],
    );
    jackingPad.addPlate({
      outline: [
        [0, 0],
        [0.32, 0],
        [0.32, 0.06],
        [0, 0.4],
      ],
      thickness: 0.2,
      material: tankPaint,
    });
  }
  for (const side of SIDES) {
    const [x, wallZ, padEdgeZ] = [side * 0.95, side * (TANK.halfZ + 0.02), side * (PAD_SIZE[2] / 2 + 0.02)];
    builder.addBox({ center: [x, 1, wallZ], size: [0.12, 0.12, 0.04], material: materials.copper });
    addGroundPigtail(builder, [
      [x, 1, wallZ],
      [x, 0.85, wallZ + side * 0.2],
      [x, PAD_TOP_Y + 0.02, wallZ + side * 0.3],
      [x, PAD_TOP_Y + 0.02, padEdgeZ],
      [x, 0, padEdgeZ],
    ]);
  }
}

function addWalls(builder: ShapeBuilder): void {
  const { halfX, halfZ } = TANK;
  builder.addBox({
    center: [0, TANK_CENTER_Y, 0],
    size: [2 * halfX, TANK_HEIGHT, 2 * halfZ],
    bevel: 0.07,
    material: tankPaint,
  });
  for (const y of [TANK.bottomY + 0.04, COVER_TOP_Y - 0.04]) {
    builder.addBox({
      center: [0, y, 0],
      size: [2 * (halfX + COVER_OVERHANG), 0.08, 2 * (halfZ + COVER_OVERHANG)],
      material: tankPaint,
    });
  }
  const [bottomY, topY] = [TANK.bottomY + 0.08, TANK.topY - 0.12];
  for (const side of SIDES) {
    for (const z of STIFFENER_ZS) {
      builder.withTransform([side * halfX, 0, z], [0, side > 0 ? 0 : 180, 0]).addPlate({
        outline: [
          [0, bottomY],
          [STIFFENER_DEPTH, bottomY],
          [STIFFENER_DEPTH, topY - 0.18],
          [0, topY],
        ],
        thickness: 0.18,
        material: tankPaint,
      });
    }
  }
}

/** Adds a spring-loaded pressure relief device that stands on the origin, with its yellow operation indicator. */
export function addPressureReliefDevice(builder: ShapeBuilder, radius: number): void {
  if (!builder.isDetailed) return;
  builder.addLathe({
    profile: [
      [radius * 0.7, 0],
      [radius * 0.7, 0.08],
      [radius, 0.08],
      [radius, 0.19],
      [radius * 0.6, 0.24],
      [0, 0.24],
    ],
    sideCount: 12,
    hasSharpEdges: true,
    material: darkPaint,
  });
  builder.addRod({ from: [0, 0.24, 0], to: [0, 0.32, 0], radius: 0.022, material: materials.yellow });
}

function addCoverFittings(builder: ShapeBuilder): void {
  const cover = builder.withTransform([0, COVER_TOP_Y, 0]);
  const [boltX, boltZ] = [TANK.halfX, TANK.halfZ].map((half) => half + COVER_OVERHANG - 0.07);
  for (const side of SIDES) {
    for (const z of getSpacedValues(-boltZ, boltZ, 15)) addBolt(cover, [side * boltX, 0, z], 0.028);
    for (const x of getSpacedValues(-boltX, boltX, 8).slice(1, -1)) addBolt(cover, [x, 0, side * boltZ], 0.028);
  }
  for (const [xSide, zSide] of CORNERS) {
    const liftingEyeCenter: Vector = [xSide * (TANK.halfX - 0.14), 0.08, zSide * (TANK.halfZ - 0.16)];
    cover.addTorus({
      center: liftingEyeCenter,
      axis: [1, 0, 0],
      radius: 0.085,
      tubeRadius: 0.028,
      sideCount: 10,
      material: tankPaint,
    });
  }
  const manhole = cover.withTransform([0.1, 0, 2.62]);
  manhole.addCylinder({ from: [0, 0, 0], to: [0, 0.08, 0], radius: 0.3, isOpenEnded: true, material: tankPaint });
  addFlange(manhole, { y: 0.12, radius: 0.37, boltCount: 10 });
  addPressureReliefDevice(cover.withTransform([-0.75, 0, 2.8]), 0.2);
}

function addDrainValve(builder: ShapeBuilder): void {
  const outlet = builder.withTransform([-0.85, TANK.bottomY + 0.28, TANK.halfZ], [0, -90, 0]);
  outlet.addRod({ from: [0, 0, 0], to: [0.46, 0, 0], radius: 0.055, material: tankPaint });
  addGateValve(outlet.withTransform([0.3, 0, 0]), 0.055);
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
  addBase(builder);
  addWalls(builder);
  if (!builder.isDetailed) return;
  addCoverFittings(builder);
  addDrainValve(builder);
  addAccessLadder(builder);
}
