import { addVectors, type Vector } from '@/utils/vector';

import type { Box, Outline, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, getCabinetFront } from '../parts/control-cabinet';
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
const CORONA_TUBE_RADIUS = 0.028;
const CROSS_BEAM = { centerY: 3.2, depth: 0.26 };
const COLUMN_Z = 2.6;
const KNEE_BRACE_REACH = 0.8;
const OPERATOR: Box = { center: [0.1, 1.3, COLUMN_Z + 0.34], size: [0.62, 0.8, 0.42] };
const LINKAGE = { y: POST_BASE_Y + 0.05, verticalPipeX: 0.26, interphasePipeX: POST_XS.rotating - 0.36 };

const { aluminum, copper, darkPaint, steel } = materials;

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
        from: [0, beamBottomY - KNEE_BRACE_REACH, columnZ],
        to: [0, beamBottomY, columnZ + side * KNEE_BRACE_REACH],
        radius: 0.045,
        sideCount: 4,
        material: steel,
      });
    }
  }
}

/** Adds the fixed contact, with the origin on the axis of the closed blade. */
function addJaw(jaw: ShapeBuilder): void {
  const baseTopY = -0.06;
  const base: Box = { center: [-0.14, baseTopY - 0.05, 0], size: [0.6, 0.1, 0.18] };
  const coronaRing = { y: -0.2, hubY: -0.15, radius: 0.3, tubeRadius: CORONA_TUBE_RADIUS };
  addSpokedRing(jaw, coronaRing);
  jaw.addBox({ ...base, material: aluminum });
  if (!jaw.isDetailed) return;

  const finger: Box = { center: [0, 0.11, 0], size: [0.17, 0.24, 0.025] };
  const fingerFlareDeg = 7;
  for (const side of SIDES) {
    jaw
      .withTransform([0, baseTopY, side * 0.065], [side * fingerFlareDeg, 0, 0])
      .addBox({ ...finger, material: copper });
  }
  const arcingHorn: Vector[] = [
    [-0.2, baseTopY, 0],
    [-0.2, 0.3, 0],
    [-0.36, 0.55, 0],
  ];
  addTubing(jaw, { points: arcingHorn, radius: 0.012, material: aluminum });
}

function addBladePivot(pivot: ShapeBuilder): void {
  const cheekPlate: Outline = [
    [-0.2, -0.08],
    [0.42, -0.08],
    [0.3, 0.1],
    [-0.08, 0.1],
  ];
  const counterbalance: Rod = { from: [0.2, 0.04, 0], to: [0.62, 0.34, 0], radius: 0.07 };
  for (const side of SIDES) {
    pivot.withTransform([0, 0, side * 0.09]).addPlate({ outline: cheekPlate, thickness: 0.03, material: aluminum });
  }
  pivot.addRod({ ...counterbalance, material: aluminum });
}

function addHingeMechanism(builder: ShapeBuilder): void {
  const postTops = builder.withTransform([(POST_XS.rotating + POST_XS.hinge) / 2, POST_TOP_Y, 0]);
  const castingSize: Vector = [1.12, 0.1, 0.24];
  postTops.addStandingBox({ base: [0.14, 0, 0], size: castingSize, material: aluminum });
  if (!builder.isDetailed) return;
  addSpokedRing(postTops, { y: -0.03, hubY: 0.04, radius: 0.52, tubeRadius: CORONA_TUBE_RADIUS });
  addBladePivot(builder.withTransform(BLADE_PIVOT));
}

function addBlade(builder: ShapeBuilder): void {
  const blade = builder.withPart({ hinge: { origin: BLADE_PIVOT, axis: [0, 0, 1], openAngleDeg: -82 } });
  const contactStart: Vector = [POST_XS.jaw + (builder.isDetailed ? 0.22 : 0), LOW_BUS_HEIGHT, 0];
  blade.addCylinder({ from: BLADE_PIVOT, to: contactStart, radius: 0.062, material: aluminum });
  if (!builder.isDetailed) return;
  const contactTip: Vector = [POST_XS.jaw - 0.14, LOW_BUS_HEIGHT, 0];
  blade.addBeam({ from: contactStart, to: contactTip, width: 0.1, depth: 0.06, material: copper });
}

function addPole(builder: ShapeBuilder): void {
  const { centerY, depth, halfLength } = POLE_BASE;
  builder.addBox({ center: [0, centerY, 0], size: [2 * halfLength, depth, 0.3], material: steel });
  for (const x of Object.values(POST_XS)) addPostInsulator(builder, [x, POST_BASE_Y, 0]);
  addJaw(builder.withTransform([POST_XS.jaw, LOW_BUS_HEIGHT, 0]));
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

function addCrank(builder: ShapeBuilder, { fromX, toX, z }: { fromX: number; toX: number; z: number }): void {
  const overhang = 0.05;
  builder.addBeam({
    from: [fromX - overhang, LINKAGE.y, z],
    to: [toX, LINKAGE.y, z],
    width: 0.08,
    depth: 0.03,
    material: darkPaint,
  });
}

/** The operator turns a vertical pipe, whose crank drives the three rotating insulators through the interphase pipe. */
function addOperatingMechanism(builder: ShapeBuilder): void {
  const { y, verticalPipeX, interphasePipeX } = LINKAGE;
  const [, operatorY, operatorZ] = OPERATOR.center;
  const [firstPole, , lastPole] = getPhasePoints(interphasePipeX, y);
  addControlCabinet(builder, { ...OPERATOR, conduitBottomY: 0 });
  builder.addRod({
    from: [verticalPipeX, operatorY, operatorZ],
    to: [verticalPipeX, y, operatorZ],
    radius: 0.035,
    material: steel,
  });
  builder.addRod({ from: firstPole, to: lastPole, radius: 0.028, material: steel });
  if (!builder.isDetailed) return;

  addCrank(builder, { fromX: verticalPipeX, toX: interphasePipeX, z: operatorZ });
  for (const z of PHASE_ZS) addCrank(builder, { fromX: interphasePipeX, toX: POST_XS.rotating, z });
  const pipeBearing: Box = { center: [verticalPipeX - 0.06, CROSS_BEAM.centerY, operatorZ], size: [0.3, 0.12, 0.18] };
  builder.addBox({ ...pipeBearing, material: darkPaint });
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
  tagPlate: { center: addVectors(getCabinetFront(OPERATOR), [0, 0.2, 0]), textHeight: 0.06 },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 70, elevationDeg: 20 },
      focusBounds: { min: [-SWITCH_TERMINAL_X, 0.8, -HV_PHASE_SPACING], max: [SWITCH_TERMINAL_X, 7, HV_PHASE_SPACING] },
    },
  },
};
