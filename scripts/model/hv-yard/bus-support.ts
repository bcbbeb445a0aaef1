import { addVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addInsulator } from '../parts/insulator';
import { addSteelColumn } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { MAIN_BUS_HEIGHT } from './layout';
import { getPhasePoints } from './phases';

export const POST_INSULATOR_HEIGHT = 2.12;

const CLAMP_HEIGHT = 0.16;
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
  builder.withPart({ layer: 'structure' }).addBox({
    center: [x, topY - CAP_PLATE_THICKNESS / 2, z],
    size: [plateWidth, CAP_PLATE_THICKNESS, plateWidth],
    material: materials.steel,
  });
}

/** Adds a column, a post insulator and a clamp for a conductor that passes along X through `conductorPoint`. */
export function addBusPost(builder: ShapeBuilder, conductorPoint: Vector): void {
  const base = addVectors(conductorPoint, [0, -CLAMP_HEIGHT - POST_INSULATOR_HEIGHT, 0]);
  addPedestal(builder, base);
  addPostInsulator(builder, base);
  const clamp = builder.withTransform(conductorPoint);
  const material = materials.aluminum;
  clamp.addRod({ from: [0, -CLAMP_HEIGHT, 0], to: [0, 0, 0], radius: 0.07, material });
  if (builder.isDetailed) clamp.addRod({ from: [-0.12, 0, 0], to: [0.12, 0, 0], radius: 0.105, material });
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
