import { addVectors, getDistance, scaleVector, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addInsulator, type InsulatorOptions } from '../parts/insulator';

/** Length of a 200 kV BIL station post. */
export const POST_LENGTH = 0.5;

const STRAIN_CLAMP_LENGTH = 0.16;

export function addStationPost(builder: ShapeBuilder, base: Vector, direction: Vector = [0, 1, 0]): void {
  const cap = addVectors(base, scaleVector(direction, POST_LENGTH));
  addInsulator(builder, { from: base, to: cap, radius: 0.115, shedCount: 6, fittingLength: 0.05 });
}

/** Adds an insulator too thin to show sheds at the coarse level, where it is a ribbon. */
export function addSlenderInsulator(builder: ShapeBuilder, options: InsulatorOptions): void {
  const { from, to, radius, material = materials.polymer } = options;
  if (builder.isDetailed) addInsulator(builder, { ...options, material });
  else builder.addRibbon({ points: [from, to], radius: radius * 0.85, material });
}

/** Adds a polymer dead-end insulator from `attachment`, with a strain clamp that ends at `conductorEnd`. */
export function addDeadEndInsulator(builder: ShapeBuilder, attachment: Vector, conductorEnd: Vector): void {
  const length = getDistance(attachment, conductorEnd);
  const axial = builder.withAxis(attachment, conductorEnd);
  const clampStart: Vector = [0, length - STRAIN_CLAMP_LENGTH, 0];
  addSlenderInsulator(axial, { from: [0, 0, 0], to: clampStart, radius: 0.07, shedCount: 6, fittingLength: 0.08 });
  axial.addRod({ from: clampStart, to: [0, length + 0.03, 0], radius: 0.032, material: materials.aluminum });
}
