import type { Calculation, Values } from './calculation';

type Inputs = Values<
  'bilKv' | 'dischargeVoltageKv' | 'leadLengthM' | 'currentRiseKaPerUs' | 'separationM' | 'surgeSteepnessKvPerUs'
>;
type ResultKey = 'protectiveMarginPercent' | 'equipmentVoltageKv' | 'leadVoltageKv' | 'arresterOnlyMarginPercent';

/** 0.4 µH per foot. */
const LEAD_INDUCTANCE_UH_PER_M = 1.312;
const WAVE_SPEED_M_PER_US = 300;

/** The BIL margin of IEEE C62.22, with a traveling-wave estimate of lead and separation effects. */
export function computeArresterMargin({
  bilKv,
  dischargeVoltageKv,
  leadLengthM,
  currentRiseKaPerUs,
  separationM,
  surgeSteepnessKvPerUs,
}: Inputs): Calculation<ResultKey> {
  const leadVoltageKv = LEAD_INDUCTANCE_UH_PER_M * leadLengthM * currentRiseKaPerUs;
  const arresterVoltageKv = dischargeVoltageKv + leadVoltageKv;
  const reflectionKv = (2 * surgeSteepnessKvPerUs * separationM) / WAVE_SPEED_M_PER_US;
  // Reflection at an open end at most doubles the voltage that the arrester passes.
  const equipmentVoltageKv = arresterVoltageKv + Math.min(arresterVoltageKv, reflectionKv);
  return {
    isValid: true,
    results: {
      protectiveMarginPercent: 100 * (bilKv / equipmentVoltageKv - 1),
      equipmentVoltageKv,
      leadVoltageKv,
      arresterOnlyMarginPercent: 100 * (bilKv / dischargeVoltageKv - 1),
    },
  };
}
