// World positions in the 230 kV yard. Each Z is for Line 1, BUS-A and T1; the other half of the yard mirrors it.

/** Height of the switch terminals and of the low bus that leaves them. */
export const LOW_BUS_HEIGHT = 5.8;
export const MAIN_BUS_HEIGHT = 9;

/** Every cabinet and operator of a bay is on the +Z side of its equipment, within 3.5 m of the bay's center line. */
export const LINE_BAY = {
  z: 19.2,
  towerX: -65,
  arresterX: -45.5,
  deadEndX: -41,
  ccvtX: -41,
  lineSwitchX: -33.6,
  breakerX: -26.5,
  busSwitchX: -18.5,
};

export const MAIN_BUS = { centerX: -9, innerEndZ: 7.2, outerEndZ: 26.9, supportZs: [10.1, 17.4, 24.7], ccvtZ: 26.8 };

/** The tie breaker is at Z = 0 on the center line of the main bus, with the bay's cabinets on the +X side. */
export const TIE_BAY = { switchZ: 5.2 };

export const TRANSFORMER_BAY = { z: 12, switchX: 0.5, breakerX: 6.6, roadSupportX: 11.4 };

export const OIL_PIT = { sizeX: 10, sizeZ: 12 };
