import { addVectors, type Vector } from '@/utils/vector';

import type { Box, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { createOutdoorFace, type FaceSize } from './face-builder';

interface ControlCabinetOptions extends Box {
  /** Y at which the conduits under the cabinet end. Omit it for no conduits. */
  conduitBottomY?: number;
  material?: Material;
}

const DOOR = { thickness: 0.025, margin: 0.05, gap: 0.016 };
const MAX_SINGLE_DOOR_WIDTH = 0.9;
const HANDLE = { width: 0.028, maxHeight: 0.18, depth: 0.036, edgeDistance: 0.06 };
const HINGE = { width: 0.026, maxHeight: 0.09 };
const HOOD = { thickness: 0.035, sideOverhang: 0.035, frontOverhang: 0.09, rearOverhang: 0.01 };
const MAX_CONDUIT_RADIUS = 0.038;

/** Returns the center of the outer face of a cabinet's doors. */
export function getCabinetFront({ center, size }: Box): Vector {
  return addVectors(center, [0, 0, size[2] / 2 + DOOR.thickness]);
}

function getDoorCount(cabinetWidth: number): number {
  return cabinetWidth > MAX_SINGLE_DOOR_WIDTH ? 2 : 1;
}

/** Adds one door around the origin, hinged on `hingeSide`. */
function addDoor(
  builder: ShapeBuilder,
  { width, height, hingeSide, material }: { width: number; height: number; hingeSide: number; material: Material },
): void {
  const door = createOutdoorFace(builder).addBlock({ size: [width, height, DOOR.thickness], material });
  door.addBlock({
    center: [-hingeSide * (width / 2 - HANDLE.edgeDistance), -height * 0.05],
    size: [HANDLE.width, Math.min(HANDLE.maxHeight, height * 0.25), HANDLE.depth],
    material: materials.black,
  });
  for (const side of SIDES) {
    door.builder.addBox({
      center: [(hingeSide * width) / 2, side * height * 0.33, 0],
      size: [HINGE.width, Math.min(HINGE.maxHeight, height * 0.12), HINGE.width],
      material: materials.fastener,
    });
  }
}

function addGasketedDoors(cabinet: ShapeBuilder, [width, height, depth]: Vector, material: Material): void {
  const doorCount = getDoorCount(width);
  const openingWidth = width - 2 * DOOR.margin + DOOR.gap;
  const doorHeight = height - 2 * DOOR.margin;
  const gasketSize: FaceSize = [openingWidth + DOOR.gap, doorHeight + 2 * DOOR.gap];
  createOutdoorFace(cabinet, [0, 0, depth / 2]).addDecal({ size: gasketSize, material: materials.black });
  for (const hingeSide of SIDES.slice(0, doorCount)) {
    const doorX = doorCount === 1 ? 0 : (hingeSide * openingWidth) / 4;
    const door = { width: openingWidth / doorCount - DOOR.gap, height: doorHeight, hingeSide, material };
    addDoor(cabinet.withTransform([doorX, 0, depth / 2]), door);
  }
}

function addDripHood(cabinet: ShapeBuilder, [width, height, depth]: Vector, material: Material): void {
  const { thickness, sideOverhang, frontOverhang, rearOverhang } = HOOD;
  cabinet.addStandingBox({
    base: [0, height / 2, (frontOverhang - rearOverhang) / 2],
    size: [width + 2 * sideOverhang, thickness, depth + frontOverhang + rearOverhang],
    material,
  });
}

function addConduits(cabinet: ShapeBuilder, [width, height]: Vector, bottomY: number): void {
  for (const x of getSpacedValues(-width * 0.2, width * 0.2, getDoorCount(width) + 1)) {
    cabinet.addCylinder({
      from: [x, bottomY, 0],
      to: [x, -height / 2, 0],
      radius: Math.min(MAX_CONDUIT_RADIUS, width * 0.05),
      isOpenEnded: true,
      material: materials.steel,
    });
  }
}

/** Adds a weatherproof enclosure whose doors face +Z. It is one box at the coarse level. */
export function addControlCabinet(builder: ShapeBuilder, options: ControlCabinetOptions): void {
  const { center, size, conduitBottomY, material = materials.tankPaint } = options;
  builder.addBox({ center, size, material });
  if (!builder.isDetailed) return;
  const cabinet = builder.withTransform(center);
  addDripHood(cabinet, size, material);
  addGasketedDoors(cabinet, size, material);
  if (conduitBottomY !== undefined) addConduits(cabinet, size, conduitBottomY - center[1]);
}
