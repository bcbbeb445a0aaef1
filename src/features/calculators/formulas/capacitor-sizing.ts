import type { Calculation, Values } from './calculation';

type Inputs = Values<'loadKw' | 'existingPowerFactor' | 'targetPowerFactor' | 'bankKvar' | 'shortCircuitMva'>;
type ResultKey = 'requiredKvar' | 'kvarPerKw' | 'utilizationPercent' | 'voltageRisePercent' | 'resonantHarmonic';

/** The main harmonic orders that six-pulse converters inject. */
const CHARACTERISTIC_HARMONICS = [5, 7, 11, 13];
/** In harmonic orders. A convention of the app. */
const RESONANCE_TOLERANCE = 0.5;
/** Up to this ratio, the power factor rounds to 1.00. */
const UNITY_TOLERANCE_KVAR_PER_KW = 0.1;

/** Power factor correction at fundamental frequency. Both power factors are lagging. */
export function computeCapacitorSizing({
  loadKw,
  existingPowerFactor,
  targetPowerFactor,
  bankKvar,
  shortCircuitMva,
}: Inputs): Calculation<ResultKey> {
  const existingKvarPerKw = Math.tan(Math.acos(existingPowerFactor));
  const targetKvarPerKw = Math.tan(Math.acos(targetPowerFactor));
  const kvarPerKw = Math.max(0, existingKvarPerKw - targetKvarPerKw);
  const requiredKvar = loadKw * kvarPerKw;
  const shortCircuitKva = 1000 * shortCircuitMva;
  const resonantHarmonic = Math.sqrt(shortCircuitKva / bankKvar);
  const excitedHarmonic = CHARACTERISTIC_HARMONICS.find(
    (harmonic) => Math.abs(harmonic - resonantHarmonic) <= RESONANCE_TOLERANCE,
  );
  const leadingKvarPerKw = bankKvar / loadKw - existingKvarPerKw;
  const isOvercorrected = leadingKvarPerKw > Math.max(targetKvarPerKw, UNITY_TOLERANCE_KVAR_PER_KW);
  const warnings = [
    ...(isOvercorrected ? ['Overcorrects to a leading power factor below the target.'] : []),
    ...(excitedHarmonic ? [`Resonance near harmonic ${excitedHarmonic} needs a study.`] : []),
  ];
  return {
    isValid: true,
    results: {
      requiredKvar,
      kvarPerKw,
      utilizationPercent: (100 * requiredKvar) / bankKvar,
      voltageRisePercent: (100 * bankKvar) / shortCircuitKva,
      resonantHarmonic,
    },
    warning: warnings.length > 0 ? warnings.join(' ') : undefined,
  };
}
