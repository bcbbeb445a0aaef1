import type { Vector } from '@/utils/vector';

import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addPad } from '../parts/footing';
import { addGroundPigtail } from '../parts/ground-pigtail';
import { addSlenderInsulator } from './insulators';
import { FRAME_MEMBER_WIDTH } from './steel-frame';

export const CABLE = { radius: 0.04, material: materials.black };

/** In the coordinates of the portal frame that carries the terminations on a rail at `bracketY`. */
export const TERMINATION = { x: 0.55, bracketY: 2.55, lugY: 3.5 };

/** Adds the arm from the rail, its cable cleat, and the lead that grounds the cable's shield to the rail. */
function addCableBracket(bracket: ShapeBuilder): void {
  const { x } = TERMINATION;
  const cleat: Box = { center: [x, 0, 0], size: [0.15, 0.08, 0.19] };
  bracket
    .withPart({ layer: 'structure' })
    .addRod({ from: [0, 0, 0], to: cleat.center, radius: 0.035, material: materials.steel });
  if (!bracket.isDetailed) return;
  bracket.addBox({ ...cleat, material: materials.fastener });
  const shield: Vector = [x, -0.12, CABLE.radius];
  const railFace: Vector = [FRAME_MEMBER_WIDTH / 2, -0.05, 0.12];
  addGroundPigtail(bracket, [shield, [x - 0.12, -0.26, 0.1], [x - 0.32, -0.22, 0.12], railFace]);
}

/** Adds one skirted cold-shrink termination at Z = 0, with its lug and bracket. */
export function addCableTermination(builder: ShapeBuilder): void {
  const { x, bracketY, lugY } = TERMINATION;
  const skirtBottomY = bracketY + 0.24;
  const fittingLength = 0.02;
  const stressCone: Rod = { from: [x, bracketY - 0.1, 0], to: [x, skirtBottomY + fittingLength, 0], radius: 0.055 };
  const lug: Rod = { from: [x, lugY - 0.13, 0], to: [x, lugY + 0.02, 0], radius: 0.025 };
  builder.addRod({ ...stressCone, material: materials.polymer });
  addSlenderInsulator(builder, {
    from: [x, skirtBottomY, 0],
    to: lug.from,
    radius: 0.115,
    endRadius: 0.09,
    shedCount: 7,
    fittingLength,
  });
  builder.addRod({ ...lug, material: materials.copper });
  addCableBracket(builder.withTransform([0, bracketY, 0]));
}

/** Adds a steel conduit guard that rises from grade on the Y axis to `topY`. */
export function addConduitGuard(builder: ShapeBuilder, { topY, radius }: { topY: number; radius: number }): void {
  builder.addCylinder({ from: [0, 0, 0], to: [0, topY, 0], radius, material: materials.steel });
  if (!builder.isDetailed) return;
  const sealingBushing: Rod = { from: [0, topY - 0.06, 0], to: [0, topY + 0.03, 0], radius: radius + 0.018 };
  builder.addCylinder({ ...sealingBushing, material: materials.darkPaint });
  addPad(builder, [4 * radius, 0.1, 4 * radius]);
}
