import type { Corner, Corners } from '../triangles';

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

export function getLongestEdge(corners: Corners): Edge {
  return getEdges(corners)[0];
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
