import type { Vector } from '@/utils/vector';

import { getPhaseOffsets } from '../geometry/spacing';
import { MV_PHASE_SPACING } from '../site-plan';

/** Z of each phase of a bay that runs along X. */
export const PHASE_ZS = getPhaseOffsets(MV_PHASE_SPACING);

export function getPhasePoints(x: number, y: number): Vector[] {
  return PHASE_ZS.map((z) => [x, y, z]);
}
