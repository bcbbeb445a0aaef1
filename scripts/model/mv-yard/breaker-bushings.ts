import { getDistance, type Vector } from '@/utils/vector';

import type { ProfilePoint } from '../geometry/revolve';
import { ShapeBuilder } from '../geometry/shape-builder';
import { getPhaseOffsets, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addInsulator } from '../parts/insulator';

// The bushings splay outward from their roots inside the roof, to gain clearance at their tips.
const ROOTS = { x: 0.38, y: 2.46, spacing: 0.62 };
const TIPS = { x: 0.76, y: 3.68, spacing: 0.93 };

/** Measured along the bushing from its root. */
const CT_HOUSING = { bottomY: 0.14, shoulderY: 0.38, topY: 0.42, radius: 0.225, topRadius: 0.19 };
const CT_COLLAR = { rootRadius: 0.165, rimRadius: CT_HOUSING.radius + 0.018, rimY: CT_HOUSING.bottomY - 0.03 };
const STUD_LENGTH = 0.16;

/** Returns the three roots on the X side `side`. */
export function getBushingRoots(side: number): Vector[] {
  return getPhaseOffsets(ROOTS.spacing).map((z) => [side * ROOTS.x, ROOTS.y, z]);
}

/** Returns the three tips on the X side `side`. */
export function getBushingTips(side: number): Vector[] {
  return getPhaseOffsets(TIPS.spacing).map((z) => [side * TIPS.x, TIPS.y, z]);
}

function addCurrentTransformer(housing: ShapeBuilder): void {
  const { bottomY, shoulderY, topY, radius, topRadius } = CT_HOUSING;
  const lathe = { sideCount: housing.isDetailed ? 16 : 6, hasSharpEdges: true, material: materials.aluminum };
  if (!housing.isDetailed) {
    housing.addLathe({
      profile: [
        [radius, 0],
        [radius, topY],
        [0, topY],
      ],
      ...lathe,
    });
    return;
  }
  const { rootRadius, rimRadius, rimY } = CT_COLLAR;
  const shell: ProfilePoint[] = [
    [radius, bottomY],
    [radius, shoulderY],
    [topRadius, topY],
    [0, topY],
  ];
  const collar: ProfilePoint[] = [
    [rootRadius, 0],
    [rimRadius, rimY],
    [rimRadius, bottomY],
    [0, bottomY],
  ];
  housing.addLathe({ profile: shell, ...lathe });
  housing.addLathe({ profile: collar, ...lathe, material: materials.darkPaint });
}

function addBushing(builder: ShapeBuilder, root: Vector, tip: Vector): void {
  const length = getDistance(root, tip);
  const axial = builder.withAxis(root, tip);
  const cap: Vector = [0, length - STUD_LENGTH, 0];
  addCurrentTransformer(axial.withPart({ slot: 'currentTransformer' }));
  addInsulator(axial, {
    from: [0, CT_HOUSING.topY, 0],
    to: cap,
    radius: 0.15,
    endRadius: 0.12,
    shedCount: 8,
    fittingLength: 0.06,
  });
  axial.addRod({ from: cap, to: [0, length, 0], radius: 0.034, material: materials.copper });
}

/** Adds the six roof bushings of a vacuum breaker, each with a CT housing at its base. */
export function addBreakerBushings(builder: ShapeBuilder): void {
  for (const side of SIDES) {
    const tips = getBushingTips(side);
    getBushingRoots(side).forEach((root, phaseIndex) => addBushing(builder, root, tips[phaseIndex]));
  }
}
