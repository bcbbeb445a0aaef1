import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addBoltRectangle } from './bolts';
import { addGroundPigtail, PIGTAIL_RADIUS } from './ground-pigtail';

export const FOOTING_HEIGHT = 0.28;

// Margins are measured from the faces of the column.
const PIER_MARGIN = 0.28;
const BASE_PLATE = { margin: 0.12, thickness: 0.04, boltInset: 0.055 };
export const BASE_PLATE_TOP_Y = FOOTING_HEIGHT + BASE_PLATE.thickness;

/** Adds a concrete slab in the `structure` layer, on grade around the origin. */
export function addPad(builder: ShapeBuilder, size: Vector): void {
  builder.withPart({ layer: 'structure' }).addStandingBox({ size, material: materials.concrete });
}

function addBasePlate(footing: ShapeBuilder, columnWidth: number): void {
  const width = columnWidth + 2 * BASE_PLATE.margin;
  const boltOffset = width / 2 - BASE_PLATE.boltInset;
  footing.addStandingBox({
    base: [0, FOOTING_HEIGHT, 0],
    size: [width, BASE_PLATE.thickness, width],
    material: materials.steel,
  });
  const anchorBolts = { halfX: boltOffset, halfZ: boltOffset, headRadius: 0.032 };
  addBoltRectangle(footing.withTransform([0, BASE_PLATE_TOP_Y, 0]), anchorBolts);
}

/** Adds the pigtail down the +Z face of the column, and over the edges of the base plate and the pier. */
function addColumnGround(footing: ShapeBuilder, columnWidth: number, pierWidth: number): void {
  const standoff = 2 * PIGTAIL_RADIUS;
  const [columnZ, pierZ] = [columnWidth / 2 + standoff, pierWidth / 2 + standoff];
  addGroundPigtail(footing, [
    [0, BASE_PLATE_TOP_Y + 0.5, columnZ],
    [0, BASE_PLATE_TOP_Y + 0.08, columnZ],
    [0, BASE_PLATE_TOP_Y + standoff, columnZ + BASE_PLATE.margin],
    [0, FOOTING_HEIGHT + standoff, pierZ],
    [0, 0, pierZ + standoff],
  ]);
}

/** Adds a concrete pier in the `structure` layer, with the base plate and ground of the column that stands on it. */
export function addFooting(
  builder: ShapeBuilder,
  options: { position: Vector; columnWidth: number; width?: number },
): void {
  const { position, columnWidth, width = columnWidth + 2 * PIER_MARGIN } = options;
  const footing = builder.withPart({ layer: 'structure' }).withTransform(position);
  addPad(footing, [width, FOOTING_HEIGHT, width]);
  if (!builder.isDetailed) return;
  addBasePlate(footing, columnWidth);
  addColumnGround(footing, columnWidth, width);
}
