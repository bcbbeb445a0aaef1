import type { Vector } from '@/utils/vector';

import type { Jumper } from '../model-types';
import { getTerminalPoints, type Placement } from '../placement';

/** One end of a jumper: a device and the world position of each phase. */
export interface JumperEnd {
  tag: string;
  points: readonly Vector[];
}

export interface JumperOptions {
  from: JumperEnd;
  to: JumperEnd;
  /** Defaults to `to.tag`. */
  ownerTag?: string;
  wire: Jumper['wire'];
  /** Defaults to a straight segment. */
  createPath?: (from: Vector, to: Vector, phaseIndex: number) => readonly Vector[];
}

/** Returns a placement's terminal with the tag of the device that it belongs to. */
export function getTerminal(placement: Placement, terminalName: string): JumperEnd {
  const points = getTerminalPoints(placement, terminalName);
  const slot = placement.prototype.terminals?.[terminalName].slot;
  const tag = slot && placement.tags[slot];
  if (!tag) throw new Error(`Terminal "${terminalName}" of "${placement.prototype.name}" is in a slot without a tag`);
  return { tag, points };
}

/** Joins each point of `from` to the point of `to` with the same index. */
export function createJumper(options: JumperOptions): Jumper {
  const { from, to, ownerTag = to.tag, wire, createPath = (start, end) => [start, end] } = options;
  if (from.points.length !== to.points.length) {
    throw new Error(`"${from.tag}" has ${from.points.length} phases, but "${to.tag}" has ${to.points.length}`);
  }
  const paths = from.points.map((point, phaseIndex) => createPath(point, to.points[phaseIndex], phaseIndex));
  return { fromTag: from.tag, toTag: to.tag, ownerTag, wire, paths };
}
