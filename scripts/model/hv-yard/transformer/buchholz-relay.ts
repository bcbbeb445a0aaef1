import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../../geometry/shape-builder';
import { CORNERS, getSpacedValues, SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import type { Material } from '../../model-types';
import { addBolt } from '../../parts/bolts';
import { addLabel } from '../../parts/labels';
import { addFlange, addTubing } from '../fittings';

const HOUSING_SIZE: Vector = [0.27, 0.3, 0.22];
const COVER_Y = HOUSING_SIZE[1] / 2;
const FLANGE_X = 0.21;

const CASTING: Material = { color: '#4F7391', gloss: 0.55, finish: 'paint' };
const { aluminum, black, brass } = materials;

/** Adds the graduated window that shows how much gas has collected. The origin is on the face of the housing. */
function addSightGlass(builder: ShapeBuilder): void {
  builder.addBox({ center: [0, 0, 0], size: [0.125, 0.155, 0.03], bevel: 0.012, material: aluminum });
  builder.addQuad({ center: [0, 0, 0.018], width: 0.085, height: 0.118, material: materials.oil });
  getSpacedValues(-0.044, 0.044, 5).forEach((y, index) => {
    builder.addQuad({ center: [0, y, 0.021], width: index % 2 === 0 ? 0.055 : 0.03, height: 0.004, material: black });
  });
}

/** Adds the bolted cover, with the terminal box, the gas sampling cock and the test button. */
function addCover(builder: ShapeBuilder): void {
  builder.addBox({ center: [0, 0, 0], size: [0.31, 0.025, 0.26], material: CASTING });
  for (const [xSide, zSide] of CORNERS) addBolt(builder, [xSide * 0.135, 0.012, zSide * 0.11], 0.011);
  builder.addBox({ center: [0.035, 0.06, 0], size: [0.17, 0.1, 0.17], bevel: 0.014, material: CASTING });
  addLabel(builder, { center: [0.035, 0.06, 0.082], text: '63', textHeight: 0.028 });
  builder.addRod({ from: [-0.095, 0, 0.05], to: [-0.095, 0.1, 0.05], radius: 0.014, material: brass });
  builder.addBox({ center: [-0.105, 0.105, 0.05], size: [0.06, 0.012, 0.016], material: materials.red });
  builder.addRod({ from: [-0.095, 0, -0.04], to: [-0.095, 0.065, -0.04], radius: 0.02, material: brass });
  builder.addRod({ from: [0.12, 0.06, 0], to: [0.16, 0.06, 0], radius: 0.022, material: brass });
  addTubing(builder, {
    points: [
      [0.16, 0.06, 0],
      [0.28, 0.06, 0],
      [0.28, 0.02, -0.2],
      [0.2, -0.68, -0.2],
    ],
    radius: 0.012,
    material: black,
  });
}

/** Adds a Buchholz relay that faces +Z, around the origin, on a pipe whose conservator end is toward +X. */
export function addBuchholzRelay(builder: ShapeBuilder): void {
  if (!builder.isDetailed) {
    builder.addBox({ center: [0, 0.05, 0], size: [2 * FLANGE_X, 0.4, 0.26], material: CASTING });
    return;
  }
  const faceZ = HOUSING_SIZE[2] / 2;
  builder.addBox({ center: [0, 0, 0], size: HOUSING_SIZE, bevel: 0.04, material: CASTING });
  builder.addCylinder({
    from: [-FLANGE_X, 0, 0],
    to: [FLANGE_X, 0, 0],
    radius: 0.07,
    isOpenEnded: true,
    material: CASTING,
  });
  for (const side of SIDES) {
    const joint = builder.withAxis([0, 0, 0], [side, 0, 0]);
    addFlange(joint, { y: FLANGE_X, radius: 0.115, material: CASTING });
    addFlange(joint, { y: FLANGE_X + 0.03, radius: 0.115, boltCount: 6 });
  }
  addSightGlass(builder.withTransform([0, 0.035, faceZ]));
  addCover(builder.withTransform([0, COVER_Y, 0]));
  // The arrow on the casting points toward the conservator.
  builder.withTransform([0, -0.08, faceZ]).addPlate({
    outline: [
      [-0.06, -0.007],
      [0.02, -0.007],
      [0.02, -0.022],
      [0.065, 0],
      [0.02, 0.022],
      [0.02, 0.007],
      [-0.06, 0.007],
    ],
    thickness: 0.01,
    material: materials.red,
  });
}
