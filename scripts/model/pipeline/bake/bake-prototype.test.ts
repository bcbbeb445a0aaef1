import { SURFACE_FIELDS } from '@/features/scene/model/model-format';

import { materials } from '../../materials';
import { buildShapes } from '../../placement';
import { bakePrototype } from './bake-prototype';

/** A wall along X, with a block in its shadow on the -Z side. */
const wallAndBlock = {
  addShapes(builder) {
    builder.addBox({ center: [0, 3, 0], size: [8, 6, 0.2], material: materials.concrete });
    builder.addBox({ center: [0, 1, -1], size: [1, 2, 1], material: materials.steel });
  },
};

function bakeWallAndBlock() {
  return bakePrototype({
    shapes: { coarse: buildShapes(wallAndBlock, 'coarse'), detailed: buildShapes(wallAndBlock, 'detailed') },
    environment: { gradeY: 0, quarterTurns: [0, 2] },
    quality: 'final',
  });
}

function readFraction({ surfaceWord }, { offset, bitCount }, repeatIndex = 0) {
  return ((surfaceWord >>> (offset + repeatIndex * bitCount)) % 2 ** bitCount) / (2 ** bitCount - 1);
}

const baked = bakeWallAndBlock();

function findTopVertex(height) {
  return baked.coarse.vertices.find(({ position, normal }) => position[1] === height && normal[1] === 1);
}

test('a face is shaded only in the rotation that puts a wall between it and the sun', () => {
  expect(readFraction(findTopVertex(2), SURFACE_FIELDS.sunVisibility, 0)).toBe(0);
  expect(readFraction(findTopVertex(2), SURFACE_FIELDS.sunVisibility, 2)).toBe(1);
});

test('a face beside a wall sees less sky than the top of the wall', () => {
  expect(readFraction(findTopVertex(6), SURFACE_FIELDS.skyVisibility)).toBe(1);
  expect(readFraction(findTopVertex(2), SURFACE_FIELDS.skyVisibility)).toBeLessThan(0.95);
});

test('subdivision adds triangles and leaves closed solids without cracks', () => {
  const { vertices, batchIndices } = baked.detailed;
  const corners = batchIndices.flat().map((index) => vertices[index].position.join());
  const edges = corners.map((corner, offset) => [corner, corners[offset % 3 === 2 ? offset - 2 : offset + 1]]);
  const edgeKeys = new Set(edges.map(([start, end]) => `${start}>${end}`));
  expect(corners.length).toBeGreaterThan(baked.coarse.batchIndices.flat().length);
  expect(edges.filter(([start, end]) => !edgeKeys.has(`${end}>${start}`))).toEqual([]);
});

test('baking is deterministic', () => {
  expect(bakeWallAndBlock()).toEqual(baked);
});
