import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addGroundPigtail } from '../parts/footing';
import { addSlenderInsulator } from './insulators';

export const CABLE = { radius: 0.04, material: materials.black };

/** In the coordinates of the portal frame that carries the terminations on a rail at `bracketY`. */
export const TERMINATION = { x: 0.55, bracketY: 2.55, lugY: 3.5 };

/** Adds one skirted cold-shrink termination at Z = 0, with its lug, support bracket and shield ground. */
export function addCableTermination(builder: ShapeBuilder): void {
  const { x, bracketY, lugY } = TERMINATION;
  const skirtBottomY = bracketY + 0.24;
  const skirtTopY = lugY - 0.13;
  builder.addRod({
    from: [x, bracketY - 0.1, 0],
    to: [x, skirtBottomY + 0.02, 0],
    radius: 0.055,
    material: materials.polymer,
  });
  addSlenderInsulator(builder, {
    from: [x, skirtBottomY, 0],
    to: [x, skirtTopY, 0],
    radius: 0.115,
    endRadius: 0.09,
    shedCount: 7,
    fittingLength: 0.02,
  });
  builder.addRod({ from: [x, skirtTopY, 0], to: [x, lugY + 0.02, 0], radius: 0.025, material: materials.copper });
  builder
    .withPart({ layer: 'structure' })
    .addRod({ from: [0, bracketY, 0], to: [x, bracketY, 0], radius: 0.035, material: materials.steel });
  if (!builder.isDetailed) return;
  builder.addBox({ center: [x, bracketY, 0], size: [0.15, 0.08, 0.19], material: materials.fastener });
  addGroundPigtail(builder, [
    [x, bracketY - 0.12, 0.04],
    [x - 0.12, bracketY - 0.26, 0.1],
    [x - 0.32, bracketY - 0.22, 0.12],
    [0.1, bracketY - 0.05, 0.12],
  ]);
}

/** Adds a steel conduit guard that rises from grade on the Y axis, with a sealing bushing at `topY`. */
export function addConduitGuard(builder: ShapeBuilder, { topY, radius }: { topY: number; radius: number }): void {
  builder.addCylinder({ from: [0, 0, 0], to: [0, topY, 0], radius, material: materials.steel });
  if (!builder.isDetailed) return;
  builder.addCylinder({
    from: [0, topY - 0.06, 0],
    to: [0, topY + 0.03, 0],
    radius: radius + 0.018,
    material: materials.darkPaint,
  });
  builder
    .withPart({ layer: 'structure' })
    .addBox({ center: [0, 0.05, 0], size: [4 * radius, 0.1, 4 * radius], material: materials.concrete });
}
