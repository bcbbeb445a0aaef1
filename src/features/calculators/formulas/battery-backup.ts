import type { Calculation, Values } from './calculation';

type Inputs = Values<'capacityAh' | 'depthOfDischargePercent' | 'loadA' | 'requiredHours'>;
type ResultKey = 'backupHours' | 'usableAh' | 'utilizationPercent';

/** The discharge time at which a stationary battery's capacity is rated. */
const RATED_DISCHARGE_HOURS = 8;

/** Constant-load estimate, with no correction for discharge rate or temperature. */
export function computeBatteryBackup({
  capacityAh,
  depthOfDischargePercent,
  loadA,
  requiredHours,
}: Inputs): Calculation<ResultKey> {
  const usableAh = (capacityAh * depthOfDischargePercent) / 100;
  const backupHours = usableAh / loadA;
  return {
    isValid: true,
    results: { backupHours, usableAh, utilizationPercent: (100 * requiredHours) / backupHours },
    warning:
      loadA > capacityAh / RATED_DISCHARGE_HOURS
        ? `Above the ${RATED_DISCHARGE_HOURS}-hour rate, the real time is shorter.`
        : undefined,
  };
}
