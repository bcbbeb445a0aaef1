import { createLookup } from '@/utils/create-lookup';

import breakerFailure from './content/breaker-failure.json';
import busFault from './content/bus-fault.json';
import cableFault from './content/cable-fault.json';
import capacitorFault from './content/capacitor-fault.json';
import feederFault from './content/feeder-fault.json';
import lineFault from './content/line-fault.json';
import transformerFault from './content/transformer-fault.json';
import type { FaultScenario } from './fault-schema';

/** In display order. */
export const faultScenarios = [
  lineFault,
  busFault,
  transformerFault,
  breakerFailure,
  feederFault,
  cableFault,
  capacitorFault,
] as readonly FaultScenario[];

export const { find: findFaultScenario, get: getFaultScenario } = createLookup(
  faultScenarios,
  (scenario) => scenario.id,
  'fault scenario id',
);
