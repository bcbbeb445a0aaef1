import { addVectors, type Vector } from '@/utils/vector';

import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Prototype } from '../placement';
import { HV_PHASE_SPACING } from '../site-plan';
import { addBusPost } from './bus-support';
import { MAIN_BUS_RADIUS } from './bus-tubes';
import { SWITCH_TERMINAL_X } from './disconnect-switch';
import { LINE_BAY, LOW_BUS_HEIGHT, MAIN_BUS, MAIN_BUS_HEIGHT } from './layout';
import { PHASE_ZS } from './phases';

// The origin is where the center lines of the bay and the main bus cross, and the bay's switch is toward -X.

const LOW_BUS_RADIUS = 0.065;
const LOW_BUS_OVERHANG = 0.3;
const LOW_BUS_START_X = LINE_BAY.busSwitchX + SWITCH_TERMINAL_X - MAIN_BUS.centerX;
const LEG_RADIUS = 0.045;
const LEG_SPREAD = 0.8;
const TEE_CONNECTOR: Rod = { from: [0, 0, -0.14], to: [0, 0, 0.14], radius: MAIN_BUS_RADIUS + 0.02 };

/** The side of the bay, along Z, whose phase passes under the main bus to its far tube. */
type LongPhaseSide = (typeof SIDES)[number];

/** Returns each phase's path from the switch terminal, along the low bus and up one leg to the main bus. */
export function getBusTapPaths(longPhaseSide: LongPhaseSide, legSide = 1): [Vector, Vector, Vector][] {
  return PHASE_ZS.map((z) => {
    const mainBusX = longPhaseSide * z;
    return [
      [LOW_BUS_START_X, LOW_BUS_HEIGHT, z],
      [mainBusX - HV_PHASE_SPACING / 2, LOW_BUS_HEIGHT, z],
      [mainBusX, MAIN_BUS_HEIGHT, z + legSide * LEG_SPREAD],
    ];
  });
}

function addLeg(builder: ShapeBuilder, apex: Vector, tee: Vector): void {
  const material = materials.aluminum;
  builder.addRod({ from: apex, to: tee, radius: LEG_RADIUS, material });
  if (builder.isDetailed) builder.withTransform(tee).addRod({ ...TEE_CONNECTOR, material });
}

function createBusTapPrototype(longPhaseSide: LongPhaseSide): Prototype {
  return {
    name: `hv-bus-tap-${longPhaseSide > 0 ? 'right' : 'left'}`,
    triangleBudget: { coarse: 300, detailed: 2800 },
    addShapes(builder) {
      for (const [start, apex] of getBusTapPaths(longPhaseSide)) {
        addBusPost(builder, apex);
        builder.addRod({
          from: start,
          to: addVectors(apex, [LOW_BUS_OVERHANG, 0, 0]),
          radius: LOW_BUS_RADIUS,
          material: materials.aluminum,
        });
      }
      for (const [, apex, tee] of SIDES.flatMap((legSide) => getBusTapPaths(longPhaseSide, legSide))) {
        addLeg(builder, apex, tee);
      }
    },
  };
}

/** Three low bus tubes, each joined to its tube of the main bus by a two-legged A-tap. */
export const busTapsByLongPhaseSide: Record<LongPhaseSide, Prototype> = {
  [-1]: createBusTapPrototype(-1),
  1: createBusTapPrototype(1),
};
