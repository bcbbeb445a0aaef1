import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { FaceBuilder } from '../parts/face-builder';
import { addNameplate } from '../parts/labels';
import { addLouver } from '../parts/louver';
import { PANEL } from './building-layout';
import { interiorMaterials } from './interior-materials';

const PLINTH_HEIGHT = 0.1;
const DOOR_MARGIN = 0.018;
const DOOR_THICKNESS = 0.02;

/** Adds one cabinet of the lineup behind Z = 0. Returns the face of its door, with the origin at floor level. */
export function addPanelCabinet(
  builder: ShapeBuilder,
  { width, title }: { width: number; title: string },
): FaceBuilder {
  const back = new FaceBuilder(builder.withPart({ layer: 'interior' })).withOrigin([0, 0], -PANEL.depth);
  const height = PANEL.height - PLINTH_HEIGHT;
  const centerY = PLINTH_HEIGHT + height / 2;
  back.addBlock({
    center: [0, PLINTH_HEIGHT / 2],
    size: [width, PLINTH_HEIGHT, PANEL.depth - 0.03],
    material: materials.black,
  });
  const door = back
    .addBlock({ center: [0, centerY], size: [width, height, PANEL.depth], material: interiorMaterials.panel })
    .addBlock({
      size: [width - 2 * DOOR_MARGIN, height - 2 * DOOR_MARGIN, DOOR_THICKNESS],
      material: interiorMaterials.cabinet,
    })
    .withOrigin([0, -centerY]);
  addNameplate(door, { text: title, center: [0, PANEL.height - 0.1], textHeight: 0.046 });
  return door;
}

export function addCabinetVent(door: FaceBuilder, x: number): void {
  addLouver(door, { center: [x, 0.27], size: [0.4, 0.14], bladeCount: 5, material: interiorMaterials.cabinet });
}
