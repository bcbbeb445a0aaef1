import { mergeSections, type Placement, type StationSection } from '../placement';
import { TRANSFORMER_POSITIONS } from '../site-plan';
import { createLineBay, createTieBay, createTransformerBay } from './bays';
import { firewall } from './firewall';
import { createMainBus } from './main-bus';
import { YARD_HALVES } from './yard-half';

/** Returns the 230 kV yard, from the incoming lines to the transformers. */
export function createHvYard(): StationSection {
  const wall: Placement = {
    prototype: firewall,
    position: [TRANSFORMER_POSITIONS.T1[0], 0, 0],
    tags: { main: 'FW-1' },
  };
  return mergeSections([
    ...YARD_HALVES.flatMap((half) => [createLineBay(half), createMainBus(half), createTransformerBay(half)]),
    createTieBay(),
    { placements: [wall] },
  ]);
}
