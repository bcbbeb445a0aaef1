import { addVectors, getDotProduct, scaleVector, subtractVectors, type Vector } from '@/utils/vector';

import { createBezierPath } from '../geometry/curves';
import { materials } from '../materials';
import type { Run } from '../model-types';
import { getTerminal } from '../parts/jumper';
import type { Placement } from '../placement';

export const wires = {
  tubularBus: { radius: 0.052, material: materials.aluminum },
  jumper: { radius: 0.022, material: materials.wire },
  line: { radius: 0.018, material: materials.wire },
  lead: { radius: 0.012, material: materials.wire },
};

/** Length of an S-curve's Bézier handles, as a fraction of its extent along its axis. */
const OFFSET_HANDLE_RATIO = 0.75;

/** Returns a curve that leaves `from` vertically and reaches `to` horizontally. */
export function createElbowPath(from: Vector, to: Vector): Vector[] {
  return createBezierPath([from, [from[0], to[1], from[2]], to]);
}

/** Returns a curve that leaves `from` horizontally and reaches `to` vertically. */
export function createReverseElbowPath(from: Vector, to: Vector): Vector[] {
  return createElbowPath(to, from).reverse();
}

/** Returns an S-curve that leaves `from` and reaches `to` parallel to the unit vector `axis`. */
export function createOffsetPath(from: Vector, to: Vector, axis: Vector = [1, 0, 0]): Vector[] {
  const handle = scaleVector(axis, getDotProduct(subtractVectors(to, from), axis) * OFFSET_HANDLE_RATIO);
  return createBezierPath([from, addVectors(from, handle), subtractVectors(to, handle), to], 12);
}

/** Returns a flow-only run through the named terminals of one device, in order. */
export function createTerminalRun(placement: Placement, terminalNames: readonly string[]): Run {
  const terminals = terminalNames.map((name) => getTerminal(placement, name));
  const paths = terminals[0].points.map((_, phaseIndex) => terminals.map(({ points }) => points[phaseIndex]));
  return { tag: terminals[0].tag, paths };
}

/** Places the neutral of device `tag` along a world `path`. It is geometry, not a run, so it shows no power flow. */
export function placeNeutralConductor(tag: string, path: readonly Vector[]): Placement {
  const position: Vector = [path[0][0], 0, path[0][2]];
  const points = path.map((point) => subtractVectors(point, position));
  return {
    prototype: {
      name: `neutral-conductor-${tag.toLowerCase()}`,
      triangleBudget: { coarse: 60, detailed: 60 },
      addShapes: (builder) => builder.addRibbon({ points, ...wires.line }),
    },
    position,
    tags: { main: tag },
  };
}
