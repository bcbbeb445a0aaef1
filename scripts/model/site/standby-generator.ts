import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { addDialGauge } from '../parts/dial-gauge';
import { DECAL_LIFT, FaceBuilder, getGridPoints } from '../parts/face-builder';
import { addGroundPigtail } from '../parts/footing';
import { addLouver } from '../parts/louver';
import { addNameplate } from '../parts/labels';
import type { Prototype } from '../placement';

const enclosurePaint: Material = { color: '#ADAA9C', gloss: 0.5, finish: 'paint' };

const PAD = { length: 4.4, width: 2.1, height: 0.15 };
const TANK = { length: 3.7, width: 1.3, height: 0.5, bottomY: PAD.height + 0.08 };
const TANK_TOP_Y = TANK.bottomY + TANK.height;
/** Set back toward -X, which leaves the tank's fittings in the open. */
const ENCLOSURE = { length: 3.2, width: 1.22, height: 1.5, centerX: -0.22 };

function addSubBaseTank(builder: ShapeBuilder): void {
  const centerY = TANK.bottomY + TANK.height / 2;
  builder.addBox({ center: [0, centerY, 0], size: [TANK.length, TANK.height, TANK.width], material: materials.black });
  const fittings = builder.withTransform([TANK.length / 2 - 0.2, TANK_TOP_Y, 0]);
  fittings.addRibbon({
    points: [
      [0, 0, -0.55],
      [0, 1.9, -0.55],
      [0.07, 1.98, -0.55],
      [0.14, 1.88, -0.55],
    ],
    radius: 0.024,
    material: materials.steel,
  });
  if (!builder.isDetailed) return;

  for (const [x] of getGridPoints({ columnCount: 4, pitch: [1.1, 0] })) {
    builder.addBox({
      center: [x, PAD.height + 0.04, 0],
      size: [0.14, 0.08, TANK.width + 0.16],
      material: materials.darkPaint,
    });
  }
  fittings.addRod({ from: [0, 0, 0.4], to: [0, 0.14, 0.4], radius: 0.06, material: materials.steel });
  fittings.addRod({ from: [0, 0.14, 0.4], to: [0, 0.19, 0.4], radius: 0.09, material: materials.yellow });
  fittings.addRod({ from: [0, 0, -0.1], to: [0, 0.1, -0.1], radius: 0.08, material: materials.red });
  const side = new FaceBuilder(builder, DECAL_LIFT.outdoor).withOrigin([0, centerY], TANK.width / 2);
  addNameplate(side, { text: 'DIESEL', center: [0.6, 0], textHeight: 0.12, background: materials.red });
  addDialGauge(side.builder, { center: [1.5, 0.04, 0], radius: 0.1, reading: 0.88, tickCount: 5 });
  const leadZ = TANK.width / 2 + 0.02;
  const padEdgeZ = PAD.width / 2 + 0.02;
  addGroundPigtail(builder, [
    [-1.3, centerY, leadZ],
    [-1.3, PAD.height + 0.02, leadZ + 0.05],
    [-1.3, PAD.height + 0.02, padEdgeZ],
    [-1.3, 0, padEdgeZ],
  ]);
}

function addController(door: FaceBuilder): void {
  const controller = door.addBlock({ center: [-0.08, 0.25], size: [0.5, 0.36, 0.015], material: materials.black });
  controller.addText({ text: 'AUTO', center: [0, 0.06], height: 0.1, material: materials.greenLamp });
  const buttonMaterials = [materials.red, materials.white, materials.green];
  getGridPoints({ center: [0, -0.1], columnCount: 3, pitch: [0.13, 0] }).forEach((center, index) => {
    controller.addCone({ center, radius: 0.035, sideCount: 8, material: buttonMaterials[index] });
  });
  door
    .addDecal({ center: [0.3, 0.33], size: [0.14, 0.14], material: materials.yellow })
    .addDisc({ radius: 0.042, depth: 0.04, material: materials.red });
  addNameplate(door, { text: 'GEN-1', center: [-0.08, -0.2], textHeight: 0.1 });
}

