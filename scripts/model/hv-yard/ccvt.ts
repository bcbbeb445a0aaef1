import type { Vector } from '@/utils/vector';

import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getIntervals } from '../geometry/spacing';
import { materials } from '../materials';
import { createOutdoorFace, type FaceSize } from '../parts/face-builder';
import { FOOTING_HEIGHT } from '../parts/footing';
import { addInsulator } from '../parts/insulator';
import type { Prototype } from '../placement';
import { addPedestal } from './bus-support';
import { addTubing } from './fittings';
import { getPhasePoints, PHASE_ZS } from './phases';

export const CCVT_TOP_Y = 5.9;

const PEDESTAL_HEIGHT = 2.55;
const TANK = { width: 0.72, height: 0.6, flangeWidth: 0.8 };
const TANK_CENTER_Y = PEDESTAL_HEIGHT + TANK.height / 2;
const STACK = { bottomY: PEDESTAL_HEIGHT + TANK.height, topY: 5.68, unitCount: 2 };
const EXPANSION_CHAMBER: Rod = { from: [0, STACK.topY, 0], to: [0, CCVT_TOP_Y, 0], radius: 0.24 };
const TERMINAL = { x: -0.42, y: 5.8 };
const TERMINAL_BOX_SIZE: Vector = [0.44, 0.38, 0.16];

const { aluminum, darkPaint, steel, tankPaint } = materials;

/** Adds the secondary terminal box on the +Z wall of the tank, and its conduit down the pedestal. */
function addTerminalBox(tank: ShapeBuilder): void {
  const wall = createOutdoorFace(tank, [0, 0, TANK.width / 2]);
  const cover = wall.addBlock({ center: [0, -0.04], size: TERMINAL_BOX_SIZE, material: tankPaint });
  const ratingPlateSize: FaceSize = [0.22, 0.12];
  cover.addDecal({ center: [0, 0.06], size: ratingPlateSize, material: darkPaint });

  const conduitX = 0.08;
  const boxZ = (TANK.width + TERMINAL_BOX_SIZE[2]) / 2;
  const pedestalZ = 0.17;
  const footingY = FOOTING_HEIGHT + 0.02 - TANK_CENTER_Y;
  addTubing(tank, {
    points: [
      [conduitX, -0.2, boxZ],
      [conduitX, -0.5, boxZ],
      [conduitX, -0.8, pedestalZ],
      [conduitX, footingY, pedestalZ],
    ],
    radius: 0.024,
    material: steel,
  });
}

/** Adds the tank of the electromagnetic unit around the origin. */
function addBaseTank(tank: ShapeBuilder): void {
  const { width, height, flangeWidth } = TANK;
  tank.addBox({ size: [width, height, width], material: tankPaint });
  if (!tank.isDetailed) return;
  const cover: Box = { center: [0, height / 2 - 0.01, 0], size: [flangeWidth, 0.04, flangeWidth] };
  const sightGlass: Rod = { from: [width / 2, 0.1, 0], to: [width / 2 + 0.025, 0.1, 0], radius: 0.055 };
  tank.addBox({ ...cover, material: tankPaint });
  addTerminalBox(tank);
  tank.addRod({ ...sightGlass, material: materials.oil });
}

function addCapacitorStack(builder: ShapeBuilder): void {
  for (const [bottomY, topY] of getIntervals(STACK.bottomY, STACK.topY, STACK.unitCount)) {
    addInsulator(builder, { from: [0, bottomY, 0], to: [0, topY, 0], radius: 0.25, shedCount: 8, fittingLength: 0.08 });
  }
  builder.addCylinder({ ...EXPANSION_CHAMBER, material: aluminum });
  builder.addRod({ from: [0, TERMINAL.y, 0], to: [TERMINAL.x, TERMINAL.y, 0], radius: 0.038, material: aluminum });
}

function addCcvt(builder: ShapeBuilder): void {
  addPedestal(builder, [0, PEDESTAL_HEIGHT, 0], TANK.flangeWidth);
  addBaseTank(builder.withTransform([0, TANK_CENTER_Y, 0]));
  addCapacitorStack(builder);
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
