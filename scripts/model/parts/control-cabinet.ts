import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { DECAL_LIFT } from './face-builder';

export interface ControlCabinetOptions {
  center: Vector;
  size: Vector;
  /** Defaults to two doors above a width of 0.9 m. */
  doorCount?: 1 | 2;
  /** Y at which the conduits under the cabinet end. Omit it for no conduits. */
  conduitBottomY?: number;
  material?: Material;
}

/** Distance from the front of the enclosure to the face of its doors. */
export const CABINET_DOOR_THICKNESS = 0.025;

const DOOR_MARGIN = 0.05;
const DOOR_GAP = 0.016;
const HOOD_THICKNESS = 0.035;

/** Adds one door around the origin, hinged on `hingeSide`. */
function addDoor(
  builder: ShapeBuilder,
  { width, height, hingeSide, material }: { width: number; height: number; hingeSide: number; material: Material },
): void {
  builder.addBox({
    center: [0, 0, CABINET_DOOR_THICKNESS / 2],
    size: [width, height, CABINET_DOOR_THICKNESS],
    material,
  });
  builder.addBox({
    center: [-hingeSide * (width / 2 - 0.06), -height * 0.05, CABINET_DOOR_THICKNESS + 0.018],
    size: [0.028, Math.min(0.18, height * 0.25), 0.036],
    material: materials.black,
  });
  for (const side of SIDES) {
    builder.addBox({
      center: [(hingeSide * width) / 2, side * height * 0.33, CABINET_DOOR_THICKNESS],
      size: [0.026, Math.min(0.09, height * 0.12), 0.026],
      material: materials.fastener,
    });
  }
}

/** Adds a weatherproof enclosure with a drip hood, whose gasketed doors face +Z. It is one box at the coarse level. */
export function addControlCabinet(builder: ShapeBuilder, options: ControlCabinetOptions): void {
  const { center, size, conduitBottomY, material = materials.tankPaint } = options;
  const [width, height, depth] = size;
  const { doorCount = width > 0.9 ? 2 : 1 } = options;
  builder.addBox({ center, size, material });
  if (!builder.isDetailed) return;

  const cabinet = builder.withTransform(center);
  cabinet.addBox({
    center: [0, (height + HOOD_THICKNESS) / 2, 0.04],
    size: [width + 0.07, HOOD_THICKNESS, depth + 0.1],
    material,
  });

  const openingWidth = width - 2 * DOOR_MARGIN + DOOR_GAP;
  const doorHeight = height - 2 * DOOR_MARGIN;
  cabinet.addQuad({
    center: [0, 0, depth / 2 + DECAL_LIFT.outdoor],
    width: openingWidth + DOOR_GAP,
    height: doorHeight + 2 * DOOR_GAP,
    material: materials.black,
  });
  for (const hingeSide of SIDES.slice(0, doorCount)) {
    const doorX = doorCount === 1 ? 0 : (hingeSide * openingWidth) / 4;
    const door = { width: openingWidth / doorCount - DOOR_GAP, height: doorHeight, hingeSide, material };
    addDoor(cabinet.withTransform([doorX, 0, depth / 2]), door);
  }

  if (conduitBottomY === undefined) return;
  for (const x of getSpacedValues(-width * 0.2, width * 0.2, doorCount + 1)) {
    cabinet.addCylinder({
      from: [x, conduitBottomY - center[1], 0],
      to: [x, -height / 2, 0],
      radius: Math.min(0.038, width * 0.05),
      isOpenEnded: true,
      material: materials.steel,
    });
  }
}
