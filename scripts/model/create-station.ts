import { createControlBuilding } from './control-building/create-control-building';
import { createHvYard } from './hv-yard/create-hv-yard';
import { createMvYard } from './mv-yard/create-mv-yard';
import { mergeSections, type StationSection } from './placement';
import { createSite } from './site/create-site';
import { createGroundGrid } from './site/ground-grid';
import { placeTagPlates } from './tag-plates';

/** Returns the whole station: every placement and conductor of the model. */
export function createStation(): StationSection {
  const aboveGrade = mergeSections([createHvYard(), createMvYard(), createSite(), createControlBuilding()]);
  const station = mergeSections([aboveGrade, createGroundGrid(aboveGrade.placements)]);
  return mergeSections([station, { placements: [placeTagPlates(station.placements)] }]);
}
