import { addVectors, type Vector } from '@/utils/vector';

import type { Box, Rod, ShapeBuilder } from '../../geometry/shape-builder';
import { getSpacedValues } from '../../geometry/spacing';
import { materials } from '../../materials';
import type { Material } from '../../model-types';
import { addControlCabinet, getCabinetFront } from '../../parts/control-cabinet';
import { createOutdoorFace, FaceBuilder, getGridPoints } from '../../parts/face-builder';
import { addNameplate } from '../../parts/labels';
import { addText } from '../../parts/text';
import { addTubing } from '../fittings';
import { addWallValve } from '../valves';
import { STIFFENER_DEPTH } from './dimensions';

const ENCLOSURE = { width: 0.56, height: 0.68, depth: 0.3 };
const RAIL = { length: 0.9, height: 0.05, depth: 0.04, ys: [-0.22, 0.22] };
const CENTER_Z = STIFFENER_DEPTH + RAIL.depth + ENCLOSURE.depth / 2;
/** The display, lamps and vent are off center, clear of the door handle. */
const CONTROLS_X = -0.04;
/** Oil is drawn from the upper valve and returned through the lower one. */
const VALVE_YS = { supply: 0.62, return: -0.66 };
const OIL_VALVE = { pipeRadius: 0.026, stubLength: 0.2, valveDistance: 0.12 };
const OIL_LINE_X = -0.1;
const SIGNAL_CABLE = { glandX: 0.15, y: -0.55, endX: 0.75 };

const DISPLAY: Material = { color: '#10394A', gloss: 0.9, finish: 'emissive' };
const { aluminum, black, darkPaint, greenLamp, white } = materials;

function addGasDisplay(display: ShapeBuilder): void {
  const bezel: Box = { center: [0, 0, 0.004], size: [0.32, 0.21, 0.016] };
  const screenZ = 0.016;
  display.addBox({ ...bezel, material: black });
  display.addQuad({ center: [0, 0, screenZ], width: 0.29, height: 0.18, material: DISPLAY });
  addText(display, {
    text: 'H2    18 PPM\nC2H2   0 PPM\nCO   210 PPM\nH2O    6 PPM',
    center: [0, 0, screenZ + 0.005],
    height: 0.021,
    material: greenLamp,
  });
}

/** Adds the power lamp, which is lit, and the caution and alarm lamps. */
function addStatusLamps(lamps: ShapeBuilder): void {
  const radius = 0.018;
  getGridPoints({ columnCount: 3, pitch: [0.09, 0] }).forEach(([x], index) => {
    const material = index === 0 ? greenLamp : darkPaint;
    lamps.addRod({ from: [x, 0, 0], to: [x, 0, radius], radius, sideCount: 10, material });
  });
}

function addVentSlots(vent: FaceBuilder): void {
  for (const y of getSpacedValues(-0.035, 0.035, 4)) {
    vent.addDecal({ center: [0, y], size: [0.3, 0.01], material: darkPaint });
  }
}

function addFrontPanel(door: FaceBuilder): void {
  addNameplate(door, { text: 'DGA MONITOR', center: [-0.02, 0.225], textHeight: 0.03, background: materials.blue });
  addGasDisplay(door.withOrigin([CONTROLS_X, 0.06]).builder);
  addStatusLamps(door.withOrigin([CONTROLS_X, -0.1]).builder);
  addVentSlots(door.withOrigin([CONTROLS_X, -0.205]));
}

/** Adds a valve on the tank wall at `valveY`, and the stainless tubing from it to the nearer end of the enclosure. */
function addOilLine(wall: ShapeBuilder, valveY: number): void {
  const side = Math.sign(valveY);
  const port: Vector = [OIL_LINE_X, (side * ENCLOSURE.height) / 2, CENTER_Z];
  const fitting: Rod = { from: port, to: addVectors(port, [0, side * 0.08, 0]), radius: 0.022 };
  addWallValve(wall, { position: [OIL_LINE_X, valveY, 0], ...OIL_VALVE });
  addTubing(wall, {
    points: [[OIL_LINE_X, valveY, OIL_VALVE.stubLength], [OIL_LINE_X, valveY, CENTER_Z], port],
    radius: 0.01,
    material: aluminum,
  });
  wall.addRod({ ...fitting, material: materials.brass });
}

function addSignalCable(wall: ShapeBuilder): void {
  const { glandX, y, endX } = SIGNAL_CABLE;
  const gland: Vector = [glandX, -ENCLOSURE.height / 2, CENTER_Z];
  addTubing(wall, { points: [gland, [glandX, y, CENTER_Z], [endX, y, CENTER_Z]], radius: 0.014, material: black });
}

function addMountingRails(wall: ShapeBuilder): void {
  const { length, height, depth, ys } = RAIL;
  const stiffeners = createOutdoorFace(wall, [0, 0, STIFFENER_DEPTH]);
  for (const y of ys) stiffeners.addBlock({ center: [0, y], size: [length, height, depth], material: materials.steel });
}

/** Adds an online dissolved gas monitor that faces +Z, between two stiffeners. The origin is on the tank wall. */
export function addDgaMonitor(wall: ShapeBuilder): void {
  const enclosure: Box = { center: [0, 0, CENTER_Z], size: [ENCLOSURE.width, ENCLOSURE.height, ENCLOSURE.depth] };
  addControlCabinet(wall, { ...enclosure, material: white });
  if (!wall.isDetailed) return;
  addMountingRails(wall);
  addFrontPanel(createOutdoorFace(wall, getCabinetFront(enclosure)));
  for (const valveY of Object.values(VALVE_YS)) addOilLine(wall, valveY);
  addSignalCable(wall);
}
