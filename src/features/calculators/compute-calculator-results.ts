import { getCalculator } from './calculators';
import { computeArcFlashBoundary } from './formulas/arc-flash-boundary';
import { computeArresterMargin } from './formulas/arrester-margin';
import { computeBatteryBackup } from './formulas/battery-backup';
import { computeBusForce } from './formulas/bus-force';
import { rejectInput, type Calculation, type Values } from './formulas/calculation';
import { computeCapacitorSizing } from './formulas/capacitor-sizing';
import { computeCtSaturation } from './formulas/ct-saturation';
import { computeFeederCapacity } from './formulas/feeder-capacity';
import { computeGridResistance } from './formulas/grid-resistance';
import { computeOvercurrentTripTime } from './formulas/overcurrent-trip-time';
import { computeReactorSizing } from './formulas/reactor-sizing';
import { computeShortCircuitCurrent } from './formulas/short-circuit-current';
import { computeTouchStepVoltage } from './formulas/touch-step-voltage';
import { computeTransformerAging } from './formulas/transformer-aging';
import { computeTransformerLoading } from './formulas/transformer-loading';
import { computeVoltageDrop } from './formulas/voltage-drop';
import { getRangeError } from './input-values';

const FORMULAS: Record<string, (inputs: never) => Calculation> = {
  'transformer-loading': computeTransformerLoading,
  'feeder-capacity': computeFeederCapacity,
  'transformer-aging': computeTransformerAging,
  'short-circuit-current': computeShortCircuitCurrent,
  'ct-saturation': computeCtSaturation,
  'overcurrent-trip-time': computeOvercurrentTripTime,
  'grid-resistance': computeGridResistance,
  'touch-step-voltage': computeTouchStepVoltage,
  'arc-flash-boundary': computeArcFlashBoundary,
  'voltage-drop': computeVoltageDrop,
  'capacitor-sizing': computeCapacitorSizing,
  'reactor-sizing': computeReactorSizing,
  'battery-backup': computeBatteryBackup,
  'bus-force': computeBusForce,
  'arrester-margin': computeArresterMargin,
};

/**
 * Returns the unrounded results by key, or the reason that an input is invalid. Inputs are neither clamped nor snapped
 * to their step. Throws on an unknown `calculatorId`.
 */
export function computeCalculatorResults(calculatorId: string, inputs: Values): Calculation {
  for (const input of getCalculator(calculatorId).inputs) {
    const rangeError = getRangeError(input, inputs[input.key]);
    if (rangeError) return rejectInput(input.key, rangeError);
  }
  // Each formula has its own input type. The loop has verified that all of its keys are present.
  return FORMULAS[calculatorId](inputs as never);
}
