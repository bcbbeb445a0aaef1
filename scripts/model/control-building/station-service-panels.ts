import type { ViewDirection } from '@/features/scene/scene-manifest';
import type { Vector } from '@/utils/vector';

import { FACING_UP } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { FaceBuilder, getGridPoints, type FaceBlock, type FacePoint, type FaceRectangle } from '../parts/face-builder';
import { addDangerSign, addNameplate } from '../parts/labels';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';
import { addControlSwitch, addIndicatingLamp, addSwitchboardMeter, addTextDisplay } from './faceplate-parts';
import { interiorMaterials } from './interior-materials';
import { addFloorCabinet, PLINTH_HEIGHT } from './panel-cabinet';

// Both prototypes stand against a wall at Z = 0.

/** Once the placement has turned the fronts toward +X, this looks at them from the +Z side of the room. */
const VIEW_DIRECTION: ViewDirection = { azimuthDeg: 112, elevationDeg: 12 };
const BRANCH_BREAKER = { width: 0.188, height: 0.083, columnPitch: 0.2, rowPitch: 0.095 };

interface EnclosureOptions {
  x: number;
  size: Vector;
  title: string;
  doorMaterial?: Material;
}

/** Adds a conduit that rises from a hub on `top`, and bends into the wall `wallDistance` behind it. */
function addTopConduit(top: FaceBuilder, x: number, wallDistance: number): void {
  const rise = 0.23;
  const hub = top.addDisc({ center: [x, 0], radius: 0.036, depth: 0.04, material: materials.fastener });
  const bend: Vector[] = [
    [0, 0, rise - 0.09],
    [0, 0.03, rise - 0.03],
    [0, 0.09, rise],
  ];
  hub.builder.addRibbon({
    points: [[0, 0, 0], ...bend, [0, wallDistance, rise]],
    radius: 0.024,
    material: materials.steel,
  });
}

/** Adds a floor-standing enclosure, and returns the face of its door. */
function addEnclosure(builder: ShapeBuilder, options: EnclosureOptions): FaceBuilder {
  const { x, size, title, doorMaterial = interiorMaterials.panel } = options;
  const [width, height, depth] = size;
  const wall = new FaceBuilder(builder.withPart({ layer: 'interior' })).withOrigin([x, 0]);
  const door = addFloorCabinet(wall, { size, doorMargin: 0.02, bodyMaterial: materials.darkPaint, doorMaterial });
  if (!builder.isDetailed) return door;
  const handle: FaceBlock = { center: [width / 2 - 0.05, 0], size: [0.02, 0.14, 0.03] };
  addNameplate(door, { text: title, center: [0, height / 2 - 0.1], textHeight: 0.042 });
  door.addBlock({ ...handle, material: materials.black });
  const top = new FaceBuilder(wall.builder.withTransform([0, PLINTH_HEIGHT + height, depth / 2], FACING_UP));
  for (const side of SIDES) addTopConduit(top, side * 0.12, depth / 2);
  return door;
}

/** Its toggle is toward the center of the panelboard, and its circuit label toward the edge. */
function addBranchBreaker(deadFront: FaceBuilder, center: FacePoint): void {
  const { width, height } = BRANCH_BREAKER;
  const outerX = Math.sign(center[0]) * 0.045;
  const toggle: FaceBlock = { center: [-outerX, 0], size: [0.028, 0.04, 0.022] };
  const circuitLabel: FaceRectangle = { center: [outerX, 0], size: [0.07, 0.035] };
  const breaker = deadFront.addDecal({ center, size: [width, height], material: interiorMaterials.charcoal });
  breaker.addBlock({ ...toggle, material: interiorMaterials.cabinet });
  breaker.addDecal({ ...circuitLabel, material: materials.white });
}

/** Adds a main breaker at `top`, above two columns of branch breakers. */
function addBreakerColumns(door: FaceBuilder, { top, rowCount }: { top: FacePoint; rowCount: number }): void {
  const { columnPitch, rowPitch } = BRANCH_BREAKER;
  const [columnsTopY, columnHeight] = [-0.13, rowCount * rowPitch];
  const main = door.addBlock({ center: top, size: [0.16, 0.17, 0.02], material: materials.black });
  const deadFront = door.withOrigin(top).addDecal({
    center: [0, columnsTopY - columnHeight / 2],
    size: [2 * columnPitch + 0.02, columnHeight + 0.02],
    material: materials.black,
  });
  if (!door.isDetailed) return;
  const mainToggle: FaceBlock = { center: [0, 0.02], size: [0.06, 0.04, 0.03] };
  main.addBlock({ ...mainToggle, material: materials.red });
  for (const center of getGridPoints({ columnCount: 2, rowCount, pitch: [columnPitch, rowPitch] })) {
    addBranchBreaker(deadFront, center);
  }
}

