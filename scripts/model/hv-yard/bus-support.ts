import { addVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addInsulator } from '../parts/insulator';
import { addSteelColumn } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { MAIN_BUS_HEIGHT } from './layout';
import { getPhasePoints } from './phases';

export const POST_INSULATOR_HEIGHT = 2.12;

const CLAMP = { height: 0.16, stemRadius: 0.07, halfLength: 0.12, radius: 0.105 };
const CAP_PLATE_THICKNESS = 0.03;

/** Adds a 900 kV BIL station post that stands on `base`. */
export function addPostInsulator(builder: ShapeBuilder, base: Vector): void {
  const top = addVectors(base, [0, POST_INSULATOR_HEIGHT, 0]);
  addInsulator(builder, { from: base, to: top, radius: 0.19, endRadius: 0.16, shedCount: 13 });
}

/** Adds a column with a cap plate whose upper face is at `top`. */
export function addPedestal(builder: ShapeBuilder, [x, topY, z]: Vector, plateWidth = 0.42): void {
  addSteelColumn(builder, { position: [x, 0, z], height: builder.isDetailed ? topY - CAP_PLATE_THICKNESS : topY });
  if (!builder.isDetailed) return;
  builder.withPart({ layer: 'structure' }).addStandingBox({
    base: [x, topY - CAP_PLATE_THICKNESS, z],
    size: [plateWidth, CAP_PLATE_THICKNESS, plateWidth],
    material: materials.steel,
  });
}

/** Adds a clamp around a conductor that passes along X through the origin. */
function addBusClamp(clamp: ShapeBuilder): void {
  const { height, stemRadius, halfLength, radius } = CLAMP;
  const material = materials.aluminum;
  clamp.addRod({ from: [0, -height, 0], to: [0, 0, 0], radius: stemRadius, material });
  if (clamp.isDetailed) clamp.addRod({ from: [-halfLength, 0, 0], to: [halfLength, 0, 0], radius, material });
}

/** Adds a column, a post insulator and a clamp for a conductor that passes along X through `conductorPoint`. */
export function addBusPost(builder: ShapeBuilder, conductorPoint: Vector): void {
  const base = addVectors(conductorPoint, [0, -CLAMP.height - POST_INSULATOR_HEIGHT, 0]);
  addPedestal(builder, base);
  addPostInsulator(builder, base);
  addBusClamp(builder.withTransform(conductorPoint));
}

export const BUS_SUPPORT_CLAMP_POINTS = getPhasePoints(0, MAIN_BUS_HEIGHT);

/** A row of three high posts. */
export const busSupport: Prototype = {
  name: 'hv-bus-support',
  triangleBudget: { coarse: 300, detailed: 2300 },
  addShapes(builder) {
    for (const point of BUS_SUPPORT_CLAMP_POINTS) addBusPost(builder, point);
  },
};
