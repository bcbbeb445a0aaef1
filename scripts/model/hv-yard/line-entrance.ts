import { getPointBounds } from '@/utils/bounds';
import { addVectors, type Vector } from '@/utils/vector';

import { createBezierPath, createCubicPath, createSagPath, joinPaths } from '../geometry/curves';
import type { Jumper } from '../model-types';
import { createJumper, getTerminal } from '../parts/jumper';
import { toWorldPoints, type Placement, type Prototype, type StationSection } from '../placement';
import { SLAB } from '../site-plan';
import { CCVT_TOP_Y, ccvtSet } from './ccvt';
import { DEAD_END_CLAMP_POINTS, deadEnd } from './dead-end';
import { SWITCH_TERMINAL_X } from './disconnect-switch';
import { groundingSwitch } from './grounding-switch';
import { latticeTower, TOWER_CLAMP_POINTS } from './lattice-tower';
import { LINE_BAY, LOW_BUS_HEIGHT } from './layout';
import { LINE_TRAP_PATH, lineTraps } from './line-trap';
import { opgwDownlead, shieldWires } from './optical-ground-wire';
import { CENTER_PHASE_INDEX, getPhasePoints, PHASE_ZS, selectOuterPhases } from './phases';
import { lineArresters } from './surge-arrester';
import { STRANDED_WIRE } from './switchgear';
import type { YardHalf } from './yard-half';

// Paths in this file have world X and Y, and Z relative to the center line of the bay.

/** Where the leads of the line's equipment leave each phase. */
const TEE_POINTS = {
  arrester: getPhasePoints(LINE_BAY.arresterX + 0.9, 7.6),
  ccvt: getPhasePoints(LINE_BAY.ccvtX - 1.5, 6.15),
  lineSwitch: getPhasePoints(LINE_BAY.lineSwitchX - SWITCH_TERMINAL_X - 0.8, LOW_BUS_HEIGHT + 0.05),
};
/** How far each phase falls between the tower and the edge of the site. */
const SITE_EDGE_DROP = 0.8;
const SLACK_SPAN_SAG = 0.95;
/** A negative sag arches upward. */
const LEAD_SAGS = { arrester: -0.35, ccvt: 0.15, groundingSwitch: 0.08 };
/** Opposite corners of a line's located view: the end of the slack span with its strain strings. */
const LINE_FOCUS_CORNERS: Vector[] = [
  [LINE_BAY.deadEndX - 10, 12, -4.5],
  [LINE_BAY.deadEndX, 16.5, 4.5],
];

function offsetAlongX(point: Vector, x: number): Vector {
  return addVectors(point, [x, 0, 0]);
}

/** Returns one phase from the edge of the site to the arrester tee. */
function createOverheadPath(phaseIndex: number): Vector[] {
  const lineClamp = offsetAlongX(TOWER_CLAMP_POINTS.lineSide[phaseIndex], LINE_BAY.towerX);
  const stationClamp = offsetAlongX(TOWER_CLAMP_POINTS.stationSide[phaseIndex], LINE_BAY.towerX);
  const deadEndClamp = offsetAlongX(DEAD_END_CLAMP_POINTS[phaseIndex], LINE_BAY.deadEndX);
  const tee = TEE_POINTS.arrester[phaseIndex];
  const incomingSpan: Vector[] = [[SLAB.minX, lineClamp[1] - SITE_EDGE_DROP, lineClamp[2]], lineClamp];
  const jumperLoop = createCubicPath({
    from: lineClamp,
    fromHandle: [0.4, -3.2, 0],
    to: stationClamp,
    toHandle: [-1.2, -2, 0],
    segmentCount: 12,
  });
  const slackSpan = createSagPath(stationClamp, deadEndClamp, SLACK_SPAN_SAG, 12);
  const drop = createCubicPath({ from: deadEndClamp, fromHandle: [-0.5, -1.5, 0], to: tee, toHandle: [-0.7, 2.4, 0] });
  return joinPaths([incomingSpan, jumperLoop, slackSpan, drop]);
}

