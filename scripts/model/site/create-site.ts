import type { StationSection } from '../placement';
import { terrain } from './terrain';

/** Returns the ground and everything on it that carries no primary current, except the control building. */
export function createSite(): StationSection {
  return { placements: [{ prototype: terrain, position: [0, 0, 0], tags: {} }], jumpers: [], runs: [] };
}
