import { formatNumber } from '@/utils/format-number';

import { rejectInput, type Calculation, type Values } from './calculation';

type Inputs = Values<'curveNumber' | 'faultCurrentA' | 'pickupA' | 'timeDial' | 'allowedTimeS'>;
type ResultKey =
  'tripTimeS' | 'pickupMultiple' | 'utilizationPercent' | 'curveConstantA' | 'curveConstantB' | 'curveExponent';

/** `a`, `b` and `p` are the constants of the standards' equation. */
interface RelayCurve {
  a: number;
  b: number;
  p: number;
  /** The lowest multiple of pickup at which the curve is defined. */
  minMultiple: number;
}

export const MAX_CURVE_MULTIPLE = 20;

const RELAY_CURVES: readonly RelayCurve[] = [
  { a: 0.0515, b: 0.114, p: 0.02, minMultiple: 1.5 }, // IEEE moderately inverse
  { a: 19.61, b: 0.491, p: 2, minMultiple: 1.5 }, // IEEE very inverse
  { a: 28.2, b: 0.1217, p: 2, minMultiple: 1.5 }, // IEEE extremely inverse
  { a: 0.14, b: 0, p: 0.02, minMultiple: 2 }, // IEC A, standard inverse
  { a: 13.5, b: 0, p: 1, minMultiple: 2 }, // IEC B, very inverse
  { a: 80, b: 0, p: 2, minMultiple: 2 }, // IEC C, extremely inverse
];

export function getRelayCurve(curveNumber: number): RelayCurve {
  return RELAY_CURVES[curveNumber - 1];
}

/** `pickupMultiple` must be above 1. */
export function computeTripTimeS({ a, b, p }: RelayCurve, timeDial: number, pickupMultiple: number): number {
  // Equals M^p − 1, which would round to zero just above pickup.
  const denominator = Math.expm1(p * Math.log(pickupMultiple));
  return timeDial * (a / denominator + b);
}

/** Operating time of an inverse-time element, per IEEE C37.112 and IEC 60255-151. */
export function computeOvercurrentTripTime({
  curveNumber,
  faultCurrentA,
  pickupA,
  timeDial,
  allowedTimeS,
}: Inputs): Calculation<ResultKey> {
  const curve = getRelayCurve(curveNumber);
  const pickupMultiple = faultCurrentA / pickupA;
  if (pickupMultiple <= 1) {
    return rejectInput(
      'faultCurrentA',
      `The relay does not pick up. Fault current must be above the ${formatNumber(pickupA)} A pickup.`,
    );
  }

  const tripTimeS = computeTripTimeS(curve, timeDial, pickupMultiple);
  const isExtrapolated = pickupMultiple < curve.minMultiple || pickupMultiple > MAX_CURVE_MULTIPLE;
  return {
    isValid: true,
    results: {
      tripTimeS,
      pickupMultiple,
      utilizationPercent: (100 * tripTimeS) / allowedTimeS,
      curveConstantA: curve.a,
      curveConstantB: curve.b,
      curveExponent: curve.p,
    },
    warning: isExtrapolated
      ? `Extrapolated outside ${curve.minMultiple} to ${MAX_CURVE_MULTIPLE} times pickup.`
      : undefined,
  };
}
