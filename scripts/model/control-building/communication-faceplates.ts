import type { Vector } from '@/utils/vector';

import { createBezierPath } from '../geometry/curves';
import { materials } from '../materials';
import type { Material } from '../model-types';
import {
  getGridPoints,
  type FaceBlock,
  type FaceBuilder,
  type FacePoint,
  type FaceRectangle,
} from '../parts/face-builder';
import {
  addControlSwitch,
  addIndicatingLamp,
  addRackChassis,
  addSerialPort,
  addTargetLeds,
  addTextDisplay,
  RACK_UNIT,
  type Faceplate,
} from './faceplate-parts';
import { interiorMaterials } from './interior-materials';

const IO_CARDS = { count: 8, inputCount: 5, pitch: 0.054 };
const PORT_CENTERS = getGridPoints({ center: [0.05, -0.004], columnCount: 10, pitch: [0.034, 0] });
const LINK_LED_Y = 0.018;

function addRtuProcessor(face: FaceBuilder, readout: string): void {
  const front = addRackChassis(face, 3 * RACK_UNIT, interiorMaterials.relayBlue);
  addTextDisplay(front, {
    center: [-0.06, 0.014],
    size: [0.14, 0.06],
    text: readout,
    textHeight: 0.017,
    style: 'greenLcd',
  });
  if (!face.isDetailed) return;
  addTargetLeds(front, { center: [-0.18, 0.008], labels: ['RUN', 'TX', 'RX', 'FAIL'], litCount: 3 });
  for (const center of getGridPoints({ center: [-0.06, -0.044], columnCount: 3, pitch: [0.05, 0] })) {
    addSerialPort(front, center);
  }
  front.addText({ text: 'REMOTE', center: [0.1, 0.045], height: 0.012, material: materials.white });
  addControlSwitch(front, [0.1, -0.006]);
  addIndicatingLamp(front, [0.18, 0], materials.amberLamp);
}

/** Adds a plug-in card with its point LEDs, connector and harness. */
function addIoCard(slot: FaceBuilder, cardIndex: number): void {
  const card = slot.addBlock({ size: [0.049, 0.2, 0.012], material: materials.darkPaint });
  if (!slot.isDetailed) return;
  const typeLabel: FaceRectangle = { center: [0, 0.088], size: [0.04, 0.012] };
  const ledCenters = getGridPoints({ center: [0, 0.042], columnCount: 2, rowCount: 4, pitch: [0.018, 0.016] });
  const connector: FaceBlock = { center: [0, -0.046], size: [0.022, 0.085, 0.016] };
  const harness: Vector[] = [
    [0, -0.08, 0.01],
    [0, -0.13, 0.03],
    [0, -0.16, -0.02],
  ];
  card.addDecal({ ...typeLabel, material: cardIndex < IO_CARDS.inputCount ? materials.blue : materials.red });
  ledCenters.forEach((center, index) => {
    // An arbitrary pattern that differs from card to card.
    const isLit = (index + cardIndex ** 2) % 3 !== 0;
    card.addDecal({ center, size: [0.009, 0.007], material: isLit ? materials.greenLamp : materials.black });
  });
  card.addBlock({ ...connector, material: materials.green });
  card.builder.addRibbon({ points: createBezierPath(harness, 3), radius: 0.005, material: interiorMaterials.charcoal });
}

function addCardCage(face: FaceBuilder): void {
  const cage = addRackChassis(face, 5 * RACK_UNIT, materials.black);
  getGridPoints({ columnCount: IO_CARDS.count, pitch: [IO_CARDS.pitch, 0] }).forEach((center, cardIndex) => {
    addIoCard(cage.withOrigin(center), cardIndex);
  });
}

function addTerminalStrip(face: FaceBuilder): void {
  const rail = face.addBlock({ size: [0.46, 0.06, 0.03], material: interiorMaterials.charcoal });
  if (!face.isDetailed) return;
  getGridPoints({ columnCount: 20, pitch: [0.022, 0] }).forEach((center, index) => {
    const isGroupEnd = index % 5 === 4;
    const material = isGroupEnd ? interiorMaterials.orange : interiorMaterials.ivory;
    const terminalBlock = rail.addDecal({ center, size: [0.019, 0.054], material });
    terminalBlock.addDecal({ size: [0.008, 0.026], material: materials.fastener });
  });
}

