import { Box3, Vector3 } from 'three';

import { buildShapes } from './placement';
import { placeTagPlates } from './tag-plates';

const cabinet = { tagPlate: { center: [0, 1, 2], textHeight: 0.1 } };

test('only a prototype with a tag plate gets one, under the tag of its placement', () => {
  const { tags } = placeTagPlates([
    { prototype: cabinet, position: [0, 0, 0], tags: { main: '52-L1' } },
    { prototype: {}, position: [5, 0, 0], tags: { main: 'BUS-A' } },
  ]);

  expect(Object.values(tags)).toEqual(['52-L1']);
});

test('a plate follows the position and rotation of its placement', () => {
  const { prototype } = placeTagPlates([
    { prototype: cabinet, position: [10, 0, 5], rotationDeg: 90, tags: { main: '52-BT' } },
  ]);

  const [plate] = buildShapes(prototype, 'detailed').solids;
  const center = new Box3().setFromBufferAttribute(plate.geometry.getAttribute('position')).getCenter(new Vector3());

  expect(center.distanceTo(new Vector3(12, 1, 5))).toBeLessThan(0.01);
});
