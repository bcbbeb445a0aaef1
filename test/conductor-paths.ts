import { Box3, Line3, Vector3 } from 'three';

import { connections, getConnectionId } from '@/features/station/connections';
import { getDevice, type VoltageKv } from '@/features/station/devices';
import type { Vector } from '@/utils/vector';

import { getConsecutivePairs } from '../scripts/model/geometry/spacing';
import type { StationSection } from '../scripts/model/placement';

export const CONTACT_TOLERANCE = 0.001;

/** One phase of a jumper or a run. */
export interface ConductorPath {
  /** A connection id for a jumper, and a device tag for a run. */
  name: string;
  tags: string[];
  voltageKv: VoltageKv | undefined;
  points: readonly Vector[];
  segments: Line3[];
  /** Includes the radius. */
  bounds: Box3;
  /** Zero where a prototype models the metal. */
  radius: number;
}

function createSegments(points: readonly Vector[]): Line3[] {
  return getConsecutivePairs(points).map(([start, end]) => new Line3(new Vector3(...start), new Vector3(...end)));
}

export function getConductorPaths({ jumpers, runs }: StationSection): ConductorPath[] {
  const conductors = [
    ...runs.map((run) => ({ ...run, name: run.tag, tags: [run.tag], voltageKv: getDevice(run.tag).voltageKv })),
    ...jumpers.map((jumper) => {
      const name = getConnectionId(jumper.fromTag, jumper.toTag);
      const voltageKv = connections.find(({ id }) => id === name)?.voltageKv;
      return { ...jumper, name, tags: [jumper.fromTag, jumper.toTag], voltageKv };
    }),
  ];
  return conductors.flatMap(({ name, tags, voltageKv, paths, wire }) =>
    paths.map((points) => {
      const radius = wire?.radius ?? 0;
      const bounds = new Box3().setFromArray(points.flat()).expandByScalar(radius);
      return { name, tags, voltageKv, points, segments: createSegments(points), bounds, radius };
    }),
  );
}

/** Returns the smallest distance between the surfaces of two conductors, which is negative where they overlap. */
export function getClearance(first: ConductorPath, second: ConductorPath): number {
  let minSquaredDistance = Infinity;
  for (const firstSegment of first.segments) {
    for (const secondSegment of second.segments) {
      minSquaredDistance = Math.min(minSquaredDistance, firstSegment.distanceSqToLine3(secondSegment));
    }
  }
  return Math.sqrt(minSquaredDistance) - first.radius - second.radius;
}

function getUnorderedPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, index) => items.slice(index + 1).map((second): [Item, Item] => [first, second]));
}

/** Returns the pairs of `paths` whose surfaces are less than `clearance` apart. */
export function findPairsWithin(paths: readonly ConductorPath[], clearance: number): [ConductorPath, ConductorPath][] {
  return getUnorderedPairs(paths).filter(
    ([first, second]) =>
      first.bounds.clone().expandByScalar(clearance).intersectsBox(second.bounds) &&
      getClearance(first, second) < clearance,
  );
}

/** Maps each path to its net: the set of all paths that it is in metallic contact with, directly or through others. */
export function findNets(paths: readonly ConductorPath[]): Map<ConductorPath, Set<ConductorPath>> {
  const netsByPath = new Map(paths.map((path) => [path, new Set([path])]));
  for (const contact of findPairsWithin(paths, CONTACT_TOLERANCE)) {
    const net = new Set(contact.flatMap((path) => [...(netsByPath.get(path) ?? [])]));
    for (const path of net) netsByPath.set(path, net);
  }
  return netsByPath;
}
