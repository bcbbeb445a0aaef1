import { Mesh, Raycaster, Vector3 } from 'three';

import { getSpacedValues } from '../geometry/spacing';
import { buildShapes } from '../placement';
import { SLAB } from '../site-plan';
import { terrain } from './terrain';

/** Keeps the samples inside the rounded corners of the slab. */
const RIM_MARGIN = 2.013;

test('exactly one upward surface covers each point of the slab', () => {
  const meshes = buildShapes(terrain, 'coarse').solids.map(({ geometry }) => new Mesh(geometry));
  const origins = getSpacedValues(SLAB.minX + RIM_MARGIN, SLAB.maxX - RIM_MARGIN, 60).flatMap((x) =>
    getSpacedValues(RIM_MARGIN - SLAB.halfWidth, SLAB.halfWidth - RIM_MARGIN, 30).map((z) => new Vector3(x, 1, z)),
  );

  const hitCounts = origins.map(
    (origin) => new Raycaster(origin, new Vector3(0, -1, 0)).intersectObjects(meshes).length,
  );

  expect(new Set(hitCounts)).toEqual(new Set([1]));
});
