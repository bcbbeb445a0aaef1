import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { FaceBuilder } from '../parts/face-builder';
import { addNameplate } from '../parts/labels';
import { addLouver } from '../parts/louver';
import { PANEL } from './building-layout';
import { interiorMaterials } from './interior-materials';

export const PLINTH_HEIGHT = 0.1;

const PLINTH_RECESS = 0.03;
const DOOR_THICKNESS = 0.02;

/** Adds a body of `size` on a plinth, in front of `back`, whose origin is on the floor. Returns the face of its door. */
export function addFloorCabinet(
  back: FaceBuilder,
  options: { size: Vector; doorMargin: number; bodyMaterial: Material; doorMaterial: Material },
): FaceBuilder {
  const { size, doorMargin, bodyMaterial, doorMaterial } = options;
  const [width, height, depth] = size;
  back.addBlock({
    center: [0, PLINTH_HEIGHT / 2],
    size: [width, PLINTH_HEIGHT, depth - PLINTH_RECESS],
    material: materials.black,
  });
  return back
    .addBlock({ center: [0, PLINTH_HEIGHT + height / 2], size, material: bodyMaterial })
    .addBlock({ size: [width - 2 * doorMargin, height - 2 * doorMargin, DOOR_THICKNESS], material: doorMaterial });
}

/** Adds one cabinet of the lineup behind Z = 0. Returns the face of its door, with the origin at floor level. */
export function addPanelCabinet(
  builder: ShapeBuilder,
  { width, title }: { width: number; title: string },
): FaceBuilder {
  const back = new FaceBuilder(builder.withPart({ layer: 'interior' })).withOrigin([0, 0], -PANEL.depth);
  const doorCenterY = (PLINTH_HEIGHT + PANEL.height) / 2;
  const door = addFloorCabinet(back, {
    size: [width, PANEL.height - PLINTH_HEIGHT, PANEL.depth],
    doorMargin: 0.018,
    bodyMaterial: interiorMaterials.panel,
    doorMaterial: interiorMaterials.cabinet,
  }).withOrigin([0, -doorCenterY]);
  addNameplate(door, { text: title, center: [0, PANEL.height - 0.1], textHeight: 0.046 });
  return door;
}

export function addCabinetVent(door: FaceBuilder, x: number): void {
  addLouver(door, { center: [x, 0.27], size: [0.4, 0.14], bladeCount: 5, material: interiorMaterials.cabinet });
}
