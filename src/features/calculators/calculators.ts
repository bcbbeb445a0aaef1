import { createLookup } from '@/utils/create-lookup';

import type { Calculator } from './calculator-schema';
import arcFlashBoundary from './content/arc-flash-boundary.json';
import arresterMargin from './content/arrester-margin.json';
import batteryBackup from './content/battery-backup.json';
import busForce from './content/bus-force.json';
import capacitorSizing from './content/capacitor-sizing.json';
import ctSaturation from './content/ct-saturation.json';
import feederCapacity from './content/feeder-capacity.json';
import gridResistance from './content/grid-resistance.json';
import overcurrentTripTime from './content/overcurrent-trip-time.json';
import reactorSizing from './content/reactor-sizing.json';
import shortCircuitCurrent from './content/short-circuit-current.json';
import touchStepVoltage from './content/touch-step-voltage.json';
import transformerAging from './content/transformer-aging.json';
import transformerLoading from './content/transformer-loading.json';
import voltageDrop from './content/voltage-drop.json';

/** In display order, grouped by section. */
export const calculators = [
  transformerLoading,
  feederCapacity,
  transformerAging,
  shortCircuitCurrent,
  ctSaturation,
  overcurrentTripTime,
  gridResistance,
  touchStepVoltage,
  arcFlashBoundary,
  voltageDrop,
  capacitorSizing,
  reactorSizing,
  batteryBackup,
  busForce,
  arresterMargin,
] as readonly Calculator[];

export const { find: findCalculator, get: getCalculator } = createLookup(
  calculators,
  (calculator) => calculator.id,
  'calculator id',
);

/** The tools of the Load Calculator module in Learn. */
export const loadHubCalculators = calculators.filter((calculator) => calculator.inLoadHub);

/** Returns the route of a calculator, opened with the inputs of `scenarioId` if that is given. */
export function getCalculatorHref(calculatorId: string, scenarioId?: string): string {
  return `/tools/${calculatorId}${scenarioId ? `?scenarioId=${encodeURIComponent(scenarioId)}` : ''}`;
}
