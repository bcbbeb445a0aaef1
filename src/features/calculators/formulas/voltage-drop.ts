import { rejectInput, type Calculation, type Values } from './calculation';

type Inputs = Values<'voltageV' | 'currentA' | 'lengthKm' | 'resistanceOhmPerKm' | 'reactanceOhmPerKm' | 'powerFactor'>;
type ResultKey = 'voltageDropPercent' | 'voltageDropV' | 'effectiveImpedanceOhmPerKm' | 'reactiveFactor';

const MAX_ACCURATE_DROP_PERCENT = 10;

/** The IEEE 141 approximation for a balanced, lagging load at the end of a short line. */
export function computeVoltageDrop({
  voltageV,
  currentA,
  lengthKm,
  resistanceOhmPerKm,
  reactanceOhmPerKm,
  powerFactor,
}: Inputs): Calculation<ResultKey> {
  const reactiveFactor = Math.sqrt(1 - powerFactor ** 2);
  const effectiveImpedanceOhmPerKm = resistanceOhmPerKm * powerFactor + reactanceOhmPerKm * reactiveFactor;
  const voltageDropV = Math.sqrt(3) * currentA * effectiveImpedanceOhmPerKm * lengthKm;
  const voltageDropPercent = (100 * voltageDropV) / voltageV;
  if (voltageDropPercent >= 100) {
    return rejectInput('currentA', 'The drop would take the whole line voltage. Reduce the current or the length.');
  }

  return {
    isValid: true,
    results: { voltageDropPercent, voltageDropV, effectiveImpedanceOhmPerKm, reactiveFactor },
    warning:
      voltageDropPercent > MAX_ACCURATE_DROP_PERCENT
        ? `The formula loses accuracy above ${MAX_ACCURATE_DROP_PERCENT}%.`
        : undefined,
  };
}
