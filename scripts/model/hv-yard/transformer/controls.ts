import type { Vector } from '@/utils/vector';

import type { Box, ShapeBuilder } from '../../geometry/shape-builder';
import { materials } from '../../materials';
import { addControlCabinet, getCabinetFront } from '../../parts/control-cabinet';
import { addDialGauge, type GaugeZone } from '../../parts/dial-gauge';
import { addDangerLabel, addLabel } from '../../parts/labels';
import { addTubing } from '../fittings';
import { PAD_TOP_Y, STIFFENER_DEPTH, TANK } from './dimensions';

const CABINET_DEPTH = 0.5;
const CABINET: Box = { center: [0, 1.85, STIFFENER_DEPTH + CABINET_DEPTH / 2], size: [1.4, 1.55, CABINET_DEPTH] };
const THERMOMETER_Y = 3.2;
const THERMOWELL_Y = TANK.topY - 0.3;
const CAPILLARY_STANDOFF = 0.06;
const OVERTEMPERATURE_ZONE: GaugeZone = { from: 0.75, to: 1, material: materials.red };

/** Adds a dial thermometer, whose capillary runs up the wall to a well in the top oil. */
function addThermometer(wall: ShapeBuilder, { x, text, reading }: { x: number; text: string; reading: number }): void {
  const center: Vector = [x, THERMOMETER_Y, STIFFENER_DEPTH];
  const capillary: Vector[] = [
    [x, THERMOMETER_Y, CAPILLARY_STANDOFF],
    [x, THERMOWELL_Y, CAPILLARY_STANDOFF],
    [x, THERMOWELL_Y, 0],
  ];
  wall.addRod({ from: [x, THERMOMETER_Y, 0], to: center, radius: 0.06, material: materials.darkPaint });
  addDialGauge(wall, { center, radius: 0.16, reading, zones: [OVERTEMPERATURE_ZONE] });
  addLabel(wall, { center: [x + 0.08, THERMOMETER_Y - 0.3, 0], text, textHeight: 0.055 });
  addTubing(wall, { points: capillary, radius: 0.01, material: materials.black });
}

function addDoorLabels(doors: ShapeBuilder): void {
  addDangerLabel(doors, [-0.34, 0.4, 0]);
  addLabel(doors, {
    center: [0.34, 0.4, 0],
    text: '36/48/60 MVA\n230-34.5 kV',
    textHeight: 0.038,
    background: materials.darkPaint,
    foreground: materials.white,
  });
  addLabel(doors, { center: [0.34, -0.42, 0], text: '480 V', textHeight: 0.05, background: materials.yellow });
}

/** Adds the control cabinet and thermometers, facing +Z. The origin is at grade, in the plane of the wall. */
export function addControls(wall: ShapeBuilder): void {
  addControlCabinet(wall, { ...CABINET, conduitBottomY: PAD_TOP_Y });
  if (!wall.isDetailed) return;
  addDoorLabels(wall.withTransform(getCabinetFront(CABINET)));
  addThermometer(wall, { x: -0.58, text: 'OIL', reading: 0.42 });
  addThermometer(wall, { x: 0.24, text: 'WDG', reading: 0.52 });
}
