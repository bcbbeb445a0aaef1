import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getPhaseOffsets, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Prototype } from '../placement';
import { addTruss } from './lattice';
import { addStrainString, getClampPoint, type StrainString } from './strain-string';

export const TOWER_PEAK = { y: 29.6, z: 5 };

const PHASE_SPACING = 7.4;
const BASE = { y: 0.45, halfWidth: 3.7 };
const WAIST = { y: 16.4, halfWidth: 1.15 };
const KNEE = { y: 20.8, halfX: 0.9, innerZ: 3.1, outerZ: 4 };
const BRIDGE = { bottomY: 24, topY: 25.6, halfX: 0.75, innerZ: 3.5, outerZ: 4.9, tipHalfX: 0.3 };
const CROSSARM_TIP_DEPTH = 0.1;
const PEAK_HALF_WIDTH = 0.05;

const HEAVY_MEMBERS = { chordRadius: 0.1, braceRadius: 0.042 };
const LIGHT_MEMBERS = { chordRadius: 0.07, braceRadius: 0.032 };

function getHorizontalSection(y: number, halfX: number, [firstZ, secondZ]: [number, number]): Vector[] {
  return CORNERS.map(([xSide, zSide]) => [xSide * halfX, y, zSide < 0 ? firstZ : secondZ]);
}

function getBridgeSection(z: number, halfX = BRIDGE.halfX, topY = BRIDGE.topY): Vector[] {
  return CORNERS.map(([xSide, ySide]) => [xSide * halfX, ySide < 0 ? BRIDGE.bottomY : topY, z]);
}

/** The strings toward the station follow the slack span, which descends and converges. */
function getStrainStrings(xSide: number): StrainString[] {
  return getPhaseOffsets(PHASE_SPACING).map((z) => ({
    attachment: [xSide * (z === 0 ? BRIDGE.halfX : BRIDGE.tipHalfX), BRIDGE.bottomY, z],
    direction: xSide < 0 ? [-1, -0.14, 0] : [1, -0.6, -Math.sign(z) * 0.16],
  }));
}

export const TOWER_CLAMP_POINTS = {
  lineSide: getStrainStrings(-1).map(getClampPoint),
  stationSide: getStrainStrings(1).map(getClampPoint),
};

function addBody(builder: ShapeBuilder): void {
  const base = getHorizontalSection(BASE.y, BASE.halfWidth, [-BASE.halfWidth, BASE.halfWidth]);
  const waist = getHorizontalSection(WAIST.y, WAIST.halfWidth, [-WAIST.halfWidth, WAIST.halfWidth]);
  addTruss(builder, {
    start: base,
    end: waist,
    panelFractions: [0, 0.3, 0.54, 0.73, 0.88, 1],
    bracing: 'cross',
    ...HEAVY_MEMBERS,
  });
  for (const [x, y, z] of base) {
    builder.addCylinder({ from: [x, 0, z], to: [x, y, z], radius: 0.55, material: materials.concrete });
  }
}

/** Adds one side of the window, with the crossarm and the shield wire peak above it. */
function addFork(builder: ShapeBuilder, side: number): void {
  function getForkSection(y: number, { halfX, innerZ, outerZ }: Omit<typeof KNEE, 'y'>): Vector[] {
    return getHorizontalSection(y, halfX, [side * innerZ, side * outerZ]);
  }

  const waist = getForkSection(WAIST.y, { halfX: WAIST.halfWidth, innerZ: 0, outerZ: WAIST.halfWidth });
  const knee = getForkSection(KNEE.y, KNEE);
  const crossarmTip = getBridgeSection(side * PHASE_SPACING, BRIDGE.tipHalfX, BRIDGE.bottomY + CROSSARM_TIP_DEPTH);
  const peak = getForkSection(TOWER_PEAK.y, {
    halfX: PEAK_HALF_WIDTH,
    innerZ: TOWER_PEAK.z - PEAK_HALF_WIDTH,
    outerZ: TOWER_PEAK.z + PEAK_HALF_WIDTH,
  });
  const trusses = [
    { start: waist, end: knee, panelCount: 5 },
    { start: knee, end: getForkSection(BRIDGE.bottomY, BRIDGE), panelCount: 3 },
    { start: getBridgeSection(side * BRIDGE.outerZ), end: crossarmTip, panelCount: 3 },
    { start: getForkSection(BRIDGE.topY, BRIDGE), end: peak, panelCount: 4 },
  ];
  for (const { start, end, panelCount } of trusses) {
    const panelFractions = getSpacedValues(0, 1, panelCount + 1);
    addTruss(builder, { start, end, panelFractions, bracing: 'warren', ...LIGHT_MEMBERS });
  }
}

function addBridge(builder: ShapeBuilder): void {
  const start = getBridgeSection(-BRIDGE.outerZ);
  addTruss(builder, {
    start,
    end: getBridgeSection(BRIDGE.outerZ),
    panelFractions: getSpacedValues(0, 1, 8),
    bracing: 'cross',
    ...LIGHT_MEMBERS,
  });
  builder.addRibbon({ points: [...start, start[0]], radius: LIGHT_MEMBERS.braceRadius, material: materials.steel });
}

/** A single-circuit waist-type dead-end tower with the phases side by side. */
export const latticeTower: Prototype = {
  name: 'lattice-tower',
  triangleBudget: { coarse: 1400, detailed: 3200 },
  addShapes(builder) {
    const structure = builder.withPart({ layer: 'structure' });
    addBody(structure);
    for (const side of SIDES) addFork(structure, side);
    addBridge(structure);
    for (const strainString of SIDES.flatMap(getStrainStrings)) addStrainString(builder, strainString);
  },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 42, elevationDeg: 14 } } },
};
