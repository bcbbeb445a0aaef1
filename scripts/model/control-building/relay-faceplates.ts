import { SphereGeometry } from 'three';

import { materials } from '../materials';
import type { Material } from '../model-types';
import { getGridPoints, type FaceBuilder, type FacePoint, type FaceRectangle } from '../parts/face-builder';
import {
  addArrowKeys,
  addIndicatingLamp,
  addRackChassis,
  addScreen,
  addSerialPort,
  addTargetLeds,
  addTextDisplay,
  RACK_UNIT,
  type Faceplate,
} from './faceplate-parts';
import { interiorMaterials } from './interior-materials';

const moldedHandle: Material = { ...materials.black, gloss: 0.9 };

/** Adds operator pushbuttons, each beside its status LED. The first is switched on. */
function addPushbuttons(face: FaceBuilder, centers: readonly FacePoint[]): void {
  centers.forEach(([x, y], index) => {
    face.addBlock({ center: [x, y], size: [0.026, 0.016, 0.005], material: interiorMaterials.panel });
    const material = index === 0 ? materials.amberLamp : materials.black;
    face.addDecal({ center: [x - 0.021, y], size: [0.006, 0.006], material });
  });
}

function addNumericKeypad(face: FaceBuilder, center: FacePoint): void {
  for (const keyCenter of getGridPoints({ center, columnCount: 4, rowCount: 3, pitch: [0.027, 0.023] })) {
    face.addDecal({ center: keyCenter, size: [0.021, 0.017], material: interiorMaterials.panel });
  }
}

export const distanceRelay: Faceplate = {
  height: 4 * RACK_UNIT,
  testSwitchCount: 2,
  addShapes(face, readout) {
    const front = addRackChassis(face, this.height, interiorMaterials.relayBlue);
    addTextDisplay(front, {
      center: [-0.142, 0.018],
      size: [0.135, 0.095],
      text: readout,
      textHeight: 0.016,
      style: 'greenLcd',
    });
    if (!face.isDetailed) return;
    addSerialPort(front, [-0.195, -0.062]);
    front.addText({ text: 'DISTANCE', center: [-0.115, -0.062], height: 0.013, material: materials.white });
    addArrowKeys(front, [-0.03, 0.018], materials.white);
    addTargetLeds(front, { center: [0.042, 0.018], labels: ['EN', 'TRIP', 'Z1', 'Z2', 'Z3'], litCount: 1 });
    addTargetLeds(front, { center: [0.108, 0.018], labels: ['A', 'B', 'C', 'G', '79'] });
    addPushbuttons(front, getGridPoints({ center: [0.194, 0.018], rowCount: 4, pitch: [0, 0.028] }));
    const trimStripe: FaceRectangle = { center: [0.08, -0.062], size: [0.26, 0.003] };
    front.addDecal({ ...trimStripe, material: materials.white });
  },
};

export const transformerDifferentialRelay: Faceplate = {
  height: 4 * RACK_UNIT,
  testSwitchCount: 2,
  addShapes(face, readout) {
    const front = addRackChassis(face, this.height, interiorMaterials.charcoal);
    addTextDisplay(front, {
      center: [0.115, 0.042],
      size: [0.19, 0.06],
      text: readout,
      textHeight: 0.017,
      style: 'fluorescent',
    });
    if (!face.isDetailed) return;
    addTargetLeds(front, { center: [-0.183, 0.042], labels: ['EN', 'TRIP', '87'], litCount: 1 });
    addTargetLeds(front, { center: [-0.115, 0.042], labels: ['A', 'B', 'C'] });
    addTargetLeds(front, { center: [-0.047, 0.042], labels: ['63', '49', '71'] });
    front
      .addDecal({ center: [-0.115, -0.016], size: [0.196, 0.026], material: materials.red })
      .addText({ text: 'XFMR DIFF', height: 0.013, material: materials.white });
    addSerialPort(front, [-0.19, -0.058]);
    addPushbuttons(front, getGridPoints({ center: [-0.062, -0.058], columnCount: 2, pitch: [0.06, 0] }));
    addArrowKeys(front, [0.055, -0.04], interiorMaterials.panel);
    addNumericKeypad(front, [0.16, -0.04]);
  },
};

/** Draws the protected zone: one bus and its three closed breakers. */
function addBusZoneDiagram(screen: FaceBuilder): void {
  screen.addDecal({ center: [0, 0.062], size: [0.14, 0.005], material: materials.black });
  for (const center of getGridPoints({ center: [0, 0.035], columnCount: 3, pitch: [0.05, 0] })) {
    screen
      .addDecal({ center, size: [0.003, 0.05], material: materials.black })
      .addDecal({ size: [0.016, 0.016], material: materials.red });
  }
}

