import { BufferGeometry, Float32BufferAttribute } from 'three';

import { interpolateLinear } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import { createCirclePath } from '../geometry/curves';
import { ShapeBuilder, type Rod } from '../geometry/shape-builder';
import { getConsecutivePairs, getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';

/** From the shaded lower whorls to the new growth at the top. */
const foliage = ['#2C5039', '#365E3F', '#456F46'].map((color): Material => ({ color, gloss: 0.05, finish: 'paint' }));

const BRANCH_COUNT = 8;
/** The golden angle, so that no two whorls line up. */
const WHORL_TWIST_DEG = 137.5;

// Fractions of the tree's height.
const TRUNK = { height: 0.25, radius: 0.022 };
const BOTTOM_WHORL = { y: 0.12, radius: 0.23, height: 0.3 };
const TOP_WHORL = { y: 0.8, radius: 0.06, height: 0.2 };

/** Returns a faceted cone whose rim alternates between drooping branch tips and notches. */
function createWhorlGeometry(radius: number, height: number): BufferGeometry {
  const notchScale = 0.62;
  const rim = createCirclePath([0, 0, 0], radius, 2 * BRANCH_COUNT).map(([x, y, z], index): Vector =>
    index % 2 === 0 ? [x, y, z] : [x * notchScale, height * 0.14, z * notchScale],
  );
  const positions = getConsecutivePairs(rim).flatMap(([from, to]) => [...to, ...from, 0, height, 0]);
  const geometry = new BufferGeometry().setAttribute('position', new Float32BufferAttribute(positions, 3));
  geometry.computeVertexNormals();
  return geometry;
}

function addWhorls(tree: ShapeBuilder, treeHeight: number, whorlCount: number): void {
  getSpacedValues(0, 1, whorlCount).forEach((fraction, index) => {
    const getDimension = (name: keyof typeof TOP_WHORL): number =>
      treeHeight * interpolateLinear(BOTTOM_WHORL[name], TOP_WHORL[name], fraction);
    const geometry = createWhorlGeometry(getDimension('radius'), getDimension('height'));
    tree
      .withTransform([0, getDimension('y'), 0], [0, index * WHORL_TWIST_DEG, 0])
      .addGeometry(geometry, foliage[Math.floor((index / whorlCount) * foliage.length)]);
  });
}

function createConifer(name: string, height: number, whorlCount: number): Prototype {
  return {
    name: `conifer-${name}`,
    triangleBudget: { coarse: 150, detailed: 150 },
    addShapes(builder) {
      const tree = builder.withPart({ layer: 'scenery' });
      const trunk: Rod = { from: [0, 0, 0], to: [0, height * TRUNK.height, 0], radius: height * TRUNK.radius };
      tree.addCylinder({ ...trunk, sideCount: 5, isOpenEnded: true, material: materials.wood });
      addWhorls(tree, height, whorlCount);
    },
  };
}

export const conifers = {
  tall: createConifer('tall', 12, 8),
  medium: createConifer('medium', 8.5, 6),
  short: createConifer('short', 5.5, 5),
};
