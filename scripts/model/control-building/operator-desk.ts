import { getCirclePoints } from '../geometry/curves';
import { FACING_UP } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { FaceBuilder, getGridPoints, type FaceSize } from '../parts/face-builder';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';
import { interiorMaterials } from './interior-materials';
import { addMimicBus, getMimicBreakers } from './mimic-bus';

const DESK = { width: 1.6, depth: 0.75, topY: 0.75, topThickness: 0.035 };
const SCREEN_SIZE: FaceSize = [0.62, 0.37];

function addDesk(builder: ShapeBuilder): void {
  const { width, depth, topY, topThickness } = DESK;
  const legHeight = topY - topThickness;
  const rear = new FaceBuilder(builder).withOrigin([0, 0], -depth / 2);
  rear.addBlock({
    center: [0, topY - topThickness / 2],
    size: [width, topThickness, depth],
    material: interiorMaterials.ivory,
  });
  rear.addBlock({
    center: [-0.76, legHeight / 2],
    size: [0.04, legHeight, depth - 0.05],
    material: materials.darkPaint,
  });
  rear.addBlock({ center: [-0.18, 0.5], size: [1.12, 0.4, 0.02], material: materials.darkPaint });
  const pedestal = rear.addBlock({
    center: [0.58, legHeight / 2],
    size: [0.4, legHeight, depth - 0.05],
    material: materials.darkPaint,
  });
  const computer = rear.addBlock({
    center: [0.24, 0.22],
    size: [0.19, 0.44, 0.55],
    material: interiorMaterials.charcoal,
  });
  if (!builder.isDetailed) return;
  for (const center of getGridPoints({ rowCount: 3, pitch: [0, 0.225] })) {
    pedestal
      .addDecal({ center, size: [0.37, 0.21], material: interiorMaterials.cabinet })
      .addBlock({ center: [0, 0.05], size: [0.14, 0.016, 0.02], material: materials.aluminum });
  }
  addLouver(computer, { center: [0, -0.07], size: [0.15, 0.22], bladeCount: 7, material: materials.darkPaint });
  computer.addCone({ center: [0, 0.15], radius: 0.012, material: interiorMaterials.cyanTrace });
}

/** Adds a monitor that stands on the origin, and returns the part of its screen below the title bar. */
function addMonitor(builder: ShapeBuilder, title: string): FaceBuilder {
  const [width, height] = SCREEN_SIZE;
  const titleBarHeight = 0.04;
  builder.addBox({ center: [0, 0.008, 0], size: [0.24, 0.016, 0.18], material: materials.black });
  builder.addBox({ center: [0, 0.16, -0.02], size: [0.06, 0.3, 0.03], material: materials.black });
  const screen = new FaceBuilder(builder)
    .addBlock({ center: [0, 0.33], size: [width + 0.03, height + 0.03, 0.025], material: materials.black })
    .addDecal({ size: SCREEN_SIZE, material: interiorMaterials.darkScreen });
  screen
    .addDecal({
      center: [0, (height - titleBarHeight) / 2],
      size: [width, titleBarHeight],
      material: interiorMaterials.screenHeader,
    })
    .addText({ text: title, height: 0.022, material: interiorMaterials.blueBacklight });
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
  const messageWidths = [0.34, 0.25, 0.38, 0.2, 0.3, 0.36, 0.23, 0.28];
  getGridPoints({ rowCount: messageWidths.length, pitch: [0, 0.037] }).forEach(([, y], index) => {
    const width = messageWidths[index];
    screen.addDecal({
      center: [-0.28, y],
      size: [0.016, 0.016],
      material: index % 3 === 1 ? materials.amberLamp : materials.greenLamp,
    });
    screen.addDecal({ center: [-0.2, y], size: [0.1, 0.009], material: interiorMaterials.screenHeader });
    screen.addDecal({
      center: [-0.12 + width / 2, y],
      size: [width, 0.009],
      material: interiorMaterials.blueBacklight,
    });
  });
}

/** `desktop` faces up, with its +Y away from the operator. */
function addInputDevices(desktop: FaceBuilder): void {
  const keyboard = desktop.addBlock({ center: [0, -0.19], size: [0.44, 0.15, 0.018], material: materials.black });
  for (const center of getGridPoints({ center: [0, 0.018], columnCount: 13, rowCount: 3, pitch: [0.032, 0.032] })) {
    keyboard.addDecal({ center, size: [0.025, 0.025], material: materials.darkPaint });
  }
  keyboard.addDecal({ center: [0, -0.05], size: [0.2, 0.024], material: materials.darkPaint });
  desktop
    .addDecal({ center: [0.38, -0.19], size: [0.2, 0.18], material: interiorMaterials.relayBlue })
    .addBlock({ size: [0.06, 0.105, 0.032], bevel: 0.015, material: materials.black });
  desktop
    .addBlock({ center: [-0.58, -0.17], size: [0.22, 0.29, 0.03], material: materials.red })
    .addText({ text: 'LOG', center: [0, 0.04], height: 0.04, material: materials.white });
}

/** Adds a swivel chair that faces -Z. */
function addChair(builder: ShapeBuilder): void {
  const upholstery = interiorMaterials.relayBlue;
  builder.addBox({ center: [0, 0.47, 0], size: [0.47, 0.08, 0.45], bevel: 0.035, material: upholstery });
  builder
    .withTransform([0, 0.78, 0.24], [8, 0, 0])
    .addBox({ center: [0, 0, 0], size: [0.43, 0.38, 0.06], bevel: 0.028, material: upholstery });
  builder.addRod({ from: [0, 0.08, 0], to: [0, 0.44, 0], radius: 0.026, material: materials.aluminum });
  builder.addRibbon({
    points: [
      [0, 0.42, 0],
      [0, 0.43, 0.26],
      [0, 0.78, 0.29],
    ],
    radius: 0.022,
    material: materials.black,
  });
  for (const [x, y, z] of getCirclePoints([0, 0.07, 0], 0.29, 5)) {
    builder.addRibbon({
      points: [
        [0, 0.11, 0],
        [x, y, z],
      ],
      radius: 0.018,
      material: materials.black,
    });
    if (builder.isDetailed) builder.addBox({ center: [x, y / 2, z], size: [0.04, y, 0.05], material: materials.black });
  }
  for (const side of SIDES) {
    builder.addRibbon({
      points: [
        [side * 0.23, 0.46, 0.05],
        [side * 0.27, 0.66, 0.05],
      ],
      radius: 0.014,
      material: materials.black,
    });
    builder.addBox({ center: [side * 0.27, 0.67, 0], size: [0.05, 0.025, 0.26], material: materials.black });
  }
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
    addChair(interior.withTransform([-0.55, 0, 0.72], [0, -35, 0]));
    const diagramScreen = addMonitor(interior.withTransform([-0.335, DESK.topY, -0.17], [0, 7, 0]), 'ONE-LINE');
    const eventScreen = addMonitor(interior.withTransform([0.335, DESK.topY, -0.17], [0, -7, 0]), 'EVENTS');
    if (!builder.isDetailed) return;
    addOneLineDiagram(diagramScreen);
    addEventList(eventScreen);
    addInputDevices(new FaceBuilder(interior.withTransform([0, DESK.topY, 0], FACING_UP)));
  },
};