/** Adds three service doors, two of them louvered, and returns the face of the plain one. */
function addServiceDoors(side: FaceBuilder): FaceBuilder {
  const doors = getGridPoints({ center: [0, -0.03], columnCount: 3, pitch: [0.99, 0] }).map((center) => {
    if (!side.isDetailed) return side.withOrigin(center, 0.02);
    const door = side
      .addDecal({ center, size: [0.93, 1.23], material: materials.black })
      .addBlock({ size: [0.9, 1.2, 0.016], material: enclosurePaint });
    door.addBlock({ center: [0.38, -0.05], size: [0.06, 0.15, 0.025], material: materials.black });
    for (const hingeSide of SIDES) {
      door.addDecal({ center: [-0.43, hingeSide * 0.42], size: [0.04, 0.11], material: materials.fastener });
    }
    return door;
  });
  for (const door of doors.slice(1)) {
    addLouver(door, { center: [-0.03, 0], size: [0.62, 0.9], bladeCount: 10, material: enclosurePaint });
  }
  return doors[0];
}

/** Adds the muffler and its stack with a rain cap, on the roof at the origin. */
function addExhaust(roof: ShapeBuilder): void {
  const axisY = 0.3;
  const material = materials.fastener;
  roof.withAxis([-0.5, axisY, 0], [0.7, axisY, 0]).addLathe({
    profile: [
      [0, 0],
      [0.19, 0.06],
      [0.19, 1.14],
      [0, 1.2],
    ],
    hasSharpEdges: true,
    material,
  });
  roof.addPipe({
    points: [
      [0.65, axisY, 0],
      [0.87, axisY + 0.05, 0],
      [0.95, axisY + 0.25, 0],
      [0.95, axisY + 0.55, 0],
    ],
    radius: 0.065,
    sideCount: 8,
    material,
  });
  for (const x of [-0.25, 0.45]) {
    roof.addBox({ center: [x, 0.09, 0], size: [0.08, 0.18, 0.3], material: materials.black });
  }
  if (!roof.isDetailed) return;
  roof.addRod({
    from: [0.95, axisY + 0.555, 0],
    to: [0.948, axisY + 0.57, 0],
    radius: 0.09,
    material: materials.black,
  });
  roof.addPipe({
    points: [
      [-0.72, 0, 0],
      [-0.66, axisY - 0.06, 0],
      [-0.45, axisY, 0],
    ],
    radius: 0.065,
    sideCount: 8,
    material,
  });
}

function addEnclosure(builder: ShapeBuilder): void {
  const { length, width, height, centerX } = ENCLOSURE;
  const enclosure = builder.withTransform([centerX, TANK_TOP_Y + height / 2, 0]);
  const getWall = (angleDeg: number, distance: number): FaceBuilder =>
    new FaceBuilder(enclosure.withTransform([0, 0, 0], [0, angleDeg, 0]), DECAL_LIFT.outdoor).withOrigin(
      [0, 0],
      distance,
    );
  enclosure.addBox({ center: [0, 0, 0], size: [length, height, width], bevel: 0.06, material: enclosurePaint });
  const controlDoor = addServiceDoors(getWall(0, width / 2));
  addServiceDoors(getWall(180, width / 2));
  for (const angleDeg of [90, 270]) {
    const frame = getWall(angleDeg, length / 2).addBlock({
      center: [0, 0.05],
      size: [1, 1.1, 0.03],
      material: enclosurePaint,
    });
    addLouver(frame, { center: [0, 0], size: [0.9, 1], bladeCount: 10, material: enclosurePaint });
  }
  addExhaust(enclosure.withTransform([0, height / 2, 0]));
  if (builder.isDetailed) addController(controlDoor);
}

export const standbyGenerator: Prototype = {
  name: 'standby-generator',
  triangleBudget: { coarse: 200, detailed: 1600 },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 58, elevationDeg: 24 } } },
  addShapes(builder) {
    builder.withPart({ layer: 'structure' }).addBox({
      center: [0, PAD.height / 2, 0],
      size: [PAD.length, PAD.height, PAD.width],
      material: materials.concrete,
    });
    addSubBaseTank(builder);
    addEnclosure(builder);
  },
};
