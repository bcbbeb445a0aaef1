import type { Calculation, Values } from './calculation';

type Inputs = Values<'hottestSpotC' | 'durationHours'>;
type ResultKey = 'agingFactor' | 'equivalentAgingHours' | 'lossOfLifePercent';

const AGING_CONSTANT_K = 15_000;
/** The guide's tables follow from 273, not from 273.15. */
const CELSIUS_OFFSET_K = 273;
const REFERENCE_TEMPERATURE_K = 110 + CELSIUS_OFFSET_K;
const NORMAL_LIFE_HOURS = 180_000;

/** Aging of thermally upgraded paper at constant temperature, per IEEE C57.91-2011. */
export function computeTransformerAging({ hottestSpotC, durationHours }: Inputs): Calculation<ResultKey> {
  const hottestSpotK = hottestSpotC + CELSIUS_OFFSET_K;
  const agingFactor = Math.exp(AGING_CONSTANT_K / REFERENCE_TEMPERATURE_K - AGING_CONSTANT_K / hottestSpotK);
  const equivalentAgingHours = agingFactor * durationHours;
  return {
    isValid: true,
    results: { agingFactor, equivalentAgingHours, lossOfLifePercent: (100 * equivalentAgingHours) / NORMAL_LIFE_HOURS },
  };
}
