import type { Calculation, Values } from './calculation';

type Inputs = Values<'loadKva' | 'ratedKva'>;
type ResultKey = 'loadingPercent' | 'spareKva' | 'overloadKva';

export function computeTransformerLoading({ loadKva, ratedKva }: Inputs): Calculation<ResultKey> {
  return {
    isValid: true,
    results: {
      loadingPercent: (100 * loadKva) / ratedKva,
      spareKva: ratedKva - loadKva,
      overloadKva: Math.max(0, loadKva - ratedKva),
    },
  };
}
