import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addStationPost, POST_LENGTH } from './insulators';

const BASE_THICKNESS = 0.06;
const CONTACT_LENGTH = 0.16;

/** Offset of the upper contact from the middle of the mounting face. The lower contact mirrors it in Y. */
export const HOOKSTICK_CONTACT = { x: BASE_THICKNESS + POST_LENGTH + 0.11, y: 0.36 };

/** Adds the vertical base, two posts and contacts that hold a fuse or blade. It mounts on a face that looks along +X. */
export function addHookstickMount(builder: ShapeBuilder): void {
  builder.addBox({
    center: [BASE_THICKNESS / 2, 0, 0],
    size: [BASE_THICKNESS, 2 * HOOKSTICK_CONTACT.y + 0.24, 0.18],
    material: materials.steel,
  });
  for (const side of SIDES) {
    const y = side * HOOKSTICK_CONTACT.y;
    addStationPost(builder, [BASE_THICKNESS, y, 0], [1, 0, 0]);
    builder.addBox({
      center: [BASE_THICKNESS + POST_LENGTH + CONTACT_LENGTH / 2, y, 0],
      size: [CONTACT_LENGTH, 0.07, 0.09],
      material: materials.brass,
    });
  }
}

/** Adds the ring that a hookstick pulls, in the coordinates of the mount. */
export function addPullRing(builder: ShapeBuilder): void {
  if (!builder.isDetailed) return;
  builder.addTorus({
    center: [HOOKSTICK_CONTACT.x + 0.075, HOOKSTICK_CONTACT.y - 0.1, 0],
    axis: [0, 0, 1],
    radius: 0.042,
    tubeRadius: 0.01,
    sideCount: 7,
    material: materials.brass,
  });
}