export const busDifferentialRelay: Faceplate = {
  height: 6 * RACK_UNIT,
  testSwitchCount: 2,
  addShapes(face, readout) {
    const front = addRackChassis(face, this.height, materials.white).addBlock({
      size: [0.42, 0.235, 0.008],
      material: materials.darkPaint,
    });
    const screen = addScreen(front, {
      center: [-0.02, 0.02],
      size: [0.18, 0.16],
      material: interiorMaterials.blueBacklight,
    });
    if (!face.isDetailed) return;
    addBusZoneDiagram(screen);
    screen.addText({ text: readout, center: [0, -0.036], height: 0.018, material: materials.black });
    addPushbuttons(front, getGridPoints({ center: [-0.15, 0.02], rowCount: 5, pitch: [0, 0.032] }));
    addTargetLeds(front, { center: [0.145, 0.052], labels: ['EN', 'TRIP', 'A', 'B', 'C'], litCount: 1 });
    addArrowKeys(front, [0.145, -0.05], materials.white);
    addSerialPort(front, [-0.16, -0.092]);
    front.addText({ text: 'BUS DIFF', center: [-0.02, -0.092], height: 0.014, material: materials.white });
  },
};

export const overcurrentRelay: Faceplate = {
  height: 4 * RACK_UNIT,
  testSwitchCount: 1,
  addShapes(face, readout) {
    const front = face
      .addBlock({ size: [0.27, this.height, 0.036], material: materials.black })
      .addDecal({ size: [0.254, this.height - 0.016], material: interiorMaterials.relayTeal });
    addTextDisplay(front, {
      center: [0.036, 0.037],
      size: [0.148, 0.06],
      text: readout,
      textHeight: 0.017,
      style: 'greenLcd',
    });
    if (!face.isDetailed) return;
    addTargetLeds(front, { center: [-0.087, 0.022], labels: ['EN', 'TRIP', '51', 'PH', 'N'], litCount: 1 });
    addSerialPort(front, [-0.087, -0.056]);
    addArrowKeys(front, [0, -0.04], materials.white);
    addPushbuttons(front, getGridPoints({ center: [0.095, -0.04], rowCount: 2, pitch: [0, 0.03] }));
  },
};

export const breakerFailureRelay: Faceplate = {
  height: 2 * RACK_UNIT,
  testSwitchCount: 1,
  addShapes(face, readout) {
    const front = addRackChassis(face, this.height, interiorMaterials.ivory).addDecal({
      size: [0.43, 0.075],
      material: interiorMaterials.unlitRedLens,
    });
    addTextDisplay(front, {
      center: [-0.01, 0.012],
      size: [0.15, 0.028],
      text: readout,
      textHeight: 0.017,
      style: 'amberLed',
    });
    if (!face.isDetailed) return;
    addTargetLeds(front, { center: [-0.175, 0], labels: ['EN', 'BFI', 'TRIP'], litCount: 1 });
    front.addText({ text: 'BKR FAIL', center: [-0.01, -0.023], height: 0.012, material: materials.white });
    const resetButtonCenter: FacePoint = [-0.118, 0];
    front.addDisc({ center: resetButtonCenter, radius: 0.009, depth: 0.006, sideCount: 6, material: materials.white });
    addArrowKeys(front, [0.115, 0], materials.white);
    addSerialPort(front, [0.185, 0]);
  },
};

function addTargetWindow(face: FaceBuilder, center: FacePoint): void {
  face
    .addBlock({ center, size: [0.05, 0.022, 0.004], material: materials.fastener })
    .addDecal({ size: [0.042, 0.015], material: materials.black });
}

function addOvalHandle(face: FaceBuilder, center: FacePoint): void {
  const hub = face.addDisc({ center, radius: 0.026, depth: 0.012, sideCount: 12, material: materials.fastener });
  const hemisphere = new SphereGeometry(0.046, 12, 3, 0, 2 * Math.PI, 0, Math.PI / 2).rotateX(Math.PI / 2);
  hub.builder.addGeometry(hemisphere.scale(0.42, 1, 0.7), moldedHandle);
}

/** Shown reset: the oval handle is upright, the target window is dark and the coil monitor lamp is lit. */
export const lockoutRelay: Faceplate = {
  height: 0.21,
  addShapes(face) {
    const escutcheon = face
      .addBlock({ center: [0, -0.025], size: [0.15, 0.16, 0.018], material: materials.black })
      .addDecal({ size: [0.136, 0.146], material: interiorMaterials.ivory });
    addIndicatingLamp(face, [0, 0.084], materials.amberLamp);
    if (!face.isDetailed) return;
    addTargetWindow(escutcheon, [0, 0.057]);
    escutcheon.addText({ text: 'RESET', center: [0, 0.033], height: 0.012, material: materials.black });
    escutcheon.addText({ text: 'TRIP', center: [0.044, 0.01], height: 0.012, material: materials.red });
    addOvalHandle(escutcheon, [0, -0.022]);
  },
};
