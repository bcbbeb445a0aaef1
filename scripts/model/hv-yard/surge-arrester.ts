import type { ShapeBuilder } from '../geometry/shape-builder';
import { getConsecutivePairs, getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import { addGroundPigtail } from '../parts/footing';
import { addInsulator } from '../parts/insulator';
import type { Prototype } from '../placement';
import { addPedestal } from './bus-support';
import { addSpokedRing, addTerminalStud } from './fittings';
import { getPhasePoints, PHASE_ZS } from './phases';

/** From the base to the tip of the terminal. */
export const ARRESTER_HEIGHT = 2.75;

const HOUSING_HEIGHT = 2.55;
const UNIT_COUNT = 2;
const PEDESTAL_HEIGHT = 2.9;

/** Adds a 144 kV MCOV arrester that stands on the origin: two polymer-housed units under a grading ring. */
export function addArrester(builder: ShapeBuilder): void {
  for (const [bottomY, topY] of getConsecutivePairs(getSpacedValues(0, HOUSING_HEIGHT, UNIT_COUNT + 1))) {
    addInsulator(builder, {
      from: [0, bottomY, 0],
      to: [0, topY, 0],
      radius: 0.175,
      shedCount: 10,
      fittingLength: 0.07,
      material: materials.polymer,
    });
  }
  addSpokedRing(builder, { y: HOUSING_HEIGHT - 0.5, hubY: HOUSING_HEIGHT + 0.1, radius: 0.45, tubeRadius: 0.03 });
  addTerminalStud(builder, HOUSING_HEIGHT, ARRESTER_HEIGHT);
}

/** Adds the ground lead down the +Z face of a pedestal, through a discharge counter. */
function addDischargeCounter(builder: ShapeBuilder): void {
  const counterY = 1.65;
  builder.addBox({ center: [0, counterY, 0.19], size: [0.2, 0.24, 0.12], material: materials.darkPaint });
  builder.addQuad({ center: [0, counterY + 0.03, 0.256], width: 0.13, height: 0.08, material: materials.white });
  addGroundPigtail(builder, [
    [0, PEDESTAL_HEIGHT + 0.04, 0.12],
    [0, PEDESTAL_HEIGHT + 0.02, 0.25],
    [0, PEDESTAL_HEIGHT - 0.3, 0.152],
    [0, 0.8, 0.152],
  ]);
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
