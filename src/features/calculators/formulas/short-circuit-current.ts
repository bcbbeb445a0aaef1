import type { Calculation, Values } from './calculation';
import { computeLineCurrentA } from './three-phase';

type Inputs = Values<'ratedKva' | 'voltageV' | 'impedancePercent' | 'interruptingRatingKa'>;
type ResultKey = 'faultCurrentA' | 'fullLoadCurrentA' | 'faultMva' | 'utilizationPercent';

/** Bolted three-phase fault at the secondary of one transformer on an infinite source. */
export function computeShortCircuitCurrent({
  ratedKva,
  voltageV,
  impedancePercent,
  interruptingRatingKa,
}: Inputs): Calculation<ResultKey> {
  const impedancePu = impedancePercent / 100;
  const fullLoadCurrentA = computeLineCurrentA(ratedKva, voltageV);
  const faultCurrentA = fullLoadCurrentA / impedancePu;
  return {
    isValid: true,
    results: {
      faultCurrentA,
      fullLoadCurrentA,
      faultMva: ratedKva / 1000 / impedancePu,
      utilizationPercent: (100 * faultCurrentA) / (1000 * interruptingRatingKa),
    },
  };
}
