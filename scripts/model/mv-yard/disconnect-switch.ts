import { scaleVector, type Vector } from '@/utils/vector';

import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../parts/ground-pigtail';
import { addSteelColumn, addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { MV_PHASE_SPACING } from '../site-plan';
import { getPhasePoints, PHASE_ZS } from './phases';
import { addSwitchPole, POLE_TERMINAL, POST_XS } from './switch-pole';

const COLUMN_WIDTH = 0.22;
const BEAM = { bottomY: 2.8, depth: 0.2, halfLength: 1.3 };
const KNEE_BRACE = { drop: 0.75, reach: 0.8 };
const POLE_BASE_Y = BEAM.bottomY + BEAM.depth;

const CRANK = { length: 0.2, y: POLE_BASE_Y - 0.11 };
const HANDLE_Y = 1.15;
const PIPE_GUIDE = { ys: [HANDLE_Y - 0.1, HANDLE_Y + 0.85], x: -0.06, size: [0.28, 0.025, 0.16] } as const;
const MAT = { centerZ: 0.95, width: 0.8, height: 0.06 };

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
      from: [0, BEAM.bottomY - KNEE_BRACE.drop, 0],
      to: [0, BEAM.bottomY, side * KNEE_BRACE.reach],
      radius: 0.035,
      material: materials.steel,
    });
  }
}

/** Adds the crank under the rotating post of one pole, with the origin at grade under that post. */
function addCrank(crank: ShapeBuilder): void {
  const { length, y } = CRANK;
  const bearing: Rod = { from: [0, y, 0], to: [0, POLE_BASE_Y, 0], radius: 0.05 };
  crank.addRod({ ...bearing, material: materials.fastener });
  crank.addBox({ center: [length / 2, y, 0], size: [length + 0.1, 0.025, 0.06], material: materials.fastener });
}

/** Adds the vertical operating pipe, and the cranks and interphase pipe that gang the three rotating posts. */
function addOperatingLinkage(builder: ShapeBuilder): void {
  const linkage = builder.withTransform([POST_XS.rotating, 0, 0]);
  const verticalPipe: Rod = { from: [0, HANDLE_Y - 0.15, 0], to: [0, POLE_BASE_Y, 0], radius: 0.028 };
  const [from, to] = SIDES.map((side): Vector => [CRANK.length, CRANK.y - 0.03, side * (MV_PHASE_SPACING + 0.06)]);
  const interphasePipe: Rod = { from, to, radius: 0.022 };
  for (const pipe of [verticalPipe, interphasePipe]) linkage.addRod({ ...pipe, material: materials.steel });
  if (!builder.isDetailed) return;
  for (const z of PHASE_ZS) addCrank(linkage.withTransform([0, 0, z]));
  for (const y of PIPE_GUIDE.ys) {
    linkage.addBox({ center: [PIPE_GUIDE.x, y, 0], size: PIPE_GUIDE.size, material: materials.fastener });
  }
  addSwingHandle(linkage.withTransform([0, HANDLE_Y, 0]));
}

/** Adds the handle on the vertical pipe, and the flexible bond from the pipe to the column. */
function addSwingHandle(handle: ShapeBuilder): void {
  const hub: Box = { center: [0, 0, 0.01], size: [0.09, 0.1, 0.12] };
  const lever: Rod = { from: [0, 0, 0], to: [0, -0.06, 0.4], radius: 0.017 };
  const grip: Rod = { from: lever.to, to: scaleVector(lever.to, 1.5), radius: 0.025 };
  const padlock: Box = { center: [0.06, -0.15, 0.07], size: [0.05, 0.075, 0.025] };
  handle.addBox({ ...hub, material: materials.darkPaint });
  handle.addRod({ ...lever, material: materials.steel });
  handle.addRod({ ...grip, material: materials.yellow });
  handle.addBox({ ...padlock, material: materials.brass });
  const [columnX, columnZ] = [-POST_XS.rotating, COLUMN_WIDTH / 2 + PIGTAIL_STANDOFF];
  const slackLoop: Vector[] = [
    [0, 0.3, 0.03],
    [-0.08, 0.14, 0.1],
    [-0.2, 0.16, columnZ],
  ];
  addGroundPigtail(handle, [...slackLoop, [columnX, 0.06, columnZ], [columnX, -0.35, columnZ]]);
}

/** Adds the bonded grating that the operator stands on. */
function addOperatorMat(builder: ShapeBuilder): void {
  const { centerZ, width, height } = MAT;
  const mat = builder.withPart({ layer: 'structure' }).withTransform([0, height / 2, centerZ]);
  const bearingBarSize: Vector = [0.025, 0.035, width];
  const crossBarSize: Vector = [width, height, 0.03];
  const material = materials.fastener;
  for (const x of getSpacedValues(-0.38, 0.38, 9)) mat.addBox({ center: [x, 0, 0], size: bearingBarSize, material });
  for (const z of getSpacedValues(-0.41, 0.41, 3)) mat.addBox({ center: [0, 0, z], size: crossBarSize, material });
}

/** A group-operated vertical-break switch on a single-column stand. Its jaws are on the -X side. */
export const disconnectSwitch: Prototype = {
  name: 'mv-disconnect-switch',
  triangleBudget: { coarse: 420, detailed: 3400 },
  addShapes(builder) {
    addStand(builder);
    for (const z of PHASE_ZS) addSwitchPole(builder, POLE_BASE_Y, z);
    addOperatingLinkage(builder);
    if (builder.isDetailed) addOperatorMat(builder);
  },
  terminals: {
    input: { slot: 'main', points: getPhasePoints(-POLE_TERMINAL.x, POLE_BASE_Y + POLE_TERMINAL.y) },
    output: { slot: 'main', points: getPhasePoints(POLE_TERMINAL.x, POLE_BASE_Y + POLE_TERMINAL.y) },
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 68, elevationDeg: 24 },
      focusBounds: { min: [-0.9, 0.9, -1.4], max: [0.9, 4.5, 1.4] },
    },
  },
};
