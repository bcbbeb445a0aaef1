import { CylinderGeometry, MathUtils, Shape, ShapeGeometry, Vector2 } from 'three';

import { interpolateLinear } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import { FACING_NEGATIVE_Z } from '../geometry/rotations';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { createOutdoorFace, FaceBuilder } from '../parts/face-builder';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../parts/ground-pigtail';
import type { Prototype } from '../placement';
import { BUILDING, PARTITION_X } from './building-layout';
import { addEntranceWallFixtures, addGableWallFixtures, roofing } from './wall-fixtures';

const siding: Material = { color: '#BDBCB6', gloss: 0.3, finish: 'paint' };
const roofSeam: Material = { ...roofing, color: '#3F566A' };

const RIB_PITCH = 0.4;
const TRIM_WIDTH = 0.06;
const ROOF = { length: BUILDING.length + 0.36, halfWidth: BUILDING.width / 2 + 0.2, thickness: 0.07, seamPitch: 0.6 };
const ROOF_PITCH_RAD = Math.atan2(BUILDING.ridgeY - BUILDING.eaveY, BUILDING.width / 2);
const RIDGE_CAP: Box = { center: [0, BUILDING.ridgeY + ROOF.thickness, 0], size: [ROOF.length + 0.02, 0.1, 0.3] };
const PARTITION_SIZE: Vector = [0.1, BUILDING.eaveY - BUILDING.floorY, BUILDING.width - 0.1];

interface WallOptions {
  width: number;
  /** Height at the center. */
  peakY: number;
}

/** Returns a shallow vertical ridge that faces +Z. */
function createRibGeometry(height: number): CylinderGeometry {
  const halfWidth = 0.06;
  return new CylinderGeometry(halfWidth, halfWidth, height, 2, 1, true, -Math.PI / 2, Math.PI).scale(1, 1, 0.35);
}

function addRibbedSiding(wall: ShapeBuilder, { width, peakY }: WallOptions): void {
  const { floorY, eaveY } = BUILDING;
  const halfWidth = width / 2;
  const outline = [
    [-halfWidth, floorY],
    [halfWidth, floorY],
    [halfWidth, eaveY],
    [0, peakY],
    [-halfWidth, eaveY],
  ];
  wall.addGeometry(new ShapeGeometry(new Shape(outline.map(([x, y]) => new Vector2(x, y)))), siding);
  if (!wall.isDetailed) return;
  for (const x of getSpacedValues(-halfWidth, halfWidth, Math.round(width / RIB_PITCH) + 1).slice(1, -1)) {
    const topY = interpolateLinear(peakY, eaveY, Math.abs(x) / halfWidth);
    wall.addGeometry(createRibGeometry(topY - floorY).translate(x, (floorY + topY) / 2, 0), siding);
  }
}

/** Bonds the siding at `x` to the ground grid, over the base trim. */
function addWallGround(wall: ShapeBuilder, x: number): void {
  const clamp: Vector = [x, BUILDING.floorY + 0.2, PIGTAIL_STANDOFF];
  addGroundPigtail(wall, [clamp, [x, BUILDING.floorY, TRIM_WIDTH], [x, 0, TRIM_WIDTH]]);
}

/** Adds one wall on its foundation, from grade up, and returns its outer face. */
function addWall(wall: ShapeBuilder, { width, peakY }: WallOptions): FaceBuilder {
  const { floorY, eaveY } = BUILDING;
  const cornerTrim: Rod = { from: [width / 2, floorY, 0], to: [width / 2, eaveY, 0], radius: TRIM_WIDTH };
  addRibbedSiding(wall, { width, peakY });
  wall.addQuad({ center: [0, floorY / 2, 0], width, height: floorY, material: materials.concrete });
  wall.addStraightRibbon({ ...cornerTrim, material: roofing });
  const face = createOutdoorFace(wall);
  if (!wall.isDetailed) return face;

  const baseTrimSize: Vector = [width, TRIM_WIDTH, 0.035];
  face.addBlock({ center: [0, floorY], size: baseTrimSize, material: roofing });
  addWallGround(wall, width / 2 - 0.6);
  return face;
}

function addWalls(shell: ShapeBuilder): void {
  const { length, width, eaveY, ridgeY } = BUILDING;
  const [entranceWall] = [0, 180].map((angleDeg) =>
    addWall(shell.withRotation([0, angleDeg, 0]).withTransform([0, 0, width / 2]), { width: length, peakY: eaveY }),
  );
  const [gableWall] = [90, 270].map((angleDeg) =>
    addWall(shell.withRotation([0, angleDeg, 0]).withTransform([0, 0, length / 2]), { width, peakY: ridgeY }),
  );
  addEntranceWallFixtures(entranceWall);
  addGableWallFixtures(gableWall);
}

/** Adds the half of the standing-seam roof that drains toward +Z. */
function addRoofSlope(builder: ShapeBuilder): void {
  const { length, halfWidth, thickness, seamPitch } = ROOF;
  const slopeLength = halfWidth / Math.cos(ROOF_PITCH_RAD);
  const slope = builder.withTransform([0, BUILDING.ridgeY, 0], [MathUtils.radToDeg(ROOF_PITCH_RAD), 0, 0]);
  slope.addStandingBox({ base: [0, 0, slopeLength / 2], size: [length, thickness, slopeLength], material: roofing });
  const seamY = thickness + 0.02;
  for (const x of getSpacedValues(-length / 2, length / 2, Math.round(length / seamPitch) + 1)) {
    slope.addStraightRibbon({ from: [x, seamY, 0], to: [x, seamY, slopeLength], radius: 0.028, material: roofSeam });
  }
}

/** Adds the gutter of the +Z eave, with a downspout at each end. */
function addGutter(builder: ShapeBuilder): void {
  const y = BUILDING.ridgeY - ROOF.halfWidth * Math.tan(ROOF_PITCH_RAD) - 0.03;
  const z = ROOF.halfWidth + 0.04;
  const wallZ = BUILDING.width / 2 + 0.07;
  builder.addBox({ center: [0, y, z], size: [ROOF.length, 0.11, 0.12], material: materials.white });
  for (const side of SIDES) {
    const x = side * (BUILDING.length / 2 - 0.2);
    const outlet: Vector = [x, 0.06, wallZ + 0.2];
    const downspout: Vector[] = [[x, y, z], [x, y - 0.35, wallZ], [x, 0.2, wallZ], outlet];
    builder.addRibbon({ points: downspout, radius: 0.04, material: materials.white });
  }
}

export const buildingShell: Prototype = {
  name: 'building-shell',
  triangleBudget: { coarse: 700, detailed: 3000 },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 58, elevationDeg: 24 } } },
  addShapes(builder) {
    const shell = builder.withPart({ layer: 'building' });
    addWalls(shell);
    for (const half of [shell, shell.withRotation(FACING_NEGATIVE_Z)]) {
      addRoofSlope(half);
      addGutter(half);
    }
    shell.addBox({ ...RIDGE_CAP, material: roofing });
    shell.addStandingBox({ base: [PARTITION_X, BUILDING.floorY, 0], size: PARTITION_SIZE, material: siding });
  },
};
