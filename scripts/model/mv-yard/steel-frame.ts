import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getConsecutivePairs, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addSteelColumn, addWideFlangeBeam } from '../parts/steel-column';

/** Distance from the bay's center line to each column. */
export const FRAME_COLUMN_Z = 1.6;
/** Section of the columns and beams. */
export const FRAME_MEMBER_WIDTH = 0.2;

const BEAM_OVERHANG = 0.18;
const COLUMN_INNER_FACE_Z = FRAME_COLUMN_Z - FRAME_MEMBER_WIDTH / 2;
const TRUSS_DEPTH = 0.45;
const TRUSS_NODE_COUNT = 9;

/** Returns the ends of a member between the two columns. */
function getClearSpan(y: number): { from: Vector; to: Vector } {
  return { from: [0, y, -COLUMN_INNER_FACE_Z], to: [0, y, COLUMN_INNER_FACE_Z] };
}

/** Adds two columns in the YZ plane, capped by a beam whose top is at `topY`. */
export function addPortalFrame(builder: ShapeBuilder, topY: number): void {
  for (const side of SIDES) {
    addSteelColumn(builder, {
      position: [0, 0, side * FRAME_COLUMN_Z],
      height: topY - FRAME_MEMBER_WIDTH,
      width: FRAME_MEMBER_WIDTH,
    });
  }
  const beamY = topY - FRAME_MEMBER_WIDTH / 2;
  const beamEndZ = FRAME_COLUMN_Z + BEAM_OVERHANG;
  addWideFlangeBeam(builder, { from: [0, beamY, -beamEndZ], to: [0, beamY, beamEndZ], width: FRAME_MEMBER_WIDTH });
}

/** Adds a beam between the columns of a portal frame, centered on `y`. */
export function addFrameRail(builder: ShapeBuilder, y: number): void {
  addWideFlangeBeam(builder, { ...getClearSpan(y), width: FRAME_MEMBER_WIDTH, depth: 0.15 });
}

/** Adds a portal frame with a Warren truss under its beam. */
export function addTrussedFrame(builder: ShapeBuilder, topY: number): void {
  addPortalFrame(builder, topY);
  const structure = builder.withPart({ layer: 'structure' });
  const upperY = topY - FRAME_MEMBER_WIDTH;
  const lowerY = upperY - TRUSS_DEPTH;
  structure.addRod({ ...getClearSpan(lowerY), radius: 0.045, material: materials.steel });
  const nodes = getSpacedValues(-COLUMN_INNER_FACE_Z, COLUMN_INNER_FACE_Z, TRUSS_NODE_COUNT).map((z, index): Vector => [
    0,
    index % 2 === 0 ? lowerY : upperY,
    z,
  ]);
  for (const [from, to] of getConsecutivePairs(nodes)) {
    structure.addRod({ from, to, radius: 0.026, material: materials.steel });
  }
}
