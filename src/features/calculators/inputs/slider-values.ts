import { roundToSignificantDigits } from '@/utils/format-number';
import { clamp } from '@/utils/math';

import { getScaleValue, isLogarithmic, type Scale } from '../scale';

/** A logarithmic track resolves about two digits, so it stops at 1,100 and 24,000 rather than at 23,850. */
const LOGARITHMIC_DIGIT_COUNT = 2;

export type StepDirection = 1 | -1;

/** Returns the value on a step that `fraction` of the track selects. The ends select exactly `min` and `max`. */
export function getSliderValue(scale: Required<Scale>, fraction: number): number {
  if (fraction <= 0) return scale.min;
  if (fraction >= 1) return scale.max;
  const exactValue = getScaleValue(scale, fraction);
  const value = isLogarithmic(scale) ? roundToSignificantDigits(exactValue, LOGARITHMIC_DIGIT_COUNT) : exactValue;
  return getStepValue(scale, Math.round(value / scale.step));
}

/** Returns the nearest step above or below `value`, which need not be on a step itself. */
export function getAdjacentValue(scale: Required<Scale>, value: number, direction: StepDirection): number {
  const stepCount = roundToSignificantDigits(value / scale.step);
  return getStepValue(scale, direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1);
}

function getStepValue({ min, max, step }: Required<Scale>, stepCount: number): number {
  return clamp(roundToSignificantDigits(stepCount * step), min, max);
}
