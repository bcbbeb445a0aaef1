import { BufferGeometry, Float32BufferAttribute, Vector2 } from 'three';

import { getConsecutivePairs } from './spacing';

/** Longest miter at a sharp corner, in half stroke widths. */
const MITER_LIMIT = 1.8;

/** Returns a left and a right vertex for each point of `stroke`, with mitered joins and square caps. */
function getStrokeOutline(stroke: readonly Vector2[], halfWidth: number): Vector2[] {
  const directions = getConsecutivePairs(stroke).map(([from, to]) => to.clone().sub(from).normalize());
  return stroke.flatMap((point, index) => {
    const incoming = directions[Math.max(index - 1, 0)];
    const outgoing = directions[Math.min(index, directions.length - 1)];
    const tangent = incoming.clone().add(outgoing).normalize();
    const miterLength = halfWidth * Math.min(1 / tangent.dot(incoming), MITER_LIMIT);
    const offset = new Vector2(-tangent.y, tangent.x).multiplyScalar(miterLength);
    const capSign = Number(index === directions.length) - Number(index === 0);
    const center = point.clone().addScaledVector(tangent, capSign * halfWidth);
    return [center.clone().add(offset), center.sub(offset)];
  });
}

/** Returns flat polylines of the given `width` in the XY plane, facing +Z. A segment costs two triangles. */
export function createStrokeGeometry(strokes: readonly (readonly Vector2[])[], width: number): BufferGeometry {
  const positions: number[] = [];
  const indices: number[] = [];
  for (const stroke of strokes) {
    for (let segmentIndex = 0; segmentIndex < stroke.length - 1; segmentIndex++) {
      const first = positions.length / 3 + segmentIndex * 2;
      indices.push(first, first + 1, first + 2, first + 1, first + 3, first + 2);
    }
    positions.push(...getStrokeOutline(stroke, width / 2).flatMap(({ x, y }) => [x, y, 0]));
  }
  const normals = positions.map((_, index) => Number(index % 3 === 2));
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setIndex(indices);
}
