import { BUILDING, BUILDING_POSITION } from '../control-building/building-layout';
import { LINE_BAY, MAIN_BUS, TRANSFORMER_BAY } from '../hv-yard/layout';
import { BAY_Z, BUS, ROW_X } from '../mv-yard/layout';
import { TRANSFORMER_POSITIONS } from '../site-plan';
import type { PlanPoint } from './site-layout';

/** Center lines of the trenches that run along Z. */
export const TRENCH_X = { lineBays: -22.6, bypass: -3.6, trunk: 3.3, transformerRow: 35.6, feederRow: 44.3 };
/** Center lines of the trenches that run along X. */
export const TRENCH_Z = { busEnd: 29.8, buildingRear: 19.6, crossYard: 4.3 };

/** Distance from the center of a 230 kV breaker to the conduits under its cabinet. */
const HV_CABINET_OFFSET = 2.7;
const TRANSFORMER_CABINET_OFFSET = { x: 1.9, z: 1 };

export const BUILDING_ENTRY: PlanPoint = [TRENCH_X.trunk, BUILDING_POSITION[2] - BUILDING.width / 2];

/** Passes around the end of the 230 kV bus and behind the building. */
const LINE_BAY_LINK: PlanPoint[] = [
  [TRENCH_X.lineBays, TRENCH_Z.busEnd],
  [TRENCH_X.bypass, TRENCH_Z.busEnd],
  [TRENCH_X.bypass, TRENCH_Z.buildingRear],
  [TRENCH_X.trunk, TRENCH_Z.buildingRear],
];

/** Center lines. Each segment along X ends on two segments along Z. */
export const trenchPaths: readonly (readonly PlanPoint[])[] = [
  [
    [TRENCH_X.trunk, HV_CABINET_OFFSET - TRANSFORMER_BAY.z],
    [TRENCH_X.trunk, BUILDING_ENTRY[1] - 0.5],
  ],
  [[TRENCH_X.lineBays, HV_CABINET_OFFSET - LINE_BAY.z], ...LINE_BAY_LINK],
  [
    [TRENCH_X.transformerRow, BAY_Z.R1],
    [TRENCH_X.transformerRow, BAY_Z.M1],
  ],
  [
    [TRENCH_X.feederRow, BAY_Z.F4],
    [TRENCH_X.feederRow, BAY_Z.C1],
  ],
  [TRENCH_X.feederRow, TRENCH_X.transformerRow, TRENCH_X.trunk].map((x) => [x, TRENCH_Z.crossYard]),
];

export interface CableRoute {
  source: 'hvBreaker' | 'transformer' | 'mvBreaker';
  /** The relay on whose panel the cable ends. */
  relayTag: string;
  /** From the equipment's cabinet to the point where the cable joins the trunk. */
  points: readonly PlanPoint[];
}

function getCrossYardPoints(x: number): PlanPoint[] {
  return [
    [x, TRENCH_Z.crossYard],
    [TRENCH_X.trunk, TRENCH_Z.crossYard],
  ];
}

function routeLineBreaker(zone: string, side: number): CableRoute {
  const z = side * LINE_BAY.z + HV_CABINET_OFFSET;
  return {
    source: 'hvBreaker',
    relayTag: `50BF-${zone}`,
    points: [[LINE_BAY.breakerX, z], [TRENCH_X.lineBays, z], ...LINE_BAY_LINK],
  };
}

function routeTrunkBreaker(zone: string, [x, z]: PlanPoint): CableRoute {
  return {
    source: 'hvBreaker',
    relayTag: `50BF-${zone}`,
    points: [
      [x, z],
      [TRENCH_X.trunk, z],
    ],
  };
}

function routeTransformer(tag: keyof typeof TRANSFORMER_POSITIONS): CableRoute {
  const x = TRANSFORMER_POSITIONS[tag][0] + TRANSFORMER_CABINET_OFFSET.x;
  const z = TRANSFORMER_POSITIONS[tag][2] + TRANSFORMER_CABINET_OFFSET.z;
  return { source: 'transformer', relayTag: `87T-${tag}`, points: [[x, z], ...getCrossYardPoints(x)] };
}

function routeMvBreaker(zone: keyof typeof BAY_Z, row: keyof typeof ROW_X): CableRoute {
  const trenchX = TRENCH_X[`${row}Row`];
  const z = BAY_Z[zone];
  return {
    source: 'mvBreaker',
    relayTag: `51-${zone}`,
    points: [[ROW_X[row], z], [trenchX, z], ...getCrossYardPoints(trenchX)],
  };
}

/** One control cable from every breaker and transformer, in their order across the trunk. */
export const cableRoutes: readonly CableRoute[] = [
  routeLineBreaker('L1', 1),
  routeLineBreaker('L2', -1),
  routeTrunkBreaker('BT', [MAIN_BUS.centerX + HV_CABINET_OFFSET, 0]),
  routeTrunkBreaker('T2', [TRANSFORMER_BAY.breakerX, HV_CABINET_OFFSET - TRANSFORMER_BAY.z]),
  routeTransformer('T2'),
  routeMvBreaker('M2', 'transformer'),
  routeMvBreaker('R1', 'transformer'),
  { source: 'mvBreaker', relayTag: '51-MT', points: [[BUS.centerX, BAY_Z.MT], ...getCrossYardPoints(BUS.centerX)] },
  ...(['F3', 'F4', 'C1', 'F1', 'F2'] as const).map((zone) => routeMvBreaker(zone, 'feeder')),
  routeMvBreaker('M1', 'transformer'),
  routeTransformer('T1'),
  routeTrunkBreaker('T1', [TRANSFORMER_BAY.breakerX, HV_CABINET_OFFSET + TRANSFORMER_BAY.z]),
];
