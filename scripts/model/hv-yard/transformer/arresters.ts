import { addVectors, type Vector } from '@/utils/vector';

import type { Box, ShapeBuilder } from '../../geometry/shape-builder';
import { getPhaseOffsets } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../../parts/ground-pigtail';
import { addInsulator } from '../../parts/insulator';
import { MV_PHASE_SPACING } from '../../site-plan';
import { addTerminalStud } from '../fittings';
import { addArrester, ARRESTER_HEIGHT } from '../surge-arrester';
import { COVER_OVERHANG, COVER_THICKNESS, COVER_TOP_Y, END_STIFFENER_Z, GROUND_DOWNLEAD, TANK } from './dimensions';

const PRIMARY = { x: -3.05, baseY: 5, spacing: 3.25 };
const PRIMARY_SEAT: Box = { center: [0, -0.09, 0], size: [0.36, 0.18, 0.36] };
const SECONDARY = { x: 1.9, baseY: COVER_TOP_Y + 0.06, housingHeight: 0.68, height: 0.82 };
const SECONDARY_BRACKET: Box = { center: [-0.16, -0.03, 0], size: [0.64, 0.06, 0.26] };
/** Where a 34.5 kV arrester joins the common ground lead, relative to its base. */
const GROUND_TAP: Vector = [0.18, -0.04, 0];

const PRIMARY_BASES = getPhaseOffsets(PRIMARY.spacing).map((z): Vector => [PRIMARY.x, PRIMARY.baseY, z]);
const SECONDARY_BASES = getPhaseOffsets(MV_PHASE_SPACING).map((z): Vector => [SECONDARY.x, SECONDARY.baseY, z]);

export const PRIMARY_ARRESTER_TERMINALS = PRIMARY_BASES.map((base) => addVectors(base, [0, ARRESTER_HEIGHT, 0]));
export const SECONDARY_ARRESTER_TERMINALS = SECONDARY_BASES.map((base) => addVectors(base, [0, SECONDARY.height, 0]));

const material = materials.tankPaint;

/** Adds an arm from the cover and a strut from the wall, which carry a seat under `base`. */
function addOutrigger(structure: ShapeBuilder, base: Vector): void {
  const tip = addVectors(base, [0, -0.1, 0]);
  const wallZ = Math.sign(base[2]) * END_STIFFENER_Z;
  const armRoot: Vector = [-TANK.halfX + 0.15, COVER_TOP_Y + 0.02, wallZ];
  const strutRoot: Vector = [-TANK.halfX - 0.1, TANK.topY - 0.5, wallZ];
  structure.addBeam({ from: armRoot, to: tip, width: 0.14, material });
  structure.addRod({ from: strutRoot, to: tip, radius: 0.055, sideCount: 4, material });
  structure.withTransform(base).addBox({ ...PRIMARY_SEAT, material });
}

/** Adds the 230 kV arresters on outriggers above the radiators. */
export function addPrimaryArresters(builder: ShapeBuilder): void {
  for (const base of PRIMARY_BASES) {
    addOutrigger(builder.withPart({ layer: 'structure' }), base);
    addArrester(builder.withTransform(base));
  }
}

function addSecondaryArrester(arrester: ShapeBuilder): void {
  arrester.withPart({ layer: 'structure' }).addBox({ ...SECONDARY_BRACKET, material });
  addInsulator(arrester, {
    from: [0, 0, 0],
    to: [0, SECONDARY.housingHeight, 0],
    radius: 0.13,
    shedCount: 8,
    fittingLength: 0.05,
    material: materials.polymer,
  });
  addTerminalStud(arrester, SECONDARY.housingHeight, SECONDARY.height);
  const groundTerminal: Vector = [0.08, 0.03, 0];
  addGroundPigtail(arrester, [groundTerminal, [GROUND_TAP[0], PIGTAIL_STANDOFF, 0], GROUND_TAP]);
}

/** Adds the 34.5 kV arresters on brackets at the edge of the cover, with their common ground lead. */
export function addSecondaryArresters(builder: ShapeBuilder): void {
  for (const base of SECONDARY_BASES) addSecondaryArrester(builder.withTransform(base));
  const coverEdgeY = TANK.topY + COVER_THICKNESS / 2;
  addGroundPigtail(builder, [
    ...SECONDARY_BASES.map((base) => addVectors(base, GROUND_TAP)),
    [TANK.halfX + COVER_OVERHANG + PIGTAIL_STANDOFF, coverEdgeY, MV_PHASE_SPACING + 0.6],
    [GROUND_DOWNLEAD.x, coverEdgeY, GROUND_DOWNLEAD.z],
  ]);
}
