import { toRadians } from '@/utils/math';
import { addVectors, type Vector } from '@/utils/vector';

import { MAIN_SLOT, type ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../parts/control-cabinet';
import { addGroundPigtail } from '../parts/footing';
import { addInsulator } from '../parts/insulator';
import { addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { addDensityMonitor, DENSITY_MONITOR_INLET } from './density-monitor';
import { addFlange, addSpokedRing, addTerminalStud, addTubing, FACING_POSITIVE_X } from './fittings';
import { addDangerLabel, addLabel } from '../parts/labels';

const POLE_SIDES = [-1, 0, 1];
const PAD = { center: [0, 0.11, 0.55] as Vector, size: [3.2, 0.22, 5.7] as Vector };
const PAD_TOP_Y = PAD.size[1];
const FRAME = { legX: 0.9, legZ: 1.85, beamY: 1.52, beamDepth: 0.2 };
const TANK = { centerY: 2.15, radius: 0.44, halfLength: 1.35, spacing: 1.5 };
const CABINET = { center: [0, 1.42, 2.6] as Vector, size: [1.5, 1.5, 0.9] as Vector };
const DOORS_CENTER = addVectors(CABINET.center, [0, 0, CABINET.size[2] / 2 + CABINET_DOOR_THICKNESS]);
const DENSITY_MONITOR_POSITION: Vector = [CABINET.size[0] / 2, 1.68, CABINET.center[2] + 0.05];

const BUSHING = { rootX: 0.76, tiltDeg: 15, outerPoleRollDeg: 22 };
/** Distances along a bushing from the axis of its tank. */
const BUSHING_STATIONS = { ctBottom: 0.64, ctTop: 1.2, porcelainBottom: 1.3, porcelainTop: 3.5, tip: 3.88 };

const { aluminum, darkPaint, steel, tankPaint } = materials;

function getBushingPoint(poleSide: number, endSide: number, distance: number): Vector {
  const tilt = toRadians(BUSHING.tiltDeg);
  const roll = toRadians(poleSide * BUSHING.outerPoleRollDeg);
  const radialDistance = distance * Math.cos(tilt);
  return [
    endSide * (BUSHING.rootX + distance * Math.sin(tilt)),
    TANK.centerY + radialDistance * Math.cos(roll),
    poleSide * TANK.spacing + radialDistance * Math.sin(roll),
  ];
}

/** Each pole's current path: down one bushing, through the interrupter and up the other. */
export const BREAKER_POLE_PATHS: Vector[][] = POLE_SIDES.map((poleSide) => [
  getBushingPoint(poleSide, -1, BUSHING_STATIONS.tip),
  getBushingPoint(poleSide, -1, 0),
  getBushingPoint(poleSide, 1, 0),
  getBushingPoint(poleSide, 1, BUSHING_STATIONS.tip),
]);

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
    if (builder.isDetailed)
      builder.addBox({ center: [x, PAD_TOP_Y + 0.015, z], size: [0.36, 0.03, 0.36], material: steel });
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

/** Adds one interrupter tank along X, with the origin at its center. */
function addTank(builder: ShapeBuilder): void {
  const { radius, halfLength } = TANK;
  builder.addCylinder({
    from: [-halfLength, 0, 0],
    to: [halfLength, 0, 0],
    radius,
    isOpenEnded: true,
    material: tankPaint,
  });
  for (const side of SIDES) {
    const cover = builder.withAxis([side * halfLength, 0, 0], [side * 2 * halfLength, 0, 0]);
    addFlange(cover, { y: 0.03, radius: radius + 0.08, boltCount: side > 0 ? 12 : 0 });
    cover.addLathe({
      profile: [
        [radius, 0],
        [radius * 0.72, 0.15],
        [0, 0.21],
      ],
      material: tankPaint,
    });
    if (builder.isDetailed)
      builder.addBox({ center: [side * FRAME.legX, -radius + 0.02, 0], size: [0.14, 0.22, 0.6], material: tankPaint });
  }
  if (!builder.isDetailed) return;
  const ruptureDisc = { from: [halfLength + 0.18, 0, 0] as Vector, to: [halfLength + 0.29, 0, 0] as Vector };
  builder.addCylinder({ ...ruptureDisc, radius: 0.1, material: darkPaint });
}

/** Adds the housing of the CT cores around the foot of a bushing, with its secondary terminal box toward +Z. */
function addCurrentTransformer(builder: ShapeBuilder): void {
  const { ctBottom, ctTop } = BUSHING_STATIONS;
  const radius = 0.42;
  const shell = [
    [radius, ctBottom],
    [radius, ctTop - 0.08],
    [0.24, ctTop],
  ] as const;
  builder.addLathe({
    profile: builder.isDetailed ? [[0, ctBottom], ...shell] : shell,
    hasSharpEdges: true,
    material: aluminum,
  });
  if (!builder.isDetailed) return;
  for (const y of [ctBottom, ctTop - 0.13]) {
    builder.addCylinder({
      from: [0, y, 0],
      to: [0, y + 0.035, 0],
      radius: radius + 0.008,
      isOpenEnded: true,
      material: darkPaint,
    });
  }
  const boxY = (ctBottom + ctTop) / 2 - 0.05;
  builder.addBox({ center: [0, boxY, radius + 0.03], size: [0.24, 0.24, 0.14], material: tankPaint });
  addLabel(builder, {
    center: [0, boxY, radius + 0.1],
    text: 'CT',
    textHeight: 0.06,
    background: materials.black,
    foreground: materials.white,
  });
  addTubing(builder, {
    points: [
      [0, boxY, radius + 0.05],
      [0, 0.3, radius + 0.05],
      [0, -0.15, radius + 0.05],
      [0, -0.5, 0.2],
    ],
    radius: 0.018,
    material: darkPaint,
  });
}

function addBushing(builder: ShapeBuilder): void {
  const { porcelainBottom, porcelainTop, tip } = BUSHING_STATIONS;
  builder.addCylinder({
    from: [0, 0.3, 0],
    to: [0, porcelainBottom, 0],
    radius: 0.23,
    isOpenEnded: true,
    material: tankPaint,
  });
  addCurrentTransformer(builder.withPart({ slot: 'currentTransformers' }));
  addFlange(builder, { y: porcelainBottom, radius: 0.31 });
  addInsulator(builder, {
    from: [0, porcelainBottom, 0],
    to: [0, porcelainTop, 0],
    radius: 0.29,
    endRadius: 0.18,
    shedCount: 16,
    fittingLength: 0,
  });
  builder.addRod({
    from: [0, porcelainTop, 0],
    to: [0, porcelainTop + 0.13, 0],
    radius: 0.14,
    sideCount: 12,
    material: aluminum,
  });
  addSpokedRing(builder, { y: porcelainTop, hubY: porcelainTop + 0.1, radius: 0.25, tubeRadius: 0.03 });
  addTerminalStud(builder, porcelainTop, tip);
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

/** An SF6 dead-tank breaker. The outer poles are rolled outward to gain phase clearance at the bushing tips. */
export const circuitBreaker: Prototype = {
  name: 'hv-circuit-breaker',
  triangleBudget: { coarse: 1400, detailed: 12000 },
  addShapes(builder) {
    addFrame(builder.withPart({ layer: 'structure' }));
    for (const poleSide of POLE_SIDES) {
      const pole = builder.withTransform([0, TANK.centerY, poleSide * TANK.spacing]);
      addTank(pole);
      for (const endSide of SIDES) {
        addBushing(
          pole.withTransform(
            [endSide * BUSHING.rootX, 0, 0],
            [poleSide * BUSHING.outerPoleRollDeg, 0, -endSide * BUSHING.tiltDeg],
          ),
        );
      }
    }
    addMechanism(builder);
    addGasSystem(builder);
  },
  terminals: {
    input: { slot: MAIN_SLOT, points: BREAKER_POLE_PATHS.map((path) => path[0]) },
    output: { slot: MAIN_SLOT, points: BREAKER_POLE_PATHS.map((path) => path[path.length - 1]) },
  },
  tagPlate: { center: addVectors(DOORS_CENTER, [0.36, 0.4, 0]), textHeight: 0.085 },
  viewHintsBySlot: {
    [MAIN_SLOT]: {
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
