import type { Vector } from '@/utils/vector';

import { getPhaseOffsets } from '../geometry/spacing';
import { HV_PHASE_SPACING } from '../site-plan';

export const PHASE_ZS = getPhaseOffsets(HV_PHASE_SPACING);
export const CENTER_PHASE_INDEX = 1;

/** Returns one point for each phase of a bay that runs along X, in ascending Z. */
export function getPhasePoints(x: number, y: number): Vector[] {
  return PHASE_ZS.map((z) => [x, y, z]);
}

export function selectOuterPhases<Item>(phases: readonly Item[]): Item[] {
  return phases.filter((_, phaseIndex) => phaseIndex !== CENTER_PHASE_INDEX);
}
