import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import type { Material } from '../model-types';

interface LadderOptions {
  width: number;
  bottomY: number;
  topY: number;
  rungYs: readonly number[];
  railRadius: number;
  /** Defaults to `railRadius`. */
  rungRadius?: number;
  material: Material;
}

/** Adds a ladder in the XY plane, centered on X = 0. */
export function addLadder(builder: ShapeBuilder, options: LadderOptions): void {
  const { width, bottomY, topY, rungYs, railRadius, rungRadius = railRadius, material } = options;
  const railXs = SIDES.map((side) => (side * width) / 2);
  for (const x of railXs) {
    builder.addRibbon({ points: [bottomY, topY].map((y) => [x, y, 0]), radius: railRadius, material });
  }
  for (const y of rungYs) builder.addRibbon({ points: railXs.map((x) => [x, y, 0]), radius: rungRadius, material });
}
