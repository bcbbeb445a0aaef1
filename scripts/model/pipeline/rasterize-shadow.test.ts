import { Vector3 } from 'three';

import { rasterizeShadow } from './rasterize-shadow';

/** Light from +Z at 45°, so a shadow is as long as its caster is tall. */
const light = { directions: Array(20).fill(new Vector3(0, 1, 1).normalize()), range: Infinity, texelsPerMeter: 10 };

function createPole(x, z, baseHeight = 0) {
  return {
    points: [
      [x, baseHeight, z],
      [x, baseHeight + 4, z],
    ],
    radius: 0.125,
  };
}

function getShadowArea({ blockedCounts }) {
  return blockedCounts.reduce((sum, count) => sum + count, 0) / light.directions.length / light.texelsPerMeter ** 2;
}

test('a pole shades an area of its diameter times its projected height, away from the light', () => {
  const image = rasterizeShadow([createPole(0, 0)], light);
  expect(getShadowArea(image)).toBeCloseTo(0.25 * 4, 1);
  expect(image.origin.y).toBeCloseTo(-4);
});

test('a caster beyond the range casts no shadow', () => {
  expect(getShadowArea(rasterizeShadow([createPole(0, 0, 5)], { ...light, range: 3 }))).toBe(0);
});
