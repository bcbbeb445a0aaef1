import { groupBy } from '@/utils/group-by';

import type { Corner, Corners } from '../triangles';

/** A sliver's shortest edge is at most this fraction of its longest. */
const MAX_SLIVER_RATIO = 0.45;

interface Edge {
  /** The same for every triangle that has an edge between these two positions. */
  key: string;
  length: number;
  /** The triangle's corners, rotated so that the edge joins the first two. */
  corners: Corners;
}

/** Identifies a position to a tenth of a millimeter. */
export function getPositionKey({ position: { x, y, z } }: Corner): string {
  return `${Math.round(x * 1e4)},${Math.round(y * 1e4)},${Math.round(z * 1e4)}`;
}

/** Returns the edges from longest to shortest. */
function getEdges(corners: Corners): Edge[] {
  const keys = corners.map(getPositionKey);
  const edges = corners.map((corner, index): Edge => {
    const nextIndex = (index + 1) % 3;
    return {
      key: [keys[index], keys[nextIndex]].sort().join(),
      length: corner.position.distanceTo(corners[nextIndex].position),
      corners: [corner, corners[nextIndex], corners[(index + 2) % 3]],
    };
  });
  return edges.sort((a, b) => b.length - a.length);
}

/** Maps each long edge of a sliver to the other one. */
function getParallelEdges(triangles: readonly Corners[]): Map<string, { parallelKey: string }[]> {
  const pairs = triangles.map(getEdges).flatMap(([longest, middle, shortest]) => {
    if (shortest.length > MAX_SLIVER_RATIO * longest.length) return [];
    return [
      { key: longest.key, parallelKey: middle.key },
      { key: middle.key, parallelKey: longest.key },
    ];
  });
  return groupBy(pairs, ({ key }) => key);
}

/**
 * Selects the longest edge of each of `candidates`, in order, until about `edgeCount` are selected. A selection spreads
 * through adjacent slivers, so that a cylinder is cut all the way around and its lighting shows no stripes.
 */
export function selectEdges(
  candidates: readonly Corners[],
  triangles: readonly Corners[],
  edgeCount: number,
): Set<string> {
  const parallelEdges = getParallelEdges(triangles);
  const edgeKeys = new Set<string>();
  function addEdge(key: string): void {
    if (edgeKeys.has(key)) return;
    edgeKeys.add(key);
    for (const { parallelKey } of parallelEdges.get(key) ?? []) addEdge(parallelKey);
  }
  for (const corners of candidates) {
    if (edgeKeys.size < edgeCount) addEdge(getEdges(corners)[0].key);
  }
  return edgeKeys;
}

export function getLongestEdgeLength(corners: Corners): number {
  return Math.max(...corners.map(({ position }, index) => position.distanceTo(corners[(index + 1) % 3].position)));
}

/** Divides a triangle at the midpoint of each of its edges in `edgeKeys`, keeping its winding. */
export function splitEdges(corners: Corners, edgeKeys: ReadonlySet<string>): Corners[] {
  const edge = getEdges(corners).find(({ key }) => edgeKeys.has(key));
  if (!edge) return [corners];
  const [start, end, apex] = edge.corners;
  const midpoint: Corner = {
    position: start.position.clone().add(end.position).multiplyScalar(0.5),
    normal: start.normal.clone().add(end.normal).normalize(),
  };
  return [...splitEdges([start, midpoint, apex], edgeKeys), ...splitEdges([midpoint, end, apex], edgeKeys)];
}
