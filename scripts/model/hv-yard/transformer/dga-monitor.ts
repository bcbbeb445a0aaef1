import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../../geometry/shape-builder';
import { getSpacedValues } from '../../geometry/spacing';
import { materials } from '../../materials';
import type { Material } from '../../model-types';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../../parts/control-cabinet';
import { DECAL_LIFT } from '../../parts/face-builder';
import { addLabel } from '../../parts/labels';
import { addText } from '../../parts/text';
import { addGateValve, addTubing } from '../fittings';
import { STIFFENER_DEPTH } from './dimensions';

const ENCLOSURE = { width: 0.56, height: 0.68, depth: 0.3 };
const RAIL_DEPTH = 0.04;
const CENTER_Z = STIFFENER_DEPTH + RAIL_DEPTH + ENCLOSURE.depth / 2;
/** Oil is drawn from the upper valve and returned through the lower one. */
const VALVE_YS = { supply: 0.62, return: -0.66 };

const DISPLAY: Material = { color: '#10394A', gloss: 0.9, finish: 'emissive' };
const { aluminum, black, darkPaint, white } = materials;

function addFrontPanel(builder: ShapeBuilder): void {
  addLabel(builder, {
    center: [-0.02, 0.225, 0],
    text: 'DGA MONITOR',
    textHeight: 0.03,
    background: materials.blue,
    foreground: white,
  });
  builder.addBox({ center: [-0.04, 0.06, 0.004], size: [0.32, 0.21, 0.016], material: black });
  builder.addQuad({ center: [-0.04, 0.06, 0.016], width: 0.29, height: 0.18, material: DISPLAY });
  addText(builder, {
    text: 'H2    18 PPM\nC2H2   0 PPM\nCO   210 PPM\nH2O    6 PPM',
    center: [-0.04, 0.06, 0.021],
    height: 0.021,
    material: materials.greenLamp,
  });
  [materials.greenLamp, darkPaint, darkPaint].forEach((material, index) => {
    const x = -0.13 + index * 0.09;
    builder.addRod({ from: [x, -0.1, 0], to: [x, -0.1, 0.018], radius: 0.018, sideCount: 10, material });
  });
  for (const y of getSpacedValues(-0.24, -0.17, 4)) {
    builder.addQuad({ center: [-0.04, y, DECAL_LIFT.outdoor], width: 0.3, height: 0.01, material: darkPaint });
  }
}

/** Adds a valve on the tank wall at `valveY`, and the stainless tubing from it to the nearer end of the enclosure. */
function addOilLine(builder: ShapeBuilder, valveY: number): void {
  const x = -0.1;
  const stubLength = 0.2;
  const valve = builder.withTransform([x, valveY, 0], [0, -90, 0]);
  valve.addRod({ from: [0, 0, 0], to: [stubLength, 0, 0], radius: 0.026, material: materials.tankPaint });
  addGateValve(valve.withTransform([0.12, 0, 0]), 0.026);
  const port: Vector = [x, (Math.sign(valveY) * ENCLOSURE.height) / 2, CENTER_Z];
  addTubing(builder, {
    points: [[x, valveY, stubLength], [x, valveY, CENTER_Z], port],
    radius: 0.01,
    material: aluminum,
  });
  builder.addRod({
    from: port,
    to: [x, port[1] + Math.sign(valveY) * 0.08, CENTER_Z],
    radius: 0.022,
    material: materials.brass,
  });
}

/** Adds an online dissolved gas monitor that faces +Z, on rails between two stiffeners. The origin is on the tank wall. */
export function addDgaMonitor(builder: ShapeBuilder): void {
  const { width, height, depth } = ENCLOSURE;
  addControlCabinet(builder, { center: [0, 0, CENTER_Z], size: [width, height, depth], material: white });
  if (!builder.isDetailed) return;
  for (const y of [-0.22, 0.22]) {
    builder.addBox({
      center: [0, y, STIFFENER_DEPTH + RAIL_DEPTH / 2],
      size: [0.9, 0.05, RAIL_DEPTH],
      material: materials.steel,
    });
  }
  addFrontPanel(builder.withTransform([0, 0, CENTER_Z + depth / 2 + CABINET_DOOR_THICKNESS]));
  for (const valveY of Object.values(VALVE_YS)) addOilLine(builder, valveY);
  const signalCable: Vector[] = [
    [0.15, -height / 2, CENTER_Z],
    [0.15, -0.55, CENTER_Z],
    [0.75, -0.55, CENTER_Z],
  ];
  addTubing(builder, { points: signalCable, radius: 0.014, material: black });
}
