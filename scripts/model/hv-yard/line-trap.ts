import type { Vector } from '@/utils/vector';

import { createCirclePath, getCirclePoints } from '../geometry/curves';
import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';
import { HV_PHASE_SPACING } from '../site-plan';
import { CCVT_TOP_Y } from './ccvt';
import { getPhasePoints, PHASE_ZS, selectOuterPhases } from './phases';

// The origin is that of the CCVT set whose outer phases carry the traps.

const COIL = { radius: 0.6, bottomY: CCVT_TOP_Y + 0.26, topY: CCVT_TOP_Y + 1.7, turnCount: 13 };
const SPIDER_DEPTH = 0.09;
const SPIDER = {
  armCount: 8,
  armLength: COIL.radius + 0.04,
  bottomY: COIL.bottomY - SPIDER_DEPTH / 2,
  topY: COIL.topY + SPIDER_DEPTH / 2,
};
const PEDESTAL: Rod = { from: [0, CCVT_TOP_Y, 0], to: [0, COIL.bottomY, 0], radius: 0.15 };
const TUNING_PACK: Rod = { from: [0, COIL.topY - 0.6, 0], to: [0, COIL.topY, 0], radius: 0.2 };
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

/** Adds a plain drum, with a few dark rings that suggest its turns. */
function addCoarseCoil(builder: ShapeBuilder): void {
  const { radius, bottomY, topY } = COIL;
  const endMargin = 0.15;
  builder.addCylinder({ from: [0, SPIDER.bottomY, 0], to: [0, SPIDER.topY, 0], radius, material: aluminum });
  for (const y of getSpacedValues(bottomY + endMargin, topY - endMargin, 5)) {
    builder.addRibbon({ points: createCirclePath([0, y, 0], radius + 0.03, 9), radius: 0.025, material: darkPaint });
  }
}

/** Adds an end spider with its corona ring, and a terminal pad on the X side `terminalSide`. */
function addSpider(builder: ShapeBuilder, y: number, terminalSide: number): void {
  const hub: Vector = [0, y, 0];
  for (const armEnd of getCirclePoints(hub, SPIDER.armLength, SPIDER.armCount)) {
    builder.addBeam({ from: hub, to: armEnd, width: 0.03, depth: SPIDER_DEPTH, material: aluminum });
  }
  builder.addRibbon({ points: createCirclePath(hub, SPIDER.armLength + 0.02, 24), radius: 0.028, material: aluminum });
  const [padRoot, padTip] = [COIL.radius, TERMINAL_X].map((x): Vector => [terminalSide * x, y, 0]);
  builder.addBeam({ from: padRoot, to: padTip, width: 0.05, depth: 0.12, material: aluminum });
}

function addTieRods(builder: ShapeBuilder): void {
  for (const [x, y, z] of getCirclePoints([0, COIL.bottomY, 0], COIL.radius + 0.015, SPIDER.armCount)) {
    builder.addStraightRibbon({ from: [x, y, z], to: [x, COIL.topY, z], radius: 0.018, material: FIBERGLASS });
  }
}

function addLineTrap(builder: ShapeBuilder): void {
  builder.addRod({ ...PEDESTAL, material: aluminum });
  if (!builder.isDetailed) {
    addCoarseCoil(builder);
    return;
  }
  addWinding(builder);
  addSpider(builder, SPIDER.bottomY, -1);
  addSpider(builder, SPIDER.topY, 1);
  addTieRods(builder);
  builder.addCylinder({ ...TUNING_PACK, material: materials.blue });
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
