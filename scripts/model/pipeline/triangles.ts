import { Vector3, type BufferGeometry } from 'three';

export interface Corner {
  position: Vector3;
  normal: Vector3;
}

export type Corners = readonly [Corner, Corner, Corner];

export function getIndexCount(geometry: BufferGeometry): number {
  return (geometry.index ?? geometry.attributes.position).count;
}

/** Returns the normal of the front face, scaled to the triangle's area. */
export function getAreaVector([a, b, c]: Corners): Vector3 {
  return b.position.clone().sub(a.position).cross(c.position.clone().sub(a.position)).multiplyScalar(0.5);
}

/** Omits triangles without area, such as those at the pole of a lathe. */
export function getTriangleCorners(geometry: BufferGeometry): Corners[] {
  const { position, normal } = geometry.attributes;
  const vertices = Array.from({ length: position.count }, (_, index) => ({
    position: new Vector3().fromBufferAttribute(position, index),
    normal: new Vector3().fromBufferAttribute(normal, index).normalize(),
  }));
  const getCorner = (offset: number): Corner => vertices[geometry.index?.getX(offset) ?? offset];
  return Array.from({ length: getIndexCount(geometry) / 3 }, (_, index): Corners => [
    getCorner(3 * index),
    getCorner(3 * index + 1),
    getCorner(3 * index + 2),
  ]).filter((corners) => getAreaVector(corners).length() > 1e-10);
}

export function reverseTriangle(corners: Corners): Corners {
  const [a, b, c] = corners.map(({ position, normal }) => ({ position, normal: normal.clone().negate() }));
  return [c, b, a];
}
