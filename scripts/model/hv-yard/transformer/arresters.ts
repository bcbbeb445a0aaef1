import { addVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../../geometry/shape-builder';
import { getPhaseOffsets } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addGroundPigtail } from '../../parts/footing';
import { addInsulator } from '../../parts/insulator';
import { MV_PHASE_SPACING } from '../../site-plan';
import { addTerminalStud } from '../fittings';
import { addArrester, ARRESTER_HEIGHT } from '../surge-arrester';
import { COVER_TOP_Y, TANK } from './dimensions';

const PRIMARY_BASES = getPhaseOffsets(3.25).map((z): Vector => [-3.05, 5, z]);
const SECONDARY_BASES = getPhaseOffsets(MV_PHASE_SPACING).map((z): Vector => [1.9, COVER_TOP_Y + 0.06, z]);
const SECONDARY = { housingHeight: 0.68, height: 0.82 };

export const PRIMARY_ARRESTER_TERMINALS = PRIMARY_BASES.map((base) => addVectors(base, [0, ARRESTER_HEIGHT, 0]));
export const SECONDARY_ARRESTER_TERMINALS = SECONDARY_BASES.map((base) => addVectors(base, [0, SECONDARY.height, 0]));

const material = materials.tankPaint;

/** Adds the 230 kV arresters on outriggers above the radiators. */
export function addPrimaryArresters(builder: ShapeBuilder): void {
  const structure = builder.withPart({ layer: 'structure' });
  for (const base of PRIMARY_BASES) {
    const seat = addVectors(base, [0, -0.1, 0]);
    const wallZ = Math.sign(base[2]) * 2.85;
    structure.addBeam({ from: [-TANK.halfX + 0.15, COVER_TOP_Y + 0.02, wallZ], to: seat, width: 0.14, material });
    structure.addRod({
      from: [-TANK.halfX - 0.1, TANK.topY - 0.5, wallZ],
      to: seat,
      radius: 0.055,
      sideCount: 4,
      material,
    });
    structure.addBox({ center: addVectors(base, [0, -0.09, 0]), size: [0.36, 0.18, 0.36], material });
    addArrester(builder.withTransform(base));
  }
}

/** Adds the 34.5 kV arresters on brackets at the edge of the cover, with their common ground lead. */
export function addSecondaryArresters(builder: ShapeBuilder): void {
  for (const base of SECONDARY_BASES) {
    const arrester = builder.withTransform(base);
    arrester.withPart({ layer: 'structure' }).addBox({ center: [-0.16, -0.03, 0], size: [0.64, 0.06, 0.26], material });
    addInsulator(arrester, {
      from: [0, 0, 0],
      to: [0, SECONDARY.housingHeight, 0],
      radius: 0.13,
      shedCount: 8,
      fittingLength: 0.05,
      material: materials.polymer,
    });
    addTerminalStud(arrester, SECONDARY.housingHeight, SECONDARY.height);
    addGroundPigtail(arrester, [
      [0.08, 0.03, 0],
      [0.18, 0.02, 0],
      [0.18, -0.04, 0],
    ]);
  }
  const leadPoints = SECONDARY_BASES.map((base) => addVectors(base, [0.18, -0.04, 0]));
  addGroundPigtail(builder, [
    ...leadPoints,
    [TANK.halfX + 0.19, TANK.topY + 0.04, 1.7],
    [TANK.halfX + 0.26, TANK.topY + 0.04, TANK.halfZ - 0.1],
  ]);
}
