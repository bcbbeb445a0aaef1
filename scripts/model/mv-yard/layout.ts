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
