import type { Calculation, Values } from './calculation';
import { computeLineCurrentA } from './three-phase';

type Inputs = Values<'voltageV' | 'ampacityA' | 'loadKva'>;
type ResultKey = 'capacityKva' | 'utilizationPercent' | 'loadCurrentA';

/** Thermal limit of a balanced three-phase feeder. */
export function computeFeederCapacity({ voltageV, ampacityA, loadKva }: Inputs): Calculation<ResultKey> {
  const capacityKva = (Math.sqrt(3) * voltageV * ampacityA) / 1000;
  return {
    isValid: true,
    results: {
      capacityKva,
      utilizationPercent: (100 * loadKva) / capacityKva,
      loadCurrentA: computeLineCurrentA(loadKva, voltageV),
    },
  };
}
