import { STATION_NAME } from '@/features/station/devices';
import type { Vector } from '@/utils/vector';

import { ShapeBuilder, type Rod } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import {
  getGridPoints,
  type FaceBlock,
  type FaceBuilder,
  type FacePoint,
  type FaceRectangle,
} from '../parts/face-builder';
import { addDangerSign, addRatingPlate } from '../parts/labels';
import { addLouver } from '../parts/louver';
import { BUILDING } from './building-layout';

// A wall's face has its origin at grade, below the center of the wall.

export const roofing: Material = { color: '#546E84', gloss: 0.45, finish: 'paint' };

const DOOR_XS = { equipment: 2.4, personnel: -1.2, batteryRoom: -4.2 };
const DOOR_LEAF = { width: 0.9, height: 2.1, thickness: 0.05, gap: 0.02 };
const DOOR_FRAME_WIDTH = 0.08;
const PORCH = { sideMargin: 0.3, landingDepth: 0.8, treadDepth: 0.28, railInset: 0.06, railHeight: 0.95 };
const CANOPY = { y: BUILDING.floorY + DOOR_LEAF.height + 0.32, slopeDeg: 12, thickness: 0.06 };
const WALL_LIGHTS = { xs: [4.2, -2.6], y: 2.9 };
/** Hydrogen collects at the ceiling, so the fan is high and the intake is low. */
const BATTERY_VENTS = { x: -5.45, exhaustFan: { y: 3, depth: 0.3 }, intake: { y: 0.95, depth: 0.06 } };
const HVAC_XS = [-1.4, 1];

const { aluminum, blue, concrete, darkPaint, steel, tankPaint, white } = materials;

function addWallLight(wall: FaceBuilder, center: FacePoint): void {
  wall
    .addBlock({ center, size: [0.28, 0.18, 0.16], material: darkPaint })
    .addDecal({ center: [0, -0.025], size: [0.23, 0.09], material: materials.whiteLamp });
}

function addCanopy(wall: ShapeBuilder, width: number): void {
  const { y, slopeDeg, thickness } = CANOPY;
  const depth = PORCH.landingDepth;
  const roof = wall.withTransform([0, y, 0], [slopeDeg, 0, 0]);
  roof.addBox({ center: [0, 0, depth / 2], size: [width, thickness, depth], material: roofing });
  for (const side of SIDES) {
    const x = side * (width / 2 - PORCH.railInset);
    const strut: Rod = { from: [x, y - 0.55, 0], to: [x, y - 0.16, depth - 0.15], radius: 0.018 };
    wall.addStraightRibbon({ ...strut, material: roofing });
  }
}

function addHandrail(wall: ShapeBuilder, x: number): void {
  const { landingDepth, treadDepth, railInset, railHeight } = PORCH;
  const riserHeight = BUILDING.floorY / 2;
  const railY = BUILDING.floorY + railHeight;
  const postZ = landingDepth + treadDepth - railInset;
  wall.addRibbon({
    points: [
      [x, railY, 0],
      [x, railY, landingDepth - 0.1],
      [x, railY - riserHeight, postZ],
      [x, riserHeight, postZ],
    ],
    radius: 0.022,
    material: materials.yellow,
  });
}

/** Adds a landing, a step and handrails below the origin's door, and a canopy above it. */
function addPorch(wall: FaceBuilder, width: number): void {
  const { floorY } = BUILDING;
  wall
    .addBlock({ center: [0, floorY / 2], size: [width, floorY, PORCH.landingDepth], material: concrete })
    .addBlock({ center: [0, -floorY / 4], size: [width, floorY / 2, PORCH.treadDepth], material: concrete });
  addCanopy(wall.builder, width);
  for (const side of SIDES) addHandrail(wall.builder, side * (width / 2 - PORCH.railInset));
}

function addDoorFrame(doorway: FaceBuilder, openingWidth: number): void {
  const { height } = DOOR_LEAF;
  const jambX = (openingWidth + DOOR_FRAME_WIDTH) / 2;
  const jambSize: Vector = [DOOR_FRAME_WIDTH, height, DOOR_FRAME_WIDTH];
  const headSize: Vector = [openingWidth + 2 * DOOR_FRAME_WIDTH, DOOR_FRAME_WIDTH, DOOR_FRAME_WIDTH];
  for (const side of SIDES) doorway.addBlock({ center: [side * jambX, 0], size: jambSize, material: white });
  doorway.addBlock({ center: [0, (height + DOOR_FRAME_WIDTH) / 2], size: headSize, material: white });
}

