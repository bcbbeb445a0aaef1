import { addVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Jumper } from '../model-types';
import { createJumper, type JumperEnd } from '../parts/jumper';
import { addLabel } from '../parts/labels';
import type { Prototype, StationSection } from '../placement';
import { TRANSFORMER_POSITIONS, TRANSFORMER_SECONDARY_TERMINALS } from '../site-plan';
import { createElbowPath, createOffsetPath, createReverseElbowPath, wires } from './conductors';
import { addStationPost, POST_LENGTH } from './insulators';
import { BUS, SECONDARY_BUS_SUPPORT_X, type BusSection } from './layout';
import { PHASE_ZS } from './phases';
import { addTrussedFrame, FRAME_MEMBER_WIDTH } from './steel-frame';

/** Level with the transformer bushings, so that one support serves the secondary bus and the main bus. */
const BUS_Y = TRANSFORMER_SECONDARY_TERMINALS[0][1];
const BUS_PHASE_XS = PHASE_ZS.map((offset) => BUS.centerX + offset);
const CLAMP_HEIGHT = 0.1;
const FRAME_TOP_Y = BUS_Y - CLAMP_HEIGHT - POST_LENGTH;

const PHASE_MARKERS = [
  { text: 'A', background: materials.red, foreground: materials.white },
  { text: 'B', background: materials.white, foreground: materials.black },
  { text: 'C', background: materials.blue, foreground: materials.white },
];

function addBusClamp(clamp: ShapeBuilder): void {
  clamp.addRod({ from: [0, -CLAMP_HEIGHT, 0], to: [0, 0, 0], radius: 0.06, material: materials.aluminum });
  if (!clamp.isDetailed) return;
  clamp.addCylinder({ from: [-0.09, 0, 0], to: [0.09, 0, 0], radius: 0.072, material: materials.aluminum });
  clamp.addBox({ center: [0, 0, 0], size: [0.13, 0.035, 0.21], material: materials.fastener });
}

/** Carries three tubes that run along X. */
const busSupport: Prototype = {
  name: 'mv-bus-support',
  triangleBudget: { coarse: 160, detailed: 1500 },
  addShapes(builder) {
    addTrussedFrame(builder, FRAME_TOP_Y);
    PHASE_ZS.forEach((z, phaseIndex) => {
      addStationPost(builder, [0, FRAME_TOP_Y, z]);
      addBusClamp(builder.withTransform([0, BUS_Y, z]));
      for (const side of SIDES) {
        const beamFace = builder
          .withPart({ layer: 'structure' })
          .withTransform([(side * FRAME_MEMBER_WIDTH) / 2, FRAME_TOP_Y - FRAME_MEMBER_WIDTH / 2, z], [0, side * 90, 0]);
        addLabel(beamFace, { ...PHASE_MARKERS[phaseIndex], center: [0, 0, 0], textHeight: 0.11 });
      }
    });
  },
};

export function createMainBus({ tag, side }: BusSection): StationSection {
  const focusZ = side * (BUS.outerEndZ - 4.6);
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
    viewHintsByTag: {
      [tag]: {
        direction: { azimuthDeg: 50, elevationDeg: 26 },
        focusBounds: { min: [BUS.centerX - 2, 3, focusZ - 4.6], max: [BUS.centerX + 2, BUS_Y, focusZ + 4.6] },
      },
    },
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
