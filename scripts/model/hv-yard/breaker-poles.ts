import { toRadians } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import type { ProfilePoint } from '../geometry/revolve';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { createOutdoorFace } from '../parts/face-builder';
import { addInsulator } from '../parts/insulator';
import { addNameplate } from '../parts/labels';
import { addFlange, addSpokedRing, addTerminalStud, addTubing } from './fittings';

const POLE_SIDES = [-1, 0, 1];
export const TANK = { centerY: 2.15, radius: 0.44, halfLength: 1.35, spacing: 1.5, saddleX: 0.9 };

const SADDLE = { centerY: 0.02 - TANK.radius, size: [0.14, 0.22, 0.6] } as const;
const RUPTURE_DISC: Rod = { from: [TANK.halfLength + 0.18, 0, 0], to: [TANK.halfLength + 0.29, 0, 0], radius: 0.1 };

const BUSHING = { rootX: 0.76, tiltDeg: 15, outerPoleRollDeg: 22 };
/** Distances along a bushing from the axis of its tank. */
const BUSHING_DISTANCES = { nozzleBottom: 0.3, porcelainBottom: 1.3, porcelainTop: 3.5, capTop: 3.63, tip: 3.88 };
const CT_HOUSING = { bottomY: 0.64, shoulderY: 1.12, topY: 1.2, radius: 0.42, neckRadius: 0.24 };
const CT_BAND = { ys: [CT_HOUSING.bottomY, CT_HOUSING.shoulderY - 0.05], width: 0.035, thickness: 0.008 };
const CT_TERMINAL_BOX: Box = { center: [0, 0.87, CT_HOUSING.radius + 0.03], size: [0.24, 0.24, 0.14] };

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

/** Adds a flanged, domed cover that faces +Y. */
function addEndCover(cover: ShapeBuilder, boltCount: number): void {
  const { radius } = TANK;
  const dome: ProfilePoint[] = [
    [radius, 0],
    [radius * 0.72, 0.15],
    [0, 0.21],
  ];
  addFlange(cover, { y: 0.03, radius: radius + 0.08, boltCount });
  cover.addLathe({ profile: dome, material: tankPaint });
}

/** Adds one interrupter tank along X, with the origin at its center. */
function addTank(builder: ShapeBuilder): void {
  const { radius, halfLength, saddleX } = TANK;
  builder.addCylinder({
    from: [-halfLength, 0, 0],
    to: [halfLength, 0, 0],
    radius,
    isOpenEnded: true,
    material: tankPaint,
  });
  for (const side of SIDES) {
    const isLinkageEnd = side < 0;
    addEndCover(builder.withAxis([side * halfLength, 0, 0], [side * 2 * halfLength, 0, 0]), isLinkageEnd ? 0 : 12);
  }
  if (!builder.isDetailed) return;
  for (const side of SIDES) {
    builder.addBox({ center: [side * saddleX, SADDLE.centerY, 0], size: SADDLE.size, material: tankPaint });
  }
  builder.addCylinder({ ...RUPTURE_DISC, material: darkPaint });
}

/** Adds the secondary terminal box on the +Z side of a CT housing, and its conduit down around the tank. */
function addCtTerminalBox(builder: ShapeBuilder): void {
  const [, boxY, boxZ] = CT_TERMINAL_BOX.center;
  const conduitZ = boxZ + 0.02;
  const conduit: Vector[] = [
    [0, boxY, conduitZ],
    [0, BUSHING_DISTANCES.nozzleBottom, conduitZ],
    [0, -0.15, conduitZ],
    [0, -0.5, 0.2],
  ];
  builder.addBox({ ...CT_TERMINAL_BOX, material: tankPaint });
  const cover = createOutdoorFace(builder, [0, boxY, boxZ + CT_TERMINAL_BOX.size[2] / 2]);
  addNameplate(cover, { text: 'CT', textHeight: 0.06 });
  addTubing(builder, { points: conduit, radius: 0.018, material: darkPaint });
}

/** Adds the housing of the CT cores around the foot of a bushing. */
function addCurrentTransformer(builder: ShapeBuilder): void {
  const { bottomY, shoulderY, topY, radius, neckRadius } = CT_HOUSING;
  const shell: ProfilePoint[] = [
    [radius, bottomY],
    [radius, shoulderY],
    [neckRadius, topY],
  ];
  builder.addLathe({
    profile: builder.isDetailed ? [[0, bottomY], ...shell] : shell,
    hasSharpEdges: true,
    material: aluminum,
  });
  if (!builder.isDetailed) return;
  for (const y of CT_BAND.ys) {
    builder.addCylinder({
      from: [0, y, 0],
      to: [0, y + CT_BAND.width, 0],
      radius: radius + CT_BAND.thickness,
      isOpenEnded: true,
      material: darkPaint,
    });
  }
  addCtTerminalBox(builder);
}

function addBushing(builder: ShapeBuilder): void {
  const { nozzleBottom, porcelainBottom, porcelainTop, capTop, tip } = BUSHING_DISTANCES;
  const nozzle: Rod = { from: [0, nozzleBottom, 0], to: [0, porcelainBottom, 0], radius: 0.23 };
  const cap: Rod = { from: [0, porcelainTop, 0], to: [0, capTop, 0], radius: 0.14 };
  const coronaRing = { y: porcelainTop, hubY: porcelainTop + 0.1, radius: 0.25, tubeRadius: 0.03 };
  builder.addCylinder({ ...nozzle, isOpenEnded: true, material: tankPaint });
  addCurrentTransformer(builder.withPart({ slot: 'currentTransformers' }));
  addFlange(builder, { y: porcelainBottom, radius: 0.31 });
  addInsulator(builder, {
    from: nozzle.to,
    to: cap.from,
    radius: 0.29,
    endRadius: 0.18,
    shedCount: 16,
    fittingLength: 0,
  });
  builder.addRod({ ...cap, sideCount: 12, material: aluminum });
  addSpokedRing(builder, coronaRing);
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