/** Returns the face of the leaf. */
function addDoorLeaf(opening: FaceBuilder, hingeSide: number): FaceBuilder {
  const { width, height, thickness, gap } = DOOR_LEAF;
  const leaf = opening.addBlock({ size: [width - gap, height, thickness], material: blue });
  if (!opening.isDetailed) return leaf;
  const windowFrame = leaf.addDecal({ center: [0, 0.6], size: [0.34, 0.44], material: aluminum });
  windowFrame.addDecal({ size: [0.28, 0.38], material: materials.black });
  const kickPlate: FaceRectangle = { center: [0, -0.88], size: [0.8, 0.22] };
  const pullHandle: FaceBlock = { center: [-hingeSide * 0.35, -0.1], size: [0.04, 0.22, 0.05] };
  leaf.addDecal({ ...kickPlate, material: aluminum });
  leaf.addBlock({ ...pullHandle, material: aluminum });
  return leaf;
}

/** Adds a steel door at `x` with its porch, and returns the face of its first leaf. */
function addEntrance(wall: FaceBuilder, { x, leafCount }: { x: number; leafCount: number }): FaceBuilder {
  const { width, height } = DOOR_LEAF;
  addPorch(wall.withOrigin([x, 0]), leafCount * width + 2 * PORCH.sideMargin);
  const doorway = wall.withOrigin([x, BUILDING.floorY + height / 2]);
  addDoorFrame(doorway, leafCount * width);
  const [firstLeaf] = getGridPoints({ columnCount: leafCount, pitch: [width, 0] }).map((center, index) =>
    addDoorLeaf(doorway.withOrigin(center), SIDES[index]),
  );
  return firstLeaf;
}

function addBatteryVent(wall: FaceBuilder, { y, depth }: { y: number; depth: number }): void {
  const housing = wall.addBlock({ center: [BATTERY_VENTS.x, y], size: [0.6, 0.6, depth], material: steel });
  addLouver(housing, { size: [0.5, 0.5], bladeCount: 5, material: steel });
}

/** Adds a safety switch around the origin, with a conduit to the load `loadDistance` to its left. */
function addSafetySwitch(wall: FaceBuilder, loadDistance: number): void {
  const handle: FaceBlock = { center: [0.06, 0], size: [0.025, 0.12, 0.03] };
  wall.addBlock({ size: [0.22, 0.32, 0.13], material: darkPaint }).addBlock({ ...handle, material: materials.red });
  const [runY, z, bendLength] = [-0.43, 0.07, 0.08];
  const conduit: Vector[] = [
    [0, -0.15, z],
    [0, runY + bendLength, z],
    [-bendLength, runY, z],
    [-loadDistance, runY, z],
  ];
  wall.builder.addRibbon({ points: conduit, radius: 0.016, material: steel });
}

/** Adds a packaged wall-mounted air conditioner. */
function addHvacUnit(wall: FaceBuilder, x: number): void {
  const front = wall.addBlock({ center: [x, 1.95], size: [1.05, 1.9, 0.4], bevel: 0.03, material: tankPaint });
  const freshAirIntake: FaceRectangle = { center: [0, 0.2], size: [0.8, 0.3] };
  const condenserGrille: FaceRectangle = { center: [0, -0.48], size: [0.86, 0.74] };
  addLouver(front, { ...freshAirIntake, bladeCount: 4, material: tankPaint });
  addLouver(front, { ...condenserGrille, bladeCount: 12, material: darkPaint });
  if (!wall.isDetailed) return;
  const panelSeam: FaceRectangle = { center: [0, 0.45], size: [0.98, 0.012] };
  front.addDecal({ ...panelSeam, material: darkPaint });
  addRatingPlate(front.builder, [-0.3, 0.75, 0], [0.22, 0.08]);
  const switchDistance = 0.8;
  addSafetySwitch(wall.withOrigin([x + switchDistance, 1.6]), switchDistance);
}

function addStationSign(wall: FaceBuilder): void {
  wall
    .addBlock({ center: [0, BUILDING.eaveY - 0.25], size: [2.7, 0.5, 0.06], material: blue })
    .addText({ text: STATION_NAME.toUpperCase(), height: 0.26, material: white });
}

/** Adds the fixtures of the +Z wall. */
export function addEntranceWallFixtures(wall: FaceBuilder): void {
  addEntrance(wall, { x: DOOR_XS.equipment, leafCount: 2 });
  addEntrance(wall, { x: DOOR_XS.personnel, leafCount: 1 });
  const batteryRoomDoor = addEntrance(wall, { x: DOOR_XS.batteryRoom, leafCount: 1 });
  for (const x of WALL_LIGHTS.xs) addWallLight(wall, [x, WALL_LIGHTS.y]);
  addBatteryVent(wall, BATTERY_VENTS.exhaustFan);
  addBatteryVent(wall, BATTERY_VENTS.intake);
  if (wall.isDetailed) addDangerSign(batteryRoomDoor, { center: [0, 0.1], width: 0.5, message: 'BATTERY\nNO SMOKING' });
}

/** Adds the fixtures of the +X wall, which faces the road. */
export function addGableWallFixtures(wall: FaceBuilder): void {
  for (const x of HVAC_XS) addHvacUnit(wall, x);
  addStationSign(wall);
}
