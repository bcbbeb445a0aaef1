import { getPointBounds } from '@/utils/bounds';
import type { Vector } from '@/utils/vector';

import { createCubicPath } from '../geometry/curves';
import { createJumper, getTerminal, type JumperEnd } from '../parts/jumper';
import { mergeSections, toWorldPoints, type Placement, type StationSection } from '../placement';
import { busSupport } from './bus-support';
import { busTapsByLongPhaseSide, getBusTapPaths } from './bus-tap';
import { busTubes } from './bus-tubes';
import { ccvtSet } from './ccvt';
import { MAIN_BUS, MAIN_BUS_HEIGHT } from './layout';
import { PHASE_ZS } from './phases';
import { STRANDED_WIRE } from './switchgear';
import type { YardHalf } from './yard-half';

const CCVT_DROP = { inset: 0.1, bow: 0.15 };
/** The located view of a bus section frames its insulators, but not the whole height of its columns. */
const FOCUS_BOTTOM_Y = 3;

/** Returns the three tubes of a bus section, in ascending X, at `distanceZ` from the center of the yard. */
export function getBusPoints({ busLetter, side }: YardHalf, distanceZ: number): JumperEnd {
  return {
    tag: `BUS-${busLetter}`,
    points: PHASE_ZS.map((offset) => [MAIN_BUS.centerX + offset, MAIN_BUS_HEIGHT, side * distanceZ]),
  };
}

/** Returns a flexible drop between a bus tube and a terminal below it, which bows along Z by `bowZ`. */
export function createDropPath(from: Vector, to: Vector, bowZ: number): Vector[] {
  const thirdOfRise = (to[1] - from[1]) / 3;
  return createCubicPath({ from, fromHandle: [0, thirdOfRise, bowZ], to, toHandle: [0, -thirdOfRise, bowZ] });
}

/** Returns the rigid connection between a bus section and the switch of a line bay (-X) or transformer bay (+X). */
export function createBusTap({ busLetter, side }: YardHalf, baySwitch: Placement): StationSection {
  const [busTag, switchTag] = [`BUS-${busLetter}`, baySwitch.tags.main];
  const [switchX, , bayZ] = baySwitch.position;
  const isIncoming = switchX < MAIN_BUS.centerX;
  // A line bay and a transformer bay share one Z. This pairing of prototype and rotation gives it one phase in both.
  const longPhaseSide = isIncoming === side > 0 ? 1 : -1;
  const placement: Placement = {
    prototype: busTapsByLongPhaseSide[longPhaseSide],
    position: [MAIN_BUS.centerX, 0, bayZ],
    rotationDeg: isIncoming ? 0 : 180,
    tags: { main: busTag },
  };
  const paths = getBusTapPaths(longPhaseSide).map((path) => toWorldPoints(placement, path));
  const jumper = isIncoming
    ? { fromTag: switchTag, toTag: busTag, paths }
    : { fromTag: busTag, toTag: switchTag, paths: paths.map((path) => path.reverse()) };
  return { placements: [placement], jumpers: [{ ...jumper, ownerTag: busTag }], runs: [] };
}

/** Returns the CCVTs under the outer end of a bus section, with their drops. */
function createBusCcvts({ busLetter, side }: YardHalf): Partial<StationSection> {
  const ccvts: Placement = {
    prototype: ccvtSet,
    position: [MAIN_BUS.centerX, 0, side * MAIN_BUS.ccvtZ],
    rotationDeg: side > 0 ? 270 : 90,
    tags: { main: `CCVT-${busLetter}` },
  };
  const terminal = getTerminal(ccvts, 'input');
  const tapZ = side * (MAIN_BUS.ccvtZ - CCVT_DROP.inset);
  const drops = createJumper({
    from: { tag: `BUS-${busLetter}`, points: terminal.points.map(([x]) => [x, MAIN_BUS_HEIGHT, tapZ]) },
    to: terminal,
    wire: STRANDED_WIRE,
    createPath: (from, to) => createDropPath(from, to, -side * CCVT_DROP.bow),
  });
  return {
    placements: [ccvts],
    jumpers: [drops],
    viewHintsByTag: { [terminal.tag]: { direction: { azimuthDeg: side > 0 ? 112 : -62, elevationDeg: 16 } } },
  };
}

function createRigidBus(half: YardHalf): Partial<StationSection> {
  const { tag, points: outerEnds } = getBusPoints(half, MAIN_BUS.outerEndZ);
  const innerEnds = getBusPoints(half, MAIN_BUS.innerEndZ).points;
  const tubes: Placement = {
    prototype: busTubes,
    position: [MAIN_BUS.centerX, 0, (half.side * (MAIN_BUS.innerEndZ + MAIN_BUS.outerEndZ)) / 2],
    tags: { main: tag },
  };
  const supports = MAIN_BUS.supportZs.map((z): Placement => ({
    prototype: busSupport,
    position: [MAIN_BUS.centerX, 0, half.side * z],
    rotationDeg: 90,
    tags: { main: tag },
  }));
  const focusBounds = getPointBounds([...outerEnds, ...innerEnds.map(([x, , z]): Vector => [x, FOCUS_BOTTOM_Y, z])]);
  return {
    placements: [tubes, ...supports],
    runs: [{ tag, paths: outerEnds.map((outerEnd, phaseIndex) => [outerEnd, innerEnds[phaseIndex]]) }],
    viewHintsByTag: { [tag]: { direction: { azimuthDeg: 62, elevationDeg: 26 }, focusBounds } },
  };
}

/** Returns one section of the main bus, with its supports and CCVTs. */
export function createMainBus(half: YardHalf): StationSection {
  return mergeSections([createRigidBus(half), createBusCcvts(half)]);
}
