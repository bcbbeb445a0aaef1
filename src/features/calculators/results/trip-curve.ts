import { clamp } from '@/utils/math';

import type { Values } from '../formulas/calculation';
import { computeTripTimeS, getRelayCurve, MAX_CURVE_MULTIPLE } from '../formulas/overcurrent-trip-time';
import { getScaleFraction, type Scale } from '../scale';

const SAMPLE_COUNT = 24;
const MIN_DECADE_COUNT = 2;
/** The curve is vertical at pickup. A slower operating point is drawn at the top of the axis. */
const MAX_TIME_S = 1e5;

/** Fractions of the two axes, from the origin at the bottom left. */
export interface PlotPoint {
  x: number;
  y: number;
}

export interface TripCurve {
  currentAxis: Scale;
  timeAxis: Scale;
  /** The part of the curve that the standard defines. */
  definedPoints: PlotPoint[];
  /** From the defined part to the operating point. Empty if the operating point is on the defined part. */
  extrapolatedPoints: PlotPoint[];
  operatingPoint: PlotPoint;
}

/** Returns the whole decades that contain `values`. */
function createDecadeAxis(values: readonly number[]): Scale {
  const minExponent = Math.floor(Math.log10(Math.min(...values)));
  const maxExponent = Math.ceil(Math.log10(Math.max(...values)));
  return { min: 10 ** minExponent, max: 10 ** Math.max(maxExponent, minExponent + MIN_DECADE_COUNT) };
}

/** Returns the powers of ten on an axis, both ends included. */
export function getDecades({ min, max }: Scale): number[] {
  return Array.from({ length: Math.round(Math.log10(max / min)) + 1 }, (_, index) => min * 10 ** index);
}

/** Lays out the time-current curve on log-log axes. `values` are the inputs and results of the trip time calculator. */
export function computeTripCurve(values: Values): TripCurve {
  const { curveNumber, pickupA, faultCurrentA, timeDial, allowedTimeS, pickupMultiple, tripTimeS } = values;
  const curve = getRelayCurve(curveNumber);
  const endTimesS = [curve.minMultiple, MAX_CURVE_MULTIPLE].map((multiple) =>
    computeTripTimeS(curve, timeDial, multiple),
  );
  const currentAxis = createDecadeAxis([pickupA, pickupA * MAX_CURVE_MULTIPLE, faultCurrentA]);
  const timeAxis = createDecadeAxis([...endTimesS, allowedTimeS, Math.min(tripTimeS, MAX_TIME_S)]);

  function getPoint(multiple: number): PlotPoint {
    return {
      x: getScaleFraction(currentAxis, pickupA * multiple),
      y: getScaleFraction(timeAxis, computeTripTimeS(curve, timeDial, multiple)),
    };
  }

  /** Samples are geometric in the excess over pickup, which makes them dense where the curve is steep. */
  function samplePoints(fromMultiple: number, toMultiple: number): PlotPoint[] {
    if (fromMultiple === toMultiple) return [];
    const excessRatio = (toMultiple - 1) / (fromMultiple - 1);
    return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
      getPoint(1 + (fromMultiple - 1) * excessRatio ** (index / SAMPLE_COUNT)),
    );
  }

  return {
    currentAxis,
    timeAxis,
    definedPoints: samplePoints(curve.minMultiple, MAX_CURVE_MULTIPLE),
    extrapolatedPoints: samplePoints(clamp(pickupMultiple, curve.minMultiple, MAX_CURVE_MULTIPLE), pickupMultiple),
    operatingPoint: getPoint(pickupMultiple),
  };
}
