import type { Calculation, Values } from './calculation';
import { computeLineCurrentA } from './three-phase';

type Inputs = Values<'compensationPercent' | 'voltageKv' | 'lengthKm' | 'capacitanceNfPerKm' | 'frequencyHz'>;
type ResultKey = 'reactorMvar' | 'chargingMvar' | 'chargingCurrentA' | 'reactanceOhm';

/** Shunt compensation of a line whose capacitance is lumped. */
export function computeReactorSizing({
  compensationPercent,
  voltageKv,
  lengthKm,
  capacitanceNfPerKm,
  frequencyHz,
}: Inputs): Calculation<ResultKey> {
  const susceptanceS = 2 * Math.PI * frequencyHz * capacitanceNfPerKm * 1e-9 * lengthKm;
  const chargingMvar = voltageKv ** 2 * susceptanceS;
  const reactorMvar = (chargingMvar * compensationPercent) / 100;
  return {
    isValid: true,
    results: {
      reactorMvar,
      chargingMvar,
      chargingCurrentA: computeLineCurrentA(1000 * chargingMvar, 1000 * voltageKv),
      reactanceOhm: voltageKv ** 2 / reactorMvar,
    },
  };
}
