import { formatNumber } from '@/utils/format-number';

import { rejectInput, type Calculation, type Values } from './calculation';

type Inputs = Values<'soilResistivityOhmM' | 'gridAreaM2' | 'buriedLengthM' | 'burialDepthM' | 'gridCurrentA'>;
type ResultKey = 'gridResistanceOhm' | 'groundPotentialRiseV';

/** Sverak's equation for a grid in uniform soil, per IEEE 80-2013. */
export function computeGridResistance({
  soilResistivityOhmM,
  gridAreaM2,
  buriedLengthM,
  burialDepthM,
  gridCurrentA,
}: Inputs): Calculation<ResultKey> {
  const perimeterM = 4 * Math.sqrt(gridAreaM2);
  if (buriedLengthM < perimeterM) {
    return rejectInput(
      'buriedLengthM',
      `Buried length must be at least ${formatNumber(Math.ceil(perimeterM))} m to enclose a yard of this area.`,
    );
  }

  const depthFactor = 1 + 1 / (1 + burialDepthM * Math.sqrt(20 / gridAreaM2));
  const gridResistanceOhm = soilResistivityOhmM * (1 / buriedLengthM + depthFactor / Math.sqrt(20 * gridAreaM2));
  return { isValid: true, results: { gridResistanceOhm, groundPotentialRiseV: gridResistanceOhm * gridCurrentA } };
}
