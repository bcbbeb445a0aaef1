import type { Calculation, Values } from './calculation';

type Inputs = Values<'faultCurrentA' | 'ctPrimaryA' | 'classVoltageV' | 'burdenOhm' | 'xOverR' | 'remanencePercent'>;
type ResultKey =
  'saturationIndex' | 'requiredVoltageV' | 'maxBurdenOhm' | 'maxFaultCurrentA' | 'faultCurrentPu' | 'burdenPu';

const RATED_SECONDARY_A = 5;
/** A class C CT delivers its class voltage at this multiple of rated current. */
const ACCURACY_LIMIT_FACTOR = 20;

/** The IEEE C37.110 criterion for a fully offset fault, in per-unit form. */
export function computeCtSaturation({
  faultCurrentA,
  ctPrimaryA,
  classVoltageV,
  burdenOhm,
  xOverR,
  remanencePercent,
}: Inputs): Calculation<ResultKey> {
  const standardBurdenOhm = classVoltageV / (ACCURACY_LIMIT_FACTOR * RATED_SECONDARY_A);
  const faultCurrentPu = faultCurrentA / ctPrimaryA;
  const burdenPu = burdenOhm / standardBurdenOhm;
  const saturationIndex = ((1 + xOverR) * faultCurrentPu * burdenPu) / (1 - remanencePercent / 100);
  const utilization = saturationIndex / ACCURACY_LIMIT_FACTOR;
  return {
    isValid: true,
    results: {
      saturationIndex,
      requiredVoltageV: classVoltageV * utilization,
      maxBurdenOhm: burdenOhm / utilization,
      maxFaultCurrentA: faultCurrentA / utilization,
      faultCurrentPu,
      burdenPu,
    },
  };
}
