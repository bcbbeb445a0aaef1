import { Line3, Vector3 } from 'three';

import type { FlowStretch } from '@/features/scene/model/model-format';
import { connections, getConnectionId } from '@/features/station/connections';
import { getDistance, interpolateVectors, type Vector } from '@/utils/vector';

import { getConsecutivePairs } from '../geometry/spacing';
import type { Jumper, Run } from '../model-types';
import type { StationSection } from '../placement';
import { ValueIndex } from './value-index';

/** Points of a path closer together than this, in meters, count as one. */
const MERGE_DISTANCE = 0.01;

interface PathPoint {
  position: Vector;
  /** Meters along the path, from its start or from the source. */
  distance: number;
}

/** Where the connection to a neighboring device meets a run. */
interface Attachment extends PathPoint {
  neighborTag: string;
}

function measurePath(positions: readonly Vector[], startDistance = 0): PathPoint[] {
  let distance = startDistance;
  return positions.map((position, index) => {
    if (index > 0) distance += getDistance(positions[index - 1], position);
    return { position, distance };
  });
}

/** Returns the point on `paths` that is closest to one of `targets`, together with that target. */
function findClosestPoint(
  paths: readonly PathPoint[][],
  targets: readonly PathPoint[],
): { point: PathPoint; target: PathPoint } {
  const candidates = paths.flatMap(getConsecutivePairs).flatMap(([start, end]) =>
    targets.map((target) => {
      const line = new Line3(new Vector3(...start.position), new Vector3(...end.position));
      const fraction = line.closestPointToPointParameter(new Vector3(...target.position), true);
      const position = interpolateVectors(start.position, end.position, fraction);
      const point = { position, distance: start.distance + fraction * line.distance() };
      return { point, target, gap: getDistance(position, target.position) };
    }),
  );
  return candidates.reduce((closest, candidate) => (candidate.gap < closest.gap ? candidate : closest));
}

function getLastPoint(path: readonly PathPoint[]): PathPoint {
  return path[path.length - 1];
}

/** A connection to an off-site device has no jumper, and attaches at the start or end of the run. */
function findAttachments(tag: string, path: PathPoint[], jumpersById: ReadonlyMap<string, Jumper>): Attachment[] {
  return connections
    .filter(({ fromTag, toTag }) => fromTag === tag || toTag === tag)
    .map(({ id, fromTag, toTag }) => {
      const isIncoming = toTag === tag;
      const neighborTag = isIncoming ? fromTag : toTag;
      const jumperPaths = jumpersById.get(id)?.paths.map((positions) => measurePath(positions));
      if (!jumperPaths) return { neighborTag, ...(isIncoming ? path[0] : getLastPoint(path)) };
      const jumperEnds = jumperPaths.map((jumperPath) => (isIncoming ? getLastPoint(jumperPath) : jumperPath[0]));
      return { neighborTag, ...findClosestPoint([path], jumperEnds).point };
    });
}

/** Measures every conductor from the source, so that a pulse continues from one conductor into the next. */
function measureConductors(
  runs: readonly Run[],
  jumpersById: ReadonlyMap<string, Jumper>,
): Map<Jumper | Run, PathPoint[][]> {
  const pathsByConductor = new Map<Jumper | Run, PathPoint[][]>();
  const supplyPathsByTag = new Map<string, PathPoint[][]>();
  // A device's supply precedes its outgoing connections in this list.
  for (const { id, fromTag, toTag } of connections) {
    const supplyPaths = supplyPathsByTag.get(fromTag);
    const jumper = jumpersById.get(id);
    const jumperPaths = jumper?.paths.map((positions) =>
      measurePath(positions, supplyPaths && findClosestPoint(supplyPaths, measurePath([positions[0]])).point.distance),
    );
    if (jumper && jumperPaths) pathsByConductor.set(jumper, jumperPaths);
    if (supplyPathsByTag.has(toTag)) continue;

    const run = runs.find(({ tag }) => tag === toTag);
    const runPaths = run?.paths.map((positions) => {
      if (!jumperPaths) return measurePath(positions);
      const { point, target } = findClosestPoint([measurePath(positions)], jumperPaths.map(getLastPoint));
      return measurePath(positions, target.distance - point.distance);
    });
    if (run && runPaths) pathsByConductor.set(run, runPaths);
    const devicePaths = runPaths ?? jumperPaths;
    if (devicePaths) supplyPathsByTag.set(toTag, devicePaths);
  }
  return pathsByConductor;
}

/** Divides the conductors into stretches of one flow direction, and those into segments. */
export function createFlowPaths({ jumpers, runs }: StationSection): {
  flowStretches: FlowStretch[];
  flowSegments: Float32Array;
} {
  const jumpersById = new Map(jumpers.map((jumper) => [getConnectionId(jumper.fromTag, jumper.toTag), jumper]));
  const stretchIndex = new ValueIndex<FlowStretch>();
  const values: number[] = [];

  function addSegments(path: readonly PathPoint[], getStretch: (distance: number) => FlowStretch): void {
    for (const [start, end] of getConsecutivePairs(path)) {
      if (end.distance - start.distance < MERGE_DISTANCE) continue;
      const stretch = getStretch((start.distance + end.distance) / 2);
      values.push(
        ...start.position,
        start.distance,
        ...end.position,
        end.distance,
        stretchIndex.getIndex(stretch),
        0,
        0,
        0,
      );
    }
  }

  function addJumperPath({ fromTag, toTag, ownerTag }: Jumper, path: PathPoint[]): void {
    const [{ voltageKv }] = connections.filter(({ id }) => id === getConnectionId(fromTag, toTag));
    addSegments(path, () => ({ kind: 'jumper', ownerTag, voltageKv, fromTag, toTag }));
  }

  function addRunPath({ tag }: Run, path: PathPoint[]): void {
    const [{ voltageKv }] = connections.filter(({ toTag }) => toTag === tag);
    const attachments = findAttachments(tag, path, jumpersById);
    const points = [...path, ...attachments].sort((a, b) => a.distance - b.distance);
    addSegments(points, (distance) => ({
      kind: 'run',
      ownerTag: tag,
      voltageKv,
      precedingTags: attachments.filter((item) => item.distance < distance).map((item) => item.neighborTag),
      followingTags: attachments.filter((item) => item.distance > distance).map((item) => item.neighborTag),
    }));
  }

  for (const [conductor, paths] of measureConductors(runs, jumpersById)) {
    for (const path of paths) {
      if ('ownerTag' in conductor) addJumperPath(conductor, path);
      else addRunPath(conductor, path);
    }
  }
  return { flowStretches: stretchIndex.values, flowSegments: new Float32Array(values) };
}
