import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getIntervals } from '../geometry/spacing';
import { materials } from '../materials';
import { createOutdoorFace } from '../parts/face-builder';
import { addGroundPigtail, PIGTAIL_RADIUS, PIGTAIL_STANDOFF } from '../parts/ground-pigtail';
import { addInsulator } from '../parts/insulator';
import { DEFAULT_COLUMN_WIDTH } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { addPedestal } from './bus-support';
import { addSpokedRing, addTerminalStud } from './fittings';
import { getPhasePoints, PHASE_ZS } from './phases';

/** From the base to the tip of the terminal. */
export const ARRESTER_HEIGHT = 2.75;

const HOUSING_HEIGHT = 2.55;
const UNIT_COUNT = 2;
const PEDESTAL_HEIGHT = 2.9;
const GRADING_RING = { y: HOUSING_HEIGHT - 0.5, hubY: HOUSING_HEIGHT + 0.1, radius: 0.45, tubeRadius: 0.03 };
const COUNTER = { y: 1.65, size: [0.2, 0.24, 0.12], windowSize: [0.13, 0.08] } as const;

/** Adds a 144 kV MCOV arrester that stands on the origin: two polymer-housed units under a grading ring. */
export function addArrester(builder: ShapeBuilder): void {
  for (const [bottomY, topY] of getIntervals(0, HOUSING_HEIGHT, UNIT_COUNT)) {
    addInsulator(builder, {
      from: [0, bottomY, 0],
      to: [0, topY, 0],
      radius: 0.175,
      shedCount: 10,
      fittingLength: 0.07,
      material: materials.polymer,
    });
  }
  addSpokedRing(builder, GRADING_RING);
  addTerminalStud(builder, HOUSING_HEIGHT, ARRESTER_HEIGHT);
}

/** Adds the ground lead from an arrester, around the cap plate and down the pedestal through a discharge counter. */
function addDischargeCounter(builder: ShapeBuilder): void {
  const columnFaceZ = DEFAULT_COLUMN_WIDTH / 2;
  createOutdoorFace(builder, [0, COUNTER.y, columnFaceZ])
    .addBlock({ size: COUNTER.size, material: materials.darkPaint })
    .addDecal({ center: [0, 0.03], size: COUNTER.windowSize, material: materials.white });
  const leadZ = columnFaceZ + 2 * PIGTAIL_RADIUS;
  const arresterBase: Vector = [0, PEDESTAL_HEIGHT + 0.04, 0.12];
  const capPlateEdge: Vector = [0, PEDESTAL_HEIGHT + PIGTAIL_STANDOFF, 0.25];
  const columnGround: Vector = [0, 0.8, leadZ];
  addGroundPigtail(builder, [arresterBase, capPlateEdge, [0, PEDESTAL_HEIGHT - 0.3, leadZ], columnGround]);
}

export const lineArresters: Prototype = {
  name: 'hv-line-arresters',
  triangleBudget: { coarse: 400, detailed: 3200 },
  addShapes(builder) {
    for (const z of PHASE_ZS) {
      addPedestal(builder, [0, PEDESTAL_HEIGHT, z]);
      addArrester(builder.withTransform([0, PEDESTAL_HEIGHT, z]));
      if (builder.isDetailed) addDischargeCounter(builder.withTransform([0, 0, z]));
    }
  },
  terminals: { input: { slot: 'main', points: getPhasePoints(0, PEDESTAL_HEIGHT + ARRESTER_HEIGHT) } },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 122, elevationDeg: 16 } } },
};
