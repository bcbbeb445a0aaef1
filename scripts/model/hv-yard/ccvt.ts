import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getConsecutivePairs, getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import { addInsulator } from '../parts/insulator';
import type { Prototype } from '../placement';
import { addPedestal } from './bus-support';
import { addTubing } from './fittings';
import { getPhasePoints, PHASE_ZS } from './phases';

export const CCVT_TOP_Y = 5.9;

const PEDESTAL_HEIGHT = 2.55;
const TANK_SIZE: Vector = [0.72, 0.6, 0.72];
const STACK = { bottomY: PEDESTAL_HEIGHT + TANK_SIZE[1], topY: 5.68, unitCount: 2 };
const TERMINAL = { x: -0.42, y: 5.8 };

const { aluminum, darkPaint, steel, tankPaint } = materials;

/** Adds the tank of the electromagnetic unit, with its secondary terminal box and oil sight glass. */
function addBaseTank(builder: ShapeBuilder): void {
  const [width, height] = TANK_SIZE;
  const centerY = PEDESTAL_HEIGHT + height / 2;
  const tank = builder.withTransform([0, centerY, 0]);
  tank.addBox({ center: [0, 0, 0], size: TANK_SIZE, material: tankPaint });
  if (!builder.isDetailed) return;
  const boxZ = width / 2 + 0.08;
  tank.addBox({ center: [0, height / 2 - 0.01, 0], size: [width + 0.08, 0.04, width + 0.08], material: tankPaint });
  tank.addBox({ center: [0, -0.04, boxZ], size: [0.44, 0.38, 0.16], material: tankPaint });
  tank.addQuad({ center: [0, 0.02, boxZ + 0.086], width: 0.22, height: 0.12, material: darkPaint });
  tank.addRod({ from: [width / 2, 0.1, 0], to: [width / 2 + 0.025, 0.1, 0], radius: 0.055, material: materials.oil });
  addTubing(tank, {
    points: [
      [0.08, -0.2, boxZ],
      [0.08, -0.5, boxZ],
      [0.08, -0.8, 0.17],
      [0.08, 0.3 - centerY, 0.17],
    ],
    radius: 0.024,
    material: steel,
  });
}

function addCcvt(builder: ShapeBuilder): void {
  addPedestal(builder, [0, PEDESTAL_HEIGHT, 0], 0.8);
  addBaseTank(builder);
  for (const [bottomY, topY] of getConsecutivePairs(getSpacedValues(STACK.bottomY, STACK.topY, STACK.unitCount + 1))) {
    addInsulator(builder, {
      from: [0, bottomY, 0],
      to: [0, topY, 0],
      radius: 0.25,
      shedCount: 8,
      fittingLength: 0.08,
    });
  }
  builder.addCylinder({ from: [0, STACK.topY, 0], to: [0, CCVT_TOP_Y, 0], radius: 0.24, material: aluminum });
  builder.addRod({ from: [0, TERMINAL.y, 0], to: [TERMINAL.x, TERMINAL.y, 0], radius: 0.038, material: aluminum });
}

/** Three coupling capacitor voltage transformers. */
export const ccvtSet: Prototype = {
  name: 'hv-ccvt-set',
  triangleBudget: { coarse: 450, detailed: 4200 },
  addShapes(builder) {
    for (const z of PHASE_ZS) addCcvt(builder.withTransform([0, 0, z]));
  },
  terminals: { input: { slot: 'main', points: getPhasePoints(TERMINAL.x, TERMINAL.y) } },
};
