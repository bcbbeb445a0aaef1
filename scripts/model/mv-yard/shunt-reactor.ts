import type { Vector } from '@/utils/vector';

import { createSagPath, getCirclePoints } from '../geometry/curves';
import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import { createJumper, type JumperEnd } from '../parts/jumper';
import { getTerminalPoints, type Placement, type Prototype, type StationSection } from '../placement';
import { placeNeutralConductor, wires } from './conductors';
import { addStationPost, POST_LENGTH } from './insulators';
import { REACTOR_POSITIONS } from './layout';

const REACTOR_TAG = 'RX-1';

const PAD = { radius: 1.5, height: 0.25 };
const PEDESTAL_TOP_Y = 2.6;
const PEDESTAL_FLANGE = { width: 0.25, thickness: 0.03 };
const SUPPORT_CIRCLE_RADIUS = 0.95;
const SPIDER = { armCount: 6, radius: 1.24, height: 0.12 };
const LOWER_SPIDER_Y = PEDESTAL_TOP_Y + POST_LENGTH + SPIDER.height / 2;
const COIL = { radius: 1.1, height: 2.2, bottomY: LOWER_SPIDER_Y + SPIDER.height / 2 };
const COIL_TOP_Y = COIL.bottomY + COIL.height;
const UPPER_SPIDER_Y = COIL_TOP_Y + SPIDER.height / 2;
/** Outer radii of the concentric encapsulated windings, which have cooling ducts between them. */
const WINDING_RADII = [COIL.radius, 0.96, 0.82];
const WINDING_THICKNESS = 0.075;

/** Adds a nonmagnetic pedestal with its post. It has no bracing, which could form a shorted turn. */
function addPedestal(pedestal: ShapeBuilder): void {
  const structure = pedestal.withPart({ layer: 'structure' });
  structure.addRod({
    from: [0, PAD.height, 0],
    to: [0, PEDESTAL_TOP_Y - 0.01, 0],
    radius: 0.075,
    material: materials.white,
  });
  addStationPost(pedestal, [0, PEDESTAL_TOP_Y, 0]);
  if (!pedestal.isDetailed) return;
  const { width, thickness } = PEDESTAL_FLANGE;
  for (const y of [PAD.height, PEDESTAL_TOP_Y - thickness]) {
    structure.addStandingBox({ base: [0, y, 0], size: [width, thickness, width], material: materials.aluminum });
  }
}

function addSupports(builder: ShapeBuilder): void {
  const structure = builder.withPart({ layer: 'structure' });
  structure.addCylinder({ from: [0, 0, 0], to: [0, PAD.height, 0], radius: PAD.radius, material: materials.concrete });
  for (const position of getCirclePoints([0, 0, 0], SUPPORT_CIRCLE_RADIUS, SPIDER.armCount)) {
    addPedestal(builder.withTransform(position));
  }
}

function addSpider(builder: ShapeBuilder, y: number): void {
  const center: Vector = [0, y, 0];
  const hub: Rod = { from: [0, y - 0.08, 0], to: [0, y + 0.08, 0], radius: 0.11 };
  const material = materials.aluminum;
  for (const tip of getCirclePoints(center, SPIDER.radius, SPIDER.armCount)) {
    if (builder.isDetailed) builder.addBeam({ from: center, to: tip, width: 0.035, depth: SPIDER.height, material });
    else builder.addRibbon({ points: [center, tip], radius: 0.045, material });
  }
  builder.addRod({ ...hub, material });
}

function addWinding(builder: ShapeBuilder, outerRadius: number, innerRadius: number): void {
  builder.addLathe({
    profile: [
      [outerRadius, COIL.bottomY],
      [outerRadius, COIL_TOP_Y],
      [innerRadius, COIL_TOP_Y],
      [innerRadius, COIL.bottomY],
      [outerRadius, COIL.bottomY],
    ],
    sideCount: builder.isDetailed ? 24 : 12,
    hasSharpEdges: true,
    material: materials.reactorCoating,
  });
}

/** Adds the fiberglass bands around the outer winding and the ties that clamp it between the spiders. */
function addBandsAndTies(builder: ShapeBuilder): void {
  const bandHeight = 0.09;
  for (const y of getSpacedValues(COIL.bottomY, COIL_TOP_Y - bandHeight, 4)) {
    builder.addCylinder({
      from: [0, y, 0],
      to: [0, y + bandHeight, 0],
      radius: COIL.radius + 0.012,
      sideCount: 24,
      isOpenEnded: true,
      material: materials.darkPaint,
    });
  }
  for (const from of getCirclePoints([0, LOWER_SPIDER_Y, 0], COIL.radius + 0.04, SPIDER.armCount)) {
    builder.addRibbon({ points: [from, [from[0], UPPER_SPIDER_Y, from[2]]], radius: 0.014, material: materials.white });
  }
}

/** One dry-type air-core coil. The line joins its upper spider and the neutral joins its lower one. */
const reactorCoil: Prototype = {
  name: 'air-core-reactor',
  triangleBudget: { coarse: 320, detailed: 2600 },
  addShapes(builder) {
    addSupports(builder);
    for (const y of [LOWER_SPIDER_Y, UPPER_SPIDER_Y]) addSpider(builder, y);
    if (!builder.isDetailed) {
      addWinding(builder, COIL.radius, Math.min(...WINDING_RADII) - WINDING_THICKNESS);
      return;
    }
    for (const radius of WINDING_RADII) addWinding(builder, radius, radius - WINDING_THICKNESS);
    addBandsAndTies(builder);
  },
  terminals: {
    line: { slot: 'main', points: [[SPIDER.radius, UPPER_SPIDER_Y, 0]] },
    frontNeutral: { slot: 'main', points: [[SPIDER.radius, LOWER_SPIDER_Y, 0]] },
    rearNeutral: { slot: 'main', points: [[-SPIDER.radius, LOWER_SPIDER_Y, 0]] },
  },
};

/** Returns the three coils in wye, fed from `source` on their +X side. */
export function createShuntReactor(source: JumperEnd): StationSection {
  const coils = REACTOR_POSITIONS.map((position): Placement => ({
    prototype: reactorCoil,
    position,
    tags: { main: REACTOR_TAG },
  }));
  const neutralPath = coils.flatMap((coil, phaseIndex) =>
    getTerminalPoints(coil, phaseIndex === 1 ? 'frontNeutral' : 'rearNeutral'),
  );
  return {
    placements: [...coils, placeNeutralConductor(REACTOR_TAG, neutralPath)],
    jumpers: [
      createJumper({
        from: source,
        to: { tag: REACTOR_TAG, points: coils.flatMap((coil) => getTerminalPoints(coil, 'line')) },
        wire: wires.jumper,
        createPath: (from, to) => createSagPath(from, to, 0.25),
      }),
    ],
    runs: [],
    viewHintsByTag: { [REACTOR_TAG]: { direction: { azimuthDeg: 55, elevationDeg: 30 } } },
  };
}
