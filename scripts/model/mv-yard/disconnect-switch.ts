import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Hinge } from '../model-types';
import { addBolt } from '../parts/bolts';
import { addGroundPigtail } from '../parts/footing';
import { addSteelColumn, addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { MV_PHASE_SPACING } from '../site-plan';
import { addStationPost, POST_LENGTH } from './insulators';
import { getPhasePoints, PHASE_ZS } from './phases';

const COLUMN_WIDTH = 0.22;
const BEAM = { bottomY: 2.8, depth: 0.2, halfLength: 1.3 };
const POLE_BASE = { length: 1.44, height: 0.09, width: 0.2 };
const POST_BASE_Y = BEAM.bottomY + BEAM.depth + POLE_BASE.height;
const POST_CAP_Y = POST_BASE_Y + POST_LENGTH;

const JAW_X = -0.58;
const ROTATING_POST_X = 0.3;
const HINGE_POST_X = 0.58;
const TERMINAL_X = 0.82;
const PAD_THICKNESS = 0.03;
const BLADE_Y = POST_CAP_Y + 0.13;
const HANDLE_Y = 1.15;

const BLADE_HINGE: Hinge = { origin: [ROTATING_POST_X, BLADE_Y, 0], axis: [0, 0, 1], openAngleDeg: -80 };

function addStand(builder: ShapeBuilder): void {
  const beamY = BEAM.bottomY + BEAM.depth / 2;
  addSteelColumn(builder, { position: [0, 0, 0], height: BEAM.bottomY, width: COLUMN_WIDTH });
  addWideFlangeBeam(builder, {
    from: [0, beamY, -BEAM.halfLength],
    to: [0, beamY, BEAM.halfLength],
    width: COLUMN_WIDTH,
    depth: BEAM.depth,
  });
  for (const side of SIDES) {
    builder.withPart({ layer: 'structure' }).addRod({
      from: [0, BEAM.bottomY - 0.75, 0],
      to: [0, BEAM.bottomY, side * 0.8],
      radius: 0.035,
      material: materials.steel,
    });
  }
}

function addBlade(pole: ShapeBuilder): void {
  const blade = pole.withPart({ hinge: BLADE_HINGE });
  const contactStartX = JAW_X + 0.1;
  // Only solids follow a hinge, so the coarse blade is a thickened cylinder instead of a ribbon.
  blade.addCylinder({
    from: [ROTATING_POST_X, BLADE_Y, 0],
    to: [pole.isDetailed ? contactStartX : JAW_X, BLADE_Y, 0],
    radius: pole.isDetailed ? 0.04 : 0.06,
    material: materials.aluminum,
  });
  if (!pole.isDetailed) return;
  blade.addBox({ center: [JAW_X, BLADE_Y, 0], size: [0.24, 0.04, 0.06], material: materials.copper });
  blade.addRod({
    from: [JAW_X, BLADE_Y, 0],
    to: [JAW_X - 0.24, BLADE_Y + 0.03, 0],
    radius: 0.008,
    material: materials.fastener,
  });
}

/** Adds the terminal pads, the jaw with its arcing horn, and the hinge casting. */
function addLiveParts(pole: ShapeBuilder): void {
  const padTopY = POST_CAP_Y + PAD_THICKNESS;
  pole.addBox({
    center: [(ROTATING_POST_X + HINGE_POST_X) / 2, POST_CAP_Y + 0.04, 0],
    size: [0.44, 0.08, 0.15],
    material: materials.aluminum,
  });
  if (!pole.isDetailed) {
    pole.addBox({ center: [JAW_X - 0.06, POST_CAP_Y + 0.1, 0], size: [0.28, 0.2, 0.14], material: materials.copper });
    pole.addRibbon({
      points: [
        [HINGE_POST_X, padTopY, 0],
        [TERMINAL_X, padTopY, 0],
      ],
      radius: 0.03,
      material: materials.aluminum,
    });
    return;
  }
  for (const side of SIDES) {
    pole.addBox({
      center: [side * (TERMINAL_X - 0.15), padTopY - PAD_THICKNESS / 2, 0],
      size: [0.36, PAD_THICKNESS, 0.12],
      material: materials.aluminum,
    });
    addBolt(pole, [side * (TERMINAL_X - 0.08), padTopY, 0]);
    for (const fingerX of [JAW_X - 0.035, JAW_X + 0.035]) {
      pole.addBox({
        center: [fingerX, padTopY + 0.085, side * 0.042],
        size: [0.05, 0.17, 0.02],
        material: materials.copper,
      });
    }
    pole.withTransform([ROTATING_POST_X, BLADE_Y, side * 0.055]).addPlate({
      outline: [
        [-0.07, -0.05],
        [0.26, -0.05],
        [0.05, 0.07],
        [-0.05, 0.07],
      ],
      thickness: 0.022,
      material: materials.aluminum,
    });
  }
  pole.addRod({
    from: [ROTATING_POST_X, BLADE_Y, -0.085],
    to: [ROTATING_POST_X, BLADE_Y, 0.085],
    radius: 0.025,
    material: materials.brass,
  });
  pole.addRibbon({
    points: [
      [JAW_X - 0.15, padTopY, 0.03],
      [JAW_X - 0.15, padTopY + 0.26, 0.03],
      [JAW_X - 0.09, padTopY + 0.38, 0.06],
    ],
    radius: 0.007,
    material: materials.fastener,
  });
}

function addPole(pole: ShapeBuilder): void {
  pole.addBox({
    center: [0, POST_BASE_Y - POLE_BASE.height / 2, 0],
    size: [POLE_BASE.length, POLE_BASE.height, POLE_BASE.width],
    material: materials.steel,
  });
  for (const x of [JAW_X, ROTATING_POST_X, HINGE_POST_X]) addStationPost(pole, [x, POST_BASE_Y, 0]);
  addLiveParts(pole);
  addBlade(pole);
}

/** Adds the vertical operating pipe, and the cranks and interphase pipe that gang the three rotating posts. */
function addOperatingLinkage(builder: ShapeBuilder): void {
  const linkage = builder.withTransform([ROTATING_POST_X, 0, 0]);
  const bearingY = POST_BASE_Y - POLE_BASE.height;
  const crankY = bearingY - 0.11;
  const crankLength = 0.2;
  linkage.addRod({ from: [0, HANDLE_Y - 0.15, 0], to: [0, bearingY, 0], radius: 0.028, material: materials.steel });
  linkage.addRod({
    from: [crankLength, crankY - 0.03, -MV_PHASE_SPACING - 0.06],
    to: [crankLength, crankY - 0.03, MV_PHASE_SPACING + 0.06],
    radius: 0.022,
    material: materials.steel,
  });
  if (!builder.isDetailed) return;
  for (const z of PHASE_ZS) {
    linkage.addRod({ from: [0, crankY, z], to: [0, bearingY, z], radius: 0.05, material: materials.fastener });
    linkage.addBox({
      center: [crankLength / 2, crankY, z],
      size: [crankLength + 0.1, 0.025, 0.06],
      material: materials.fastener,
    });
  }
  for (const guideY of [HANDLE_Y - 0.1, HANDLE_Y + 0.85]) {
    linkage.addBox({ center: [-0.06, guideY, 0], size: [0.28, 0.025, 0.16], material: materials.fastener });
  }
  addHandle(linkage.withTransform([0, HANDLE_Y, 0]));
}

/** Adds the swing handle with its padlock and the flexible bond from the pipe to the column. */
function addHandle(handle: ShapeBuilder): void {
  handle.addBox({ center: [0, 0, 0.01], size: [0.09, 0.1, 0.12], material: materials.darkPaint });
  handle.addRod({ from: [0, 0, 0], to: [0, -0.06, 0.4], radius: 0.017, material: materials.steel });
  handle.addRod({ from: [0, -0.06, 0.4], to: [0, -0.09, 0.6], radius: 0.025, material: materials.yellow });
  handle.addBox({ center: [0.06, -0.15, 0.07], size: [0.05, 0.075, 0.025], material: materials.brass });
  addGroundPigtail(handle, [
    [0, 0.3, 0.03],
    [-0.08, 0.14, 0.1],
    [-0.2, 0.16, 0.13],
    [-ROTATING_POST_X, 0.06, 0.13],
    [-ROTATING_POST_X, -0.35, 0.13],
  ]);
}

/** Adds the bonded grating that the operator stands on. */
function addOperatorMat(builder: ShapeBuilder): void {
  if (!builder.isDetailed) return;
  const mat = builder.withPart({ layer: 'structure' }).withTransform([0, 0.03, 0.95]);
  for (const x of getSpacedValues(-0.38, 0.38, 9)) {
    mat.addBox({ center: [x, 0, 0], size: [0.025, 0.035, 0.8], material: materials.fastener });
  }
  for (const z of getSpacedValues(-0.41, 0.41, 3)) {
    mat.addBox({ center: [0, 0, z], size: [0.8, 0.06, 0.03], material: materials.fastener });
  }
}

/** A group-operated vertical-break switch on a single-column stand. Its jaws are on the -X side. */
export const disconnectSwitch: Prototype = {
  name: 'mv-disconnect-switch',
  triangleBudget: { coarse: 420, detailed: 3400 },
  addShapes(builder) {
    addStand(builder);
    for (const z of PHASE_ZS) addPole(builder.withTransform([0, 0, z]));
    addOperatingLinkage(builder);
    addOperatorMat(builder);
  },
  terminals: {
    input: { slot: 'main', points: getPhasePoints(-TERMINAL_X, POST_CAP_Y + PAD_THICKNESS) },
    output: { slot: 'main', points: getPhasePoints(TERMINAL_X, POST_CAP_Y + PAD_THICKNESS) },
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 68, elevationDeg: 24 },
      focusBounds: { min: [-0.9, 0.9, -1.4], max: [0.9, 4.5, 1.4] },
    },
  },
};
