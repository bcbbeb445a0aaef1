import { addVectors, type Vector } from '@/utils/vector';

import { FACING_POSITIVE_X } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../parts/control-cabinet';
import { addGroundPigtail } from '../parts/footing';
import { addDangerLabel, addLabel } from '../parts/labels';
import { addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { addPoles, BREAKER_POLE_PATHS, POLE_SIDES, TANK } from './breaker-poles';
import { addDensityMonitor, DENSITY_MONITOR_INLET } from './density-monitor';
import { addTubing } from './fittings';

const PAD = { center: [0, 0.11, 0.55] as Vector, size: [3.2, 0.22, 5.7] as Vector };
const PAD_TOP_Y = PAD.size[1];
const FRAME = { legX: TANK.saddleX, legZ: 1.85, beamY: 1.52, beamDepth: 0.2 };
const CABINET = { center: [0, 1.42, 2.6] as Vector, size: [1.5, 1.5, 0.9] as Vector };
const DOORS_CENTER = addVectors(CABINET.center, [0, 0, CABINET.size[2] / 2 + CABINET_DOOR_THICKNESS]);
const DENSITY_MONITOR_POSITION: Vector = [CABINET.size[0] / 2, 1.68, CABINET.center[2] + 0.05];

const { darkPaint, steel, tankPaint } = materials;

function addFrame(builder: ShapeBuilder): void {
  const { legX, legZ, beamY, beamDepth } = FRAME;
  const legTopY = beamY - beamDepth / 2;
  builder.addBox({ ...PAD, material: materials.concrete });
  for (const [xSide, zSide] of CORNERS) {
    const [x, z] = [xSide * legX, zSide * legZ];
    builder.addBeam({ from: [x, PAD_TOP_Y, z], to: [x, legTopY, z], width: 0.16, material: steel });
    builder.addRod({
      from: [x, PAD_TOP_Y + 0.15, z],
      to: [x, legTopY, zSide * 0.15],
      radius: 0.04,
      sideCount: 4,
      material: steel,
    });
    if (builder.isDetailed) {
      builder.addBox({ center: [x, PAD_TOP_Y + 0.015, z], size: [0.36, 0.03, 0.36], material: steel });
    }
  }
  for (const x of SIDES.map((side) => side * legX)) {
    addWideFlangeBeam(builder, {
      from: [x, beamY, -legZ - 0.2],
      to: [x, beamY, legZ + 0.3],
      width: 0.2,
      depth: beamDepth,
    });
  }
  const pigtailY = PAD_TOP_Y + 0.04;
  const padEdgeX = PAD.size[0] / 2 + 0.02;
  addGroundPigtail(builder, [
    [legX + 0.1, 0.8, legZ],
    [legX + 0.1, pigtailY, legZ],
    [padEdgeX, pigtailY - 0.02, legZ],
    [padEdgeX, 0, legZ],
  ]);
}

/** Adds the mechanism cabinet and the enclosed linkage that drives the three poles from their -X ends. */
function addMechanism(builder: ShapeBuilder): void {
  const cabinetZ = CABINET.center[2];
  const linkageX = -TANK.halfLength - 0.3;
  const linkageY = TANK.centerY - 0.2;
  addControlCabinet(builder, { ...CABINET, conduitBottomY: PAD_TOP_Y });
  builder.addRod({
    from: [linkageX, linkageY, -TANK.spacing],
    to: [linkageX, linkageY, cabinetZ],
    radius: 0.08,
    material: darkPaint,
  });
  builder.addRod({
    from: [linkageX - 0.08, linkageY, cabinetZ],
    to: [0, linkageY, cabinetZ],
    radius: 0.09,
    material: darkPaint,
  });
  if (!builder.isDetailed) return;

  for (const poleSide of POLE_SIDES) {
    builder.addBox({
      center: [linkageX + 0.04, linkageY + 0.1, poleSide * TANK.spacing],
      size: [0.3, 0.48, 0.26],
      material: tankPaint,
    });
  }
  const doors = builder.withTransform(DOORS_CENTER);
  addDangerLabel(doors, [-0.36, 0.38, 0]);
  addLabel(doors, {
    center: [0.38, -0.36, 0],
    text: '245 kV\n40 kA',
    textHeight: 0.04,
    background: darkPaint,
    foreground: materials.white,
  });
}

/** Adds the density monitor and the tubing that joins it to all three tanks. */
function addGasSystem(builder: ShapeBuilder): void {
  addDensityMonitor(
    builder.withPart({ slot: 'densityMonitor' }).withTransform(DENSITY_MONITOR_POSITION, FACING_POSITIVE_X),
  );
  const [inletX, inletY, inletZ] = DENSITY_MONITOR_INLET;
  const inlet = addVectors(DENSITY_MONITOR_POSITION, [inletZ, inletY, -inletX]);
  const [headerX, headerY] = [FRAME.legX + 0.24, inlet[1]];
  const offsetZ = FRAME.legZ + 0.42;
  const tubing = { radius: 0.009, material: materials.copper };
  addTubing(builder, {
    points: [inlet, [inlet[0], headerY, offsetZ], [headerX, headerY, offsetZ], [headerX, headerY, -TANK.spacing]],
    ...tubing,
  });
  for (const z of POLE_SIDES.map((poleSide) => poleSide * TANK.spacing)) {
    addTubing(builder, {
      points: [
        [headerX, headerY, z],
        [headerX, TANK.centerY - TANK.radius, z],
      ],
      ...tubing,
    });
  }
}

/** An SF6 dead-tank breaker with its bushing CTs and density monitor. */
export const circuitBreaker: Prototype = {
  name: 'hv-circuit-breaker',
  triangleBudget: { coarse: 1400, detailed: 12000 },
  addShapes(builder) {
    addFrame(builder.withPart({ layer: 'structure' }));
    addPoles(builder);
    addMechanism(builder);
    addGasSystem(builder);
  },
  terminals: {
    input: { slot: 'main', points: BREAKER_POLE_PATHS.map((path) => path[0]) },
    output: { slot: 'main', points: BREAKER_POLE_PATHS.map((path) => path[path.length - 1]) },
  },
  tagPlate: { center: addVectors(DOORS_CENTER, [0.36, 0.4, 0]), textHeight: 0.085 },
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
