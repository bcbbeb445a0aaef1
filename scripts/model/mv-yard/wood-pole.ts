import { interpolateVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addBolt } from '../parts/bolts';
import { addGroundPigtail } from '../parts/ground-pigtail';
import { addInsulator } from '../parts/insulator';
import type { Prototype } from '../placement';
import { MV_PHASE_SPACING } from '../site-plan';
import { addSlenderInsulator } from './insulators';

const POLE = { height: 10.5, buttRadius: 0.19, topRadius: 0.12 };
const CROSSARM = { halfLength: 1.35, width: 0.11, depth: 0.14, braceDrop: 0.7, braceReach: 0.68 };
/** Distance from the pole's axis to the outer face of a crossarm. */
export const CROSSARM_FACE_X = POLE.topRadius + CROSSARM.width;

const CROSSARM_CENTER_X = CROSSARM_FACE_X - CROSSARM.width / 2;
const LINE_CROSSARM_Y = 9.7;
const LINE_NEUTRAL_Y = 7.5;
const PIN_LENGTH = 0.2;
const PIN_INSULATOR_HEIGHT = 0.26;
const NEUTRAL_OFFSET_Z = -0.24;
const SPOOL = { radius: 0.055, grooveRadius: 0.03, halfHeight: 0.055 };
/** `marker` and `insulator` are ranges of the guy's length from its anchor. */
const GUY = { anchorZ: 3.4, attachmentY: 8.8, marker: [0.03, 0.28], insulator: [0.7, 0.72] };

const PIN_BASES: readonly Vector[] = [
  [CROSSARM_CENTER_X, LINE_CROSSARM_Y + CROSSARM.depth / 2, -MV_PHASE_SPACING],
  [0, POLE.height, 0],
  [CROSSARM_CENTER_X, LINE_CROSSARM_Y + CROSSARM.depth / 2, MV_PHASE_SPACING],
];

/** Returns where the neutral rests on a pole whose spool is at `neutralY`. */
export function getNeutralPoint(neutralY: number): Vector {
  return [0, neutralY, NEUTRAL_OFFSET_Z];
}

/** Adds a spool insulator around the origin, in a clevis that reaches toward +Z. */
function addNeutralSpool(spool: ShapeBuilder): void {
  const { radius, grooveRadius, halfHeight } = SPOOL;
  const clevisArmSize: Vector = [2 * radius, 0.012, 0.2];
  spool.addLathe({
    profile: [
      [radius, -halfHeight],
      [grooveRadius, 0],
      [radius, halfHeight],
    ],
    sideCount: 8,
    material: materials.white,
  });
  for (const side of SIDES) {
    spool.addBox({ center: [0, side * (halfHeight + 0.005), 0.04], size: clevisArmSize, material: materials.steel });
  }
}

/** Adds a tapered pole on the Y axis, with a neutral spool and a ground wire down its +X side. */
export function addWoodPole(builder: ShapeBuilder, neutralY: number): void {
  const { height, buttRadius, topRadius } = POLE;
  const structure = builder.withPart({ layer: 'structure' });
  structure.addCylinder({
    from: [0, 0, 0],
    to: [0, height, 0],
    radius: buttRadius,
    endRadius: topRadius,
    material: materials.wood,
  });
  if (!builder.isDetailed) return;
  const neutralPoint = getNeutralPoint(neutralY);
  const buttPoint: Vector = [buttRadius + 0.015, 0, 0];
  addNeutralSpool(builder.withTransform(neutralPoint));
  addGroundPigtail(structure, [neutralPoint, [0.16, neutralY - 0.15, -0.12], [0.165, neutralY - 0.4, 0], buttPoint]);
}

/** Adds a braced crossarm on the +X side of a pole on the Y axis. `centerZ` offsets it along its length. */
export function addCrossarm(builder: ShapeBuilder, y: number, centerZ = 0): void {
  const { halfLength, width, depth, braceDrop, braceReach } = CROSSARM;
  const structure = builder.withPart({ layer: 'structure' });
  structure.addBox({
    center: [CROSSARM_CENTER_X, y, centerZ],
    size: [width, depth, 2 * halfLength],
    material: materials.wood,
  });
  for (const side of SIDES) {
    structure.addRibbon({
      points: [
        [POLE.topRadius + 0.02, y - braceDrop, 0],
        [CROSSARM_CENTER_X, y, side * braceReach],
      ],
      radius: 0.018,
      material: materials.steel,
    });
  }
  addBolt(structure.withTransform([CROSSARM_FACE_X, y, 0], [0, 0, -90]), [0, 0, 0], 0.03);
}

function addPinInsulator(pin: ShapeBuilder): void {
  const topY = PIN_LENGTH + PIN_INSULATOR_HEIGHT;
  pin.addRod({ from: [0, -0.2, 0], to: [0, PIN_LENGTH + 0.03, 0], radius: 0.022, material: materials.steel });
  addInsulator(pin, {
    from: [0, PIN_LENGTH, 0],
    to: [0, topY - 0.01, 0],
    radius: 0.17,
    endRadius: 0.085,
    shedCount: 3,
    fittingLength: 0.015,
  });
}

/** A tangent pole: two phases on crossarm pins, one on a pole-top pin, and the neutral below. */
export const linePole: Prototype = {
  name: 'line-pole',
  triangleBudget: { coarse: 110, detailed: 700 },
  addShapes(builder) {
    addWoodPole(builder, LINE_NEUTRAL_Y);
    addCrossarm(builder, LINE_CROSSARM_Y);
    for (const base of PIN_BASES) addPinInsulator(builder.withTransform(base));
  },
  terminals: {
    line: { slot: 'main', points: PIN_BASES.map(([x, y, z]) => [x, y + PIN_LENGTH + PIN_INSULATOR_HEIGHT, z]) },
    neutral: { slot: 'main', points: [getNeutralPoint(LINE_NEUTRAL_Y)] },
  },
};

function addGuy(structure: ShapeBuilder, side: number): void {
  const anchor: Vector = [0, 0, side * GUY.anchorZ];
  const attachment: Vector = [0, GUY.attachmentY, side * POLE.topRadius];
  const [marker, insulator] = [GUY.marker, GUY.insulator].map(([start, end]) => ({
    from: interpolateVectors(anchor, attachment, start),
    to: interpolateVectors(anchor, attachment, end),
  }));
  structure.addRibbon({ points: [anchor, attachment], radius: 0.01, material: materials.steel });
  structure.addRod({ ...marker, radius: 0.032, material: materials.yellow });
  addSlenderInsulator(structure, { ...insulator, radius: 0.055, shedCount: 2, material: materials.porcelain });
}

/** A pair of side guys with strain insulators and yellow markers, which shares a line pole's position. */
export const poleGuys: Prototype = {
  name: 'pole-guys',
  triangleBudget: { coarse: 20, detailed: 300 },
  addShapes(builder) {
    for (const side of SIDES) addGuy(builder.withPart({ layer: 'structure' }), side);
  },
};
