import type { ShapeBuilder } from '../../geometry/shape-builder';
import { materials } from '../../materials';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../../parts/control-cabinet';
import { addDialGauge } from '../../parts/dial-gauge';
import { addDangerLabel, addLabel } from '../../parts/labels';
import { addTubing } from '../fittings';
import { PAD_TOP_Y, STIFFENER_DEPTH, TANK } from './dimensions';

const CABINET = { width: 1.4, height: 1.55, depth: 0.5, centerY: 1.85 };
const THERMOMETER_Y = 3.2;
const THERMOMETERS = [
  { x: -0.58, text: 'OIL', reading: 0.42 },
  { x: 0.24, text: 'WDG', reading: 0.52 },
];

function addThermometers(builder: ShapeBuilder): void {
  const zones = [{ from: 0.75, to: 1, material: materials.red }];
  for (const { x, text, reading } of THERMOMETERS) {
    builder.addRod({
      from: [x, THERMOMETER_Y, 0],
      to: [x, THERMOMETER_Y, STIFFENER_DEPTH],
      radius: 0.06,
      material: materials.darkPaint,
    });
    addDialGauge(builder, { center: [x, THERMOMETER_Y, STIFFENER_DEPTH], radius: 0.16, reading, zones });
    addLabel(builder, { center: [x + 0.08, THERMOMETER_Y - 0.3, 0], text, textHeight: 0.055 });
    const wellY = TANK.topY - 0.3;
    addTubing(builder, {
      points: [
        [x, THERMOMETER_Y, 0.06],
        [x, wellY, 0.06],
        [x, wellY, 0],
      ],
      radius: 0.01,
      material: materials.black,
    });
  }
}

/** Adds the control cabinet, nameplate and thermometers, facing +Z. The origin is at grade, in the plane of the wall. */
export function addControls(builder: ShapeBuilder): void {
  const { width, height, depth, centerY } = CABINET;
  addControlCabinet(builder, {
    center: [0, centerY, STIFFENER_DEPTH + depth / 2],
    size: [width, height, depth],
    conduitBottomY: PAD_TOP_Y,
  });
  if (!builder.isDetailed) return;
  const doors = builder.withTransform([0, centerY, STIFFENER_DEPTH + depth + CABINET_DOOR_THICKNESS]);
  addDangerLabel(doors, [-0.34, 0.4, 0]);
  addLabel(doors, {
    center: [0.34, 0.4, 0],
    text: '36/48/60 MVA\n230-34.5 kV',
    textHeight: 0.038,
    background: materials.darkPaint,
    foreground: materials.white,
  });
  addLabel(doors, { center: [0.34, -0.42, 0], text: '480 V', textHeight: 0.05, background: materials.yellow });
  addThermometers(builder);
}