/** From the arrester tee to the line switch. The CCVT is on the line side of the trap, so that it couples the carrier. */
function createEquipmentPath(phaseIndex: number): Vector[] {
  const [arresterTee, ccvtTee, switchTee] = [TEE_POINTS.arrester, TEE_POINTS.ccvt, TEE_POINTS.lineSwitch].map(
    (points) => points[phaseIndex],
  );
  const localPath: Vector[] =
    phaseIndex === CENTER_PHASE_INDEX ? [[0, CCVT_TOP_Y + STRANDED_WIRE.radius, 0]] : LINE_TRAP_PATH;
  const supportedPath = localPath.map((point) => addVectors(point, [LINE_BAY.ccvtX, 0, PHASE_ZS[phaseIndex]]));
  const exit = supportedPath[supportedPath.length - 1];
  return joinPaths([
    createBezierPath([arresterTee, addVectors(arresterTee, [0.4, -1.3, 0]), ccvtTee], 6),
    [ccvtTee, ...supportedPath],
    createCubicPath({ from: exit, fromHandle: [1.3, 0, 0], to: switchTee, toHandle: [-1.8, 0.1, 0] }),
  ]);
}

/** Returns a line and everything on it up to the jaw of `lineSwitch`. */
export function createLineEntrance({ number, side }: YardHalf, lineSwitch: Placement): StationSection {
  const lineTag = `L${number}`;
  const bayOrigin = { position: [0, 0, side * LINE_BAY.z] as Vector };

  function placeInBay(prototype: Prototype, x: number, tags: Placement['tags']): Placement {
    return { prototype, position: offsetAlongX(bayOrigin.position, x), tags };
  }

  function createLead(teePoints: readonly Vector[], device: Placement, sag: number): Jumper {
    return createJumper({
      from: { tag: lineTag, points: toWorldPoints(bayOrigin, teePoints) },
      to: getTerminal(device, 'input'),
      wire: STRANDED_WIRE,
      createPath: (from, to) => createSagPath(from, to, sag, sag === 0 ? 1 : 4),
    });
  }

  const arresters = placeInBay(lineArresters, LINE_BAY.arresterX, { main: `SA-${lineTag}` });
  const ccvts = placeInBay(ccvtSet, LINE_BAY.ccvtX, { main: `CCVT-${lineTag}` });
  const traps = placeInBay(lineTraps, LINE_BAY.ccvtX, { main: `LT-${lineTag}` });
  const groundingBlades = placeInBay(groundingSwitch, LINE_BAY.lineSwitchX, { main: `57-${lineTag}` });
  const paths = PHASE_ZS.map((_, phaseIndex) =>
    toWorldPoints(bayOrigin, joinPaths([createOverheadPath(phaseIndex), createEquipmentPath(phaseIndex)])),
  );

  return {
    placements: [
      placeInBay(latticeTower, LINE_BAY.towerX, { main: `TWR-${number}` }),
      placeInBay(deadEnd, LINE_BAY.deadEndX, { main: `DE-${number}`, strings: lineTag }),
      placeInBay(opgwDownlead, LINE_BAY.deadEndX, { main: `OPGW-${number}` }),
      placeInBay(shieldWires, LINE_BAY.deadEndX, { main: `OPGW-${number}`, steelWire: lineTag }),
      arresters,
      ccvts,
      traps,
      groundingBlades,
    ],
    runs: [{ tag: lineTag, paths, wire: STRANDED_WIRE }],
    jumpers: [
      createLead(TEE_POINTS.arrester, arresters, LEAD_SAGS.arrester),
      createLead(TEE_POINTS.ccvt, ccvts, LEAD_SAGS.ccvt),
      // The line's own run passes through the traps, so this connection needs no second wire.
      { ...createLead(selectOuterPhases(TEE_POINTS.ccvt), traps, 0), wire: undefined },
      createLead(TEE_POINTS.lineSwitch, groundingBlades, LEAD_SAGS.groundingSwitch),
      createLead(TEE_POINTS.lineSwitch, lineSwitch, 0),
    ],
    viewHintsByTag: {
      [lineTag]: {
        direction: { azimuthDeg: 84, elevationDeg: 28 },
        focusBounds: getPointBounds(toWorldPoints(bayOrigin, LINE_FOCUS_CORNERS)),
      },
    },
  };
}
