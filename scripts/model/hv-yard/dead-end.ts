import { interpolateLinear } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addFooting, FOOTING_HEIGHT } from '../parts/footing';
import type { Prototype } from '../placement';
import { addTruss } from './lattice';
import { PHASE_ZS } from './phases';
import { addStrainString, getClampPoint, type StrainString } from './strain-string';

export const DEAD_END_PEAK = { y: 19.5, z: 7 };
export const DEAD_END_LEG_RADIUS = 0.24;

const BEAM = { centerY: 14.6, halfWidth: 0.45, panelCount: 14 };
const LEG_SPREAD = { base: 2.6, top: 0.2 };
const STRUT_YS = [5.6, 10.2];
/** Keeps the raised side of a sloping leg's open end inside its base plate. */
const LEG_EMBEDMENT = 0.04;
const APEX_CONNECTION_SIZE: Vector = [1.1, 1.15, 0.5];
const SHIELD_MAST = { topY: DEAD_END_PEAK.y + 0.15, radius: 0.19, topRadius: 0.08 };

const STRAIN_STRINGS = PHASE_ZS.map((z): StrainString => ({
  attachment: [-BEAM.halfWidth, BEAM.centerY - BEAM.halfWidth, z],
  direction: [-1, 0.14, Math.sign(z) * 0.16],
}));

export const DEAD_END_CLAMP_POINTS = STRAIN_STRINGS.map(getClampPoint);

const material = materials.steel;

/** Returns the distance along X from the center of an A-frame to the axis of each leg, at height `y`. */
export function getLegOffset(y: number): number {
  return interpolateLinear(LEG_SPREAD.base, LEG_SPREAD.top, (y - FOOTING_HEIGHT) / (BEAM.centerY - FOOTING_HEIGHT));
}

function addAFrame(builder: ShapeBuilder): void {
  const sideCount = builder.isDetailed ? 12 : 6;
  for (const side of SIDES) {
    addFooting(builder, { position: [side * LEG_SPREAD.base, 0, 0], columnWidth: 2 * DEAD_END_LEG_RADIUS, width: 1.3 });
    builder.addCylinder({
      from: [side * LEG_SPREAD.base, FOOTING_HEIGHT - LEG_EMBEDMENT, 0],
      to: [side * LEG_SPREAD.top, BEAM.centerY, 0],
      radius: DEAD_END_LEG_RADIUS,
      endRadius: SHIELD_MAST.radius,
      sideCount,
      isOpenEnded: true,
      material,
    });
  }
  for (const y of STRUT_YS) {
    builder.addBeam({ from: [-getLegOffset(y), y, 0], to: [getLegOffset(y), y, 0], width: 0.2, material });
  }
  builder.addBox({ center: [0, BEAM.centerY, 0], size: APEX_CONNECTION_SIZE, material });
  builder.addCylinder({
    from: [0, BEAM.centerY, 0],
    to: [0, SHIELD_MAST.topY, 0],
    radius: SHIELD_MAST.radius,
    endRadius: SHIELD_MAST.topRadius,
    sideCount,
    material,
  });
}

function getBeamSection(z: number): Vector[] {
  return CORNERS.map(([xSide, ySide]) => [xSide * BEAM.halfWidth, BEAM.centerY + ySide * BEAM.halfWidth, z]);
}

/** Two tubular A-frames and a lattice beam that take the tension of the slack span. */
export const deadEnd: Prototype = {
  name: 'dead-end-structure',
  triangleBudget: { coarse: 700, detailed: 2000 },
  addShapes(builder) {
    const structure = builder.withPart({ layer: 'structure' });
    for (const side of SIDES) addAFrame(structure.withTransform([0, 0, side * DEAD_END_PEAK.z]));
    addTruss(structure, {
      start: getBeamSection(-DEAD_END_PEAK.z),
      end: getBeamSection(DEAD_END_PEAK.z),
      panelFractions: getSpacedValues(0, 1, BEAM.panelCount + 1),
      chordRadius: 0.07,
      braceRadius: 0.035,
      bracing: 'warren',
    });
    for (const strainString of STRAIN_STRINGS) addStrainString(builder.withPart({ slot: 'strings' }), strainString);
  },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 48, elevationDeg: 16 } } },
};
