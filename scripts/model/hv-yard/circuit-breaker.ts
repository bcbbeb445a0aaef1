import { addVectors, type Vector } from '@/utils/vector';

import { FACING_POSITIVE_X } from '../geometry/rotations';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getPhaseOffsets } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, getCabinetFront } from '../parts/control-cabinet';
import { createOutdoorFace } from '../parts/face-builder';
import { addPad } from '../parts/footing';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../parts/ground-pigtail';
import { addDangerLabel, addNameplate } from '../parts/labels';
import { addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { addPoles, BREAKER_POLE_PATHS, TANK } from './breaker-poles';
import { addDensityMonitor, DENSITY_MONITOR_INLET } from './density-monitor';
import { addTubing } from './fittings';

const PAD_TOP_Y = 0.22;
/** Offset toward +Z, to reach under the cabinet. */
const PAD = { centerZ: 0.55, size: [3.2, PAD_TOP_Y, 5.7] } as const;
const LEG = { x: TANK.saddleX, z: 1.85, topY: 1.42, width: 0.16 };
const FOOT_PLATE_SIZE: Vector = [0.36, 0.03, 0.36];
const BEAM = { width: 0.2, minZ: -LEG.z - 0.2, maxZ: LEG.z + 0.3 };
const CABINET: Box = { center: [0, 1.42, 2.6], size: [1.5, 1.5, 0.9] };
const LINKAGE = { x: -TANK.halfLength - 0.3, y: TANK.centerY - 0.2, radius: 0.08 };
const CRANK_HOUSING: Box = { center: [LINKAGE.x + 0.04, LINKAGE.y + 0.1, 0], size: [0.3, 0.48, 0.26] };
const DENSITY_MONITOR_POSITION: Vector = [CABINET.size[0] / 2, 1.68, CABINET.center[2] + 0.05];
const TANK_ZS = getPhaseOffsets(TANK.spacing);

const { darkPaint, steel, tankPaint } = materials;

function addBracedLeg(frame: ShapeBuilder, x: number, z: number): void {
  const foot: Vector = [x, PAD_TOP_Y, z];
  const brace: Rod = { from: [x, PAD_TOP_Y + 0.15, z], to: [x, LEG.topY, Math.sign(z) * 0.15], radius: 0.04 };
  frame.addBeam({ from: foot, to: [x, LEG.topY, z], width: LEG.width, material: steel });
  frame.addRod({ ...brace, sideCount: 4, material: steel });
  if (frame.isDetailed) frame.addStandingBox({ base: foot, size: FOOT_PLATE_SIZE, material: steel });
}

function addFrameGround(frame: ShapeBuilder): void {
  const legFaceX = LEG.x + LEG.width / 2 + PIGTAIL_STANDOFF;
  const padEdgeX = PAD.size[0] / 2 + PIGTAIL_STANDOFF;
  const clampY = 0.8;
  addGroundPigtail(frame, [
    [legFaceX, clampY, LEG.z],
    [legFaceX, PAD_TOP_Y + 2 * PIGTAIL_STANDOFF, LEG.z],
    [padEdgeX, PAD_TOP_Y + PIGTAIL_STANDOFF, LEG.z],
    [padEdgeX, 0, LEG.z],
  ]);
}

function addFrame(frame: ShapeBuilder): void {
  const beamY = LEG.topY + BEAM.width / 2;
  addPad(frame.withTransform([0, 0, PAD.centerZ]), PAD.size);
  for (const [xSide, zSide] of CORNERS) addBracedLeg(frame, xSide * LEG.x, zSide * LEG.z);
  for (const x of [-LEG.x, LEG.x]) {
    addWideFlangeBeam(frame, { from: [x, beamY, BEAM.minZ], to: [x, beamY, BEAM.maxZ], width: BEAM.width });
  }
  addFrameGround(frame);
}

function addMechanismCabinet(builder: ShapeBuilder): void {
  addControlCabinet(builder, { ...CABINET, conduitBottomY: PAD_TOP_Y });
  const doors = createOutdoorFace(builder, getCabinetFront(CABINET));
  addDangerLabel(doors.builder, [-0.36, 0.38, 0]);
  addNameplate(doors, { text: '245 kV\n40 kA', center: [0.38, -0.36], textHeight: 0.04, background: darkPaint });
}

/** Adds the enclosed linkage through which the mechanism drives the three poles from their -X ends. */
function addLinkage(builder: ShapeBuilder): void {
  const { x, y, radius } = LINKAGE;
  const cabinetZ = CABINET.center[2];
  const interphaseTube: Rod = { from: [x, y, -TANK.spacing], to: [x, y, cabinetZ], radius };
  const pullRodTube: Rod = { from: [x - radius, y, cabinetZ], to: [0, y, cabinetZ], radius: radius + 0.01 };
  for (const tube of [interphaseTube, pullRodTube]) builder.addRod({ ...tube, material: darkPaint });
  if (!builder.isDetailed) return;
  for (const z of TANK_ZS) builder.withTransform([0, 0, z]).addBox({ ...CRANK_HOUSING, material: tankPaint });
}

/** Adds the density monitor and the tubing that joins it to all three tanks. */
function addGasSystem(builder: ShapeBuilder): void {
  addDensityMonitor(
    builder.withPart({ slot: 'densityMonitor' }).withTransform(DENSITY_MONITOR_POSITION, FACING_POSITIVE_X),
  );
  const [inletX, inletY, inletZ] = DENSITY_MONITOR_INLET;
  const inlet = addVectors(DENSITY_MONITOR_POSITION, [inletZ, inletY, -inletX]);
  const [headerX, headerY, headerEndZ] = [LEG.x + 0.24, inlet[1], LEG.z + 0.42];
  const header: Vector[] = [
    inlet,
    [inlet[0], headerY, headerEndZ],
    [headerX, headerY, headerEndZ],
    [headerX, headerY, -TANK.spacing],
  ];
  const risers = TANK_ZS.map((z) => [headerY, TANK.centerY - TANK.radius].map((y): Vector => [headerX, y, z]));
  for (const points of [header, ...risers]) addTubing(builder, { points, radius: 0.009, material: materials.copper });
}

/** An SF6 dead-tank breaker with its bushing CTs and density monitor. */
export const circuitBreaker: Prototype = {
  name: 'hv-circuit-breaker',
  triangleBudget: { coarse: 1400, detailed: 12000 },
  addShapes(builder) {
    addFrame(builder.withPart({ layer: 'structure' }));
    addPoles(builder);
    addMechanismCabinet(builder);
    addLinkage(builder);
    addGasSystem(builder);
  },
  terminals: {
    input: { slot: 'main', points: BREAKER_POLE_PATHS.map((path) => path[0]) },
    output: { slot: 'main', points: BREAKER_POLE_PATHS.map((path) => path[path.length - 1]) },
  },
  tagPlate: { center: addVectors(getCabinetFront(CABINET), [0.36, 0.4, 0]), textHeight: 0.085 },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 68, elevationDeg: 15 },
      focusBounds: { min: [-1.8, 0.2, -2.6], max: [1.8, 5.9, 3] },
    },
    currentTransformers: {
      direction: { azimuthDeg: 76, elevationDeg: 13 },
      focusBounds: { min: [-1.4, 2.4, -0.4], max: [1.4, 3.6, 2.3] },
    },
    densityMonitor: { direction: { azimuthDeg: 22, elevationDeg: 10 } },
  },
};
