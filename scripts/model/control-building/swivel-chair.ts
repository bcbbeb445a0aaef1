import type { Vector } from '@/utils/vector';

import { getCirclePoints } from '../geometry/curves';
import { ShapeBuilder, type Rod } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { interiorMaterials } from './interior-materials';

const SEAT = { bottomY: 0.43, width: 0.47, thickness: 0.08, depth: 0.45 };
const BACKREST = { y: 0.78, z: 0.24, reclineDeg: 8, size: [0.43, 0.38, 0.06] } as const;
const ARMREST = { x: 0.27, y: 0.67, size: [0.05, 0.025, 0.26] } as const;
const BASE = { legCount: 5, radius: 0.29, hubY: 0.11, casterHeight: 0.07 };

const upholstery = interiorMaterials.relayBlue;
const { black } = materials;

function addBase(chair: ShapeBuilder): void {
  const { legCount, radius, hubY, casterHeight } = BASE;
  const column: Rod = { from: [0, hubY - 0.03, 0], to: [0, SEAT.bottomY + 0.01, 0], radius: 0.026 };
  chair.addRod({ ...column, material: materials.aluminum });
  for (const [x, y, z] of getCirclePoints([0, casterHeight, 0], radius, legCount)) {
    chair.addStraightRibbon({ from: [0, hubY, 0], to: [x, y, z], radius: 0.018, material: black });
    if (chair.isDetailed) chair.addStandingBox({ base: [x, 0, z], size: [0.04, casterHeight, 0.05], material: black });
  }
}

function addBackrest(chair: ShapeBuilder): void {
  const { y, z, reclineDeg, size } = BACKREST;
  const spine: Vector[] = [
    [0, SEAT.bottomY - 0.01, 0],
    [0, SEAT.bottomY, z + 0.02],
    [0, y, z + 0.05],
  ];
  chair.withTransform([0, y, z], [reclineDeg, 0, 0]).addBox({ size, bevel: 0.028, material: upholstery });
  chair.addRibbon({ points: spine, radius: 0.022, material: black });
}

function addArmrest(chair: ShapeBuilder, side: number): void {
  const { x, y, size } = ARMREST;
  const post: Rod = {
    from: [side * (x - 0.04), SEAT.bottomY + 0.03, 0.05],
    to: [side * x, y - 0.01, 0.05],
    radius: 0.014,
  };
  chair.addStraightRibbon({ ...post, material: black });
  chair.addBox({ center: [side * x, y, 0], size, material: black });
}

/** Adds a chair that faces -Z. */
export function addSwivelChair(chair: ShapeBuilder): void {
  const { bottomY, width, thickness, depth } = SEAT;
  chair.addStandingBox({ base: [0, bottomY, 0], size: [width, thickness, depth], bevel: 0.035, material: upholstery });
  addBackrest(chair);
  addBase(chair);
  for (const side of SIDES) addArmrest(chair, side);
}