/** Draws the three sources in order of preference. The load is on the first, and the generator is stopped. */
function addSourceMimic(face: FaceBuilder): void {
  const sources = [
    { tag: 'SST-1', x: -0.23, lamp: materials.amberLamp },
    { tag: 'SST-2', x: 0, lamp: materials.amberLamp },
    { tag: 'GEN-1', x: 0.23, lamp: materials.darkPaint },
  ];
  for (const { tag, x, lamp } of sources) {
    addNameplate(face, { text: tag, center: [x, 0.06], textHeight: 0.03 });
    addIndicatingLamp(face, [x, 0], lamp);
  }
  const sourceLeads = sources.map(({ x }): FacePoint[] => [
    [x, -0.03],
    [x, -0.08],
    [x * 0.4, -0.13],
  ]);
  const blade: FacePoint[] = [sourceLeads[0][2], [0, -0.23], [0, -0.3]];
  face.addLines({ paths: [...sourceLeads, blade], width: 0.012, material: interiorMaterials.relayBlue });
  addNameplate(face, { text: 'AUTO', center: [0.23, -0.21], textHeight: 0.022 });
  addControlSwitch(face, [0.23, -0.28]);
}

function addTransferControls(door: FaceBuilder): void {
  addTextDisplay(door, {
    center: [0, 0.55],
    size: [0.34, 0.14],
    text: '480 V\n60 HZ',
    textHeight: 0.04,
    style: 'greenLcd',
  });
  addDangerSign(door, { center: [0, -0.27], width: 0.3, message: 'ARC FLASH\nHAZARD' });
  addLouver(door, { center: [0, -0.62], size: [0.5, 0.18], bladeCount: 5, material: interiorMaterials.panel });
  if (door.isDetailed) addSourceMimic(door.withOrigin([0, 0.28]));
}

export const acPanel: Prototype = {
  name: 'ac-panel',
  triangleBudget: { coarse: 150, detailed: 1600 },
  viewHintsBySlot: { main: { direction: VIEW_DIRECTION } },
  addShapes(builder) {
    const transferSwitch = addEnclosure(builder, { x: -0.32, size: [0.8, 1.7, 0.45], title: 'TRANSFER' });
    const panelboard = addEnclosure(builder, { x: 0.41, size: [0.62, 1.7, 0.36], title: 'AC PANEL' });
    addTransferControls(transferSwitch);
    addBreakerColumns(panelboard, { top: [0, 0.53], rowCount: 9 });
  },
};

function addChargerBreaker(face: FaceBuilder, label: string): void {
  const toggle: FaceBlock = { center: [0, 0.018], size: [0.06, 0.025, 0.025] };
  addNameplate(face, { text: label, center: [0, 0.1], textHeight: 0.024 });
  face
    .addBlock({ size: [0.1, 0.12, 0.012], material: materials.black })
    .addBlock({ ...toggle, material: materials.white });
}

function addChargerControls(door: FaceBuilder): void {
  addSwitchboardMeter(door, { center: [-0.12, 0.36], label: 'VOLTS', reading: 0.87 });
  addSwitchboardMeter(door, { center: [0.12, 0.36], label: 'AMPS', reading: 0.25 });
  addTextDisplay(door, {
    center: [0, 0.11],
    size: [0.32, 0.13],
    text: '133.2 V\nFLOAT',
    textHeight: 0.038,
    style: 'fluorescent',
  });
  addLouver(door, { center: [0, -0.43], size: [0.5, 0.3], bladeCount: 8, material: interiorMaterials.ivory });
  if (!door.isDetailed) return;
  addChargerBreaker(door.withOrigin([-0.14, -0.14]), 'AC');
  addChargerBreaker(door.withOrigin([0.14, -0.14]), 'DC');
  addIndicatingLamp(door, [0, -0.11], materials.greenLamp);
  addIndicatingLamp(door, [0, -0.17], interiorMaterials.unlitRedLens);
}

/** Adds one lamp from each pole to ground. Equal brightness means that neither pole is grounded. */
function addGroundDetector(face: FaceBuilder): void {
  addNameplate(face, { text: '+ GND -', center: [0, 0], textHeight: 0.024 });
  for (const side of SIDES) addIndicatingLamp(face, [side * 0.13, 0], materials.amberLamp);
}

export const batteryCharger: Prototype = {
  name: 'battery-charger',
  triangleBudget: { coarse: 150, detailed: 1800 },
  viewHintsBySlot: { main: { direction: VIEW_DIRECTION } },
  addShapes(builder) {
    const charger = addEnclosure(builder, {
      x: -0.32,
      size: [0.7, 1.35, 0.5],
      title: 'CHARGER',
      doorMaterial: interiorMaterials.ivory,
    });
    const panelboard = addEnclosure(builder, { x: 0.36, size: [0.62, 1.5, 0.42], title: '125 V DC' });
    addChargerControls(charger);
    addBreakerColumns(panelboard, { top: [0, 0.35], rowCount: 8 });
    if (builder.isDetailed) addGroundDetector(panelboard.withOrigin([0, 0.52]));
  },
};
