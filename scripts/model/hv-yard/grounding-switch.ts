import { addVectors, type Vector } from '@/utils/vector';

import { createSagPath } from '../geometry/curves';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getIntervals, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, getCabinetFront } from '../parts/control-cabinet';
import { BASE_PLATE_TOP_Y } from '../parts/footing';
import { addGroundPigtail } from '../parts/ground-pigtail';
import { addSteelColumn } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { HV_PHASE_SPACING } from '../site-plan';
import { POLE_BASE, SWITCH_TERMINAL_X } from './disconnect-switch';
import { addSpokedRing } from './fittings';
import { getPhasePoints, PHASE_ZS } from './phases';

// The origin is that of the disconnect switch whose jaw end carries the grounding blades.

const SHAFT = { x: -2.2, y: POLE_BASE.centerY, overhang: 0.2 };
/** Distances along a blade from the shaft. */
const BLADE = { stripesStart: 0.6, stripesEnd: 1.6, contactStart: 1.75, contactEnd: 2.12, length: 2.2 };
const GEARBOX: Box = { center: [0, 1.25, 0], size: [0.5, 0.6, 0.36] };
const OPERATOR_Z = HV_PHASE_SPACING + 1;
const OPERATOR_COLUMN = { z: -0.28, width: 0.2, height: SHAFT.y - 0.12 };

const { aluminum, copper, darkPaint, steel } = materials;

/** Adds the yellow and green bands that mark a grounding blade. */
function addBladeStripes(blade: ShapeBuilder): void {
  getIntervals(BLADE.stripesStart, BLADE.stripesEnd, blade.isDetailed ? 5 : 1).forEach(([bottomY, topY], index) => {
    const material = index % 2 === 0 ? materials.yellow : materials.green;
    blade.addCylinder({ from: [0, bottomY, 0], to: [0, topY, 0], radius: 0.06, isOpenEnded: true, material });
  });
}

function addBlade(pole: ShapeBuilder): void {
  const blade = pole.withPart({ hinge: { origin: [SHAFT.x, SHAFT.y, 0], axis: [0, 0, 1], openAngleDeg: 84 } });
  const contactStart: Vector = [0, BLADE.contactStart, 0];
  const shaftClamp: Box = { center: [0, 0.08, 0], size: [0.15, 0.34, 0.14] };
  blade.addCylinder({ from: [0, 0, 0], to: contactStart, radius: 0.05, material: aluminum });
  blade.addBeam({ from: contactStart, to: [0, BLADE.contactEnd, 0], width: 0.09, depth: 0.05, material: copper });
  addBladeStripes(blade);
  if (pole.isDetailed) blade.addBox({ ...shaftClamp, material: darkPaint });
}

/** Adds the contact fingers, on a bracket from the terminal of the disconnect switch. */
function addJaw(pole: ShapeBuilder): void {
  const bracketY = BLADE.length + 0.04;
  const terminalX = -SWITCH_TERMINAL_X - SHAFT.x;
  pole.addBeam({
    from: [-0.1, bracketY, 0],
    to: [terminalX, bracketY, 0],
    width: 0.16,
    depth: 0.05,
    material: aluminum,
  });
  if (!pole.isDetailed) return;
  const fingerSize: Vector = [0.16, 0.2, 0.025];
  for (const side of SIDES) {
    pole.addBox({ center: [0, BLADE.contactEnd, side * 0.042], size: fingerSize, material: copper });
  }
}

/** Adds the arms that carry the shaft from the base of the disconnect switch, and the braid that bonds the two. */
function addShaftSupport(pole: ShapeBuilder): void {
  const baseEndX = -POLE_BASE.halfLength - SHAFT.x;
  for (const armZ of [-0.12, 0.12]) {
    pole.addBeam({ from: [-0.1, 0, armZ], to: [baseEndX, 0, armZ], width: 0.03, depth: 0.16, material: steel });
  }
  const braid = createSagPath([0, -0.06, 0], [baseEndX + 0.1, -POLE_BASE.depth / 2, 0], 0.24);
  pole.addRibbon({ points: braid, radius: 0.022, material: copper });
}

/** Adds one pole, closed, with the origin on the shaft. */
function addPole(pole: ShapeBuilder): void {
  addBlade(pole);
  addJaw(pole);
  if (pole.isDetailed) addShaftSupport(pole);
}

/** Adds a manual gear operator on its own column, with the origin at grade under the shaft. */
function addOperator(builder: ShapeBuilder): void {
  const { z: columnZ, width, height } = OPERATOR_COLUMN;
  const operatingPipe: Rod = { from: GEARBOX.center, to: [0, SHAFT.y, 0], radius: 0.035 };
  const bevelGear: Box = { center: [0, SHAFT.y, columnZ / 2], size: [0.26, 0.24, 0.56] };
  addSteelColumn(builder, { position: [0, 0, columnZ], height, width });
  addControlCabinet(builder, GEARBOX);
  builder.addRod({ ...operatingPipe, material: materials.yellow });
  builder.addBox({ ...bevelGear, material: darkPaint });
  if (!builder.isDetailed) return;

  const handwheel = builder.withTransform(GEARBOX.center, [0, 0, 90]);
  addSpokedRing(handwheel, {
    y: 0.38,
    hubY: GEARBOX.size[0] / 2,
    radius: 0.2,
    tubeRadius: 0.018,
    material: materials.red,
  });
  const groundLeadX = -width / 2 - 0.015;
  addGroundPigtail(builder, [
    [groundLeadX, height, columnZ],
    [groundLeadX, BASE_PLATE_TOP_Y, columnZ],
  ]);
}

export const groundingSwitch: Prototype = {
  name: 'hv-grounding-switch',
  triangleBudget: { coarse: 250, detailed: 1400 },
  addShapes(builder) {
    const shaft = builder.withTransform([SHAFT.x, SHAFT.y, 0]);
    shaft.addRod({
      from: [0, 0, -HV_PHASE_SPACING - SHAFT.overhang],
      to: [0, 0, OPERATOR_Z],
      radius: 0.04,
      material: steel,
    });
    for (const z of PHASE_ZS) addPole(shaft.withTransform([0, 0, z]));
    addOperator(builder.withTransform([SHAFT.x, 0, OPERATOR_Z]));
  },
  terminals: { input: { slot: 'main', points: getPhasePoints(SHAFT.x - 0.08, SHAFT.y + BLADE.length + 0.06) } },
  tagPlate: { center: addVectors(getCabinetFront(GEARBOX), [SHAFT.x, 0.15, OPERATOR_Z]), textHeight: 0.052 },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 76, elevationDeg: 18 },
      focusBounds: { min: [SHAFT.x - BLADE.length, 0.8, 0], max: [SHAFT.x + 0.8, 5.9, OPERATOR_Z] },
    },
  },
};
