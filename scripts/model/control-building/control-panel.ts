import { STATION_NAME } from '@/features/station/devices';

import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addButtonRow } from '../parts/button-row';
import { getGridPoints, type FaceBuilder, type FaceSize } from '../parts/face-builder';
import { addNameplate } from '../parts/labels';
import type { Prototype } from '../placement';
import { FRONT_VIEW_DIRECTION, PANEL } from './building-layout';
import { addControlSwitch, addIndicatingLamp, addSwitchboardMeter } from './faceplate-parts';
import { interiorMaterials } from './interior-materials';
import { addMimicBus, getMimicBreakers, type MimicBreaker } from './mimic-bus';
import { addCabinetVent, addPanelCabinet } from './panel-cabinet';

export const CONTROL_PANEL_WIDTH = 1.5;

const MIMIC_SIZE: FaceSize = [1.38, 1.26];
const MIMIC_Y = 1.14;
const ANNUNCIATOR_Y = 1.98;
const VOLTMETERS = { y: 2.01, xsByLabel: { 'BUS A': -0.6, 'BUS 1': -0.41, 'BUS 2': 0.41, 'BUS B': 0.6 } };
const ALARM_LEGENDS = ['L1', 'L2', 'T1', 'T2', 'SF6', '86', 'AC', 'DC'];

/** Adds a dark annunciator: no alarm is standing. */
function addAnnunciator(face: FaceBuilder): void {
  const bezel = face.addBlock({ size: [0.56, 0.24, 0.03], material: materials.black });
  getGridPoints({ center: [0, 0.026], columnCount: 4, rowCount: 2, pitch: [0.132, 0.084] }).forEach((center, index) => {
    bezel
      .addDecal({ center, size: [0.122, 0.074], material: interiorMaterials.ivory })
      .addText({ text: ALARM_LEGENDS[index], height: 0.03, material: materials.black });
  });
  if (!face.isDetailed) return;
  const buttonMaterials = [materials.yellow, materials.white, materials.blue];
  addButtonRow(bezel, { center: [0, -0.088], pitch: 0.07, radius: 0.015, buttonMaterials });
}

/** Adds a control switch with its flag, below a green lamp for open and a red lamp for closed. */
function addBreakerControl(mimic: FaceBuilder, { tag, center, isOpen }: MimicBreaker): void {
  const control = mimic.withOrigin(center, 0.003);
  addControlSwitch(control, [0, 0]).addDecal({
    center: [0, 0.026],
    size: [0.02, 0.01],
    material: isOpen ? materials.green : materials.red,
  });
  addIndicatingLamp(control, [-0.032, 0.06], isOpen ? materials.greenLamp : interiorMaterials.unlitGreenLens);
  addIndicatingLamp(control, [0.032, 0.06], isOpen ? interiorMaterials.unlitRedLens : materials.redLamp);
  addNameplate(control, { text: tag, center: [0, 0.105], textHeight: 0.024 });
}

function addMimicBoard(face: FaceBuilder): void {
  const [width, height] = MIMIC_SIZE;
  const board = face.addBlock({ size: [width + 0.02, height + 0.08, 0.01], material: interiorMaterials.charcoal });
  addMimicBus(board, {
    size: MIMIC_SIZE,
    lineWidth: 0.016,
    highVoltageMaterial: materials.yellow,
    mediumVoltageMaterial: materials.blue,
  });
  if (!face.isDetailed) return;
  for (const breaker of getMimicBreakers(MIMIC_SIZE)) addBreakerControl(board, breaker);
}

export const controlPanel: Prototype = {
  name: 'control-panel',
  triangleBudget: { coarse: 300, detailed: 3600 },
  viewHintsBySlot: {
    main: {
      direction: FRONT_VIEW_DIRECTION,
      focusBounds: { min: [-CONTROL_PANEL_WIDTH / 2, 0.5, 0], max: [CONTROL_PANEL_WIDTH / 2, PANEL.height, 0.08] },
    },
  },
  addShapes(builder) {
    const door = addPanelCabinet(builder, { width: CONTROL_PANEL_WIDTH, title: STATION_NAME.toUpperCase() });
    addAnnunciator(door.withOrigin([0, ANNUNCIATOR_Y]));
    for (const [label, x] of Object.entries(VOLTMETERS.xsByLabel)) {
      addSwitchboardMeter(door, { center: [x, VOLTMETERS.y], label, reading: 0.72 });
    }
    addMimicBoard(door.withOrigin([0, MIMIC_Y]));
    for (const side of SIDES) addCabinetVent(door, side * 0.36);
  },
};