export const remoteTerminalUnit: Faceplate = {
  height: 0.5,
  addShapes(face, readout) {
    addRtuProcessor(face.withOrigin([0, 0.183]), readout);
    addCardCage(face.withOrigin([0, -0.015]));
    addTerminalStrip(face.withOrigin([0, -0.2]));
  },
};

function addNetworkUnit(
  face: FaceBuilder,
  options: { label: string; material: Material; portCount: number; isPowered: boolean },
): void {
  const front = addRackChassis(face, 1.5 * RACK_UNIT, options.material);
  if (!face.isDetailed) return;
  front.addText({ text: options.label, center: [-0.172, 0], height: 0.013, material: materials.white });
  for (const [x, y] of PORT_CENTERS.slice(0, options.portCount)) {
    front
      .addDecal({ center: [x, y], size: [0.026, 0.022], material: materials.aluminum })
      .addDecal({ size: [0.019, 0.015], material: materials.black });
    if (options.isPowered) {
      front.addDecal({ center: [x, LINK_LED_Y], size: [0.01, 0.005], material: materials.greenLamp });
    }
  }
}

function addPatchCord(face: FaceBuilder, [fromX, fromY]: FacePoint, [toX, toY]: FacePoint, material: Material): void {
  const portZ = 0.034;
  const loopZ = 0.11;
  const sag = 0.03;
  const points = createBezierPath([
    [fromX, fromY, portZ],
    [fromX, fromY, loopZ],
    [toX, toY - sag, loopZ],
    [toX, toY, portZ],
  ]);
  face.builder.addRibbon({ points, radius: 0.0028, material });
}

/** A fiber patch panel between two redundant switches, above the firewall. */
export const stationNetwork: Faceplate = {
  height: 0.4,
  addShapes(face) {
    const units = [
      { label: 'LAN A', material: interiorMaterials.relayBlue, portCount: 10, isPowered: true },
      { label: 'FIBER', material: materials.black, portCount: 10, isPowered: false },
      { label: 'LAN B', material: interiorMaterials.relayBlue, portCount: 10, isPowered: true },
      { label: 'FIREWALL', material: materials.red, portCount: 4, isPowered: true },
    ];
    const unitCenters = getGridPoints({ rowCount: units.length, pitch: [0, 0.11] });
    units.forEach((unit, index) => addNetworkUnit(face.withOrigin(unitCenters[index]), unit));
    if (!face.isDetailed) return;

    const [switchA, patchPanel, switchB, firewall] = unitCenters.map(([, unitY]) =>
      PORT_CENTERS.map(([x, y]): FacePoint => [x, unitY + y]),
    );
    for (const portIndex of [2, 4, 6, 8]) {
      addPatchCord(face, switchA[portIndex + 1], patchPanel[portIndex], materials.yellow);
      addPatchCord(face, patchPanel[portIndex + 1], switchB[portIndex], interiorMaterials.orange);
    }
    addPatchCord(face, switchA[0], firewall[0], materials.glass);
    addPatchCord(face, switchB[1], firewall[2], materials.glass);
  },
};

export const satelliteClock: Faceplate = {
  height: 2 * RACK_UNIT,
  addShapes(face, readout) {
    const front = addRackChassis(face, this.height, interiorMaterials.relayBlue);
    addTextDisplay(front, { center: [0, 0], size: [0.27, 0.06], text: readout, textHeight: 0.039, style: 'redLed' });
    if (!face.isDetailed) return;
    addTargetLeds(front, { center: [-0.183, 0], labels: ['LOCK', 'IRIG', 'PTP'], litCount: 3 });
    front.addText({ text: 'UTC', center: [0.183, 0.02], height: 0.015, material: materials.white });
    const timeCodeJack = front.addDisc({
      center: [0.183, -0.016],
      radius: 0.01,
      depth: 0.014,
      material: materials.brass,
    });
    timeCodeJack.addCone({ radius: 0.005, material: materials.white });
  },
};
