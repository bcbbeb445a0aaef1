import type { Vector } from '@/utils/vector';

import { getPhaseOffsets } from '../geometry/spacing';
import { TRANSFORMER_POSITIONS } from '../site-plan';

// The two bus sections run along Z, in line with the tie bay between them. Every other bay runs along X, in the
// transformer row (-X of the bus) or the feeder row (+X of it).

export const BUS = { centerX: 40, innerEndZ: 5.2, outerEndZ: 26.6, supportZs: [6, 10, 18, 26] };

/** A bay is a breaker between two disconnect switches, each this far from its center. */
export const SWITCH_OFFSET = 2.6;

/** X of the breakers of each row. */
export const ROW_X = { transformer: 34, feeder: 45.9 };

/** Z of each bay's center line. */
export const BAY_Z = {
  C1: 24,
  F1: 16,
  M1: TRANSFORMER_POSITIONS.T1[2],
  F2: 8,
  MT: 0,
  F3: -8,
  M2: TRANSFORMER_POSITIONS.T2[2],
  F4: -16,
  R1: -24,
};

export const SECONDARY_BUS_SUPPORT_X = 29.4;
export const FEEDER_EXIT_X = 51.5;
export const POLE_X = { first: 58.8, recloser: 64.6, last: 71.6 };
export const SPLICE_VAULT_X = 60.5;

export const CAPACITOR_RACK_POSITIONS = getPhaseOffsets(2.3).map((z): Vector => [51.35, 0, BAY_Z.C1 + z]);
export const NEUTRAL_VT_POSITION: Vector = [52.6, 0, 19.6];

/** A triangle, which keeps the mutual coupling of the three coils nearly equal. */
export const REACTOR_POSITIONS: readonly Vector[] = [
  [27.4, 0, BAY_Z.R1 - 2.2],
  [23.6, 0, BAY_Z.R1],
  [27.4, 0, BAY_Z.R1 + 2.2],
];

/** Each bus section, with the positions of the equipment that taps it through fuses. `side` is the sign of the section's Z. */
export const BUS_SECTIONS = [
  {
    tag: 'BUS-1',
    number: 1,
    side: 1,
    vtStand: [36.6, 0, 20],
    serviceFuses: [36.6, 0, 24],
    serviceTransformer: [36.2, 0, 27.25],
  },
  {
    tag: 'BUS-2',
    number: 2,
    side: -1,
    vtStand: [36.6, 0, -20],
    serviceFuses: [43.3, 0, -24],
    serviceTransformer: [46.4, 0, -24],
  },
] as const;

export type BusSection = (typeof BUS_SECTIONS)[number];
