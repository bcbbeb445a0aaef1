import { clamp, interpolateLinear } from '@/utils/math';

const MIN_LOGARITHMIC_RATIO = 30;
const MAX_LINEAR_STEP_COUNT = 250;

/** The range of a slider track, gauge or chart axis. A wide range is logarithmic and any other is linear. */
export interface Scale {
  min: number;
  max: number;
  /** Stands in for a `min` of zero, which has no logarithm. Without it, such a range is linear. */
  step?: number;
}

/** Returns the value that `min` maps to before the logarithm is taken, or undefined for a linear scale. */
function getLogarithmOrigin({ min, max, step }: Scale): number | undefined {
  if (min > 0) return max / min >= MIN_LOGARITHMIC_RATIO ? min : undefined;
  return step !== undefined && max / step > MAX_LINEAR_STEP_COUNT ? step : undefined;
}

export function isLogarithmic(scale: Scale): boolean {
  return getLogarithmOrigin(scale) !== undefined;
}

/** Returns the position of `value` from 0 to 1. A value outside the range maps to the nearer end. */
export function getScaleFraction(scale: Scale, value: number): number {
  const { min, max } = scale;
  const offset = clamp(value, min, max) - min;
  const origin = getLogarithmOrigin(scale);
  return origin === undefined ? offset / (max - min) : Math.log1p(offset / origin) / Math.log1p((max - min) / origin);
}

/** The inverse of `getScaleFraction`. */
export function getScaleValue(scale: Scale, fraction: number): number {
  const { min, max } = scale;
  const origin = getLogarithmOrigin(scale);
  if (origin === undefined) return interpolateLinear(min, max, fraction);
  return min + origin * Math.expm1(fraction * Math.log1p((max - min) / origin));
}
