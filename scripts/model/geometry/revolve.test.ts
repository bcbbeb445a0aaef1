import { Triangle, Vector3 } from 'three';

import { createRevolvedGeometry } from './revolve';

const SIDE_COUNT = 8;
const CLOSED_CYLINDER = [
  { start: [0, -1], end: [1, -1] },
  { start: [1, -1], end: [1, 1] },
  { start: [1, 1], end: [0, 1] },
];

function getTriangles(geometry) {
  const positions = geometry.toNonIndexed().getAttribute('position');
  return Array.from({ length: positions.count / 3 }, (_, index) =>
    new Triangle().setFromAttributeAndIndices(positions, 3 * index, 3 * index + 1, 3 * index + 2),
  );
}

test('a band that touches the axis costs one triangle per side, and any other band two', () => {
  const counts = CLOSED_CYLINDER.map((band) => getTriangles(createRevolvedGeometry([band], SIDE_COUNT)).length);

  expect(counts).toEqual([SIDE_COUNT, 2 * SIDE_COUNT, SIDE_COUNT]);
});

test('every triangle of a profile listed from bottom to top faces outward', () => {
  for (const triangle of getTriangles(createRevolvedGeometry(CLOSED_CYLINDER, SIDE_COUNT))) {
    expect(triangle.getNormal(new Vector3()).dot(triangle.getMidpoint(new Vector3()))).toBeGreaterThan(0);
  }
});
