import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS } from '../geometry/spacing';
import { materials } from '../materials';
import { addBolt } from './bolts';

export const FOOTING_HEIGHT = 0.28;

const BASE_PLATE_THICKNESS = 0.04;
const PIGTAIL_RADIUS = 0.011;

/** Adds a bare copper ground conductor along `points`, at the detailed level only. */
export function addGroundPigtail(builder: ShapeBuilder, points: readonly Vector[]): void {
  if (builder.isDetailed) builder.addRibbon({ points, radius: PIGTAIL_RADIUS, material: materials.copper });
}

/** Adds a concrete pier in the `structure` layer, with a base plate, anchor bolts and a pigtail on its +Z side. */
export function addFooting(
  builder: ShapeBuilder,
  options: { position: Vector; columnWidth: number; width?: number },
): void {
  const { position, columnWidth, width = columnWidth + 0.56 } = options;
  const footing = builder.withPart({ layer: 'structure' }).withTransform(position);
  footing.addBox({
    center: [0, FOOTING_HEIGHT / 2, 0],
    size: [width, FOOTING_HEIGHT, width],
    material: materials.concrete,
  });
  if (!builder.isDetailed) return;

  const plateWidth = columnWidth + 0.24;
  const plateTopY = FOOTING_HEIGHT + BASE_PLATE_THICKNESS;
  footing.addBox({
    center: [0, plateTopY - BASE_PLATE_THICKNESS / 2, 0],
    size: [plateWidth, BASE_PLATE_THICKNESS, plateWidth],
    material: materials.steel,
  });
  const boltOffset = plateWidth / 2 - 0.055;
  for (const [xSide, zSide] of CORNERS) addBolt(footing, [xSide * boltOffset, plateTopY, zSide * boltOffset], 0.032);

  const standoff = 2 * PIGTAIL_RADIUS;
  addGroundPigtail(footing, [
    [0, plateTopY + 0.5, columnWidth / 2 + standoff],
    [0, plateTopY + 0.08, columnWidth / 2 + standoff],
    [0, plateTopY + standoff, plateWidth / 2 + standoff],
    [0, FOOTING_HEIGHT + standoff, width / 2 + standoff],
    [0, 0, width / 2 + 2 * standoff],
  ]);
}
