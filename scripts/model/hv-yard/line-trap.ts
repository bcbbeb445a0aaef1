import { addVectors, type Vector } from '@/utils/vector';

import { createCirclePath, getCirclePoints } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';
import { HV_PHASE_SPACING } from '../site-plan';
import { CCVT_TOP_Y } from './ccvt';
import { getPhasePoints, PHASE_ZS, selectOuterPhases } from './phases';

// The origin is that of the CCVT set whose outer phases carry the traps.

const COIL = { radius: 0.6, bottomY: CCVT_TOP_Y + 0.26, topY: CCVT_TOP_Y + 1.7, turnCount: 13 };
const SPIDER = { depth: 0.09, armCount: 8, bottomY: COIL.bottomY - 0.045, topY: COIL.topY + 0.045 };
const TERMINAL_X = COIL.radius + 0.2;

const FIBERGLASS: Material = { color: '#B9A46A', gloss: 0.4, finish: 'paint' };
const { aluminum, darkPaint } = materials;

function addWinding(builder: ShapeBuilder): void {
  const { radius, bottomY, topY, turnCount } = COIL;
  const [outerRadius, innerRadius] = [radius - 0.02, radius - 0.08];
  builder.addLathe({
    profile: [
      [outerRadius, bottomY],
      [outerRadius, topY],
      [innerRadius, topY],
      [innerRadius, bottomY],
    ],
    hasSharpEdges: true,
    material: darkPaint,
  });
  const turnHeight = ((topY - bottomY) / turnCount) * 0.72;
  for (const y of getSpacedValues(bottomY, topY - turnHeight, turnCount)) {
    builder.addCylinder({ from: [0, y, 0], to: [0, y + turnHeight, 0], radius, isOpenEnded: true, material: aluminum });
  }
}

/** Adds the end spiders, the tie rods that clamp the winding between them, and their corona rings. */
function addCage(builder: ShapeBuilder): void {
  const armLength = COIL.radius + 0.04;
  for (const y of [SPIDER.bottomY, SPIDER.topY]) {
    const hub: Vector = [0, y, 0];
    for (const armEnd of getCirclePoints(hub, armLength, SPIDER.armCount)) {
      builder.addBeam({ from: hub, to: armEnd, width: 0.03, depth: SPIDER.depth, material: aluminum });
    }
    builder.addRibbon({ points: createCirclePath(hub, armLength + 0.02, 24), radius: 0.028, material: aluminum });
  }
  for (const bottom of getCirclePoints([0, COIL.bottomY, 0], COIL.radius + 0.015, SPIDER.armCount)) {
    builder.addRibbon({
      points: [bottom, addVectors(bottom, [0, COIL.topY - COIL.bottomY, 0])],
      radius: 0.018,
      material: FIBERGLASS,
    });
  }
}

function addLineTrap(builder: ShapeBuilder): void {
  builder.addRod({ from: [0, CCVT_TOP_Y, 0], to: [0, COIL.bottomY, 0], radius: 0.15, material: aluminum });
  if (!builder.isDetailed) {
    builder.addCylinder({
      from: [0, SPIDER.bottomY, 0],
      to: [0, SPIDER.topY, 0],
      radius: COIL.radius,
      material: aluminum,
    });
    for (const y of getSpacedValues(COIL.bottomY + 0.15, COIL.topY - 0.15, 5)) {
      builder.addRibbon({
        points: createCirclePath([0, y, 0], COIL.radius + 0.03, 9),
        radius: 0.025,
        material: darkPaint,
      });
    }
    return;
  }
  addWinding(builder);
  addCage(builder);
  const tuningPack = { from: [0, COIL.topY - 0.6, 0] as Vector, to: [0, COIL.topY, 0] as Vector };
  builder.addCylinder({ ...tuningPack, radius: 0.2, material: materials.blue });
  const pad = { width: 0.05, depth: 0.12, material: aluminum };
  builder.addBeam({ from: [-COIL.radius, SPIDER.bottomY, 0], to: [-TERMINAL_X, SPIDER.bottomY, 0], ...pad });
  builder.addBeam({ from: [COIL.radius, SPIDER.topY, 0], to: [TERMINAL_X, SPIDER.topY, 0], ...pad });
}

export const lineTraps: Prototype = {
  name: 'hv-line-traps',
  triangleBudget: { coarse: 300, detailed: 2400 },
  addShapes(builder) {
    for (const z of selectOuterPhases(PHASE_ZS)) addLineTrap(builder.withTransform([0, 0, z]));
  },
  terminals: {
    input: { slot: 'main', points: selectOuterPhases(getPhasePoints(-TERMINAL_X, SPIDER.bottomY)) },
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 42, elevationDeg: 20 },
      focusBounds: {
        min: [-1, CCVT_TOP_Y - 0.9, HV_PHASE_SPACING - 1],
        max: [1, SPIDER.topY + 0.3, HV_PHASE_SPACING + 1],
      },
    },
  },
};

/** The current path through a trap at the origin: in at the bottom spider, and out at the top one. */
export const LINE_TRAP_PATH: Vector[] = [
  [-TERMINAL_X, SPIDER.bottomY, 0],
  [0, SPIDER.bottomY, 0],
  [0, SPIDER.topY, 0],
  [TERMINAL_X, SPIDER.topY, 0],
];
