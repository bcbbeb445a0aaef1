import type { ShapeBuilder } from '../geometry/shape-builder';
import { getPhaseOffsets, getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';

export const DUCT = { radius: 0.085, material: materials.polymer };
export const DUCT_Y = -1.35;
export const DUCT_ZS = getPhaseOffsets(0.42);

const SPACER = { pitch: 2, startMargin: 0.6, endMargin: 0.9, size: [0.14, 0.34, 1.25] } as const;

/** Adds three ducts on their spacers, along X. */
export function addDuctBank(builder: ShapeBuilder, startX: number, endX: number): void {
  for (const z of DUCT_ZS) builder.addStraightRibbon({ from: [startX, DUCT_Y, z], to: [endX, DUCT_Y, z], ...DUCT });
  const spacerCount = Math.round((endX - startX) / SPACER.pitch);
  for (const x of getSpacedValues(startX + SPACER.startMargin, endX - SPACER.endMargin, spacerCount)) {
    builder.addBox({ center: [x, DUCT_Y, 0], size: SPACER.size, material: materials.concrete });
  }
}
