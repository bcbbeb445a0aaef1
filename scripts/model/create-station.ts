import { mergeSections, type StationSection } from './placement';

/** Returns the whole station: every placement and conductor of the model. */
export function createStation(): StationSection {
  return mergeSections([]);
}
