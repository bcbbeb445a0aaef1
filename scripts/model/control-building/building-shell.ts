import { CylinderGeometry, MathUtils, Shape, ShapeGeometry, Vector2 } from 'three';

import { interpolateLinear } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { DECAL_LIFT, FaceBuilder } from '../parts/face-builder';
import { addGroundPigtail } from '../parts/footing';
import type { Prototype } from '../placement';
import { BUILDING, PARTITION_X } from './building-layout';
import { addEntranceWallFixtures, addGableWallFixtures, roofing } from './wall-fixtures';

const siding: Material = { color: '#BDBCB6', gloss: 0.3, finish: 'paint' };
const roofSeam: Material = { ...roofing, color: '#3F566A' };

const RIB_PITCH = 0.4;
const SEAM_PITCH = 0.6;
const ROOF = { eaveOverhang: 0.2, gableOverhang: 0.18, thickness: 0.07 };

/** Returns a shallow vertical ridge that faces +Z. */
function createRibGeometry(height: number): CylinderGeometry {
  const halfWidth = 0.06;
  return new CylinderGeometry(halfWidth, halfWidth, height, 2, 1, true, -Math.PI / 2, Math.PI).scale(1, 1, 0.35);
}

/** Adds one wall on its foundation, from grade up, and returns its outer face. `peakY` is its height at the center. */
function addWall(builder: ShapeBuilder, { width, peakY }: { width: number; peakY: number }): FaceBuilder {
  const { floorY, eaveY } = BUILDING;
  const halfWidth = width / 2;
  const outline = [
    [-halfWidth, floorY],
    [halfWidth, floorY],
    [halfWidth, eaveY],
    [0, peakY],
    [-halfWidth, eaveY],
  ];
  builder.addGeometry(new ShapeGeometry(new Shape(outline.map(([x, y]) => new Vector2(x, y)))), siding);
  builder.addQuad({ center: [0, floorY / 2, 0], width, height: floorY, material: materials.concrete });
  builder.addRibbon({
    points: [
      [halfWidth, floorY, 0],
      [halfWidth, eaveY, 0],
    ],
    radius: 0.06,
    material: roofing,
  });
  const face = new FaceBuilder(builder, DECAL_LIFT.outdoor);
  if (!builder.isDetailed) return face;

  face.addBlock({ center: [0, floorY], size: [width, 0.06, 0.035], material: roofing });
  for (const x of getSpacedValues(-halfWidth, halfWidth, Math.round(width / RIB_PITCH) + 1).slice(1, -1)) {
    const topY = interpolateLinear(peakY, eaveY, Math.abs(x) / halfWidth);
    builder.addGeometry(createRibGeometry(topY - floorY).translate(x, (floorY + topY) / 2, 0), siding);
  }
  addGroundPigtail(builder, [
    [halfWidth - 0.6, floorY + 0.2, 0.02],
    [halfWidth - 0.6, floorY, 0.06],
    [halfWidth - 0.6, 0, 0.06],
  ]);
  return face;
}

/** Adds the half of the standing-seam roof that drains toward +Z, with its gutter and downspouts. */
function addRoofSlope(builder: ShapeBuilder): void {
  const { length, width, eaveY, ridgeY } = BUILDING;
  const pitchRad = Math.atan2(ridgeY - eaveY, width / 2);
  const edgeZ = width / 2 + ROOF.eaveOverhang;
  const slopeLength = edgeZ / Math.cos(pitchRad);
  const roofLength = length + 2 * ROOF.gableOverhang;
  const slope = builder.withTransform([0, ridgeY, 0], [MathUtils.radToDeg(pitchRad), 0, 0]);
  slope.addBox({
    center: [0, ROOF.thickness / 2, slopeLength / 2],
    size: [roofLength, ROOF.thickness, slopeLength],
    material: roofing,
  });
  const seamY = ROOF.thickness + 0.02;
  for (const x of getSpacedValues(-roofLength / 2, roofLength / 2, Math.round(roofLength / SEAM_PITCH) + 1)) {
    slope.addRibbon({
      points: [
        [x, seamY, 0],
        [x, seamY, slopeLength],
      ],
      radius: 0.028,
      material: roofSeam,
    });
  }

  const gutterY = ridgeY - edgeZ * Math.tan(pitchRad) - 0.03;
  builder.addBox({ center: [0, gutterY, edgeZ + 0.04], size: [roofLength, 0.11, 0.12], material: materials.white });
  for (const side of SIDES) {
    const x = side * (length / 2 - 0.2);
    const wallZ = width / 2 + 0.07;
    const points: Vector[] = [
      [x, gutterY, edgeZ + 0.04],
      [x, gutterY - 0.35, wallZ],
      [x, 0.2, wallZ],
      [x, 0.06, wallZ + 0.2],
    ];
    builder.addRibbon({ points, radius: 0.04, material: materials.white });
  }
}

export const buildingShell: Prototype = {
  name: 'building-shell',
  triangleBudget: { coarse: 700, detailed: 3000 },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 58, elevationDeg: 24 } } },
  addShapes(builder) {
    const { length, width, floorY, eaveY, ridgeY } = BUILDING;
    const shell = builder.withPart({ layer: 'building' });
    const [front, rear, loadSide, lineSide] = [0, 180, 90, 270].map((angleDeg) =>
      shell.withTransform([0, 0, 0], [0, angleDeg, 0]),
    );
    const [entranceWall] = [front, rear].map((side) =>
      addWall(side.withTransform([0, 0, width / 2]), { width: length, peakY: eaveY }),
    );
    const [gableWall] = [loadSide, lineSide].map((side) =>
      addWall(side.withTransform([0, 0, length / 2]), { width, peakY: ridgeY }),
    );
    addEntranceWallFixtures(entranceWall);
    addGableWallFixtures(gableWall);
    addRoofSlope(front);
    addRoofSlope(rear);
    shell.addBox({
      center: [0, ridgeY + ROOF.thickness, 0],
      size: [length + 2 * ROOF.gableOverhang + 0.02, 0.1, 0.3],
      material: roofing,
    });
    shell.addBox({
      center: [PARTITION_X, (floorY + eaveY) / 2, 0],
      size: [0.1, eaveY - floorY, width - 0.1],
      material: siding,
    });
  },
};
