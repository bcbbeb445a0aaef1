import { createHvYard } from './hv-yard/create-hv-yard';
import { createMvYard } from './mv-yard/create-mv-yard';
import { mergeSections, type StationSection } from './placement';
import { createSite } from './site/create-site';

/** Returns the whole station: every placement and conductor of the model. */
export function createStation(): StationSection {
  return mergeSections([createHvYard(), createMvYard(), createSite()]);
}
