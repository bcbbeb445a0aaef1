import { STATION_NAME } from '@/features/station/devices';

import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { getGridPoints, type FaceBuilder, type FacePoint } from '../parts/face-builder';
import { addLouver } from '../parts/louver';
import { addDangerSign } from '../parts/labels';
import { BUILDING } from './building-layout';

// A wall's face has its origin at grade, below the center of the wall.

export const roofing: Material = { color: '#546E84', gloss: 0.45, finish: 'paint' };

const DOOR_LEAF = { width: 0.9, height: 2.1 };
const LANDING_DEPTH = 0.8;
const TREAD_DEPTH = 0.28;

function addWallLight(wall: FaceBuilder, center: FacePoint): void {
  wall
    .addBlock({ center, size: [0.28, 0.18, 0.16], material: materials.darkPaint })
    .addDecal({ center: [0, -0.025], size: [0.23, 0.09], material: materials.whiteLamp });
}

/** Adds a landing, a step and handrails below the origin's door, and a canopy above it. */
function addPorch(wall: FaceBuilder, width: number): void {
  const { floorY } = BUILDING;
  wall
    .addBlock({ center: [0, floorY / 2], size: [width, floorY, LANDING_DEPTH], material: materials.concrete })
    .addBlock({ center: [0, -floorY / 4], size: [width, floorY / 2, TREAD_DEPTH], material: materials.concrete });
  const canopyY = floorY + DOOR_LEAF.height + 0.32;
  wall.builder
    .withTransform([0, canopyY, 0], [12, 0, 0])
    .addBox({ center: [0, 0, LANDING_DEPTH / 2], size: [width, 0.06, LANDING_DEPTH], material: roofing });
  for (const side of SIDES) {
    const x = side * (width / 2 - 0.06);
    const railY = floorY + 0.95;
    const postZ = LANDING_DEPTH + TREAD_DEPTH - 0.06;
    wall.builder.addRibbon({
      points: [
        [x, canopyY - 0.55, 0],
        [x, canopyY - 0.16, 0.65],
      ],
      radius: 0.018,
      material: roofing,
    });
    wall.builder.addRibbon({
      points: [
        [x, railY, 0],
        [x, railY, LANDING_DEPTH - 0.1],
        [x, railY - floorY / 2, postZ],
        [x, floorY / 2, postZ],
      ],
      radius: 0.022,
      material: materials.yellow,
    });
  }
}

/** Adds a steel door with its porch, and returns the face of its first leaf. */
function addEntrance(wall: FaceBuilder, leafCount: number): FaceBuilder {
  const { width, height } = DOOR_LEAF;
  addPorch(wall, leafCount * width + 0.6);
  const doorway = wall.withOrigin([0, BUILDING.floorY + height / 2]);
  const frameWidth = 0.08;
  const jambX = (leafCount * width + frameWidth) / 2;
  for (const side of SIDES) {
    doorway.addBlock({ center: [side * jambX, 0], size: [frameWidth, height, 0.08], material: materials.white });
  }
  doorway.addBlock({
    center: [0, (height + frameWidth) / 2],
    size: [2 * jambX + frameWidth, frameWidth, 0.08],
    material: materials.white,
  });
  const leaves = getGridPoints({ columnCount: leafCount, pitch: [width, 0] }).map((center) =>
    doorway.addBlock({ center, size: [width - 0.02, height, 0.05], material: materials.blue }),
  );
  if (wall.isDetailed) {
    leaves.forEach((leaf, index) => {
      leaf
        .addDecal({ center: [0, 0.6], size: [0.34, 0.44], material: materials.aluminum })
        .addDecal({ size: [0.28, 0.38], material: materials.black });
      leaf.addDecal({ center: [0, -0.88], size: [0.8, 0.22], material: materials.aluminum });
      leaf.addBlock({ center: [-SIDES[index] * 0.35, -0.1], size: [0.04, 0.22, 0.05], material: materials.aluminum });
    });
  }
  return leaves[0];
}

/** Adds a packaged wall-mounted air conditioner with its disconnect. */
function addHvacUnit(wall: FaceBuilder, x: number): void {
  const material = materials.tankPaint;
  const front = wall.addBlock({ center: [x, 1.95], size: [1.05, 1.9, 0.4], bevel: 0.03, material });
  addLouver(front, { center: [0, 0.2], size: [0.8, 0.3], bladeCount: 4, material });
  addLouver(front, { center: [0, -0.48], size: [0.86, 0.74], bladeCount: 12, material: materials.darkPaint });
  if (!wall.isDetailed) return;
  front.addDecal({ center: [0, 0.45], size: [0.98, 0.012], material: materials.darkPaint });
  front.addDecal({ center: [-0.3, 0.75], size: [0.22, 0.08], material: materials.blue });
  const disconnectX = x + 0.8;
  wall
    .addBlock({ center: [disconnectX, 1.6], size: [0.22, 0.32, 0.13], material: materials.darkPaint })
    .addBlock({ center: [0.06, 0], size: [0.025, 0.12, 0.03], material: materials.red });
  wall.builder.addRibbon({
    points: [
      [disconnectX, 1.45, 0.07],
      [disconnectX, 1.25, 0.07],
      [disconnectX - 0.08, 1.17, 0.07],
      [x, 1.17, 0.07],
    ],
    radius: 0.016,
    material: materials.steel,
  });
}

/** Adds the fixtures of the +Z wall: two relay room doors, and the battery room's door, exhaust fan and air intake. */
export function addEntranceWallFixtures(wall: FaceBuilder): void {
  addEntrance(wall.withOrigin([2.4, 0]), 2);
  addEntrance(wall.withOrigin([-1.2, 0]), 1);
  const batteryRoomDoor = addEntrance(wall.withOrigin([-4.2, 0]), 1);
  addWallLight(wall, [4.2, 2.9]);
  addWallLight(wall, [-2.6, 2.9]);
  for (const [y, depth] of [
    [3, 0.3],
    [0.95, 0.06],
  ]) {
    const housing = wall.addBlock({ center: [-5.45, y], size: [0.6, 0.6, depth], material: materials.steel });
    addLouver(housing, { center: [0, 0], size: [0.5, 0.5], bladeCount: 5, material: materials.steel });
  }
  if (wall.isDetailed) addDangerSign(batteryRoomDoor, { center: [0, 0.1], width: 0.5, message: 'BATTERY\nNO SMOKING' });
}

/** Adds the fixtures of the +X wall, which faces the road. */
export function addGableWallFixtures(wall: FaceBuilder): void {
  addHvacUnit(wall, -1.4);
  addHvacUnit(wall, 1);
  wall
    .addBlock({ center: [0, 3.45], size: [2.7, 0.5, 0.06], material: materials.blue })
    .addText({ text: STATION_NAME.toUpperCase(), height: 0.26, material: materials.white });
}
