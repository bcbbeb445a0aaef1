import { formatNumber } from '@/utils/format-number';

import { rejectInput, type InvalidCalculation } from '../calculation';
import { isOpenAir, MAX_LOW_VOLTAGE_KV, type Equipment } from './equipment';

const LOW_VOLTAGE_LIMITS = { scope: 'Up to 600 V', minKa: 0.5, maxKa: 106, minGapMm: 6.35, maxGapMm: 76.2 };
const MEDIUM_VOLTAGE_LIMITS = { scope: 'Above 600 V', minKa: 0.2, maxKa: 65, minGapMm: 19.05, maxGapMm: 254 };

/** Returns the first limit of the model that `equipment` violates. */
export function findLimitViolation(equipment: Equipment): InvalidCalculation | undefined {
  const { configuration, voltageKv, boltedFaultKa, gapMm, enclosureWidthMm } = equipment;
  const { scope, minKa, maxKa, minGapMm, maxGapMm } =
    voltageKv <= MAX_LOW_VOLTAGE_KV ? LOW_VOLTAGE_LIMITS : MEDIUM_VOLTAGE_LIMITS;
  const minWidthMm = 4 * gapMm;

  if (boltedFaultKa < minKa || boltedFaultKa > maxKa) {
    return rejectInput('boltedFaultKa', `${scope}, bolted fault current must be from ${minKa} to ${maxKa} kA.`);
  }
  if (gapMm < minGapMm || gapMm > maxGapMm) {
    return rejectInput('gapMm', `${scope}, electrode gap must be from ${minGapMm} to ${maxGapMm} mm.`);
  }
  if (!isOpenAir(configuration) && enclosureWidthMm < minWidthMm) {
    return rejectInput(
      'enclosureWidthMm',
      `Enclosure width must be at least four electrode gaps, ${formatNumber(minWidthMm)} mm.`,
    );
  }
  return undefined;
}
