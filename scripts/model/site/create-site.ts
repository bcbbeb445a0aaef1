import type { Vector } from '@/utils/vector';

import type { Placement, Prototype, StationSection } from '../placement';
import { bucketTruck } from './bucket-truck';
import { cableTrench } from './cable-trench';
import { conifers } from './conifer';
import { FENCE_VIEW_HINT, placeFence } from './fence';
import { lightningMast } from './lightning-mast';
import type { PlanPoint } from './site-layout';
import { standbyGenerator } from './standby-generator';
import { terrain } from './terrain';
import { worker } from './worker';

const MAST_POSITIONS: PlanPoint[] = [
  [-29, -6],
  [6, -25],
  [53.5, 29.5],
  [53.5, -29.5],
];
const GENERATOR_POSITION: Vector = [29.7, 0, 26.2];
const TRUCK_POSITION: PlanPoint = [22.2, 23.6];
/** Beside 52-L1, T1 and the control building. */
const WORKER_POSITIONS: PlanPoint[] = [
  [-29, 23],
  [18.6, 19.4],
  [11, 29.6],
];

/** The tree of the feeder fault scenario, which stands beside F1-LOAD. */
const HAZARD_TREE_POSITION: PlanPoint = [69, 20.4];

function placeScenery(
  prototype: Prototype,
  positions: readonly PlanPoint[],
  rotationDeg?: Placement['rotationDeg'],
): Placement[] {
  return positions.map(([x, z]) => ({ prototype, position: [x, 0, z], rotationDeg, tags: {} }));
}

/** The groves stand at the corners of the slab, outside the line and feeder corridors. */
function placeTrees(): Placement[] {
  return [
    ...placeScenery(conifers.tall, [HAZARD_TREE_POSITION, [68, -31.5]]),
    ...placeScenery(conifers.medium, [
      [68.5, 31.5],
      [62.5, -33],
      [69.5, -25],
      [-70.5, 33.5],
      [-70, -33.5],
      [-59, -34],
      [-71.5, -6],
    ]),
    ...placeScenery(conifers.short, [
      [64, 33.8],
      [70.5, 26.5],
      [64, -27.5],
      [-66, 34.6],
      [-57.5, 34],
      [-64.5, -34.8],
      [-72, 6],
      [-67.5, -4.8],
    ]),
  ];
}

/** Returns the ground, the fence, the masts, the cable trench, the generator and the scenery. */
export function createSite(): StationSection {
  return {
    placements: [
      { prototype: terrain, position: [0, 0, 0], tags: {} },
      { prototype: cableTrench, position: [0, 0, 0], tags: { main: 'TRN-1' } },
      { prototype: standbyGenerator, position: GENERATOR_POSITION, tags: { main: 'GEN-1' } },
      ...placeFence(),
      ...MAST_POSITIONS.map(([x, z], index): Placement => ({
        prototype: lightningMast,
        position: [x, 0, z],
        tags: { main: `MAST-${index + 1}` },
      })),
      ...placeTrees(),
      ...placeScenery(bucketTruck, [TRUCK_POSITION]),
      ...placeScenery(worker, WORKER_POSITIONS, 90),
    ],
    jumpers: [],
    runs: [],
    viewHintsByTag: { 'FENCE-1': FENCE_VIEW_HINT },
  };
}
