import { MAX_DIGIT_COUNT, roundForDisplay } from '@/utils/format-number';

import type { Band, Calculator, Quantity } from './calculator-schema';

/** Keeps binary rounding error, as in 19.999999999999996, from crossing a limit. */
const BAND_DECIMAL_COUNT = 6;
export const MIN_RESULT_DIGIT_COUNT = 4;

/** Returns the first band whose `max` admits `value`. */
export function findBand(bands: readonly Band[], value: number): Band {
  const roundedValue = Number(value.toFixed(BAND_DECIMAL_COUNT));
  const band = bands.find(
    ({ max, isMaxExclusive }) => max === null || (isMaxExclusive ? roundedValue < max : roundedValue <= max),
  );
  if (!band) throw new Error(`No band admits the value ${value}`);
  return band;
}

/** Returns the fewest significant digits at which `bandValue` reads as being in its own band: 79.996, not 80. */
export function getResultDigitCount(bands: readonly Band[], bandValue: number): number {
  const band = findBand(bands, bandValue);
  let digitCount = MIN_RESULT_DIGIT_COUNT;
  while (digitCount < MAX_DIGIT_COUNT && findBand(bands, roundForDisplay(bandValue, digitCount)) !== band) digitCount++;
  return digitCount;
}

/** Returns the quantity that the bands test, or undefined if that is the primary result. */
export function findBandQuantity({ bandKey, inputs, secondaryResults }: Calculator): Quantity | undefined {
  return [...secondaryResults, ...inputs].find(({ key }) => key === bandKey);
}
