import { interpolateVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getConsecutivePairs } from '../geometry/spacing';
import { materials } from '../materials';

interface TrussOptions {
  /** The four corners of each end, in the same order around the truss. */
  start: readonly Vector[];
  end: readonly Vector[];
  /** Panel boundaries, from 0 at `start` to 1 at `end`. */
  panelFractions: readonly number[];
  chordRadius: number;
  braceRadius: number;
  /** `cross` has two diagonals and a strut in each panel; `warren` has one diagonal, in alternating directions. */
  bracing: 'cross' | 'warren';
}

/** Adds a four-chord box truss, which may taper. */
export function addTruss(builder: ShapeBuilder, options: TrussOptions): void {
  const { start, end, panelFractions, chordRadius, braceRadius, bracing } = options;
  const material = materials.steel;
  const addBrace = (from: Vector, to: Vector): void =>
    builder.addRibbon({ points: [from, to], radius: braceRadius, material });

  start.forEach((corner, index) => builder.addRibbon({ points: [corner, end[index]], radius: chordRadius, material }));
  const sections = panelFractions.map((fraction) =>
    start.map((corner, index) => interpolateVectors(corner, end[index], fraction)),
  );
  getConsecutivePairs(sections).forEach(([near, far], panelIndex) => {
    for (let index = 0; index < near.length; index++) {
      const nextIndex = (index + 1) % near.length;
      const isRising = (panelIndex + index) % 2 === 0;
      if (bracing === 'cross' || isRising) addBrace(near[index], far[nextIndex]);
      if (bracing === 'cross' || !isRising) addBrace(near[nextIndex], far[index]);
      if (bracing === 'cross') addBrace(far[index], far[nextIndex]);
    }
  });
}
