import type { Vector } from '@/utils/vector';

import { createSagPath } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getConsecutivePairs, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../parts/control-cabinet';
import { addGroundPigtail } from '../parts/footing';
import { addSteelColumn } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { HV_PHASE_SPACING } from '../site-plan';
import { POLE_BASE, SWITCH_TERMINAL_X } from './disconnect-switch';
import { addSpokedRing } from './fittings';
import { getPhasePoints, PHASE_ZS } from './phases';

// The origin is that of the disconnect switch whose jaw end carries the grounding blades.

const SHAFT = { x: -2.2, y: POLE_BASE.centerY };
const BLADE_LENGTH = 2.2;
const GEARBOX = { center: [0, 1.25, 0] as Vector, size: [0.5, 0.6, 0.36] as Vector };
const OPERATOR_Z = HV_PHASE_SPACING + 1;

const { aluminum, copper, darkPaint, steel } = materials;

/** Adds one blade, closed, with the origin on the shaft. */
function addBlade(builder: ShapeBuilder): void {
  const blade = builder.withPart({ hinge: { origin: [SHAFT.x, SHAFT.y, 0], axis: [0, 0, 1], openAngleDeg: 84 } });
  const contactY = BLADE_LENGTH - 0.45;
  blade.addCylinder({ from: [0, 0, 0], to: [0, contactY, 0], radius: 0.05, material: aluminum });
  blade.addBeam({
    from: [0, contactY, 0],
    to: [0, BLADE_LENGTH - 0.08, 0],
    width: 0.09,
    depth: 0.05,
    material: copper,
  });
  const stripeCount = builder.isDetailed ? 5 : 1;
  getConsecutivePairs(getSpacedValues(0.6, 1.6, stripeCount + 1)).forEach(([bottomY, topY], index) => {
    const material = index % 2 === 0 ? materials.yellow : materials.green;
    blade.addCylinder({ from: [0, bottomY, 0], to: [0, topY, 0], radius: 0.06, isOpenEnded: true, material });
  });
  if (builder.isDetailed) blade.addBox({ center: [0, 0.08, 0], size: [0.15, 0.34, 0.14], material: darkPaint });
}

function addPole(builder: ShapeBuilder): void {
  addBlade(builder);
  const baseEndX = -POLE_BASE.halfLength - SHAFT.x;
  const jawY = BLADE_LENGTH + 0.04;
  builder.addBeam({
    from: [-0.1, jawY, 0],
    to: [-SWITCH_TERMINAL_X - SHAFT.x, jawY, 0],
    width: 0.16,
    depth: 0.05,
    material: aluminum,
  });
  if (!builder.isDetailed) return;
  for (const side of SIDES) {
    builder.addBeam({
      from: [-0.1, 0, side * 0.12],
      to: [baseEndX, 0, side * 0.12],
      width: 0.03,
      depth: 0.16,
      material: steel,
    });
    builder.addBox({ center: [0, jawY - 0.12, side * 0.042], size: [0.16, 0.2, 0.025], material: copper });
  }
  const braid = createSagPath([0, -0.06, 0], [baseEndX + 0.1, -0.09, 0], 0.24);
  builder.addRibbon({ points: braid, radius: 0.022, material: copper });
}

/** A manual gear operator on its own column, with the origin at grade under the shaft. */
function addOperator(builder: ShapeBuilder): void {
  const columnZ = -0.28;
  addSteelColumn(builder, { position: [0, 0, columnZ], height: SHAFT.y - 0.12, width: 0.2 });
  addControlCabinet(builder, GEARBOX);
  builder.addRod({ from: GEARBOX.center, to: [0, SHAFT.y, 0], radius: 0.035, material: materials.yellow });
  builder.addBox({ center: [0, SHAFT.y, columnZ / 2], size: [0.26, 0.24, 0.56], material: darkPaint });
  if (!builder.isDetailed) return;

  const handwheel = builder.withTransform(GEARBOX.center, [0, 0, 90]);
  addSpokedRing(handwheel, { y: 0.38, hubY: 0.25, radius: 0.2, tubeRadius: 0.018, material: materials.red });
  addGroundPigtail(builder, [
    [-0.115, SHAFT.y - 0.12, columnZ],
    [-0.115, 0.32, columnZ],
  ]);
}

export const groundingSwitch: Prototype = {
  name: 'hv-grounding-switch',
  triangleBudget: { coarse: 250, detailed: 1400 },
  addShapes(builder) {
    const shaft = builder.withTransform([SHAFT.x, SHAFT.y, 0]);
    shaft.addRod({ from: [0, 0, -HV_PHASE_SPACING - 0.2], to: [0, 0, OPERATOR_Z], radius: 0.04, material: steel });
    for (const z of PHASE_ZS) addPole(shaft.withTransform([0, 0, z]));
    addOperator(builder.withTransform([SHAFT.x, 0, OPERATOR_Z]));
  },
  terminals: { input: { slot: 'main', points: getPhasePoints(SHAFT.x - 0.08, SHAFT.y + BLADE_LENGTH + 0.06) } },
  tagPlate: {
    center: [SHAFT.x, GEARBOX.center[1] + 0.15, OPERATOR_Z + GEARBOX.size[2] / 2 + CABINET_DOOR_THICKNESS],
    textHeight: 0.052,
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 76, elevationDeg: 18 },
      focusBounds: { min: [SHAFT.x - BLADE_LENGTH, 0.8, 0], max: [SHAFT.x + 0.8, 5.9, OPERATOR_Z] },
    },
  },
};
