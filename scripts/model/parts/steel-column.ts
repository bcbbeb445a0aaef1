import { getDistance, type Vector } from '@/utils/vector';

import type { Beam, ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addFooting, FOOTING_HEIGHT } from './footing';

export const DEFAULT_COLUMN_WIDTH = 0.26;

const FLANGE_THICKNESS = 0.025;

/** Adds a square steel tube on a footing, in the `structure` layer. `height` is its top above `position`. */
export function addSteelColumn(
  builder: ShapeBuilder,
  { position, height, width = DEFAULT_COLUMN_WIDTH }: { position: Vector; height: number; width?: number },
): void {
  addFooting(builder, { position, columnWidth: width });
  builder
    .withPart({ layer: 'structure' })
    .withTransform(position)
    .addBeam({ from: [0, FOOTING_HEIGHT, 0], to: [0, height, 0], width, material: materials.steel });
}

/** Adds an I-beam in the `structure` layer: 36 triangles, or a plain box at the coarse level. */
export function addWideFlangeBeam(builder: ShapeBuilder, { from, to, width, depth = width }: Beam): void {
  const structure = builder.withPart({ layer: 'structure' });
  const material = materials.steel;
  if (!builder.isDetailed) {
    structure.addBeam({ from, to, width, depth, material });
    return;
  }
  const length = getDistance(from, to);
  const axial = structure.withAxis(from, to);
  axial.addBox({
    center: [0, length / 2, 0],
    size: [FLANGE_THICKNESS, length, depth - 2 * FLANGE_THICKNESS],
    material,
  });
  for (const side of SIDES) {
    const flangeZ = (side * (depth - FLANGE_THICKNESS)) / 2;
    axial.addBox({ center: [0, length / 2, flangeZ], size: [width, length, FLANGE_THICKNESS], material });
  }
}
