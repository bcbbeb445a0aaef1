import { addVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../parts/control-cabinet';
import { addSteelColumn, addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { HV_PHASE_SPACING } from '../site-plan';
import { addPostInsulator, POST_INSULATOR_HEIGHT } from './bus-support';
import { addSpokedRing, addTubing } from './fittings';
import { LOW_BUS_HEIGHT } from './layout';
import { getPhasePoints, PHASE_ZS } from './phases';

export const SWITCH_TERMINAL_X = 1.95;
export const POLE_BASE = { centerY: 3.42, depth: 0.18, halfLength: 1.8 };

const POST_BASE_Y = POLE_BASE.centerY + POLE_BASE.depth / 2;
const POST_TOP_Y = POST_BASE_Y + POST_INSULATOR_HEIGHT;
const POST_XS = { jaw: -1.55, rotating: 1.05, hinge: 1.55 };
const BLADE_PIVOT: Vector = [1.15, LOW_BUS_HEIGHT, 0];
const TERMINAL_CONNECTOR_SIZE: Vector = [0.2, 0.15, 0.15];
const CROSS_BEAM = { centerY: 3.2, depth: 0.26 };
const COLUMN_Z = 2.6;
const OPERATOR = { center: [0.1, 1.3, COLUMN_Z + 0.34] as Vector, size: [0.62, 0.8, 0.42] as Vector };

const { aluminum, copper, steel } = materials;

function addStand(builder: ShapeBuilder): void {
  const beamBottomY = CROSS_BEAM.centerY - CROSS_BEAM.depth / 2;
  const beamEndZ = HV_PHASE_SPACING + 0.3;
  addWideFlangeBeam(builder, {
    from: [0, CROSS_BEAM.centerY, -beamEndZ],
    to: [0, CROSS_BEAM.centerY, beamEndZ],
    width: 0.3,
    depth: CROSS_BEAM.depth,
  });
  for (const columnZ of SIDES.map((side) => side * COLUMN_Z)) {
    addSteelColumn(builder, { position: [0, 0, columnZ], height: beamBottomY });
    for (const side of SIDES) {
      builder.withPart({ layer: 'structure' }).addRod({
        from: [0, beamBottomY - 0.8, columnZ],
        to: [0, beamBottomY, columnZ + side * 0.8],
        radius: 0.045,
        sideCount: 4,
        material: steel,
      });
    }
  }
}

function addJaw(builder: ShapeBuilder): void {
  const jaw = builder.withTransform([POST_XS.jaw, LOW_BUS_HEIGHT, 0]);
  addSpokedRing(jaw, { y: -0.2, hubY: -0.15, radius: 0.3, tubeRadius: 0.028 });
  jaw.addBox({ center: [-0.14, -0.11, 0], size: [0.6, 0.1, 0.18], material: aluminum });
  if (!builder.isDetailed) return;
  for (const side of SIDES) {
    jaw
      .withTransform([0, -0.06, side * 0.065], [side * 7, 0, 0])
      .addBox({ center: [0, 0.11, 0], size: [0.17, 0.24, 0.025], material: copper });
  }
  const arcingHorn: Vector[] = [
    [-0.2, -0.06, 0],
    [-0.2, 0.3, 0],
    [-0.36, 0.55, 0],
  ];
  addTubing(jaw, { points: arcingHorn, radius: 0.012, material: aluminum });
}

function addHingeMechanism(builder: ShapeBuilder): void {
  const centerX = (POST_XS.rotating + POST_XS.hinge) / 2;
  builder.addBox({ center: [centerX + 0.14, POST_TOP_Y + 0.05, 0], size: [1.12, 0.1, 0.24], material: aluminum });
  if (!builder.isDetailed) return;
  addSpokedRing(builder.withTransform([centerX, POST_TOP_Y, 0]), {
    y: -0.03,
    hubY: 0.04,
    radius: 0.52,
    tubeRadius: 0.028,
  });
  const pivot = builder.withTransform(BLADE_PIVOT);
  for (const side of SIDES) {
    pivot.withTransform([0, 0, side * 0.09]).addPlate({
      outline: [
        [-0.2, -0.08],
        [0.42, -0.08],
        [0.3, 0.1],
        [-0.08, 0.1],
      ],
      thickness: 0.03,
      material: aluminum,
    });
  }
  const counterbalance = { from: [0.2, 0.04, 0] as Vector, to: [0.62, 0.34, 0] as Vector };
  pivot.addRod({ ...counterbalance, radius: 0.07, material: aluminum });
}

function addBlade(builder: ShapeBuilder): void {
  const blade = builder.withPart({ hinge: { origin: BLADE_PIVOT, axis: [0, 0, 1], openAngleDeg: -82 } });
  const contactStart: Vector = [POST_XS.jaw + (builder.isDetailed ? 0.22 : 0), LOW_BUS_HEIGHT, 0];
  blade.addCylinder({ from: BLADE_PIVOT, to: contactStart, radius: 0.062, material: aluminum });
  if (!builder.isDetailed) return;
  blade.addBeam({
    from: contactStart,
    to: [POST_XS.jaw - 0.14, LOW_BUS_HEIGHT, 0],
    width: 0.1,
    depth: 0.06,
    material: copper,
  });
}

function addPole(builder: ShapeBuilder): void {
  const { centerY, depth, halfLength } = POLE_BASE;
  builder.addBox({ center: [0, centerY, 0], size: [2 * halfLength, depth, 0.3], material: steel });
  for (const x of Object.values(POST_XS)) addPostInsulator(builder, [x, POST_BASE_Y, 0]);
  addJaw(builder);
  addHingeMechanism(builder);
  addBlade(builder);
  if (!builder.isDetailed) return;
  for (const side of SIDES) {
    builder.addBox({
      center: [side * SWITCH_TERMINAL_X, LOW_BUS_HEIGHT, 0],
      size: TERMINAL_CONNECTOR_SIZE,
      material: aluminum,
    });
  }
}

/** The operator turns a vertical pipe, whose crank drives the three rotating insulators through the interphase pipe. */
function addOperatingMechanism(builder: ShapeBuilder): void {
  const [, operatorY, pipeZ] = OPERATOR.center;
  const pipeX = 0.26;
  const linkageY = POST_BASE_Y + 0.05;
  const interphaseX = POST_XS.rotating - 0.36;
  addControlCabinet(builder, { ...OPERATOR, conduitBottomY: 0 });
  builder.addRod({ from: [pipeX, operatorY, pipeZ], to: [pipeX, linkageY, pipeZ], radius: 0.035, material: steel });
  builder.addRod({
    from: [interphaseX, linkageY, -HV_PHASE_SPACING],
    to: [interphaseX, linkageY, HV_PHASE_SPACING],
    radius: 0.028,
    material: steel,
  });
  if (!builder.isDetailed) return;

  const crank = { width: 0.08, depth: 0.03, material: materials.darkPaint };
  builder.addBeam({ from: [pipeX - 0.05, linkageY, pipeZ], to: [interphaseX, linkageY, pipeZ], ...crank });
  for (const z of PHASE_ZS) {
    builder.addBeam({ from: [interphaseX - 0.05, linkageY, z], to: [POST_XS.rotating, linkageY, z], ...crank });
  }
  builder.addBox({
    center: [pipeX - 0.06, CROSS_BEAM.centerY, pipeZ],
    size: [0.3, 0.12, 0.18],
    material: materials.darkPaint,
  });
}

/** A three-pole, motor-operated vertical-break switch. Current enters at the jaw. */
export const disconnectSwitch: Prototype = {
  name: 'hv-disconnect-switch',
  triangleBudget: { coarse: 900, detailed: 6500 },
  addShapes(builder) {
    addStand(builder);
    for (const z of PHASE_ZS) addPole(builder.withTransform([0, 0, z]));
    addOperatingMechanism(builder);
  },
  terminals: {
    input: { slot: 'main', points: getPhasePoints(-SWITCH_TERMINAL_X, LOW_BUS_HEIGHT) },
    output: { slot: 'main', points: getPhasePoints(SWITCH_TERMINAL_X, LOW_BUS_HEIGHT) },
  },
  tagPlate: {
    center: addVectors(OPERATOR.center, [0, 0.2, OPERATOR.size[2] / 2 + CABINET_DOOR_THICKNESS]),
    textHeight: 0.06,
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 70, elevationDeg: 20 },
      focusBounds: { min: [-SWITCH_TERMINAL_X, 0.8, -HV_PHASE_SPACING], max: [SWITCH_TERMINAL_X, 7, HV_PHASE_SPACING] },
    },
  },
};
