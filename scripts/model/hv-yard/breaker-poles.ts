import { toRadians } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addInsulator } from '../parts/insulator';
import { addLabel } from '../parts/labels';
import { addFlange, addSpokedRing, addTerminalStud, addTubing } from './fittings';

export const POLE_SIDES = [-1, 0, 1];
export const TANK = { centerY: 2.15, radius: 0.44, halfLength: 1.35, spacing: 1.5, saddleX: 0.9 };

const BUSHING = { rootX: 0.76, tiltDeg: 15, outerPoleRollDeg: 22 };
/** Distances along a bushing from the axis of its tank. */
const BUSHING_DISTANCES = { ctBottom: 0.64, ctTop: 1.2, porcelainBottom: 1.3, porcelainTop: 3.5, tip: 3.88 };

const { aluminum, darkPaint, tankPaint } = materials;

function getBushingPoint(poleSide: number, endSide: number, distance: number): Vector {
  const tiltRad = toRadians(BUSHING.tiltDeg);
  const rollRad = toRadians(poleSide * BUSHING.outerPoleRollDeg);
  const radialDistance = distance * Math.cos(tiltRad);
  return [
    endSide * (BUSHING.rootX + distance * Math.sin(tiltRad)),
    TANK.centerY + radialDistance * Math.cos(rollRad),
    poleSide * TANK.spacing + radialDistance * Math.sin(rollRad),
  ];
}

/** Each pole's current path: down one bushing, through the interrupter and up the other. */
export const BREAKER_POLE_PATHS: Vector[][] = POLE_SIDES.map((poleSide) => [
  getBushingPoint(poleSide, -1, BUSHING_DISTANCES.tip),
  getBushingPoint(poleSide, -1, 0),
  getBushingPoint(poleSide, 1, 0),
  getBushingPoint(poleSide, 1, BUSHING_DISTANCES.tip),
]);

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
    if (builder.isDetailed) {
      builder.addBox({
        center: [side * TANK.saddleX, -radius + 0.02, 0],
        size: [0.14, 0.22, 0.6],
        material: tankPaint,
      });
    }
  }
  if (!builder.isDetailed) return;
  const ruptureDisc = { from: [halfLength + 0.18, 0, 0] as Vector, to: [halfLength + 0.29, 0, 0] as Vector };
  builder.addCylinder({ ...ruptureDisc, radius: 0.1, material: darkPaint });
}

/** Adds the housing of the CT cores around the foot of a bushing, with its secondary terminal box toward +Z. */
function addCurrentTransformer(builder: ShapeBuilder): void {
  const { ctBottom, ctTop } = BUSHING_DISTANCES;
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
  const { porcelainBottom, porcelainTop, tip } = BUSHING_DISTANCES;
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

/** The outer poles are rolled outward to gain phase clearance at the bushing tips. */
export function addPoles(builder: ShapeBuilder): void {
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
}
