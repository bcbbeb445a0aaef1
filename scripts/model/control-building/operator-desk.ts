import type { Vector } from '@/utils/vector';

import { FACING_UP } from '../geometry/rotations';
import type { Box, ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import {
  FaceBuilder,
  getGridPoints,
  type FaceBlock,
  type FacePoint,
  type FaceRectangle,
  type FaceSize,
} from '../parts/face-builder';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';
import { addTitleBar } from './faceplate-parts';
import { interiorMaterials } from './interior-materials';
import { addMimicBus, getMimicBreakers } from './mimic-bus';
import { addSwivelChair } from './swivel-chair';

const DESK = { width: 1.6, depth: 0.75, topY: 0.75, topThickness: 0.035 };
const SUPPORT = { height: DESK.topY - DESK.topThickness, depth: DESK.depth - 0.05 };
const MONITOR = { x: 0.335, z: -0.17, toeInDeg: 7, screenY: 0.33, bezelWidth: 0.015, titleBarHeight: 0.04 };
const SCREEN_SIZE: FaceSize = [0.62, 0.37];
const EVENT_ROW = { pitch: 0.037, textHeight: 0.009, markerX: -0.28, timeX: -0.2, messageStartX: -0.12 };

function addDrawerPedestal(rear: FaceBuilder): void {
  const { height, depth } = SUPPORT;
  const front = rear.addBlock({
    center: [0.58, height / 2],
    size: [0.4, height, depth],
    material: materials.darkPaint,
  });
  if (!rear.isDetailed) return;
  const pull: FaceBlock = { center: [0, 0.05], size: [0.14, 0.016, 0.02] };
  for (const center of getGridPoints({ rowCount: 3, pitch: [0, 0.225] })) {
    const drawer = front.addDecal({ center, size: [0.37, 0.21], material: interiorMaterials.cabinet });
    drawer.addBlock({ ...pull, material: materials.aluminum });
  }
}

function addComputer(rear: FaceBuilder): void {
  const front = rear.addBlock({ center: [0.24, 0.22], size: [0.19, 0.44, 0.55], material: interiorMaterials.charcoal });
  if (!rear.isDetailed) return;
  const powerButtonCenter: FacePoint = [0, 0.15];
  addLouver(front, { center: [0, -0.07], size: [0.15, 0.22], bladeCount: 7, material: materials.darkPaint });
  front.addCone({ center: powerButtonCenter, radius: 0.012, material: interiorMaterials.cyanTrace });
}

function addDesk(builder: ShapeBuilder): void {
  const { width, depth, topY, topThickness } = DESK;
  const top: FaceBlock = { center: [0, topY - topThickness / 2], size: [width, topThickness, depth] };
  const endPanel: FaceBlock = { center: [-0.76, SUPPORT.height / 2], size: [0.04, SUPPORT.height, SUPPORT.depth] };
  const modestyPanel: FaceBlock = { center: [-0.18, 0.5], size: [1.12, 0.4, 0.02] };
  const rear = new FaceBuilder(builder).withOrigin([0, 0], -depth / 2);
  rear.addBlock({ ...top, material: interiorMaterials.ivory });
  for (const panel of [endPanel, modestyPanel]) rear.addBlock({ ...panel, material: materials.darkPaint });
  addDrawerPedestal(rear);
  addComputer(rear);
}

/** Adds the monitor on the X side `side` of the desk, and returns the part of its screen below the title bar. */
function addMonitor(builder: ShapeBuilder, side: number, title: string): FaceBuilder {
  const { x, z, toeInDeg, screenY, bezelWidth, titleBarHeight } = MONITOR;
  const [width, height] = SCREEN_SIZE;
  const monitor = builder.withTransform([side * x, DESK.topY, z], [0, -side * toeInDeg, 0]);
  const footSize: Vector = [0.24, 0.016, 0.18];
  const neck: Box = { center: [0, 0.16, -0.02], size: [0.06, 0.3, 0.03] };
  const material = materials.black;
  monitor.addStandingBox({ size: footSize, material });
  monitor.addBox({ ...neck, material });
  const screen = new FaceBuilder(monitor)
    .addBlock({ center: [0, screenY], size: [width + 2 * bezelWidth, height + 2 * bezelWidth, 0.025], material })
    .addDecal({ size: SCREEN_SIZE, material: interiorMaterials.darkScreen });
  addTitleBar(screen, { screenSize: SCREEN_SIZE, height: titleBarHeight, text: title, textHeight: 0.022 });
  return screen.withOrigin([0, -titleBarHeight / 2]);
}

function addOneLineDiagram(screen: FaceBuilder): void {
  const size: FaceSize = [0.58, 0.3];
  addMimicBus(screen, {
    size,
    lineWidth: 0.0045,
    highVoltageMaterial: materials.amberLamp,
    mediumVoltageMaterial: interiorMaterials.cyanTrace,
  });
  for (const { center, isOpen } of getMimicBreakers(size)) {
    screen
      .withOrigin(center, 0.003)
      .addDecal({ size: [0.02, 0.02], material: isOpen ? materials.greenLamp : materials.redLamp });
  }
}

/** Draws each event as a priority marker, a time stamp and a message. */
function addEventList(screen: FaceBuilder): void {
  const { pitch, textHeight, markerX, timeX, messageStartX } = EVENT_ROW;
  const messageWidths = [0.34, 0.25, 0.38, 0.2, 0.3, 0.36, 0.23, 0.28];
  getGridPoints({ rowCount: messageWidths.length, pitch: [0, pitch] }).forEach(([, y], index) => {
    const width = messageWidths[index];
    const markerMaterial = index % 3 === 1 ? materials.amberLamp : materials.greenLamp;
    screen.addDecal({ center: [markerX, y], size: [0.016, 0.016], material: markerMaterial });
    screen.addDecal({ center: [timeX, y], size: [0.1, textHeight], material: interiorMaterials.screenHeader });
    screen.addDecal({
      center: [messageStartX + width / 2, y],
      size: [width, textHeight],
      material: interiorMaterials.blueBacklight,
    });
  });
}

function addKeyboard(desktop: FaceBuilder): void {
  const keyboard = desktop.addBlock({ size: [0.44, 0.15, 0.018], material: materials.black });
  const spaceBar: FaceRectangle = { center: [0, -0.05], size: [0.2, 0.024] };
  for (const center of getGridPoints({ center: [0, 0.018], columnCount: 13, rowCount: 3, pitch: [0.032, 0.032] })) {
    keyboard.addDecal({ center, size: [0.025, 0.025], material: materials.darkPaint });
  }
  keyboard.addDecal({ ...spaceBar, material: materials.darkPaint });
}

function addMouse(desktop: FaceBuilder): void {
  const mousePad = desktop.addDecal({ size: [0.2, 0.18], material: interiorMaterials.relayBlue });
  mousePad.addBlock({ size: [0.06, 0.105, 0.032], bevel: 0.015, material: materials.black });
}

function addLogbook(desktop: FaceBuilder): void {
  desktop
    .addBlock({ size: [0.22, 0.29, 0.03], material: materials.red })
    .addText({ text: 'LOG', center: [0, 0.04], height: 0.04, material: materials.white });
}

export const operatorDesk: Prototype = {
  name: 'operator-desk',
  triangleBudget: { coarse: 250, detailed: 1300 },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 76, elevationDeg: 18 },
      focusBounds: { min: [-0.8, 0.4, -0.35], max: [0.8, 1.3, 0.38] },
    },
  },
  addShapes(builder) {
    const interior = builder.withPart({ layer: 'interior' });
    addDesk(interior);
    addSwivelChair(interior.withTransform([-0.55, 0, 0.72], [0, -35, 0]));
    const diagramScreen = addMonitor(interior, -1, 'ONE-LINE');
    const eventScreen = addMonitor(interior, 1, 'EVENTS');
    if (!builder.isDetailed) return;
    addOneLineDiagram(diagramScreen);
    addEventList(eventScreen);
    const desktop = new FaceBuilder(interior.withTransform([0, DESK.topY, 0], FACING_UP));
    addKeyboard(desktop.withOrigin([0, -0.19]));
    addMouse(desktop.withOrigin([0.38, -0.19]));
    addLogbook(desktop.withOrigin([-0.58, -0.17]));
  },
};
