import type { Calculation, Values } from './calculation';

type Inputs = Values<
  'faultCurrentKa' | 'phaseSpacingM' | 'xOverR' | 'faultCase' | 'flexibilityFactor' | 'spanM' | 'cantileverRatingN'
>;
type ResultKey =
  'forceNPerM' | 'fullOffsetForceNPerM' | 'decrementFactor' | 'spanForceN' | 'utilizationPercent' | 'faultConstant';

/** µ0 / 2π times the square of a fully offset peak, which is 2√2 times the rms current. */
const FORCE_CONSTANT_N_PER_KA2 = 1.6;
/** Γ for three-phase on the middle conductor, three-phase on an outer conductor, and phase to phase. */
const FAULT_CONSTANTS = [0.866, 0.808, 1];

/** Static short-circuit load on rigid bus, per IEEE 605-2008. */
export function computeBusForce({
  faultCurrentKa,
  phaseSpacingM,
  xOverR,
  faultCase,
  flexibilityFactor,
  spanM,
  cantileverRatingN,
}: Inputs): Calculation<ResultKey> {
  const faultConstant = FAULT_CONSTANTS[faultCase - 1];
  const fullOffsetForceNPerM = (FORCE_CONSTANT_N_PER_KA2 * faultConstant * faultCurrentKa ** 2) / phaseSpacingM;
  const decrementFactor = (1 + Math.exp(-Math.PI / xOverR)) / 2;
  const forceNPerM = decrementFactor ** 2 * flexibilityFactor * fullOffsetForceNPerM;
  const spanForceN = forceNPerM * spanM;
  return {
    isValid: true,
    results: {
      forceNPerM,
      fullOffsetForceNPerM,
      decrementFactor,
      spanForceN,
      utilizationPercent: (100 * spanForceN) / cantileverRatingN,
      faultConstant,
    },
  };
}
