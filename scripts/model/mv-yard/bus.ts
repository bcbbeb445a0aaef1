import { getPointBounds } from '@/utils/bounds';
import { addVectors, type Vector } from '@/utils/vector';

import type { Jumper } from '../model-types';
import { createJumper, type JumperEnd } from '../parts/jumper';
import type { StationSection } from '../placement';
import { TRANSFORMER_POSITIONS, TRANSFORMER_SECONDARY_TERMINALS } from '../site-plan';
import { BUS_Y, busSupport } from './bus-support';
import { createElbowPath, createOffsetPath, createReverseElbowPath, wires } from './conductors';
import { BUS, SECONDARY_BUS_SUPPORT_X, type BusSection } from './layout';
import { PHASE_ZS } from './phases';

const BUS_PHASE_XS = PHASE_ZS.map((offset) => BUS.centerX + offset);
/** The located view of a bus section frames its outer end. */
const FOCUS = { length: 9.2, halfWidth: 2, bottomY: 3 };

export function createMainBus({ tag, side }: BusSection): StationSection {
  const focusBounds = getPointBounds([
    [BUS.centerX - FOCUS.halfWidth, FOCUS.bottomY, side * (BUS.outerEndZ - FOCUS.length)],
    [BUS.centerX + FOCUS.halfWidth, BUS_Y, side * BUS.outerEndZ],
  ]);
  return {
    placements: BUS.supportZs.map((z) => ({
      prototype: busSupport,
      position: [BUS.centerX, 0, side * z],
      rotationDeg: 90,
      tags: { main: tag },
    })),
    jumpers: [],
    runs: [
      {
        tag,
        wire: wires.tubularBus,
        paths: BUS_PHASE_XS.map((x) => [BUS.innerEndZ, BUS.outerEndZ].map((z): Vector => [x, BUS_Y, side * z])),
      },
    ],
    viewHintsByTag: { [tag]: { direction: { azimuthDeg: 50, elevationDeg: 26 }, focusBounds } },
  };
}

/** Returns the end of a bus section that faces the tie bay. */
export function getBusInnerEnd({ tag, side }: BusSection): JumperEnd {
  return { tag, points: BUS_PHASE_XS.map((x) => [x, BUS_Y, side * BUS.innerEndZ]) };
}

/** Returns the point of each tube in line with `terminal`. In every bay, phase A is the one nearest Z = 0. */
function getBusTapPoints({ tag, side }: BusSection, terminal: JumperEnd): JumperEnd {
  return { tag, points: terminal.points.map(([, , z], index) => [BUS.centerX + side * PHASE_ZS[index], BUS_Y, z]) };
}

/** Returns the jumper from a bus section to `terminal`, which passes under the other phases. */
export function createBusTap(section: BusSection, terminal: JumperEnd, createPath = createElbowPath): Jumper {
  return createJumper({ from: getBusTapPoints(section, terminal), to: terminal, wire: wires.jumper, createPath });
}

/** Returns the jumper from `terminal` up to a bus section. */
export function createBusFeed(terminal: JumperEnd, section: BusSection): Jumper {
  return createJumper({
    from: terminal,
    to: getBusTapPoints(section, terminal),
    ownerTag: terminal.tag,
    wire: wires.jumper,
    createPath: createReverseElbowPath,
  });
}

/** Returns the tubes from a transformer's 34.5 kV bushings, over one support and down to `switchTerminal`. */
export function createSecondaryBus({ number, side }: BusSection, switchTerminal: JumperEnd): StationSection {
  const transformerTag = `T${number}` as const;
  const transformerPosition = TRANSFORMER_POSITIONS[transformerTag];
  const points = TRANSFORMER_SECONDARY_TERMINALS.map((point) => addVectors(transformerPosition, point));
  const bendStartX = SECONDARY_BUS_SUPPORT_X + 0.25;
  return {
    placements: [
      {
        prototype: busSupport,
        position: [SECONDARY_BUS_SUPPORT_X, 0, transformerPosition[2]],
        rotationDeg: side > 0 ? 0 : 180,
        tags: { main: switchTerminal.tag },
      },
    ],
    jumpers: [
      createJumper({
        from: { tag: transformerTag, points },
        to: switchTerminal,
        wire: wires.tubularBus,
        createPath: (from, to) => [from, ...createOffsetPath([bendStartX, BUS_Y, from[2]], to)],
      }),
    ],
    runs: [],
  };
}
